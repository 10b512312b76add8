import type { NewsItem } from '@/contract/schemas/news';
import { withSeen, type SeenStory } from '@/lib/reels/seen';
import { arrayOf, isText, objectWith } from '@/lib/shape';
import { createSavedStore } from './savedStore';

const isSeenStory = objectWith({
  story: isText,
  itemId: isText,
  position: isText,
  stage: isText,
  facts: arrayOf(isText),
});

/** The stories seen as reels on this device, whoever was signed in. It never leaves the device. */
export const useSeenStories = createSavedStore<{ stories: SeenStory[] }>(
  { name: 'seen', version: 1, lazy: true, fields: { stories: arrayOf(isSeenStory) } },
  () => ({ stories: [] }),
);

export function markSeen(item: NewsItem): void {
  useSeenStories.setState(({ stories }) => ({ stories: withSeen(stories, item) }));
}
