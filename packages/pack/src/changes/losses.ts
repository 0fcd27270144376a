import type { PackChanges } from './types.ts';

/** An amendment leaves a note where an article stood, so articles that simply vanish point to a bad page. */
const MANY = { inAct: 10, shareOfAct: 0.1, inPack: 25 };

export interface Loss {
  act: string;
  /** The act's text is gone altogether. */
  whole: boolean;
  provisions: number;
}

/** What a publisher has to be told of: acts that lost their text, or many of their provisions. */
export function findLosses({ acts, provisions }: PackChanges): Loss[] {
  const gone = provisions.filter(({ kind }) => kind === 'removed');
  return acts.flatMap(({ id, shortName: act, before, after, provisionsBefore }): Loss[] => {
    if (before && !after) return [{ act, whole: true, provisions: provisionsBefore }];
    const count = gone.filter(({ actId }) => actId === id).length;
    const many =
      count >= MANY.inAct || count > provisionsBefore * MANY.shareOfAct || gone.length >= MANY.inPack;
    return count > 0 && many ? [{ act, whole: false, provisions: count }] : [];
  });
}
