/** A spreadsheet gives a number or a date where it took what was typed for one. */
export type Cell = string | number | boolean | Date | null;
export type Table = Cell[][];

/** One sheet of a workbook, or the whole of a CSV file, which has no name. */
export interface Sheet {
  name: string;
  table: Table;
}
