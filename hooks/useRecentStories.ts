import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { List } from '@/contract/schemas/common';
import type { TeamId } from '@/contract/teams';
import { fetchReels } from '@/lib/api/reels';
import { startOfCatchUp } from '@/lib/reels/catchUp';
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

async function fetchRecent(team: TeamId | undefined, backTo: number): Promise<List<Story>> {
  const items: Story[] = [];
  let nextCursor: string | null = null;
  const isCovered = (): boolean =>
    (items.at(-1)?.movedAt ?? Infinity) < Math.min(startOfCatchUp(items, seenAmong(items)), backTo);
  do {
    const page: List<Story> = await fetchStories(team, nextCursor ?? undefined);
    items.push(...page.items);
    nextCursor = page.nextCursor;
  } while (nextCursor && !isCovered());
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
