import { isGarbled, SHEET_LIMITS, Unreadable, type Cell } from '../sheets/index.ts';
import { causes } from './faults.ts';
import type { Header } from './header.ts';

const FORMULA_ERROR = /^#(N\/A|Н\/Д|[\p{L}/0]+[!?]|ERROR_.*)$/u;

export const tidy = (cell: Cell | undefined): string =>
  String(cell ?? '')
    .normalize()
    .replace(/[\u200b\ufeff]|[^\P{Cc}\s]/gu, '')
    .replace(/\s+/g, (space) => (/[\r\n]/.test(space) ? '\n' : ' '))
    .trim();

/** A cell's text, unless saving has changed what was typed. */
export function textOf(row: readonly Cell[], column: number | undefined, header: Header): string {
  if (column === undefined) return '';
  const cell = row[column];
  const name = header.names[column] ?? '';
  // 0.5 may have been typed as 0,50 or 1/2, and the reader does not give the cell's format.
  const isFraction = typeof cell === 'number' && !Number.isInteger(cell) && column !== header.fields.id;
  if (cell instanceof Date || isFraction) throw new Unreadable(causes.converted(name));
  const text = tidy(cell);
  if (text.length > SHEET_LIMITS.cellLength) throw new Unreadable(causes.tooLong);
  if (isGarbled(text, 4)) throw new Unreadable(causes.garbled);
  if (FORMULA_ERROR.test(text)) throw new Unreadable(causes.formulaError(name));
  return text;
}
