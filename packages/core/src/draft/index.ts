export { documentOf, type DocumentAdvice, type DocumentReason } from './document.ts';
export {
  copyOf,
  draftSchema,
  newDraft,
  TEXT_FIELDS,
  type Charge,
  type DocumentKind,
  type Draft,
  type TextField,
} from './draft.ts';
export { searchTextOf } from './filling.ts';
export { FIELD_LABELS } from './labels.ts';
export { planOf, type CaseLaw, type Field, type Plan } from './plan.ts';
export { draftSegments } from './text.ts';
export { problemOf, tidied, type Problem } from './values.ts';
export { warningsOf, type Warning } from './warnings.ts';
