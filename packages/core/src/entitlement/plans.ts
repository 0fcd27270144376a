export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** The subscriptions' ids, the same in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = { yearly: 'premium_yearly', monthly: 'premium_monthly' };

export const planOf = (productId: string | null | undefined): Plan | undefined =>
  PLANS.find((plan) => PRODUCT_IDS[plan] === productId);

/** What a year saves against twelve months, in whole percent, rounded down so as never to overstate it. */
export function yearlySaving(monthly: number, yearly: number): number {
  if (!(monthly > 0 && yearly > 0)) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly)));
}
