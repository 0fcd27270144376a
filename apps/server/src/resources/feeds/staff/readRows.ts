import { MAX_CORRECTIONS, type FeedValues } from '@traffic-law/api/feeds';
import { isGarbled, SHEET_LIMITS, sheetCauses } from '@traffic-law/builder/sheets';
import { fold } from '@traffic-law/core/text';
import { Refusal } from '../../../http/refusal.ts';
import type { Feed } from '../feed.ts';
import { badRows, wanted } from './correctRow.ts';
import { readSheet } from './readSheet.ts';

/** `line` is as a spreadsheet numbers it. Empty cells are left out of `values`. */
type FileRow = { line: number } & ({ values: FeedValues } | { fault: string });

const UNKNOWN = /^([-–—?]|невідомо|unknown|null|n\/a|н\/д)$/i;

const tidy = (cell = '') =>
  cell
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const plain = (heading: string) => fold(tidy(heading)).replace(/[\s_:*-]/g, '');

function fieldFinder<Entry extends FeedValues>({ columns }: Feed<Entry>) {
  const fields = new Map<string, keyof Entry & string>();
  for (const field in columns)
    for (const name of [field, ...columns[field].headings]) fields.set(plain(name), field);
  return (heading: string) => fields.get(plain(heading));
}

export async function readRows<Entry extends FeedValues>(
  feed: Feed<Entry>,
  bytes: Buffer,
): Promise<{ fileRows: FileRow[]; ignoredColumns: string[] }> {
  const fieldOf = fieldFinder(feed);
  const table = await readSheet(bytes, (row) => row.filter(fieldOf).length >= 2);
  const known = Object.values(feed.columns)
    .map(({ headings }) => `«${headings[0]}»`)
    .join(', ');
  if (!table) throw badRows(`Немає рядка з назвами стовпців. Потрібні хоча б два з цих: ${known}`);

  const header = table.sheet[table.headerAt] ?? [];
  const fields = header.map(fieldOf);
  header.forEach((heading, at) => {
    if (fields[at] && fields.indexOf(fields[at]) < at) throw badRows(sheetCauses.columnTwice(heading).uk);
  });

  function valuesOf(cells: string[]): FeedValues {
    const values: FeedValues = {};
    cells.forEach((cell, at) => {
      const field = fields[at];
      if (isGarbled(cell, 3)) throw badRows(sheetCauses.garbled.uk);
      if (cell && at > 0 && !tidy(header[at])) throw badRows(sheetCauses.strayCell(cell).uk);
      if (!field || !cell || UNKNOWN.test(cell)) return;
      const value = feed.columns[field].read(cell);
      if (value === undefined) throw badRows(`${wanted(feed, field)}, а не «${cell.slice(0, 40)}»`);
      values[field] = value;
    });
    return values;
  }

  function rowOf({ cells, line }: { cells: string[]; line: number }): FileRow {
    try {
      return { line, values: valuesOf(cells) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { line, fault: error.message };
    }
  }

  const rows = table.sheet
    .map((cells, index) => ({ cells: cells.map(tidy), line: index + 1 }))
    .slice(table.headerAt + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.some((cell, at) => cell !== tidy(header[at])));
  if (rows.length === 0) throw badRows('Під назвами стовпців немає рядків');
  if (rows.length > MAX_CORRECTIONS || table.sheet.length > SHEET_LIMITS.rows)
    throw badRows(`У файлі може бути не більше ${MAX_CORRECTIONS} рядків`);
  return {
    fileRows: rows.map(rowOf),
    ignoredColumns: header
      .filter((heading) => !fieldOf(heading))
      .map(tidy)
      .filter(Boolean),
  };
}
