import { isPremium, readClock, type ClockReading, type Entitlement } from '@traffic-law/core/entitlement';
import { create } from 'zustand';
import { go } from '../navigation/go';
import { definePreference } from './personal';

export const cachedEntitlement = definePreference<Entitlement | null>('entitlement', null);
const clockReading = definePreference<ClockReading | null>('entitlementClock', null);

/** Changes whenever time may have ended premium. */
const useTicks = create(() => 0);
const tick = () => useTicks.setState((count) => count + 1, true);

export const trustedNow = (): number => readClock(clockReading.get(), Date.now()).trusted;

/** Notes how much time has passed, so that it still counts if the clock is set back later. */
export function markTime(): void {
  if (!cachedEntitlement.get()?.active) return;
  void clockReading.set(readClock(clockReading.get(), Date.now()));
  tick();
}

/** Stores the server's word, and takes its time over the device's. */
export async function acceptEntitlement(entitlement: Entitlement): Promise<void> {
  const reading = { device: Date.now(), trusted: Date.parse(entitlement.checkedAt) };
  await Promise.all([clockReading.set(reading), cachedEntitlement.set(entitlement)]);
}

export const hasPremium = (): boolean => isPremium(cachedEntitlement.get(), trustedNow());

export function usePremium(): boolean {
  const entitlement = cachedEntitlement.use();
  return useTicks(() => isPremium(entitlement, trustedNow()));
}

let waiting: (() => void) | undefined;

/** Runs a premium action; without premium, opens the Paywall, which runs it after a purchase. */
export function withPremium(action: () => void): void {
  if (hasPremium()) return action();
  waiting = action;
  go('Paywall');
}

/** For the Paywall that `withPremium` has just opened. */
export function takeWaitingAction(): (() => void) | undefined {
  const action = waiting;
  waiting = undefined;
  return action;
}
