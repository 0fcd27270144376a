export interface Entitlement {
  active: boolean;
  plan: 'monthly' | 'yearly' | 'trial' | 'none';
  expiresAt: string | null;
  checkedAt: string;
}

const OFFLINE_GRACE_MS = 3 * 86_400_000;

/** A cached entitlement holds for three days past its expiry, since the renewal may not have reached the device. */
export function isPremium(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.active || !entitlement.expiresAt) return false;
  return now <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS;
}
