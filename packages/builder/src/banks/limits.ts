import { MOST_BANK_BYTES } from '@traffic-law/core/exam';

export const MB = 1024 * 1024;

export const LIMITS = {
  bytes: MOST_BANK_BYTES,
  unpackedBytes: 150 * MB,
  questions: 50_000,
  /** Empty ones included. */
  rows: 200_000,
  /** The header is among so many first rows. */
  headerRows: 50,
  cellLength: 5000,
  faultsShown: 100,
};
