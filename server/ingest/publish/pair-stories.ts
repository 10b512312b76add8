import type { NewsRow } from '@/server/db/schema/news';
import { type Story, subjectOf } from './draft';

type Likeness = (item: NewsRow, story: Story['understanding']) => boolean;

const sameSubject: Likeness = (item, story) => subjectOf(item) === subjectOf(story);
/** An item of 1.0.0 has no key until it is brought forward, and is its post's main story. */
const sameKey: Likeness = (item, story) => (item.storyKey || 'main') === story.storyKey;
const sameClubs: Likeness = (item, story) => item.clubIds.join() === story.clubIds.join();
/** In a column, a story about someone else is another story, wherever it stands. */
const areApart: Likeness = (item, story) =>
  [item, story].every(({ gossip, people }) => gossip && people.length > 0);

/** An editor may put a new story at the top of a post, so whom it is about counts before its key. */
const LIKENESSES: Likeness[] = [
  (item, story) => sameSubject(item, story) && sameClubs(item, story),
  (item, story) => sameSubject(item, story) && sameKey(item, story),
  sameSubject,
  (item, story) => sameKey(item, story) && !areApart(item, story),
];

/** Each item's story, by the item's id. */
export function pairStories(items: NewsRow[], stories: Story[]): Map<string, Story> {
  const pairs = new Map<string, Story>();
  const unpaired = new Set(stories);
  for (const isAlike of LIKENESSES) {
    for (const item of items.filter(({ id }) => !pairs.has(id))) {
      const story = [...unpaired].find(({ understanding }) => isAlike(item, understanding));
      if (!story) continue;
      pairs.set(item.id, story);
      unpaired.delete(story);
    }
  }
  return pairs;
}
