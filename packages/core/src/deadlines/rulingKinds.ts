import { parseRef, type Ref } from '../ids/index.ts';
import type { BodyKind } from '../sanctions/index.ts';
import type { RulingKind } from './rules.ts';

const partsOf = (article: string, parts: number[]) => parts.map((part) => `kupap:${article}#${part}`);

/** Article 279-1, third paragraph: in these parts, only the offences of stopping and parking. */
const PHOTOGRAPHED = [...partsOf('122', [1, 3, 7]), ...partsOf('152-1', [1, 2, 8])];

/** The parts, or whole articles, for which each special procedure exists. */
const SPECIAL: [RulingKind, Ref[]][] = [
  // The note to article 122.
  ['camera', partsOf('122', [1, 2, 3, 4])],
  // Article 279-9.
  ['uncontested', ['kupap:210', 'kupap:210-1']],
  // Article 14-3.
  ['haulage', [...partsOf('122-2', [2]), ...partsOf('132-1', [2, 3]), 'kupap:132-2']],
];

/** The kinds of ruling that a part can end in, the usual one first. None for a crime: these deadlines are administrative. */
export function rulingKindsOf(part: Ref, decidedBy: readonly BodyKind[], mayBeParking = true): RulingKind[] {
  const { id, prefix } = parseRef(part);
  if (prefix !== 'kupap') return [];
  const kinds: RulingKind[] = [];
  if (decidedBy.some((body) => body !== 'court') || decidedBy.length === 0) kinds.push('inPerson');
  if (decidedBy.includes('court') || decidedBy.length === 0) kinds.push('court');
  kinds.push(...SPECIAL.filter(([, refs]) => refs.includes(part) || refs.includes(id)).map(([kind]) => kind));
  if (mayBeParking && PHOTOGRAPHED.includes(part)) kinds.push('camera', 'windscreen');
  // Article 300-2 governs every ruling under 132-2, however the offence was found.
  return id === 'kupap:132-2' ? ['haulage'] : [...new Set(kinds)];
}
