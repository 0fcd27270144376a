import { finderOver } from '@traffic-law/core/text';
import type { Block } from '@traffic-law/pack/law';
import { useDeferredValue, useMemo, useState } from 'react';

export interface Find {
  typed: string;
  setTyped(typed: string): void;
  matches: { index: number; start: number; end: number }[];
  current: number;
  step(by: 1 | -1): void;
}

/** Find in page, over what the reader shows. */
export function useFind(blocks: readonly Block[]): Find {
  const [{ typed, steps }, setState] = useState({ typed: '', steps: 0 });
  const phrase = useDeferredValue(typed);
  const active = phrase !== '';
  const find = useMemo(
    () => (active ? finderOver(blocks.map(({ kind, text }) => (kind === 'history' ? '' : text))) : null),
    [active, blocks],
  );
  const matches = useMemo(() => find?.(phrase) ?? [], [find, phrase]);
  const count = Math.max(1, matches.length);
  return {
    typed,
    setTyped: (next) => setState({ typed: next, steps: 0 }),
    matches,
    current: ((steps % count) + count) % count,
    step: (by) => setState({ typed, steps: steps + by }),
  };
}
