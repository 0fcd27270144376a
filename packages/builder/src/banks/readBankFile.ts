import { readCsv } from './csv.ts';
import { causes, Unreadable } from './faults.ts';
import { LIMITS } from './limits.ts';
import { readTable, type Reading } from './readTable.ts';
import { isWorkbook, readXlsx } from './xlsx.ts';

/** Reads a CSV or XLSX file, whatever its name says, into all of its questions or none. */
export async function readBankFile(bytes: Buffer): Promise<Reading> {
  try {
    if (bytes.length > LIMITS.bytes) throw new Unreadable(causes.tooLarge);
    return readTable(isWorkbook(bytes) ? await readXlsx(bytes) : readCsv(bytes));
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { questions: [], faults: [error.fault], ignoredColumns: [] };
  }
}
