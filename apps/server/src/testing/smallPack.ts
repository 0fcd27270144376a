import { INFO_SCHEMA, PACK_FORMAT } from '@traffic-law/pack/manifest';
import Database from 'better-sqlite3';

/** The least that the server takes for a pack. */
export function writeSmallPack(file: string, version: string, actsWithText = 1): string {
  const db = new Database(file);
  db.exec(INFO_SCHEMA);
  db.prepare('INSERT INTO info (format, version, acts_with_text) VALUES (?, ?, ?)').run(
    PACK_FORMAT,
    version,
    actsWithText,
  );
  db.close();
  return file;
}
