import type { CatalogueEntry } from '@traffic-law/builder/law';
import type { FileStore } from '../../files/index.ts';
import { pageKey, readPortalState, savePortalState } from '../packs/sources/index.ts';
import { kyivDate } from './card.ts';
import { fetchAct } from './fetchAct.ts';
import { createPoliteClient } from './politeClient.ts';
import { ActFault, portalApi } from './portalApi.ts';

/** A broken run is taken up where it stopped, unless the cards that it read are older than this. */
const RESUMABLE_MS = 36 * 3_600_000;

export interface FetchOptions {
  portal: { url: string; pauseMs: number };
  catalogue: CatalogueEntry[];
  /** The pages are saved in this folder of the store, in a corpus's layout. */
  files: FileStore;
  folder: string;
  signal: AbortSignal;
  /** An act that was checked within this time is not asked about again. */
  freshForMs?: number;
  firstReplyWithinMs?: number;
  onProgress?: (line: string) => void;
}

export interface FetchResult {
  fetched: string[];
  unchanged: number;
  /** Acts that could not be had. A page saved earlier stays. */
  faults: string[];
  /** Why the run ended before the last act. */
  stoppedBy: string | null;
}

/** Reads each act's card, and saves the pages of those that changed. */
export async function fetchActs(options: FetchOptions): Promise<FetchResult> {
  const {
    portal,
    catalogue,
    files,
    folder,
    signal,
    freshForMs = 0,
    firstReplyWithinMs,
    onProgress,
  } = options;
  const now = new Date();
  const ago = (ms: number) => new Date(now.getTime() - ms).toISOString();
  const today = kyivDate(now);
  const state = await readPortalState(files, folder);
  const began =
    state.unfinishedSince && state.unfinishedSince > ago(RESUMABLE_MS) ? state.unfinishedSince : ago(0);
  const freshSince = began < ago(freshForMs) ? began : ago(freshForMs);
  state.unfinishedSince = began;
  if (state.day?.date !== today) state.day = { date: today, bytes: 0, token: null };

  const onWait = (cause: string, ms: number) => onProgress?.(`${cause}; waiting ${Math.ceil(ms / 1000)} s`);
  const client = await createPoliteClient({ pauseMs: portal.pauseMs, signal, firstReplyWithinMs, onWait });
  const api = portalApi(client, portal.url, state.day);
  const result: FetchResult = { fetched: [], unchanged: 0, faults: [], stoppedBy: null };

  async function check(act: CatalogueEntry, place: number) {
    const key = `${folder}/${pageKey(act.nreg)}`;
    const known = (await files.has(key)) ? state.acts[pageKey(act.nreg)] : undefined;
    if (known && known.checkedAt > freshSince) return void result.unchanged++;
    onProgress?.(`Checking ${place}/${catalogue.length}: ${act.shortName}`);
    const page = await fetchAct(api, act, known?.stamp ?? null, today);
    if (page) await files.put(key, page.bytes);
    state.acts[pageKey(act.nreg)] = {
      checkedAt: new Date().toISOString(),
      stamp: page?.stamp ?? known?.stamp ?? null,
    };
    await savePortalState(files, folder, state);
    if (page) result.fetched.push(act.shortName);
    else result.unchanged++;
  }

  try {
    for (const [at, act] of catalogue.entries()) {
      await check(act, at + 1).catch((error: unknown) => {
        if (!(error instanceof ActFault)) throw error;
        result.faults.push(`${act.shortName}: ${error.message}`);
        // With someone waiting, a proxy or a sign-in page in the portal's place must not be asked about every act.
        const nothingCame = at > 0 && result.faults.length === at + 1;
        if (nothingCame && Date.now() + portal.pauseMs > now.getTime() + (firstReplyWithinMs ?? Infinity))
          throw error;
      });
    }
    state.unfinishedSince = null;
  } catch (error) {
    result.stoppedBy = (signal.aborted ? (signal.reason as Error) : (error as Error)).message;
  } finally {
    await client.close();
    await savePortalState(files, folder, state);
  }
  return result;
}

export function describeFetch({ fetched, unchanged, faults, stoppedBy }: FetchResult): string {
  return [
    ...(stoppedBy ? [`Stopped: ${stoppedBy}. The next run goes on from there.`] : []),
    `Acts fetched: ${fetched.length}; unchanged: ${unchanged}; not obtained: ${faults.length}.`,
    ...faults,
  ].join('\n');
}
