import { STEPS, type BuildContext, type BuildStep } from '@traffic-law/builder/build';
import type { Citation, Citer } from '@traffic-law/builder/context';
import { actIdOf, parseRef, type Ref } from '@traffic-law/core/ids';
import { fingerprint } from '@traffic-law/core/text';
import { isInForce, wordsOf, type Provision } from '@traffic-law/pack/law';
import { editId, type Edit } from './edits.ts';

export type Cite = (context: BuildContext, ref: Ref, citer: Citer) => Citation;

export const fingerprintOf = (provision: Provision, ref: Ref): string =>
  fingerprint(wordsOf(provision, parseRef(ref).part));

/** The builder's steps, as far as the one named `last`, with their citations checked by `cite`. */
export function stepsCiting(cite: Cite, last?: string): Record<string, BuildStep> {
  const all = Object.entries(STEPS);
  const chosen = last ? all.slice(0, all.findIndex(([name]) => name === last) + 1) : all;
  return Object.fromEntries(
    chosen.map(([name, step]) => [
      name,
      (context: BuildContext) => step({ ...context, cite: (ref, citer) => cite(context, ref, citer) }),
    ]),
  );
}

/** Undefined where the pack has no text to look in; null where it has, and the reference is not in it. */
export function lookUp({ acts, provisions }: BuildContext, ref: Ref): Provision | null | undefined {
  if (!acts.get(actIdOf(ref))?.asOf) return undefined;
  const { id, part } = parseRef(ref);
  const provision = provisions.get(id);
  return provision && (!part || provision.blocks.some((block) => block.part === part)) ? provision : null;
}

/**
 * For texts that nobody has seen yet. An article that is gone is a warning and no failure, so that one stale entry
 * cannot hold back the new law. A staff edit is held to the words that it was saved against, not to its file's.
 */
export function citeLiveLaw(edits: Pick<Edit, 'id' | 'checked'>[]): Cite {
  const checked = new Map(edits.map((edit) => [edit.id, new Map(edit.checked)]));
  return (context, ref, citer) => {
    const { folder: step, entry } = citer;
    function warn(kind: string, cause: string) {
      const message = `${editId(step, entry)} cites ${ref}, which ${cause}`;
      if (context.report.findings.some((finding) => finding.message === message)) return;
      context.report.add({ step, kind, level: 'warning', message, ref, entry });
    }

    const provision = lookUp(context, ref);
    if (provision === null) {
      warn('citation-changed', 'is not in this edition');
      return { provision, inForce: false, changed: true };
    }
    const saved = checked.get(editId(step, entry))?.get(ref);
    if (!provision || !saved) return context.cite(ref, citer);

    const inForce = isInForce(provision, parseRef(ref).part);
    const changed = saved !== fingerprintOf(provision, ref);
    if (!inForce) warn('citation-not-in-force', 'is not in force');
    if (changed) warn('citation-changed', 'has changed since it was checked');
    return { provision, inForce, changed };
  };
}
