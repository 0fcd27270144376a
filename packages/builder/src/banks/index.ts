export { causes, describeFault, type Fault } from './faults.ts';
export { readBankFile } from './readBankFile.ts';
export type { Reading } from './readTable.ts';
export { importedBankSchema, type BankQuestion, type ImportedBank } from './types.ts';
