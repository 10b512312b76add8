import { useDeferredValue } from 'react';

/** Turns true a render after `hasFirst`, so that the first card is painted before the rest are drawn. */
export function useFirstPainted(hasFirst: boolean): boolean {
  return useDeferredValue(hasFirst, false);
}
