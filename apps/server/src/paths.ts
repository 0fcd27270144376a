import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const data = resolve(process.env.DATA_DIR ?? join(root, '.data'));

/** Where the product finds its own files, and where it keeps what it makes. */
export const paths = {
  content: join(root, 'content'),
  webApp: join(root, 'apps/mobile/dist'),
  console: join(root, 'apps/console/dist'),
  defaultCorpus: resolve(root, '../shared/corpus'),
  data,
  lastBuiltPack: join(data, 'build/pack.db'),
};
