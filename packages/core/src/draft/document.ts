import type { ProvisionId, Ref } from '../ids/index.ts';
import type { BodyKind } from '../sanctions/index.ts';
import { among, isRoadCase } from './articles.ts';
import type { DocumentKind } from './draft.ts';

export type DocumentReason =
  | 'police'
  | 'policeContestable'
  | 'noRecord'
  | 'court'
  | 'minor'
  | 'otherBody'
  | 'policeOrOther'
  | 'conditional'
  | 'unknown';

export interface DocumentAdvice {
  takes: DocumentKind | 'either';
  reason: DocumentReason;
  sources: ProvisionId[];
}

/** Article 258 parts 2 and 3: other bodies' cases that never take a record. */
const takesNoRecord = among('122-2#2 132-1#2 132-1#3 132-2 77-1 120 175 175-2 175-3 188-8');

/** Article 258 parts 1, 2, 6 and 7: no record only if uncontested, photographed, found at the border and the like. */
const maySkipRecord = among(
  '70 77 85#1 85#3 107 109#3 110 115 119 134 135 152-1#1 152-1#2 153 197 198 202 203 203-1 204-2 204-4 210 210-1',
);

/** Article 222 leaves these to local commissions in some places or on some transport. */
const sharedByPlace = among('136 175-1');

const ADULT = 18;

/** Whether a case takes a ruling (article 283) or a record (article 256). */
export function documentOf(part: Ref, decidedBy: readonly BodyKind[], age: number | null): DocumentAdvice {
  const advice = (takes: DocumentAdvice['takes'], reason: DocumentReason, ...articles: string[]) => ({
    takes,
    reason,
    sources: articles.map((article) => `kupap:${article}`),
  });
  if (age !== null && age >= 0 && age < ADULT) return advice('record', 'minor', '221', '256');
  if (decidedBy.includes('police')) {
    // Article 258 part 9: outside road safety, a contested ruling has a record attached.
    return decidedBy.includes('court') || sharedByPlace(part)
      ? advice('either', 'policeOrOther', '222', '258', '256', '283')
      : advice('ruling', isRoadCase(part) ? 'police' : 'policeContestable', '222', '258', '283');
  }
  if (takesNoRecord(part)) return advice('ruling', 'noRecord', '258', '283');
  if (maySkipRecord(part)) return advice('either', 'conditional', '258', '256', '283');
  if (decidedBy.includes('court')) return advice('record', 'court', '221', '254', '256');
  return decidedBy.length
    ? advice('record', 'otherBody', '254', '256')
    : advice('either', 'unknown', '254', '258');
}
