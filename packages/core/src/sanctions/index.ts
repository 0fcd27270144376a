export * from './answer.ts';
export * from './describe.ts';
export * from './liability.ts';
export * from './types.ts';
export * from './generalRules.ts';
