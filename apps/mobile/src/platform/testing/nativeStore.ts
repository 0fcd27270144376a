/// <reference types="jest" />
import { Platform } from 'react-native';

type Listener = (payload: object) => void;
const listeners = new Set<{ event: string; listener: Listener }>();

/** The native half of expo-iap, so that tests run the library's own JavaScript. */
export const nativeStore = {
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(async (): Promise<object[]> => []),
  getAvailableItems: jest.fn(async (): Promise<object[]> => []),
  getPendingTransactionsIOS: jest.fn(async (): Promise<object[]> => []),
  isEligibleForIntroOfferIOS: jest.fn(async () => true),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(async () => true),
  deepLinkToSubscriptionsAndroid: jest.fn(),
  addListener(event: string, listener: Listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};

export const listenerCount = (): number => listeners.size;

export function emit(event: 'purchase-updated' | 'purchase-error', payload: object): void {
  for (const entry of [...listeners]) if (entry.event === event) entry.listener(payload);
}

export const nativePurchase = (id: string, change: object = {}): object => ({
  id,
  transactionId: id,
  productId: 'premium_monthly',
  purchaseToken: `token-${id}`,
  purchaseState: 'purchased',
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: true,
  ...change,
});
