export { fabulaSchema, type FabulaEntry } from './schema.ts';
export { fabulasStep } from './step.ts';
