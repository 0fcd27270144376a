import { defineCollection } from '../../store/index.ts';

export interface SealedRecord {
  id: string;
  space: string;
  /** The bytes that the space had ever taken at the end of this record, so a range of it is a page of known size. */
  seq: number;
  /** The space and the record's key together, for one index to find the record's earlier versions. */
  slot: string;
  data: string;
}

export interface Space {
  /** The SHA-256 of the token, so that a copy of the database admits nobody. */
  id: string;
  /** Changes whenever cursors given out earlier stop being valid. */
  epoch: string;
  /** The last record's `seq`. */
  head: number;
  /** What the space holds now, against its quota. */
  bytes: number;
  /** The last push, until it has been moved to the records. */
  tail: { records: SealedRecord[]; replaces: string[] } | null;
}

export const spaces = defineCollection<Space>('syncSpaces');

export const sealedRecords = defineCollection<SealedRecord>('syncRecords', {
  indexes: [['space', 'seq'], ['slot']],
});
