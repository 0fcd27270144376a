import type { ProvisionId } from '@traffic-law/core/ids';
import { getMentions, getProvision, isLawText, type Block } from '../law/index.ts';
import { queryOne, type Sql } from '../sql/index.ts';

/** In the order of the chapters of sections 33 and 34 of the road rules. */
export const SIGN_GROUPS = {
  sign: ['warning', 'priority', 'prohibitory', 'mandatory', 'information', 'service', 'plate'],
  marking: ['marking-horizontal', 'marking-vertical'],
} as const;
export type SignGroup = (typeof SIGN_GROUPS)[keyof typeof SIGN_GROUPS][number];

export const SIGNS_SCHEMA = `
CREATE TABLE signs (
  position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, code TEXT NOT NULL, "group" TEXT NOT NULL, name TEXT NOT NULL,
  in_force INTEGER NOT NULL
);
CREATE TABLE pictures (id TEXT NOT NULL UNIQUE, uri TEXT NOT NULL);`;

/** A sign or a marking. Its own paragraph of the road rules is the provision with the same id. */
export interface Sign {
  id: ProvisionId;
  code: string;
  group: SignGroup;
  name: string;
}

export interface SignDetails extends Sign {
  /** What the general rules of the signs' chapters say of it: its zone, its exceptions. */
  remarks: Block[];
  /** The points of the road rules that cite it. */
  points: ProvisionId[];
}

const SIGN = 'id, code, "group", name';

export const listSigns = (db: Sql): Promise<Sign[]> =>
  db.query(`SELECT ${SIGN} FROM signs WHERE in_force ORDER BY position`);

/** The paragraphs at those places, each list item after the words that open its list: «Не поширюється дія знаків:». */
export function withLeadIns(blocks: readonly Block[], wanted: readonly number[]): Block[] {
  const shown = new Set<Block>();
  let leadIn: Block | undefined;
  blocks.forEach((block, index) => {
    if (!isLawText(block)) return;
    if (/^[А-ЯІЇЄҐ]/.test(block.text)) leadIn = block.text.endsWith(':') ? block : undefined;
    if (wanted.includes(index)) shown.add(leadIn ?? block).add(block);
    else if (leadIn && wanted.includes(blocks.indexOf(leadIn))) shown.add(block);
  });
  return [...shown];
}

export async function getSign(db: Sql, id: ProvisionId): Promise<SignDetails | null> {
  const [sign, mentions] = await Promise.all([
    queryOne<Sign>(db, `SELECT ${SIGN} FROM signs WHERE id = ?`, [id]),
    getMentions(db, id),
  ]);
  if (!sign) return null;
  const idsOf = (kind: string) => [
    ...new Set(mentions.flatMap(({ head }) => (head.kind === kind && head.inForce ? head.id : []))),
  ];
  const general = await Promise.all(idsOf('text').map((each) => getProvision(db, each)));
  const remarks = general.flatMap((provision) =>
    withLeadIns(
      provision?.blocks ?? [],
      mentions.flatMap(({ head, index }) => (head.id === provision?.id ? index : [])),
    ),
  );
  return { ...sign, remarks, points: idsOf('point') };
}

/** A data URI; null for a sign that has no picture. */
export const getPicture = async (db: Sql, id: ProvisionId): Promise<string | null> =>
  (await queryOne<{ uri: string }>(db, 'SELECT uri FROM pictures WHERE id = ?', [id]))?.uri ?? null;

export async function listPictures(db: Sql): Promise<Map<ProvisionId, string>> {
  const rows = await db.query<{ id: ProvisionId; uri: string }>('SELECT id, uri FROM pictures');
  return new Map(rows.map(({ id, uri }) => [id, uri]));
}
