import type { ZodType } from 'zod';
import {
  plainPut,
  PREFERENCES,
  putOf,
  removalOf,
  type Kind,
  type Records,
  type RecordStore,
} from '../records/index.ts';
import { allEntries, showHeldEntries, type KindOf, type Merged, type Replica } from '../sync/index.ts';
import type { Archive, LooseRecord } from './file.ts';

/** Imported records that this version of the app cannot read. */
const HELD = 'import.held';

/** What is the user's own, as against what belongs to one device or one purchase. */
export interface Catalogue {
  collections: readonly Kind[];
  /** The preferences that travel, by id. No other is exported or imported. */
  settings: Record<string, ZodType>;
}

export function gatherArchive(store: RecordStore, { collections, settings }: Catalogue): Promise<Archive> {
  return store.transact(async (records) => {
    const held = (await records.list(HELD)).map(({ value }) => value as LooseRecord);
    const local = await Promise.all(
      collections.filter(({ synced }) => !synced).map(({ name }) => records.list(name)),
    );
    const chosen = (await records.list(PREFERENCES)).filter(({ id }) => id in settings);
    return {
      entries: await allEntries(records),
      records: [
        ...local.flat().map(({ collection, value }) => ({ collection, value }) as LooseRecord),
        ...held,
      ],
      settings: Object.fromEntries(chosen.map(({ id, value }) => [id, value])),
    };
  });
}

/** A record that stays on one device has no history, so of two with one id the later in its list is kept. */
async function take(records: Records, kindOf: KindOf, { collection, value }: LooseRecord) {
  const kind = kindOf(collection);
  const theirs = kind?.schema.safeParse(value).data;
  if (!kind || kind.synced || !theirs) return 'held';
  const ours = await records.get(collection, theirs.id);
  if (ours && ours.order >= (kind.order?.(theirs) ?? 0)) return null;
  await records.write([putOf(kind, theirs)]);
  return 'changed';
}

/** All or nothing. A synced record deleted here stays deleted, and a setting chosen here stays as it is. */
export function mergeArchive(replica: Replica, { settings }: Catalogue, archive: Archive): Promise<Merged> {
  return replica.receive(async (records, mergeIn) => {
    const result = await mergeIn(archive.entries, false);
    for (const record of archive.records) {
      const outcome = await take(records, replica.kindOf, record);
      if (outcome) result[outcome]++;
      if (outcome === 'held')
        await records.write([plainPut(HELD, `${record.collection}/${record.value.id}`, record)]);
    }
    for (const [id, schema] of Object.entries(settings)) {
      const setting = schema.safeParse(archive.settings[id]);
      if (!(id in archive.settings) || !setting.success || (await records.get(PREFERENCES, id))) continue;
      await records.write([plainPut(PREFERENCES, id, setting.data)]);
      result.changed++;
    }
    return result;
  });
}

/** Shows what an earlier version of the app received or imported but could not read. */
export function showHeld({ store, kindOf }: Replica): Promise<void> {
  return store.transact(async (records) => {
    await showHeldEntries(records, kindOf);
    for (const { id, value } of await records.list(HELD)) {
      if ((await take(records, kindOf, value as LooseRecord)) !== 'held')
        await records.write([removalOf(HELD, id)]);
    }
  });
}
