import type { ContentPack } from '@traffic-law/api/content';
import { packFiles } from '../../platform/packFiles';
import { api } from '../api';

/** A slow download may take as long as it needs, but not a silent one. */
export const STALLED_AFTER_MS = 20_000;

export async function downloadPack(
  manifest: ContentPack,
  onProgress: (share: number) => void,
): Promise<void> {
  const stalled = new AbortController();
  const watch = () => setTimeout(() => stalled.abort(), STALLED_AFTER_MS);
  let [timer, shown] = [watch(), 0];
  function progressed(share: number) {
    clearTimeout(timer);
    timer = watch();
    if (share - shown >= 0.01) onProgress((shown = share));
  }

  onProgress(0);
  try {
    await packFiles.download(manifest, api.url(manifest.url), {
      signal: stalled.signal,
      onProgress: progressed,
    });
  } catch (cause) {
    throw stalled.signal.aborted ? new Error('The download stalled', { cause }) : cause;
  } finally {
    clearTimeout(timer);
  }
}
