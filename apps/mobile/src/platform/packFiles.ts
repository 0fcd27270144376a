import { hexOf } from '@traffic-law/core/digest';
import type { SqlValue } from '@traffic-law/pack/sql';
import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { bundledAsset, bundledManifest } from './bundledPack';
import type { PackFiles } from './packFiles.types';

const folder = new Directory(Paths.document, 'packs');
// iCloud backs up all of Documents, and Expo cannot exempt a file. The copy of the bundled pack can always be made
// again, so it lives in Caches. A downloaded pack does not: the system may empty Caches, and the law would go back.
const copies = Platform.OS === 'ios' ? new Directory(Paths.cache, 'packs') : folder;

function fileOf(checksum: string): File {
  const copy = new File(copies, `${checksum}.db`);
  return copy.exists || checksum === bundledManifest.checksum ? copy : new File(folder, copy.name);
}

const checksumOf = async (file: File) =>
  hexOf(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes()));

function discard(file: File) {
  if (file.exists) file.delete();
}

/** Fills a temporary file and renames it, so that a name never holds half a file. */
async function store(target: File, fill: (partial: File) => Promise<void>) {
  target.parentDirectory.create({ idempotent: true });
  const partial = new File(`${target.uri}.partial`);
  discard(partial);
  await fill(partial);
  await partial.move(target, { overwrite: true });
}

async function copyBundled(partial: File) {
  const { localUri } = await Asset.fromModule(bundledAsset).downloadAsync();
  if (!localUri) throw new Error('The bundled pack cannot be read');
  await new File(localUri).copy(partial);
}

let queue: Promise<unknown> = Promise.resolve();

export const packFiles: PackFiles = {
  bundled: bundledManifest,

  async open({ checksum }) {
    const file = fileOf(checksum);
    if (!file.exists && checksum === bundledManifest.checksum) await store(file, copyBundled);
    if (!file.exists) throw new Error('The pack is not on this device');
    const db = await openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
    return {
      query: <Row>(sql: string, args: readonly SqlValue[] = []) => db.getAllAsync<Row>(sql, [...args]),
      close: () => db.closeAsync(),
    };
  },

  download: ({ sizeBytes, checksum }, url, { signal, onProgress }) =>
    store(fileOf(checksum), async (partial) => {
      await File.downloadFileAsync(url, partial, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
      });
      if (partial.size !== sizeBytes) throw new Error('The download was cut short');
      if ((await checksumOf(partial)) !== checksum) throw new Error('The checksum does not match');
    }),

  async inspect({ checksum }) {
    const file = fileOf(checksum);
    if (!file.exists) return 'missing';
    return (await checksumOf(file)) === checksum ? 'intact' : 'damaged';
  },

  remove: async ({ checksum }) => discard(fileOf(checksum)),

  writeText: (name, text) => store(new File(folder, name), async (partial) => partial.write(text)),

  async readText(name) {
    const file = new File(folder, name);
    return file.exists ? file.text() : null;
  },

  async keepOnly({ checksum }, text) {
    for (const entry of [...new Set([folder, copies])].flatMap((one) => (one.exists ? one.list() : [])))
      if (![fileOf(checksum).name, text].includes(entry.name)) entry.delete();
  },

  exclusively(work) {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  },
};
