import { causes } from '@traffic-law/builder/banks';
import { analyse } from 'chardet';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { badRows } from './correctRow.ts';

export type Sheet = string[][];

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1251'];
const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
const HEADER_WITHIN_ROWS = 50;

/** A workbook's date has no zone, and comes as if it were UTC. */
const cellText = (cell: unknown): string =>
  cell instanceof Date
    ? new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString().slice(0, 19).replace('T00:00:00', '')
    : String(cell ?? '');

async function sheetsOf(workbook: Buffer): Promise<Sheet[]> {
  try {
    let size = 0;
    unzipSync(workbook, { filter: ({ originalSize }) => (size += originalSize) < 0 });
    if (size > MAX_UNPACKED_BYTES) throw new RangeError('Too large');
    return (await readWorkbook(workbook)).map(({ data }) => data.map((row) => row.map(cellText)));
  } catch (error) {
    throw badRows(error instanceof RangeError ? 'Розпакована книга завелика.' : causes.notXlsx.uk);
  }
}

function csvOf(bytes: Buffer, hasHeader: (sheet: Sheet) => boolean): Sheet[] {
  const text = new TextDecoder(analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name).decode(
    bytes,
  );
  const options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  };
  const delimiter = [',', ';', '\t', '|'].find((each) =>
    hasHeader(
      parse(text, { ...options, delimiter: each, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }),
    ),
  );
  try {
    return delimiter ? [parse(text, { ...options, delimiter })] : [];
  } catch {
    throw badRows(causes.openQuote.uk);
  }
}

/** The table of a CSV or XLSX file, and the index of its header; titles may stand above that. Null if it has none. */
export async function readSheet(bytes: Buffer, isHeader: (row: string[]) => boolean) {
  const headerOf = (sheet: Sheet) => sheet.slice(0, HEADER_WITHIN_ROWS).findIndex(isHeader);
  const hasHeader = (sheet: Sheet) => headerOf(sheet) >= 0;
  const isWorkbook = /^(504b0304|d0cf11e0)/.test(bytes.toString('hex', 0, 4));
  const [sheet, another] = isWorkbook ? (await sheetsOf(bytes)).filter(hasHeader) : csvOf(bytes, hasHeader);
  if (another) throw badRows('Рядки є на кількох аркушах. Зберіть їх на одному.');
  return sheet ? { sheet, headerAt: headerOf(sheet) } : null;
}
