import type { CollectionSpec, DocumentStore } from '../store/index.ts';
import type { Job } from './runJob.ts';

/** Deletes what has outlived its collection's `expiresBy`. */
export const sweepJob = (store: DocumentStore, collections: CollectionSpec[]): Job => ({
  name: 'sweep',
  schedule: '17 * * * *',
  async run() {
    let swept = 0;
    for (const spec of collections) {
      if (!spec.expiresBy) continue;
      swept += await store
        .collection(spec)
        .deleteMany({ [spec.expiresBy]: { lt: new Date().toISOString() } });
    }
    return `Видалено записів: ${swept}`;
  },
});
