import { join } from 'node:path';
import { buildPack } from '@traffic-law/builder/build';
import { paths } from '../../../paths.ts';
import type { Storage } from '../../../storage.ts';
import { layOutSources } from '../sources/index.ts';
import { editId, edits, overridesOf, type Edit } from './edits.ts';
import { citeLiveLaw, fingerprintOf, lookUp, stepsCiting, type Cite } from './steps.ts';

/** An entry's new fields, or null for going back to its file. */
export interface Proposal extends Pick<Edit, 'id' | 'kind'> {
  fields: Edit['fields'] | null;
}

export type Verdict = Pick<Edit, 'checked' | 'warnings'> | { fault: string };

/** The last step that reads an entry which staff can edit. */
const LAST_STEP = 'memos';

/** Runs the builder with the edit in place, on the texts that the next draft will have. */
export async function tryEdit(storage: Storage, folder: string, proposal: Proposal): Promise<Verdict> {
  const { id, kind, fields } = proposal;
  const others = await storage.store.collection(edits).find({ where: { id: { ne: id } } });
  const sources = await layOutSources(storage.files, folder, /^acts\//);
  const checked = new Map<string, string>();
  const unknown = new Set<string>();
  const citeForOthers = citeLiveLaw(others);

  const cite: Cite = (context, ref, citer) => {
    if (!fields || editId(citer.folder, citer.entry) !== id) return citeForOthers(context, ref, citer);
    const provision = lookUp(context, ref);
    if (provision === null) unknown.add(ref);
    if (provision) checked.set(ref, fingerprintOf(provision, ref));
    return citeLiveLaw([{ id, checked: [...checked] }])(context, ref, citer);
  };

  try {
    const { report } = await buildPack({
      ...sources,
      contentDir: paths.content,
      outFile: join(folder, 'trial.db'),
      overrides: overridesOf(fields ? [...others, { kind, fields }] : others),
      steps: stepsCiting(cite, LAST_STEP),
    });
    if (unknown.size > 0) return { fault: `The law's text has no ${[...unknown].join(', ')}` };
    const warnings = report.findings
      .filter(({ step, entry, level }) => level === 'warning' && editId(step, entry ?? '') === id)
      .map(({ message }) => message);
    return { checked: [...checked], warnings };
  } catch (error) {
    return { fault: (error as Error).message };
  }
}
