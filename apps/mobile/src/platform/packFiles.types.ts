import type { ContentPack } from '@traffic-law/api/content';
import type { Sql } from '@traffic-law/pack/sql';

export interface OpenPack extends Sql {
  close(): Promise<void>;
}

/** Pack files on this device, each named by its checksum. */
export interface PackFiles {
  /** The pack inside a phone app; the web build has none. */
  bundled: ContentPack | null;
  open(pack: ContentPack): Promise<OpenPack>;
  /** Stores the file only if its size and SHA-256 are those of the manifest. */
  download(pack: ContentPack, url: string, onProgress: (share: number) => void): Promise<void>;
}
