import type { IsoDate } from '@traffic-law/core/dates';

export interface Paragraph {
  /** With single spaces. A `<br>` is a line break; a table's cells are joined by tabs and its rows by line breaks. */
  text: string;
  table?: true;
}

/** One act as the portal serves it. */
export interface Page {
  nreg: string;
  title: string;
  asOf: IsoDate;
  /** «Чинний», «Втратив чинність». */
  status: string;
  paragraphs: Paragraph[];
}
