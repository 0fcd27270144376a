import type { ConsoleModule } from '../types.ts';

export const feeds: ConsoleModule = { resources: [] };
