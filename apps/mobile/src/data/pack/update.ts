import { latestPack, type ContentPack } from '@traffic-law/api/content';
import { PACK_FORMAT } from '@traffic-law/pack/manifest';
import { create } from 'zustand';
import { isMetered } from '../../platform/metered';
import { packFiles } from '../../platform/packFiles';
import { api } from '../api';
import { queryClient } from '../queryClient';
import { downloadPack } from './download';
import { install, settle } from './install';
import { readInstalled } from './installed';
import { startPack } from './start';
import { setPackState, shownPack, supersedes, type Pack } from './state';

export type UpdateState =
  | { step: 'idle' | 'checking' | 'installing' }
  | { step: 'downloading'; share: number }
  /** For Wi-Fi or the user's word. */
  | { step: 'waiting'; sizeBytes: number }
  | { step: 'current' | 'unreachable' | 'failed' | 'needsNewerApp' };

/** A larger download is not started unasked on mobile data. */
const SMALL_BYTES = 2_000_000;

export const useUpdate = create<UpdateState>(() => ({ step: 'idle' }));
const report = (state: UpdateState) => useUpdate.setState(state, true);

// A record that cannot be written, on a full disk, is tried again at the next check.
const settled = (shown: Pack) => settle(shown).catch(() => shown);

const inspected = new WeakSet<Pack['db']>();

/** SQLite does not notice a flipped byte in a text or a sum, so each opened pack is held against its checksum once. */
async function removeIfDamaged(shown: Pack): Promise<boolean> {
  const { db, manifest } = await settled(shown);
  if (inspected.has(db)) return false;
  inspected.add(db);
  if ((await packFiles.inspect(manifest)) !== 'damaged') return false;
  await packFiles.remove(manifest);
  return true;
}

async function bringIn(latest: ContentPack, current: Pack, agreed: boolean): Promise<UpdateState> {
  if (!supersedes(latest, current.manifest) || latest.format < PACK_FORMAT) return { step: 'current' };
  if (latest.format > PACK_FORMAT) return { step: 'needsNewerApp' };
  const atHand =
    [current.manifest.checksum, packFiles.bundled?.checksum].includes(latest.checksum) ||
    (await packFiles.inspect(latest)) === 'intact';
  if (!atHand) {
    const { sizeBytes } = latest;
    if (!agreed && sizeBytes > SMALL_BYTES && (await isMetered())) return { step: 'waiting', sizeBytes };
    await downloadPack(latest, (share) => report({ step: 'downloading', share }));
  }
  report({ step: 'installing' });
  await install(latest, current);
  return { step: 'current' };
}

/** Runs `work` on the shown pack while no other tab changes the files. */
const withShown = <Result>(work: (pack: Pack) => Promise<Result>) =>
  packFiles.exclusively(async () => {
    const pack = shownPack();
    return pack && work(pack);
  });

async function removeOldFiles(shown: Pack): Promise<void> {
  const installed = await readInstalled();
  if (installed?.manifest.checksum !== shown.manifest.checksum) return;
  await packFiles.keepOnly(installed.manifest, installed.changes?.file);
}

async function update(agreed: boolean): Promise<UpdateState> {
  if (await withShown(removeIfDamaged)) {
    setPackState({ status: 'opening' });
    queryClient.removeQueries({ queryKey: ['pack'] });
    await startPack();
  }
  const latest = await api.call(latestPack, {}).catch(() => null);
  if (!latest) return { step: 'unreachable' };
  return (
    (await withShown(async (shown) => bringIn(latest, await settled(shown), agreed))) ?? { step: 'idle' }
  );
}

let running: Promise<void> | null = null;

/** Never rejects: `useUpdate` tells how it goes. `agreed` is the user's word to download on any network. */
export function checkForUpdate({ agreed = false } = {}): Promise<void> {
  async function run() {
    report({ step: 'checking' });
    const outcome = await update(agreed).catch((error): UpdateState => {
      console.warn('The update failed', error);
      return { step: 'failed' };
    });
    await withShown(removeOldFiles).catch((error) => console.warn('Old packs were not removed', error));
    running = null;
    report(outcome);
  }
  return (running ??= run());
}
