export * from './banks.ts';
export * from './questions.ts';
export * from './schema.ts';
