import { isPremium, type Entitlement } from '@traffic-law/core/entitlement';
import { go } from '../navigation/go';
import { definePreference } from './personal';

export const cachedEntitlement = definePreference<Entitlement | null>('entitlement', null);

export const usePremium = (): boolean => isPremium(cachedEntitlement.use(), Date.now());

/** Runs a premium action, or opens the Paywall. */
export function withPremium(action: () => void): void {
  if (isPremium(cachedEntitlement.get(), Date.now())) action();
  else go('Paywall');
}
