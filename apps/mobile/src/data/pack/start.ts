import { latestPack, type ContentPack } from '@traffic-law/api/content';
import { packFiles } from '../../platform/packFiles';
import { api } from '../api';
import { downloadPack } from './download';
import { readInstalled, writeInstalled } from './installed';
import { openPack, setPackState, showPack, supersedes, type Pack } from './state';

/** A damaged copy is made anew from the app's own. */
const openBundled = (manifest: ContentPack): Promise<Pack> =>
  openPack(manifest).catch(() => packFiles.remove(manifest).then(() => openPack(manifest)));

async function openStored(): Promise<Pack | null> {
  const { bundled } = packFiles;
  const installed = await readInstalled();
  const openInstalled = async () =>
    installed &&
    openPack(installed.manifest, installed.changes).catch((error) => {
      console.warn(`Pack ${installed.manifest.version} does not open`, error);
      return null;
    });
  if (!bundled) return openInstalled();

  if (installed && supersedes(installed.manifest, bundled)) {
    const isFallback = installed.manifest.checksum !== bundled.checksum;
    return (await openInstalled()) ?? { ...(await openBundled(bundled)), isFallback };
  }
  const changes = installed?.manifest.checksum === bundled.checksum ? installed.changes : null;
  return openBundled(bundled).then(
    (pack) => ({ ...pack, changes }),
    // On a full disk a new release's pack cannot be unpacked, and the earlier one still serves.
    async (error) => (await openInstalled()) ?? Promise.reject(error),
  );
}

async function downloadFirst(): Promise<Pack> {
  setPackState({ status: 'downloading', share: 0 });
  const manifest = await api.call(latestPack, {});
  await downloadPack(manifest, (share) => setPackState({ status: 'downloading', share }));
  const pack = await openPack(manifest);
  await writeInstalled(pack);
  return pack;
}

/** Opens the newest pack on the device. A browser that has none, or a damaged one, downloads it. */
export async function startPack(): Promise<void> {
  try {
    // Another tab may have finished the download while this one waited for its turn.
    showPack(
      (await openStored()) ??
        (await packFiles.exclusively(async () => (await openStored()) ?? downloadFirst())),
    );
  } catch (error) {
    setPackState({ status: 'failed', cause: error instanceof Error ? error.message : String(error) });
  }
}
