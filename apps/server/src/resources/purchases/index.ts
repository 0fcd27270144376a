import { defineResource } from '../../resource.ts';

export const purchases = defineResource({ setup: () => undefined });
