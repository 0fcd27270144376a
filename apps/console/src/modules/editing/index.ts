import type { ConsoleModule } from '../types.ts';

export const editing: ConsoleModule = { resources: [] };
