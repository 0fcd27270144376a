import type { ContentPack } from '@traffic-law/api/content';
import type { Sql } from '@traffic-law/pack/sql';

export interface OpenPack extends Sql {
  close(): Promise<void>;
}

export interface Transfer {
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** Pack files on this device, each named by its checksum, and beside them the record of what an update changed. */
export interface PackFiles {
  /** The pack inside a phone app; the web build has none. */
  bundled: ContentPack | null;
  open(pack: ContentPack): Promise<OpenPack>;
  /** Stores the file only if its size and SHA-256 are those of the manifest. */
  download(pack: ContentPack, url: string, transfer: Transfer): Promise<void>;
  /** Reads the whole file to compare its SHA-256. */
  inspect(pack: ContentPack): Promise<'intact' | 'damaged' | 'missing'>;
  remove(pack: ContentPack): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Promise<string | null>;
  /** Removes every other pack and text, and whatever a kill left half written. */
  keepOnly(pack: ContentPack, text?: string): Promise<void>;
  /** Runs `work` while no other, in this tab or another, changes the files. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
}
