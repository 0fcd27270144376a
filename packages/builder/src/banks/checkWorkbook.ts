import { strFromU8, unzipSync } from 'fflate';
import { causes, Unreadable } from './faults.ts';
import { LIMITS } from './limits.ts';

/** The opening tag of a cell that is not empty. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*(?<!\/)>/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function unpack(bytes: Buffer): { styles: string; sheets: string[] } {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > LIMITS.unpackedBytes) throw new Unreadable(causes.unpacksTooLarge);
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
export function checkWorkbook(bytes: Buffer): void {
  let cellsLeft = LIMITS.cells;
  const { styles, sheets } = unpack(bytes);
  const isPercent = percentStyles(styles);
  for (const sheet of sheets) {
    let [rows, columns] = [0, 0];
    for (const [tag] of sheet.matchAll(FILLED_CELL)) {
      const [, column = '', row = ''] = /\sr=["']([A-Z]{1,3})(\d+)/.exec(tag) ?? [];
      const type = /\st=["'](\w+)/.exec(tag)?.[1] ?? 'n';
      const style = Number(/\ss=["'](\d+)/.exec(tag)?.[1] ?? 0);
      if (type === 'e') throw new Unreadable(causes.formulaError(column), Number(row));
      if (type === 'n' && isPercent[style]) throw new Unreadable(causes.converted(column), Number(row));
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(column));
      if (rows * columns > cellsLeft) throw new Unreadable(causes.farCell(column + row), Number(row));
    }
    cellsLeft -= rows * columns;
  }
}
