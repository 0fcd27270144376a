export { memoSchema, type MemoEntry } from './schema.ts';
export { memosStep } from './step.ts';
