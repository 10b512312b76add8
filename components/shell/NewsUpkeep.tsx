import { useNewsUpkeep } from '@/hooks/useNewsUpkeep';

/** A component of its own, so that the work never redraws the navigator. */
export function NewsUpkeep(): null {
  useNewsUpkeep();
  return null;
}
