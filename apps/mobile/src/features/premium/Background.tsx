import { useEffect } from 'react';
import { watchPurchases } from './purchases/watch';
import { TestStoreSheet } from './testStore/TestStoreSheet';

export function Background() {
  useEffect(watchPurchases, []);
  return <TestStoreSheet />;
}
