import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { List } from '@/contract/schemas/common';
import type { TeamId } from '@/contract/teams';
import { fetchReels } from '@/lib/api/reels';
import { SPAN_MS, startOfCatchUp } from '@/lib/reels/catchUp';
import { storyOf, type Story } from '@/lib/reels/reel';
import { noteItems } from './stores/itemCopies';
import { replaceOldMarks, seenAmong } from './stores/seenStories';

export async function fetchStories(
  team: TeamId | undefined,
  cursor?: string,
): Promise<List<Story>> {
  const { items, nextCursor } = await fetchReels(team, cursor);
  const stories = items.map(storyOf);
  noteItems(stories.flatMap(({ reels }) => reels.map(({ item }) => item)));
  return { items: stories, nextCursor };
}

function covers(stories: Story[], backTo: number): boolean {
  const [newest, oldest] = [stories[0], stories.at(-1)];
  if (!newest || !oldest) return false;
  const start = Math.min(startOfCatchUp(stories, seenAmong(stories)), backTo);
  return oldest.movedAt < Math.max(start, newest.movedAt - SPAN_MS.most);
}

async function fetchRecent(team: TeamId | undefined, backTo: number): Promise<List<Story>> {
  const items: Story[] = [];
  let nextCursor: string | null = null;
  do {
    const page: List<Story> = await fetchStories(team, nextCursor ?? undefined);
    items.push(...page.items);
    nextCursor = page.nextCursor;
  } while (nextCursor && !covers(items, backTo));
  if (!team) replaceOldMarks(items);
  return { items, nextCursor };
}

interface Wanted {
  /** They are fetched, and kept fresh, only while this is true. */
  watched: boolean;
  /** The start of a catch-up that is under way. */
  backTo: number | undefined;
}

/** Every story of a catch-up, however many, newest first. */
export function useRecentStories(
  team: TeamId | undefined,
  { watched, backTo = Infinity }: Wanted,
): UseQueryResult<List<Story>> {
  return useQuery({
    queryKey: ['recentStories', team],
    queryFn: () => fetchRecent(team, backTo),
    enabled: watched,
    gcTime: 0,
    meta: { follows: ['news'] },
  });
}
