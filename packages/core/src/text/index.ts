export { fingerprint } from './fingerprint.ts';
export { filterBy, fold, foldWithOffsets } from './fold.ts';
export { finderOver } from './findAll.ts';
