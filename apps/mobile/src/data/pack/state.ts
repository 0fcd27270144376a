import { latestPack, type ContentPack } from '@traffic-law/api/content';
import { listActs, type Act } from '@traffic-law/pack/law';
import { readPackInfo, type PackInfo } from '@traffic-law/pack/manifest';
import { create } from 'zustand';
import { packFiles } from '../../platform/packFiles';
import type { OpenPack } from '../../platform/packFiles.types';
import { api } from '../api';
import { definePreference } from '../personal';

export interface Pack {
  db: OpenPack;
  manifest: ContentPack;
  info: PackInfo;
  acts: ReadonlyMap<string, Act>;
}

export type PackState =
  | { status: 'opening' }
  | { status: 'downloading'; share: number }
  | { status: 'failed'; cause: string }
  | { status: 'ready'; pack: Pack };

export const usePackState = create<PackState>(() => ({ status: 'opening' }));
const setState = (state: PackState) => usePackState.setState(state, true);

const downloadedPack = definePreference<ContentPack | null>('downloadedPack', null);

async function openPack(manifest: ContentPack): Promise<Pack> {
  const db = await packFiles.open(manifest);
  try {
    const [info, acts] = await Promise.all([readPackInfo(db), listActs(db)]);
    return { db, manifest, info, acts: new Map(acts.map((act) => [act.id, act])) };
  } catch (error) {
    await db.close();
    throw error;
  }
}

async function openNewestStored(): Promise<Pack | null> {
  const stored = [downloadedPack.get(), packFiles.bundled].filter((manifest) => manifest !== null);
  for (const manifest of stored.sort((a, b) => b.publishedAt.localeCompare(a.publishedAt))) {
    try {
      return await openPack(manifest);
    } catch (error) {
      console.warn(`Pack ${manifest.version} does not open`, error);
    }
  }
  return null;
}

async function downloadFirst(): Promise<Pack> {
  setState({ status: 'downloading', share: 0 });
  const manifest = await api.call(latestPack, {});
  await packFiles.download(manifest, api.url(manifest.url), (share) =>
    setState({ status: 'downloading', share }),
  );
  const pack = await openPack(manifest);
  await downloadedPack.set(manifest);
  return pack;
}

/** Opens the newest pack on the device; a browser's first visit downloads one. */
export async function startPack(): Promise<void> {
  try {
    setState({ status: 'ready', pack: (await openNewestStored()) ?? (await downloadFirst()) });
  } catch (error) {
    setState({ status: 'failed', cause: error instanceof Error ? error.message : String(error) });
  }
}
