import { readCsv } from './csv.ts';
import { SHEET_LIMITS } from './limits.ts';
import type { Cell, Sheet, Table } from './types.ts';
import { isWorkbook, readXlsx } from './xlsx.ts';

export interface HeadedSheet extends Sheet {
  /** Titles and empty rows may stand above the header. */
  headerAt: number;
}

interface Wanted {
  isHeader(row: readonly Cell[]): boolean;
  /** The most that a workbook may unpack to. */
  unpackedBytes: number;
}

/** The sheets of a CSV or XLSX file that have the header, without covers and notes. Throws `Unreadable`. */
export async function readSheets(bytes: Buffer, { isHeader, unpackedBytes }: Wanted): Promise<HeadedSheet[]> {
  const headerIn = (table: Table) => table.slice(0, SHEET_LIMITS.headerRows).findIndex(isHeader);
  const sheets = isWorkbook(bytes)
    ? await readXlsx(bytes, unpackedBytes)
    : readCsv(bytes, (table) => headerIn(table) >= 0);
  return sheets
    .map((sheet) => ({ ...sheet, headerAt: headerIn(sheet.table) }))
    .filter(({ headerAt }) => headerAt >= 0);
}
