import type { SqlValue } from '@traffic-law/pack/sql';

export const PACK_CACHE = 'packs';

export type WorkerRequest = { open: string } | { sql: string; args: readonly SqlValue[] };
export type WorkerReply = { id: number } & ({ rows: unknown[] } | { error: string });
