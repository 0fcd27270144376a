import type { Template } from '@traffic-law/core/fabula';
import type { Ref } from '@traffic-law/core/ids';

/** A sample description of an offence. Its `text` is a template: `sampleText` makes it readable. */
export interface Fabula extends Template {
  id: string;
  title: string;
  offenceId: string;
  /** The part under which the offence is punishable. */
  part: Ref;
  /** The rules, signs and markings that it says were broken. */
  rules: Ref[];
  /** Something that it cites has been amended since the sample was checked. */
  lawChanged: boolean;
}

export const FABULAS_SCHEMA = `
CREATE TABLE fabulas (
  position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, title TEXT NOT NULL, offence_id TEXT NOT NULL,
  part TEXT NOT NULL, rules TEXT NOT NULL, text TEXT NOT NULL, fields TEXT NOT NULL, law_changed INTEGER NOT NULL
);
CREATE INDEX fabulas_by_offence ON fabulas (offence_id);
CREATE INDEX fabulas_by_part ON fabulas (part);`;
