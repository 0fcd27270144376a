import { DEADLINE_SOURCES } from '@traffic-law/core/deadlines';
import type { BuildStep } from '../context/index.ts';
import { asSql } from '../sqlite/index.ts';
import { readDispositions } from './dispositions.ts';
import { FOLDER, readOffences } from './readOffences.ts';
import { resolveOffence, type Resolved } from './resolveOffence.ts';
import { offenceSchema } from './schema.ts';
import { writeOffences } from './writeOffences.ts';

export const offencesStep: BuildStep = async (context) => {
  const { contentDir, db, report } = context;
  const { topics, entries } = readOffences(contentDir);
  const sources = { context, pack: asSql(db), dispositions: readDispositions(contentDir) };
  const offences: Resolved[] = [];
  for (const entry of context.applyOverrides(FOLDER, entries, offenceSchema)) {
    if (!topics.some(({ id }) => id === entry.topic))
      throw new Error(`The offence ${entry.id} names an unknown topic, ${entry.topic}`);
    offences.push(await resolveOffence(entry, sources));
  }
  // The deadlines are code, but an editor must hear when an article behind them changes.
  for (const source of DEADLINE_SOURCES.filter((id) => context.provisions.has(id)))
    context.cite(source, { folder: FOLDER, entry: 'deadlines' });
  writeOffences(db, topics, offences);
  report.count('offences', offences.length);
};
