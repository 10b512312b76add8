import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Reel } from '@/lib/reels/catchUp';
import { markSeen } from './stores/seenStories';
import { useFollowedCounts, useOwnReactions } from './useReactions';
import { useSettled } from './useSettled';

/** A card that is flicked past sooner than this is not worth a subscription. */
const RESTING_MS = 500;
const BATCH = 10;

/** What follows from a reel being on the screen: it is seen, spoken, and its counts go live. */
export function useReadingOf(pages: (Reel | undefined)[], index: number, focused: boolean): void {
  const item = focused ? pages[index]?.item : undefined;
  useEffect(() => {
    if (item) markSeen(item);
  }, [item]);

  const resting = useSettled(item, RESTING_MS);
  useFollowedCounts(resting);
  useEffect(() => {
    if (resting) AccessibilityInfo.announceForAccessibility(resting.titleKo);
  }, [resting]);

  // One request tells the member's own reactions for many cards, before any of them is reached.
  const from = index - (index % BATCH);
  useOwnReactions(pages.slice(from, from + 2 * BATCH).flatMap((reel) => reel?.item ?? []));
}
