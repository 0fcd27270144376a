import { sampleText } from '@traffic-law/core/fabula';
import type { Ref } from '@traffic-law/core/ids';
import { listFabulas } from '@traffic-law/pack/fabulas';
import { listMemos } from '@traffic-law/pack/memos';
import type { ExtraKind, SearchCollection } from '@traffic-law/pack/search';
import type { Sql } from '@traffic-law/pack/sql';
import type { BuildContext } from '../context/index.ts';
import { asSql } from '../sqlite/index.ts';

/** What is found besides provisions. */
export interface Extra {
  kind: ExtraKind;
  collection: SearchCollection;
  id: string;
  title: string;
  keywords: string[];
  paragraphs: string[];
  restsOn: Ref | null;
  /** False where the part that it rests on has changed since it was written. */
  current: boolean;
}

async function readOffences(sql: Sql): Promise<Extra[]> {
  const rows = await sql.query<Record<'id' | 'title' | 'ref' | 'keywords' | 'standing', string>>(
    'SELECT id, title, ref, keywords, standing FROM offences ORDER BY position',
  );
  return rows.map(({ id, title, ref, keywords, standing }) => ({
    ...{ kind: 'offence', collection: 'fines', id, title, restsOn: ref, paragraphs: [] },
    keywords: JSON.parse(keywords) as string[],
    current: standing !== 'changed',
  }));
}

async function readFabulas(sql: Sql): Promise<Extra[]> {
  return (await listFabulas(sql)).map((fabula) => ({
    ...{ kind: 'fabula', collection: 'fabulas', id: fabula.id, title: fabula.title, keywords: [] },
    paragraphs: [sampleText(fabula)],
    restsOn: fabula.part,
    current: !fabula.lawChanged,
  }));
}

async function readMemos(sql: Sql): Promise<Extra[]> {
  return (await listMemos(sql)).map(({ id, title, summary, keywords, main, sections, lawChanged }) => ({
    ...{ kind: 'memo', collection: 'orders', id, title, keywords, restsOn: main, current: !lawChanged },
    paragraphs: [summary, ...sections.flatMap(({ statements }) => statements.map(({ text }) => text))],
  }));
}

const READERS = { offences: readOffences, fabulas: readFabulas, memos: readMemos };

/** The acts themselves, and our own writing from the tables of whichever steps have run. */
export async function readExtras({ db, acts }: BuildContext): Promise<Extra[]> {
  const extras = [...acts.values()].map(({ id, collection, shortName, title, aliases }): Extra => ({
    ...{ kind: 'act', collection, id, title: shortName, paragraphs: [], restsOn: null, current: true },
    keywords: [title, ...aliases],
  }));
  const tables = db.prepare('SELECT name FROM sqlite_schema').pluck().all();
  for (const [table, read] of Object.entries(READERS)) {
    if (tables.includes(table)) extras.push(...(await read(asSql(db))));
  }
  return extras;
}
