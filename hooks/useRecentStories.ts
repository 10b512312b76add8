import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { List } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { queryClient } from '@/lib/api/queryClient';
import { fetchReels } from '@/lib/api/reels';
import { coversCatchUp, oncePerStory } from '@/lib/reels/catchUp';
import { noteCounts } from './stores/counts';
import { useLiveMessage, useLiveOpened } from './useLive';

const KEY = 'recentStories';
/** Items arrive in bursts, and one fetch after the first of them serves for all. */
const BURST_MS = 1500;

async function fetchRecent(team: TeamId | undefined): Promise<List<NewsItem>> {
  let recent = await fetchReels(team);
  while (recent.nextCursor && !coversCatchUp(recent.items)) {
    const page = await fetchReels(team, recent.nextCursor);
    recent = { ...page, items: [...recent.items, ...page.items] };
  }
  noteCounts(recent.items);
  return { ...recent, items: oncePerStory(recent.items) };
}

/** Enough stories for a catch-up, newest first. They are kept fresh only while `watched`. */
export function useRecentStories(
  team: TeamId | undefined,
  watched: boolean,
): UseQueryResult<List<NewsItem>> {
  const pending = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pending.current), []);

  function refetchSoon(): void {
    pending.current ??= setTimeout(() => {
      pending.current = undefined;
      void queryClient.invalidateQueries({ queryKey: [KEY] });
    }, BURST_MS);
  }
  useLiveOpened(refetchSoon);
  useLiveMessage('new.items', refetchSoon);

  return useQuery({
    queryKey: [KEY, team],
    queryFn: () => fetchRecent(team),
    enabled: watched,
    gcTime: 0,
  });
}
