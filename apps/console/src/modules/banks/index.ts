import type { ConsoleModule } from '../types.ts';

export const banks: ConsoleModule = { resources: [] };
