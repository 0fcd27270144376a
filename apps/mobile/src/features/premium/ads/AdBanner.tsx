import { usePremium } from '../../../data/premium';
import { adNetwork } from '../../../platform/ads';
import { NetworkBanner } from './NetworkBanner';
import { OwnBanner } from './OwnBanner';

/** A list screen's footer. Never for an article, a fine, a memo or an exam. */
export function AdBanner() {
  if (usePremium()) return null;
  return adNetwork ? <NetworkBanner network={adNetwork} /> : <OwnBanner />;
}
