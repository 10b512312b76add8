import { useMemo } from 'react';
import type { NewsItem } from '@/contract/schemas/news';
import { leadClub } from '@/lib/reels/highlight';
import { lookOf, type ReelLook } from '@/lib/reels/look';
import { usePalette } from './usePalette';

/** The colours of an item's club, or the app's green where there is none. */
export function useReelLook(item?: NewsItem): ReelLook {
  const palette = usePalette();
  const color = (item && leadClub(item)?.color) ?? palette.action;
  return useMemo(() => lookOf(color, palette), [color, palette]);
}
