export { indexActNames, type ActNames, type NamedAct } from './actNames.ts';
export type { CitedKind, Reading } from './numbers.ts';
export { readCitation, type Citation } from './readCitation.ts';
