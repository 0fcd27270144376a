import type { Billing } from './billing.types';

/** A browser has no store of its own. */
export const billing: Billing | null = null;
