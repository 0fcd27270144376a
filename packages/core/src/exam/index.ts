export * from './attempt.ts';
export * from './bank.ts';
export * from './draw.ts';
export * from './machine.ts';
export * from './progress.ts';
export * from './question.ts';
export * from './statistics.ts';
