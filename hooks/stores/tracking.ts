import { createSavedStore } from './savedStore';

interface Tracking {
  openedBefore: boolean;
  /** Null until asked. Nothing may read the advertising identifier unless this is true. */
  allowed: boolean | null;
}

export const useTracking = createSavedStore<Tracking>(
  {
    name: 'tracking',
    version: 1,
    fields: {
      openedBefore: (saved) => saved === true,
      allowed: (saved) => typeof saved === 'boolean',
    },
  },
  () => ({ openedBefore: false, allowed: null }),
);
