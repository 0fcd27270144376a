import type { Block } from '@traffic-law/pack/law';
import { useEffect, useState } from 'react';

/** Characters set at first, about a phone's screenful, and then at each step. */
const FIRST = 700;
const STEP = 2200;
const PAUSE_MS = 50;

function endOfRun(blocks: readonly Block[], from: number, characters: number): number {
  let end = from;
  for (let length = 0; end < blocks.length && length < characters; end++)
    length += (blocks[end]?.text.length ?? 0) + 60;
  return end;
}

/** How many blocks to show: a screenful past `wanted` at once, and the rest in steps too short to delay a touch. */
export function useGrowingCount(blocks: readonly Block[], wanted: number): number {
  const [grown, setGrown] = useState(0);
  const count = Math.max(grown, endOfRun(blocks, wanted, FIRST));
  useEffect(() => {
    if (count >= blocks.length) return setGrown(count);
    const timer = setTimeout(() => setGrown(endOfRun(blocks, count, STEP)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [blocks, count]);
  return count;
}
