import { useEffect } from 'react';
import { screens } from './features';

const FIRST_PAUSE_MS = 300;
const PAUSE_MS = 30;

/** Once the first screen is up, evaluates the others' code one at a time, so that no tap has to wait for it. */
export function WarmUp() {
  useEffect(() => {
    const waiting = Object.values(screens);
    let timer = setTimeout(function next() {
      waiting.shift()?.component();
      if (waiting.length > 0) timer = setTimeout(next, PAUSE_MS);
    }, FIRST_PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
