import { showHeld } from '@traffic-law/core/archive';
import { AppState } from 'react-native';
import { replica, useSyncedEdits } from '../../data/personal';
import { cloud } from '../../platform/cloud';
import { syncNow } from './syncNow';

const PAUSE_MS = 1000;
const POLL_MS = 30_000;

/** Syncs at launch, on coming to the front, after a pause in typing, and twice a minute. Returns the way to stop. */
export function keepInSync(): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  function run(quiet = false) {
    clearTimeout(pause);
    pause = undefined;
    void syncNow({ quiet });
  }
  const look = () => void (pause === undefined && AppState.currentState === 'active' && run(true));

  showHeld(replica).catch((error) => console.warn('Held records stay held', error));
  run();

  const poll = setInterval(look, POLL_MS);
  const stopWatching = cloud?.watch(look);
  const stopFollowing = useSyncedEdits.subscribe(() => {
    clearTimeout(pause);
    pause = setTimeout(run, PAUSE_MS);
  });
  // Timers stop in the background, so an edit that is still waiting goes at once.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' || pause !== undefined) run();
  });

  return () => {
    clearTimeout(pause);
    clearInterval(poll);
    stopWatching?.();
    stopFollowing();
    appState.remove();
  };
}
