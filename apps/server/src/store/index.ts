export { defineCollection } from './defineCollection.ts';
export { withLease } from './leases.ts';
export type * from './types.ts';
