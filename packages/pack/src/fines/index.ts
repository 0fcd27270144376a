export * from './filter.ts';
export * from './offences.ts';
export * from './penalties.ts';
export * from './schema.ts';
export * from './types.ts';
