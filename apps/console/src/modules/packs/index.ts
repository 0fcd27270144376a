import type { ConsoleModule } from '../types.ts';

export const packs: ConsoleModule = { resources: [] };
