import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { markSeen } from './stores/seenStories';
import { useFollowedCounts, useOwnReactions } from './useReactions';
import type { ReelPages } from './useReelPages';
import { useSettled } from './useSettled';

/** A card that is flicked past sooner than this is not worth a subscription. */
const RESTING_MS = 500;
const BATCH = 10;

/** What follows from a reel being on the screen: it is seen, spoken, and its counts go live. */
export function useReelInView({ pages, index, itemOf }: ReelPages, focused: boolean): void {
  const reel = focused ? pages[index]?.reel : undefined;
  // When its lead item is hidden another takes over, which the reader has not seen.
  const shown = reel && itemOf(reel) ? reel : undefined;
  useEffect(() => {
    if (shown) markSeen(shown.id);
  }, [shown]);

  const resting = useSettled(shown?.item, RESTING_MS);
  useFollowedCounts(resting);
  useEffect(() => {
    if (resting) AccessibilityInfo.announceForAccessibility(resting.titleKo);
  }, [resting]);

  // One request tells the member's own reactions for many cards, before any of them is reached.
  const from = index - (index % BATCH);
  useOwnReactions(pages.slice(from, from + 2 * BATCH).flatMap((page) => page.reel?.item ?? []));
}
