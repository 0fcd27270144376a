export { readCatalogue, type CatalogueEntry } from './catalogue.ts';
export { readLaw } from './readLaw.ts';
export type { Law, LawAct } from './types.ts';
export { writeLaw } from './writeLaw.ts';
