import readWorkbook from 'read-excel-file/node';
import { checkWorkbook } from './checkWorkbook.ts';
import { causes, Unreadable } from './faults.ts';
import { headerIndex } from './header.ts';
import type { Table } from './types.ts';

/** XLSX is a zip archive; XLS, and XLSX under a password, begin with the second signature. */
export const isWorkbook = (bytes: Buffer): boolean =>
  /^(504b0304|d0cf11e0)/.test(bytes.toString('hex', 0, 4));

async function readSheets(bytes: Buffer) {
  try {
    checkWorkbook(bytes);
    return await readWorkbook(bytes);
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable(causes.notXlsx);
  }
}

/** The one sheet that holds questions, wherever it stands among covers and notes. */
export async function readXlsx(bytes: Buffer): Promise<Table> {
  const sheets = (await readSheets(bytes)).filter(({ data }) => headerIndex(data as Table) >= 0);
  if (sheets.length > 1) throw new Unreadable(causes.severalSheets(sheets.map(({ sheet }) => sheet)));
  return (sheets[0]?.data ?? []) as Table;
}
