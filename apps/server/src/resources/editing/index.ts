import { defineResource } from '../../resource.ts';

export const editing = defineResource({ setup: () => undefined });
