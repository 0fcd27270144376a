export * from './entries.ts';
export * from './pictures.ts';
