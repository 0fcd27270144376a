import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { folderFiles } from './files/folderFiles.ts';
import type { FileStore } from './files/index.ts';
import type { CoreSettings } from './settings.ts';
import type { CollectionSpec, DocumentStore } from './store/index.ts';
import { leases } from './store/leases.ts';
import { openSqliteStore } from './store/sqliteStore.ts';

export interface Storage {
  store: DocumentStore;
  files: FileStore;
}

const explain = (setting: string) => (error: Error) => {
  throw new Error(`Cannot use ${setting}: ${error.message || error.name}`, { cause: error });
};

// The production drivers take a second to load, which a local start need not wait for.
async function openFiles(settings: CoreSettings): Promise<FileStore> {
  if (!settings.S3_BUCKET) return folderFiles(join(settings.DATA_DIR, 'files'));
  const { openS3Files } = await import('./files/s3Files.ts');
  return openS3Files(settings.S3_BUCKET, settings).catch(explain('S3_BUCKET'));
}

async function openStore({ MONGODB_URL, DATA_DIR }: CoreSettings): Promise<DocumentStore> {
  if (MONGODB_URL) {
    const { openMongoStore } = await import('./store/mongoStore.ts');
    return openMongoStore(MONGODB_URL).catch(explain('MONGODB_URL'));
  }
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqliteStore(join(DATA_DIR, 'server.db'));
}

/** The stores that the settings name, for the server or a command. The caller closes `store`. */
export async function openStorage(settings: CoreSettings, collections: CollectionSpec[]): Promise<Storage> {
  const files = await openFiles(settings);
  const store = await openStore(settings);
  try {
    for (const spec of [leases, ...collections]) await store.prepare(spec);
  } catch (error) {
    await store.close();
    throw error;
  }
  return { store, files };
}
