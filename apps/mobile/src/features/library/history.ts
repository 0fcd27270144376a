import type { ProvisionId } from '@traffic-law/core/ids';
import { definePreference } from '../../data/personal';

const KEPT = 6;

/** Newest first. */
export const recentlyRead = definePreference<ProvisionId[]>('recentlyRead', []);
export const pinnedActs = definePreference<string[]>('pinnedActs', []);

export function rememberRead(id: ProvisionId): void {
  const earlier = recentlyRead.get();
  if (earlier[0] !== id) void recentlyRead.set([id, ...earlier.filter((each) => each !== id)].slice(0, KEPT));
}

export function togglePin(actId: string): void {
  const pinned = pinnedActs.get();
  void pinnedActs.set(pinned.includes(actId) ? pinned.filter((each) => each !== actId) : [...pinned, actId]);
}
