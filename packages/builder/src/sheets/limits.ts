export const MB = 1024 * 1024;

export const SHEET_LIMITS = {
  /** Empty ones included. */
  rows: 200_000,
  /** Of a workbook, with the empty ones above and to the left of a filled one. Of a CSV file, its separators and line ends. */
  cells: 5_000_000,
  /** The header is among so many first rows. */
  headerRows: 50,
  cellLength: 5000,
};
