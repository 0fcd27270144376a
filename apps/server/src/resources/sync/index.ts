import { defineResource } from '../../resource.ts';

export const sync = defineResource({ setup: () => undefined });
