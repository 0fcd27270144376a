import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { sheetCauses, Unreadable } from './faults.ts';
import { SHEET_LIMITS } from './limits.ts';
import type { Sheet, Table } from './types.ts';

/** What spreadsheets and Notepad write on a Ukrainian computer. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1251'];
const SAMPLE_BYTES = 64 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];

function decode(bytes: Uint8Array): string {
  const match = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) => ENCODINGS.includes(name));
  return new TextDecoder(match?.name).decode(bytes);
}

const split = (text: string, delimiter: string, to: number, lenient: boolean): string[][] =>
  parse(text, {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: lenient,
  });

/** Counting is far quicker than parsing. */
function hasTooManyCells(text: string, delimiter: string): boolean {
  let count = 0;
  for (const end of [delimiter, '\n', '\r']) {
    for (let at = text.indexOf(end); at >= 0; at = text.indexOf(end, at + 1)) {
      if (++count > SHEET_LIMITS.cells) return true;
    }
  }
  return false;
}

/** Stops one row past the limit. Gives no sheet if the file has no header. */
export function readCsv(bytes: Uint8Array, hasHeader: (table: Table) => boolean): Sheet[] {
  const text = decode(bytes);
  // The delimiter is the one under which the column names appear, whatever a title above them holds.
  const start = text.slice(0, SAMPLE_BYTES);
  const delimiter = DELIMITERS.find((each) => hasHeader(split(start, each, SHEET_LIMITS.headerRows, true)));
  if (!delimiter) return [];
  if (hasTooManyCells(text, delimiter)) throw new Unreadable(sheetCauses.tooManyCells);

  let rows: string[][];
  try {
    rows = split(text, delimiter, SHEET_LIMITS.rows + 1, false);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(sheetCauses.openQuote, Number(error.records) + 1);
  }
  // A quotation mark that is never closed swallows the rows up to the next one.
  const swallows = (cell: string) =>
    cell.startsWith('"') && new RegExp(`[\\r\\n].*[${delimiter}]"`).test(cell);
  const swallowing = rows.findIndex((row) =>
    row.some((cell) => cell.length <= SHEET_LIMITS.cellLength && swallows(cell)),
  );
  if (swallowing >= 0) throw new Unreadable(sheetCauses.openQuote, swallowing + 1);
  return [{ name: '', table: rows }];
}
