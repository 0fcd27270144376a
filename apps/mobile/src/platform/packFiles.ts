import type { SqlValue } from '@traffic-law/pack/sql';
import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { bundledAsset, bundledManifest } from './bundledPack';
import type { PackFiles } from './packFiles.types';

const folder = new Directory(Paths.document, 'packs');
const fileOf = (checksum: string) => new File(folder, `${checksum}.db`);

/** Fills a temporary file and renames it, so that a pack's name never holds half a pack. */
async function store(checksum: string, fill: (partial: File) => Promise<void>) {
  folder.create({ idempotent: true });
  const partial = new File(folder, 'partial');
  if (partial.exists) partial.delete();
  await fill(partial);
  await partial.move(fileOf(checksum), { overwrite: true });
}

async function copyBundled(partial: File) {
  const { localUri } = await Asset.fromModule(bundledAsset).downloadAsync();
  if (!localUri) throw new Error('The bundled pack cannot be read');
  await new File(localUri).copy(partial);
}

export const packFiles: PackFiles = {
  bundled: bundledManifest,

  async open({ checksum }) {
    const file = fileOf(checksum);
    if (!file.exists && checksum === bundledManifest.checksum) await store(checksum, copyBundled);
    if (!file.exists) throw new Error('The pack is not on this device');
    const db = await openDatabaseAsync(file.name, { useNewConnection: true }, folder.uri);
    return {
      query: <Row>(sql: string, args: readonly SqlValue[] = []) => db.getAllAsync<Row>(sql, [...args]),
      close: () => db.closeAsync(),
    };
  },

  download: ({ sizeBytes, checksum }, url, onProgress) =>
    store(checksum, async (partial) => {
      await File.downloadFileAsync(url, partial, {
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
      });
      if (partial.size !== sizeBytes) throw new Error('The download was cut short');
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await partial.bytes()));
      const actual = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
      if (actual !== checksum) throw new Error('The checksum does not match');
    }),
};
