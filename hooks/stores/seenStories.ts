import type { Seen } from '@/lib/reels/catchUp';
import type { Story } from '@/lib/reels/reel';
import { arrayOf, isText, objectWith } from '@/lib/shape';
import { createSavedStore } from './savedStore';

/** Several times what the longest catch-up can hold. */
export const MOST_SEEN = 3000;

/** 1.0.0 saved how far down the feed the reader had followed each cluster. */
interface OldMark {
  story: string;
  itemId: string;
  position: string;
}

interface SeenStories {
  /** Ids, the most recently seen first. */
  developments: string[];
  stories: OldMark[];
}

/** The reels seen on this device, whoever was signed in. It never leaves the device. */
export const useSeenStories = createSavedStore<SeenStories>(
  {
    name: 'seen',
    version: 1,
    lazy: true,
    fields: {
      developments: arrayOf(isText),
      stories: arrayOf(objectWith({ story: isText, itemId: isText, position: isText })),
    },
  },
  () => ({ developments: [], stories: [] }),
);

export function markSeen(...ids: string[]): void {
  const { developments } = useSeenStories.getState();
  const added = ids.filter((id) => !developments.includes(id));
  if (added.length === 0) return;
  useSeenStories.setState({ developments: [...added, ...developments].slice(0, MOST_SEEN) });
}

/** The developments whose lead items a reader of 1.0.0 had already got past. */
function passedByOldMarks(stories: Story[]): string[] {
  const marks = useSeenStories.getState().stories;
  const passed = stories
    .flatMap(({ reels }) => reels)
    .filter(({ item }) =>
      marks.some(
        ({ story, itemId, position }) =>
          itemId === item.id || (story === item.clusterId && item.position <= position),
      ),
    );
  return passed.map(({ id }) => id);
}

export function seenAmong(stories: Story[]): Seen {
  return new Set([...useSeenStories.getState().developments, ...passedByOldMarks(stories)]);
}

/** Given every recent story, turns 1.0.0's marks into development ids for good. */
export function replaceOldMarks(stories: Story[]): void {
  if (useSeenStories.getState().stories.length === 0) return;
  markSeen(...passedByOldMarks(stories));
  useSeenStories.setState({ stories: [] });
}
