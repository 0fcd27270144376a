import { plainPut, type Records } from '../records/index.ts';
import { allEntries, entryPut, unsentEntries } from './ledger.ts';
import type { Replica } from './replica.ts';
import { SyncError, type Batch, type SyncFault, type Transport } from './transport.ts';

const STATE = 'sync.state';
const POSITION = 'position';

interface Position {
  remote: string;
  cursor: string;
}

const readPosition = async (records: Records) =>
  ((await records.get(STATE, POSITION))?.value as Position | undefined) ?? null;

/** Stores a batch with its cursor. Null if another tab has moved the position since `from` was read. */
function settle(replica: Replica, remote: string, from: Position | null, batch: Batch) {
  return replica.receive(async (records, mergeIn): Promise<Position | null> => {
    const current = await readPosition(records);
    if (current?.remote !== from?.remote || current?.cursor !== from?.cursor) return null;
    const starting = batch.restarted || from?.remote !== remote;
    if (starting) await records.write((await allEntries(records)).map((entry) => entryPut(entry, true)));
    await mergeIn(batch.entries, true);
    const position = { remote, cursor: batch.cursor };
    if (starting || batch.cursor !== from?.cursor) await records.write([plainPut(STATE, POSITION, position)]);
    return position;
  });
}

/** False if another tab got in between. */
async function round(replica: Replica, transport: Transport, faults: SyncFault[]): Promise<boolean> {
  const { store } = replica;
  let position = await readPosition(store);

  for (let more = true; more;) {
    const page = await transport.pull(position?.remote === transport.id ? position.cursor : null);
    position = await settle(replica, transport.id, position, page);
    if (!position) return false;
    if (page.fault) faults.push(page.fault);
    more = page.more;
  }

  // Read after the cursor was stored: the remote relies on these entries including all that came before it.
  let waiting = await unsentEntries(store);
  if (waiting.length > 0 && transport.replacesAll) waiting = await allEntries(store);
  while (position && waiting.length > 0) {
    const receipt = await transport.push(waiting, position.cursor);
    position = await settle(replica, transport.id, position, receipt);
    if (receipt.fault) faults.push(receipt.fault);
    waiting = waiting.slice(receipt.taken);
  }
  return position !== null;
}

/** Takes what is new, then sends what changed here. It may be cut short at any point and run again. */
export async function synchronise(replica: Replica, transport: Transport): Promise<void> {
  const faults: SyncFault[] = [];
  while (!(await round(replica, transport, faults)));
  if (faults[0]) throw new SyncError(faults[0]);
}
