import { MOST_BANK_BYTES } from '@traffic-law/core/exam';

export const MB = 1024 * 1024;

export const LIMITS = {
  bytes: MOST_BANK_BYTES,
  unpackedBytes: 150 * MB,
  questions: 50_000,
  /** Empty ones included. */
  rows: 200_000,
  /** Of a workbook, with the empty ones above and to the left of a filled one. */
  cells: 5_000_000,
  /** The header is among so many first rows. */
  headerRows: 50,
  cellLength: 5000,
  faultsShown: 100,
};
