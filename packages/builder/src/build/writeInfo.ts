import { createHash } from 'node:crypto';
import { INFO_SCHEMA, PACK_FORMAT, type PackInfo } from '@traffic-law/pack/manifest';
import type Database from 'better-sqlite3';
import type { Law } from '../law/index.ts';

const NO_DATE = '0000-00-00';

/** Comes last, since the version is a digest of everything else. */
export function writeInfo(db: Database.Database, law: Law, missingReason: string): PackInfo {
  const dates = [...law.acts.values()].flatMap(({ asOf }) => asOf ?? []).sort();
  const digest = createHash('sha256').update(db.serialize()).digest('hex').slice(0, 8);
  const info: PackInfo = {
    format: PACK_FORMAT,
    version: `${(dates.at(-1) ?? NO_DATE).replaceAll('-', '.')}-${digest}`,
    actsWithText: dates.length,
    missingReason: dates.length ? null : missingReason,
  };
  db.exec(INFO_SCHEMA);
  db.prepare('INSERT INTO info VALUES (@format, @version, @actsWithText, @missingReason)').run(info);
  return info;
}
