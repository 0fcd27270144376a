import { FABULAS_SCHEMA } from '@traffic-law/pack/fabulas';
import type { BuildStep } from '../context/index.ts';
import { fabulaSchema } from './schema.ts';

const FOLDER = 'fabulas';

export const fabulasStep: BuildStep = (context) => {
  const { db, report } = context;
  const entries = context.applyOverrides(FOLDER, context.readContent(FOLDER, fabulaSchema), fabulaSchema);
  db.exec(FABULAS_SCHEMA);
  const insert = db.prepare('INSERT INTO fabulas VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?)');
  // A changed offence's part number may now belong to another offence.
  const partOfOffence = db
    .prepare<[string], string>("SELECT ref FROM offences WHERE id = ? AND standing <> 'changed'")
    .pluck();

  let count = 0;
  for (const { id, title, offence, part, rules, text, fields } of entries) {
    const citations = [part, ...rules].map((ref) => context.cite(ref, { folder: FOLDER, entry: id }));
    // A charge under a dead provision must not be offered; the citation's finding names the entry.
    if (citations.some(({ inForce }) => !inForce)) continue;
    if (partOfOffence.get(offence) !== part) {
      const message = `${FOLDER}/${id} is left out: the pack has no offence ${offence} under ${part}`;
      report.add({ step: FOLDER, kind: 'fabula-without-offence', level: 'warning', message, entry: id });
      continue;
    }
    const changed = citations.some((citation) => citation.changed);
    insert.run(
      id,
      title,
      offence,
      part,
      JSON.stringify(rules),
      text,
      JSON.stringify(fields),
      Number(changed),
    );
    count++;
  }
  report.count(FOLDER, count);
};
