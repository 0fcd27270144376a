import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { hasPremium, takeWaitingAction, usePremium } from '../../../data/premium';
import { goBack } from '../../../navigation/go';

/** After a purchase, returns to the tap that opened the Paywall and carries it out. Leaving without one forgets it. */
export function useWaitingAction(): void {
  const [action] = useState(takeWaitingAction);
  const premium = usePremium();
  const focused = useIsFocused();

  useEffect(() => {
    if (action && premium && focused) goBack();
  }, [action, premium, focused]);

  // Only once the Paywall has gone, since the action may put the cursor in the screen beneath.
  useEffect(
    () => () => {
      if (hasPremium()) action?.();
    },
    [action],
  );
}
