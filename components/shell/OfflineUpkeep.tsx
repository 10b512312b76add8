import { useOfflineUpkeep } from '@/hooks/useOfflineUpkeep';

/** A component of its own, so that the work never redraws the navigator. */
export function OfflineUpkeep(): null {
  useOfflineUpkeep();
  return null;
}
