import { defineResource } from '../../resource.ts';

export const feeds = defineResource({ setup: () => undefined });
