import { defineResource } from '../../resource.ts';

export const portal = defineResource({ setup: () => undefined });
