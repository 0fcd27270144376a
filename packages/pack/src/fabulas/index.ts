export * from './reader.ts';
export * from './schema.ts';
export * from './wordings.ts';
