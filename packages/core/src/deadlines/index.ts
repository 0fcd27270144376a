export * from './deadlines.ts';
export * from './rules.ts';
export * from './rulingKinds.ts';
export * from './readRuling.ts';
