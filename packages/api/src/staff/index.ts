export * from './accounts.ts';
export * from './audit.ts';
export * from './jobs.ts';
export * from './lists.ts';
