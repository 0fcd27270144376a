import { useDeferredValue, type ReactNode } from 'react';

/** False for the first frame, true from a render that yields to touches. */
export const useAfterFirstFrame = (): boolean => useDeferredValue(true, false);

/** What lies below the first screenful, built once that is on screen. */
export function Later({ children }: { children: ReactNode }) {
  return useAfterFirstFrame() ? children : null;
}
