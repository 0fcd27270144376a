export { recordDispositions } from './dispositions.ts';
export { offencesStep } from './offencesStep.ts';
export { readOffences } from './readOffences.ts';
export { offenceSchema, type OffenceEntry } from './schema.ts';
