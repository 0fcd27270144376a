export * from './entries.ts';
export * from './pictures.ts';
export * from './fabulaGaps.ts';
