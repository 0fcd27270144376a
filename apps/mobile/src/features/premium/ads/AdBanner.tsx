import { usePremium } from '../../../data/premium';
import { adNetwork } from '../../../platform/ads';
import { useKeyboardShown } from '../../../platform/keyboard';
import { useLargeText } from '../../../ui';
import { NetworkBanner } from './NetworkBanner';
import { OwnBanner } from './OwnBanner';

/** A list screen's footer. Never for an article, a fine, a memo or an exam. */
export function AdBanner() {
  const premium = usePremium();
  const typing = useKeyboardShown();
  // Between large fields and the keyboard, it would take the list's last room.
  const crowded = useLargeText() && typing;
  if (premium || crowded) return null;
  return adNetwork ? <NetworkBanner network={adNetwork} /> : <OwnBanner />;
}
