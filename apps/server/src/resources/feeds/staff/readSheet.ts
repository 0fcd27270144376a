import { MB, readSheets, Unreadable, type Cell } from '@traffic-law/builder/sheets';
import { badRows } from './correctRow.ts';

const MAX_UNPACKED_BYTES = 30 * MB;

/** A workbook's date has no zone, and comes as if it were UTC. */
const cellText = (cell: Cell): string =>
  cell instanceof Date
    ? new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString().slice(0, 19).replace('T00:00:00', '')
    : String(cell ?? '');

function refuse(error: unknown): never {
  if (!(error instanceof Unreadable)) throw error;
  const { row, cause } = error.fault;
  throw badRows(row ? `Рядок ${row}. ${cause.uk}` : cause.uk);
}

/** The file's one table as text, and the index of its header. Null if it has none. */
export async function readSheet(bytes: Buffer, isHeader: (row: string[]) => boolean) {
  const [found, another] = await readSheets(bytes, {
    isHeader: (row) => isHeader(row.map(cellText)),
    unpackedBytes: MAX_UNPACKED_BYTES,
  }).catch(refuse);
  if (another) throw badRows('Рядки є на кількох аркушах. Зберіть їх на одному.');
  return found ? { sheet: found.table.map((row) => row.map(cellText)), headerAt: found.headerAt } : null;
}
