import { AppState } from 'react-native';
import { cachedEntitlement, markTime, trustedNow } from '../../../data/premium';
import { billing } from '../../../platform/billing';
import { checkEntitlement, keepReceipt } from './check';

const TICK_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60_000;
const ROUTINE_MS = 6 * 3_600_000;

let timer: ReturnType<typeof setTimeout> | undefined;
let watching = false;

/** A routine check falls at the period's end if that is sooner, to hear of the renewal. */
function routineDelay(): number {
  const { active, expiresAt } = cachedEntitlement.get() ?? {};
  const left = active && expiresAt ? Date.parse(expiresAt) - trustedNow() : Infinity;
  return Math.min(ROUTINE_MS, Math.max(LAST_RETRY_MS, left));
}

/** Checks now, and says whether an answer came. Without one, or while a payment is pending, it goes on trying. */
export async function checkUntilSettled(retryMs = FIRST_RETRY_MS): Promise<boolean> {
  const answered = await checkEntitlement().then(
    () => true,
    () => false,
  );
  const settled = answered && cachedEntitlement.get()?.state !== 'pending';
  const nextRetryMs = settled ? FIRST_RETRY_MS : Math.min(retryMs * 2, LAST_RETRY_MS);
  clearTimeout(timer);
  if (watching)
    timer = setTimeout(() => void checkUntilSettled(nextRetryMs), settled ? routineDelay() : retryMs);
  return answered;
}

/** Keeps the cached entitlement true for as long as the app runs. Returns the way to stop. */
export function watchPurchases(): () => void {
  watching = true;
  const ticks = setInterval(markTime, TICK_MS);
  const appState = AppState.addEventListener('change', (state) => {
    markTime();
    if (state === 'active') void checkUntilSettled();
  });
  const stopListening = billing?.onPurchase(
    (receipt) => void keepReceipt(receipt).then(() => checkUntilSettled()),
  );
  markTime();
  void checkUntilSettled();

  return () => {
    watching = false;
    clearInterval(ticks);
    clearTimeout(timer);
    appState.remove();
    stopListening?.();
  };
}
