export { isExtra } from './catalogue.ts';
export type { Hit } from './describe.ts';
export { encodePostings, type LabelPosting, type Posting } from './postings.ts';
export type { Match } from './rank.ts';
export { encodeLemmas, isRealWord, type EndingRule } from './realWords.ts';
export * from './schema.ts';
export { bestProvisions, openSearch, type Answer, type Search } from './search.ts';
export type { MarkedText } from './snippet.ts';
