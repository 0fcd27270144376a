import { strFromU8, unzipSync } from 'fflate';
import { causes, Unreadable } from './faults.ts';
import { LIMITS } from './limits.ts';

/** The opening tag of a cell that is not empty. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*(?<!\/)>/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function unpackSheets(bytes: Buffer): Uint8Array[] {
  let size = 0;
  const sheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > LIMITS.unpackedBytes) throw new Unreadable(causes.unpacksTooLarge);
      return /worksheets\/[^/]+\.xml$/.test(name);
    },
  });
  return Object.values(sheets);
}

/**
 * Refuses what the reader of workbooks would get wrong. It fills the whole rectangle up to the farthest cell,
 * so one stray cell can exhaust the memory, and it gives a formula's error as an empty cell.
 */
export function checkWorkbook(bytes: Buffer): void {
  let cellsLeft = LIMITS.cells;
  for (const sheet of unpackSheets(bytes)) {
    let [rows, columns] = [0, 0];
    for (const [tag] of strFromU8(sheet).matchAll(FILLED_CELL)) {
      const [, column = '', row = ''] = /\sr=["']([A-Z]{1,3})(\d+)/.exec(tag) ?? [];
      if (/\st=["']e["']/.test(tag)) throw new Unreadable(causes.formulaError(column), Number(row));
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(column));
      if (rows * columns > cellsLeft) throw new Unreadable(causes.farCell(column + row), Number(row));
    }
    cellsLeft -= rows * columns;
  }
}
