import type { FileStore } from '../../../files/index.ts';
import { pictureFormat } from '../../editing/pictures/pictureFormat.ts';
import { pictureShelf } from '../../editing/pictures/pictureShelf.ts';
import { createPoliteClient } from '../politeClient.ts';
import type { CommonsSettings } from '../settings.ts';
import { commonsApi, FILES_AT_ONCE } from './commonsApi.ts';
import type { ListedFile } from './list.ts';

/** Licences that ask for no credit beside the picture, since the app shows none. */
const FREE = /^(Public domain|CC0)$/i;

interface Options {
  commons: CommonsSettings;
  files: FileStore;
  wanted: ListedFile[];
  signal: AbortSignal;
}

/** Fetches those of the wanted signs that have no picture. Only a file with its listed SHA-1 is used unseen. */
export async function fetchPictures({ commons, files, wanted, signal }: Options): Promise<string> {
  const shelf = pictureShelf(files);
  const [held, declined] = await Promise.all([shelf.all(), shelf.declined()]);
  const missing = wanted.filter(({ code }) => !held.has(`sign:${code}`) && !declined.has(`sign:${code}`));
  const tally = { used: 0, 'to review': 0, 'not found': 0, 'not free': 0, unusable: 0 };
  const client = await createPoliteClient({ pauseMs: commons.pauseMs, signal });
  const api = commonsApi(client, commons);

  try {
    while (missing.length > 0) {
      const batch = missing.splice(0, FILES_AT_ONCE);
      const found = await api.describe(batch.map(({ file }) => file));
      for (const { code, file: name, sha1 } of batch) {
        const file = found.get(name);
        if (!file || !FREE.test(file.licence)) {
          tally[file ? 'not free' : 'not found']++;
          continue;
        }
        const bytes = await api.download(file);
        const format = pictureFormat(bytes);
        const isReviewed = file.sha1 === sha1;
        if (format) await shelf.put(isReviewed ? 'commons' : 'proposed', `sign:${code}`, bytes, format);
        tally[!format ? 'unusable' : isReviewed ? 'used' : 'to review']++;
      }
    }
  } finally {
    await client.close();
  }
  const counts = Object.entries(tally).filter(([, count]) => count > 0);
  return `Pictures from Commons: ${counts.map(([what, count]) => `${count} ${what}`).join(', ') || 'none needed'}.`;
}
