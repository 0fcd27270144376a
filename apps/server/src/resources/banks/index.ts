import { defineResource } from '../../resource.ts';

export const banks = defineResource({ setup: () => undefined });
