import { create } from 'zustand';
import { definePreference } from '../../../data/personal';
import type { AdConsent, AdNetwork } from '../../../platform/ads.types';

/** Holds everywhere, also where Google asks nothing. It can only narrow what Google's form allowed. */
export const personalisedAds = definePreference('personalisedAds', false);

/** Never stored: Google wants it refreshed at each launch. */
export const useAdConsent = create<AdConsent>(() => ({ canRequestAds: false, canBeChanged: false }));

let starting = false;

/** Does nothing once ads may be shown; until then, as after an offline launch, each call tries again. */
export async function startAds(network: AdNetwork): Promise<void> {
  if (starting || useAdConsent.getState().canRequestAds) return;
  starting = true;
  try {
    useAdConsent.setState(await network.start());
  } catch (error) {
    console.warn('Ads did not start', error);
  } finally {
    starting = false;
  }
}

export async function changeAdConsent(network: AdNetwork): Promise<void> {
  useAdConsent.setState(await network.changeConsent());
}
