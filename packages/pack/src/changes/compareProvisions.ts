import { cite, getContents, visibleBlocks, type Act, type Block, type ProvisionHead } from '../law/index.ts';
import { JSON_LIST, type Sql } from '../sql/index.ts';
import { paragraphKey } from './spelling.ts';
import type { ProvisionChange, ProvisionChangeKind } from './types.ts';

/** Texts are read this many at a time, so that a phone never holds a whole code. */
const BATCH = 100;

interface Version {
  head: ProvisionHead;
  blocks: string;
}

async function readVersions(db: Sql, heads: ProvisionHead[]): Promise<Map<string, Version>> {
  const rows = await db.query<{ id: string; blocks: string }>(
    `SELECT id, blocks FROM provisions JOIN bodies USING (position) WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(heads.map(({ id }) => id))],
  );
  const bodies = new Map(rows.map(({ id, blocks }) => [id, blocks]));
  return new Map(heads.map((head) => [head.id, { head, blocks: bodies.get(head.id) ?? '[]' }]));
}

function paragraphsOf(version: Version | undefined): string[] {
  if (!version) return [];
  const texts = visibleBlocks(JSON.parse(version.blocks) as Block[]).map(({ text }) => text);
  return [version.head.title, ...texts].filter(Boolean);
}

const keyOf = (version: Version) => paragraphKey(paragraphsOf(version).join(''));

function kindOfChange(before?: Version, after?: Version): ProvisionChangeKind | null {
  const [wasLaw, isLaw] = [before?.head.inForce, after?.head.inForce];
  if (!before || !wasLaw) return isLaw ? 'added' : null;
  if (!after) return 'removed';
  if (!isLaw) return 'repealed';
  if (before.blocks === after.blocks && before.head.title === after.head.title) return null;
  return keyOf(before) === keyOf(after) ? null : 'amended';
}

/** For an act whose text both packs hold: in the newer one's order, and then what it no longer has. */
export async function compareProvisions(older: Sql, newer: Sql, act: Act): Promise<ProvisionChange[]> {
  const headsIn = async (db: Sql) =>
    new Map((await getContents(db, act.id)).provisions.map((head) => [head.id, head]));
  const [oldHeads, newHeads] = await Promise.all([headsIn(older), headsIn(newer)]);
  const ids = [...new Set([...newHeads.keys(), ...oldHeads.keys()])];
  const changes: ProvisionChange[] = [];

  for (let from = 0; from < ids.length; from += BATCH) {
    const batch = ids.slice(from, from + BATCH);
    const among = (heads: Map<string, ProvisionHead>) => batch.flatMap((id) => heads.get(id) ?? []);
    const [olds, news] = await Promise.all([
      readVersions(older, among(oldHeads)),
      readVersions(newer, among(newHeads)),
    ]);
    for (const id of batch) {
      const [before, after] = [olds.get(id), news.get(id)];
      const kind = kindOfChange(before, after);
      const head = (after?.head.inForce ? after : before)?.head;
      if (!kind || !head) continue;
      changes.push({
        id,
        actId: act.id,
        kind,
        citation: cite(head, act),
        title: head.title || head.lead,
        before: paragraphsOf(before),
        after: paragraphsOf(after),
      });
    }
  }
  return changes;
}
