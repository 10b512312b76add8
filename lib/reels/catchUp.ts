import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { findSeen, movementSince, storyOf, withSeen, type SeenStory } from './seen';

const CATCH_UP_MS = 24 * 60 * 60 * 1000;
export const MOST_CATCH_UP_STORIES = 100;

export interface Reel {
  item: NewsItem;
  /** How the story has moved, when the reader has seen an earlier report of it. */
  moved: string | null;
}

/** The first item of each story. */
export function oncePerStory(items: NewsItem[]): NewsItem[] {
  const met = new Set<string>();
  return items.filter((item) => {
    const keys = [storyOf(item), item.id];
    const isFirst = !keys.some((key) => met.has(key));
    for (const key of keys) met.add(key);
    return isFirst;
  });
}

const timeOf = (item: NewsItem): number => Date.parse(item.postedAt ?? item.publishedAt);

/** Counted back from the newest story: a quiet day or a wrong device clock still leaves some. */
function lastDayOf(stories: NewsItem[]): NewsItem[] {
  const [newest] = stories;
  const recent = newest ? stories.filter((one) => timeOf(newest) - timeOf(one) <= CATCH_UP_MS) : [];
  return recent.slice(0, MOST_CATCH_UP_STORIES);
}

/** Whether stories older than these could not be part of a catch-up. */
export function coversCatchUp(stories: NewsItem[]): boolean {
  return stories.length >= MOST_CATCH_UP_STORIES || lastDayOf(stories).at(-1) !== stories.at(-1);
}

function unread(stories: NewsItem[], seen: SeenStory[]): Reel[] {
  return lastDayOf(stories).flatMap((item): Reel[] => {
    const known = findSeen(seen, item);
    const moved = known ? movementSince(known, item) : null;
    return known && !moved ? [] : [{ item, moved }];
  });
}

/** What is new to the reader and not among `planned`. It waits behind the pill. */
export function arrivalsSince(planned: Reel[], stories: NewsItem[], seen: SeenStory[]): Reel[] {
  const promised = planned.reduce<SeenStory[]>((all, { item }) => withSeen(all, item), []);
  return unread(stories, seen).filter(({ item }) => {
    const known = findSeen(promised, item);
    return !known || movementSince(known, item) !== null;
  });
}

interface Reader {
  seen: SeenStory[];
  myTeam: TeamId | null;
  /** Stories that the reader asked for by tapping the pill. */
  askedFor?: Reel[];
}

/**
 * The last day's stories that are unseen or have moved: those asked for, then the reader's team,
 * then the rest. Within each, more sources come first, and then the newer. `stories` are newest first.
 */
export function planCatchUp(stories: NewsItem[], { seen, myTeam, askedFor = [] }: Reader): Reel[] {
  const asked = new Set(askedFor.map(({ item }) => item.id));
  const tierOf = (item: NewsItem): number =>
    (asked.has(item.id) ? 0 : 2) + (myTeam && item.teamIds.includes(myTeam) ? 0 : 1);
  return unread(stories, seen).sort(
    ({ item: a }, { item: b }) => tierOf(a) - tierOf(b) || b.sourceCount - a.sourceCount,
  );
}

/** Every other story, newest first. More `stories` at the end only add to its end. */
export function olderReels(planned: Reel[], stories: NewsItem[]): Reel[] {
  const shown = planned.map(({ item }) => item);
  return oncePerStory([...shown, ...stories])
    .slice(shown.length)
    .map((item) => ({ item, moved: null }));
}
