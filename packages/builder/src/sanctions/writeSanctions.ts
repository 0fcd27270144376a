import { parseRef } from '@traffic-law/core/ids';
import type { PartPenalties } from '@traffic-law/pack/fines';
import type Database from 'better-sqlite3';

export function writeSanctions(db: Database.Database, parts: readonly PartPenalties[]): void {
  const insert = db.prepare(
    `INSERT INTO sanctions (ref, provision_id, citation, liabilities, deciders, decided_by, checked_on)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  );
  for (const { ref, citation, liabilities, deciders, decidedBy, checkedOn } of parts) {
    const json = [liabilities, deciders, decidedBy].map((value) => JSON.stringify(value));
    insert.run(ref, parseRef(ref).id, citation, ...json, checkedOn);
  }
}
