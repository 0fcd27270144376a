import { strFromU8, unzipSync } from 'fflate';
import { sheetCauses, Unreadable } from './faults.ts';
import { SHEET_LIMITS } from './limits.ts';

/** The opening tag of a cell that is not empty. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*(?<!\/)>/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function unpack(bytes: Buffer, mostBytes: number): { styles: string; sheets: string[] } {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > mostBytes) throw new Unreadable(sheetCauses.unpacksTooLarge(mostBytes));
      return /(worksheets\/[^/]+|styles)\.xml$/.test(name);
    },
  });
  const { 'xl/styles.xml': styles, ...sheets } = parts;
  return {
    styles: styles ? strFromU8(styles) : '',
    sheets: Object.values(sheets).map((xml) => strFromU8(xml)),
  };
}

/** Whether each cell style shows a percentage: formats 9 and 10 do, and custom ones that have the sign. */
function percentStyles(styles: string): boolean[] {
  const formatOf = (tag: string) => /numFmtId="(\d+)"/.exec(tag)?.[1];
  const custom = styles.match(/<(?:\w+:)?numFmt\s[^<>]*>/g)?.filter((tag) => tag.includes('%')) ?? [];
  const formats = new Set(['9', '10', ...custom.map(formatOf)]);
  const cellStyles = styles.split('cellXfs')[1]?.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? [];
  return cellStyles.map((tag) => formats.has(formatOf(tag) ?? '0'));
}

/**
 * Refuses what the reader of workbooks would get wrong. It fills the whole rectangle up to the farthest cell,
 * so one stray cell can exhaust the memory; it gives a formula's error as an empty cell, and 100% as 1.
 */
export function checkWorkbook(bytes: Buffer, unpackedBytes: number): void {
  let cellsLeft = SHEET_LIMITS.cells;
  const { styles, sheets } = unpack(bytes, unpackedBytes);
  const isPercent = percentStyles(styles);
  for (const sheet of sheets) {
    let [rows, columns] = [0, 0];
    for (const [tag] of sheet.matchAll(FILLED_CELL)) {
      const [, column = '', row = ''] = /\sr=["']([A-Z]{1,3})(\d+)/.exec(tag) ?? [];
      const type = /\st=["'](\w+)/.exec(tag)?.[1] ?? 'n';
      const style = Number(/\ss=["'](\d+)/.exec(tag)?.[1] ?? 0);
      if (type === 'e') throw new Unreadable(sheetCauses.formulaError(column), Number(row));
      if (type === 'n' && isPercent[style]) throw new Unreadable(sheetCauses.converted(column), Number(row));
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(column));
      if (rows * columns > cellsLeft) throw new Unreadable(sheetCauses.farCell(column + row), Number(row));
    }
    cellsLeft -= rows * columns;
  }
}
