import { checklistEntrySchema } from '@traffic-law/core/checklist';
import { CHECKLIST_SCHEMA } from '@traffic-law/pack/checklist';
import type { BuildStep } from '../context/index.ts';

const FOLDER = 'checklist';

export const checklistStep: BuildStep = ({ db, readContent, applyOverrides, cite, report }) => {
  const entries = applyOverrides(FOLDER, readContent(FOLDER, checklistEntrySchema), checklistEntrySchema);
  const conditions = new Set(entries.filter(({ kind }) => kind === 'condition').map(({ id }) => id));
  db.exec(CHECKLIST_SCHEMA);
  const insert = db.prepare('INSERT INTO checklist (entry, outdated) VALUES (?, ?)');
  for (const entry of entries) {
    if (entry.kind === 'step' && entry.unless && !conditions.has(entry.unless)) {
      throw new Error(`content/${FOLDER}: ${entry.id} depends on ${entry.unless}, which is no condition`);
    }
    const citations = entry.refs.map((ref) => cite(ref, { folder: FOLDER, entry: entry.id }));
    insert.run(JSON.stringify(entry), Number(citations.some(({ changed, inForce }) => changed || !inForce)));
  }
  report.count('checklist entries', entries.length);
};
