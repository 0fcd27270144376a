import { planOf, type Plan } from '@traffic-law/core/entitlement';
import {
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'expo-iap';
import type { Offer, Period } from './billing.types';

const UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

/** Google writes a period as in ISO 8601: P1W, P14D, P4W2D. */
function lengthOf({ billingPeriod, billingCycleCount }: PricingPhaseAndroid): Period | null {
  const cycles = Math.max(1, billingCycleCount);
  const [, weeks, days] = /^P(\d+)W(\d+)D$/.exec(billingPeriod) ?? [];
  if (weeks) return { count: (Number(weeks) * 7 + Number(days)) * cycles, unit: 'day' };
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  return unit ? { count: Number(count) * cycles, unit: UNITS[unit as keyof typeof UNITS] } : null;
}

/** Google lists only the offers open to this buyer. Those with terms that the Paywall cannot state are passed over. */
function googleOffer(plan: Plan, product: ProductSubscriptionAndroid): Offer | undefined {
  const offers = product.subscriptionOffers.flatMap(
    ({ pricingPhasesAndroid, offerTokenAndroid }): Offer[] => {
      const [regular, opening, ...more] = [...(pricingPhasesAndroid?.pricingPhaseList ?? [])].reverse();
      const trial = opening && Number(opening.priceAmountMicros) === 0 ? lengthOf(opening) : null;
      if (!regular || !offerTokenAndroid || more.length > 0 || (opening && !trial)) return [];
      const amount = Number(regular.priceAmountMicros) / 1e6;
      return [{ plan, price: regular.formattedPrice, amount, trial, offerToken: offerTokenAndroid }];
    },
  );
  return offers.find(({ trial }) => trial) ?? offers[0];
}

/** Apple describes the trial to everyone, also to those who have had it. */
async function appleTrial(product: ProductSubscriptionIOS): Promise<Period | null> {
  const { period, periodCount } =
    product.subscriptionOffers?.find(
      ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
    ) ?? {};
  const group = product.subscriptionGroupIdIOS;
  if (!period || period.unit === 'unknown' || !group) return null;
  const eligible = await isEligibleForIntroOfferIOS(group).catch(() => false);
  return eligible ? { count: period.value * (periodCount ?? 1), unit: period.unit } : null;
}

export async function offerOf(product: ProductSubscription): Promise<Offer | undefined> {
  const plan = planOf(product.id);
  if (!plan) return undefined;
  if (product.platform === 'android') return googleOffer(plan, product);
  return { plan, price: product.displayPrice, amount: product.price ?? 0, trial: await appleTrial(product) };
}
