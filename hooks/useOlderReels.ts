import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { TeamId } from '@/contract/teams';
import { olderReels } from '@/lib/reels/catchUp';
import { lighten } from '@/lib/reels/lighten';
import type { Reel } from '@/lib/reels/reel';
import type { Round } from './useCatchUp';
import { useOnline } from './useOnline';
import { fetchStories } from './useRecentStories';

/** The next page is fetched while this many cards are still ahead. */
const LOAD_AHEAD = 10;

export interface OlderReels {
  reels: Reel[];
  more: 'loading' | 'failed' | 'none';
  error: Error | null;
  retry: () => void;
}

/** The stories after the catch-up. `reached` is how many of them the reader has come to. */
export function useOlderReels(team: TeamId | undefined, round: Round, reached: number): OlderReels {
  const { planned, source } = round;
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['olderReels', team, round.number],
    queryFn: async ({ pageParam }) => {
      const page = await fetchStories(team, pageParam);
      return { ...page, items: page.items.map(lighten) };
    },
    initialData: { pages: [source], pageParams: [undefined] },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    structuralSharing: false,
    gcTime: 0,
  });
  const reels = useMemo(
    () => olderReels(planned, data?.pages.flatMap((page) => page.items) ?? []),
    [planned, data],
  );

  const online = useOnline();
  const runningOut = reached >= 0 && hasNextPage && reels.length - reached <= LOAD_AHEAD;
  const pageCount = data?.pages.length;
  // A failed page is tried again at the next card, or when the connection returns.
  useEffect(() => {
    if (runningOut) void fetchNextPage({ cancelRefetch: false });
  }, [runningOut, reached, pageCount, online, fetchNextPage]);

  return {
    reels,
    more: !hasNextPage ? 'none' : error && !isFetching ? 'failed' : 'loading',
    error,
    retry: () => void fetchNextPage(),
  };
}
