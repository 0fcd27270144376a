export * from './cite.ts';
export * from './reader.ts';
export * from './schema.ts';
export * from './types.ts';
