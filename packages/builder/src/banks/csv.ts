import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { causes, Unreadable } from './faults.ts';
import { headerIndex } from './header.ts';
import { LIMITS } from './limits.ts';
import type { Table } from './types.ts';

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

export function readCsv(bytes: Uint8Array): Table {
  const text = decode(bytes);
  // The delimiter is the one under which the column names appear, whatever a title above them holds.
  const start = text.slice(0, SAMPLE_BYTES);
  const delimiter = DELIMITERS.find((each) => headerIndex(split(start, each, LIMITS.headerRows, true)) >= 0);
  if (!delimiter) throw new Unreadable(causes.noHeader);

  let rows: string[][];
  try {
    rows = split(text, delimiter, LIMITS.rows + 1, false);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(causes.openQuote, Number(error.records) + 1);
  }
  // A quotation mark that is never closed swallows the rows up to the next one.
  const swallows = (cell: string) =>
    cell.startsWith('"') && new RegExp(`[\\r\\n].*[${delimiter}]"`).test(cell);
  const swallowing = rows.findIndex((row) =>
    row.some((cell) => cell.length <= LIMITS.cellLength && swallows(cell)),
  );
  if (swallowing >= 0) throw new Unreadable(causes.openQuote, swallowing + 1);
  return rows;
}
