import type { AdNetwork } from './ads.types';

/** The web build talks to no ad network. */
export const adNetwork: AdNetwork | null = null;
