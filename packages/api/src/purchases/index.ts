export * from './receipts.ts';
export * from './testStore.ts';
