import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** With a hardware keyboard, the system reports only a strip of suggestions. */
const STRIP_HEIGHT = 100;

/** Whether the on-screen keyboard is up. Always false on web, where the page shrinks instead. */
export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    // Android has no events before the fact.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, ({ endCoordinates }) =>
        setShown(endCoordinates.height > STRIP_HEIGHT),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
