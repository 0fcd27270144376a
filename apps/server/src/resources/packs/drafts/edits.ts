import type { EntryKind } from '@traffic-law/api/editing';
import type { Overrides } from '@traffic-law/builder/build';
import { defineCollection } from '../../../store/index.ts';

/** A staff version of an entry of `content/`. It takes that entry's place in every draft until it is reverted. */
export interface Edit {
  /** `fabulas/speeding-over-20`. */
  id: string;
  kind: EntryKind;
  fields: { id: string; title: string };
  /** The words that it cited when it was saved. */
  checked: [ref: string, fingerprint: string][];
  warnings: string[];
  editedAt: string;
  editedBy: string;
}

export const edits = defineCollection<Edit>('edits', { indexes: [['kind']] });

export const editId = (kind: string, entryId: string): string => `${kind}/${entryId}`;

export function overridesOf(all: Pick<Edit, 'kind' | 'fields'>[]): Overrides {
  const overrides: Record<string, Record<string, unknown>> = {};
  for (const { kind, fields } of all) (overrides[kind] ??= {})[fields.id] = fields;
  return overrides;
}
