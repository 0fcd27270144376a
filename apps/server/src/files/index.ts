export { sendFile } from './sendFile.ts';
export type * from './types.ts';
