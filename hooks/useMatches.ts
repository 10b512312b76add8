import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Match } from '@/contract/schemas/matches';
import type { NewsItem } from '@/contract/schemas/news';
import { fetchMatch, fetchMatches, fetchMatchNews } from '@/lib/api/matches';
import { queryClient } from '@/lib/api/queryClient';
import { mayChangeSoon, withScore } from '@/lib/matches';
import { noteCounts } from './stores/counts';
import { useLiveMessage, useLiveOpened, useLiveStatus, useSubscription } from './useLive';
import { useLoaded, type Loaded } from './useLoaded';
import { useOnline } from './useOnline';

const LIST_KEY = ['matches'];
const matchKey = (id: string): string[] => ['match', id];
/** The socket carries the score alone. Line-ups, statistics and a failing source come this way. */
const LIST_REFRESH_MS = 60_000;
const IN_PLAY_REFRESH_MS = 30_000;

export function useMatches(): Loaded<Match[]> {
  const focused = useIsFocused();
  const query = useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchMatches,
    subscribed: focused,
    refetchInterval: LIST_REFRESH_MS,
  });
  useLiveOpened(() => void queryClient.invalidateQueries({ queryKey: LIST_KEY }));
  useLiveMessage('score', (score) => {
    queryClient.setQueryData<Match[]>(LIST_KEY, (list) => list?.map((m) => withScore(m, score)));
  });
  return useLoaded(query);
}

export function useMatch(id: string): Loaded<Match | null> {
  const queryKey = matchKey(id);
  const query = useQuery({
    queryKey,
    queryFn: () => fetchMatch(id),
    refetchInterval: ({ state: { data } }) =>
      data && mayChangeSoon(data, Date.now()) ? IN_PLAY_REFRESH_MS : LIST_REFRESH_MS,
  });
  const refetch = (): void => void queryClient.invalidateQueries({ queryKey });

  useSubscription(query.data ? { matchId: id } : null, refetch);
  useLiveMessage('score', (score) => {
    const shown = query.data;
    if (score.matchId !== id || !shown) return;
    queryClient.setQueryData<Match>(queryKey, (match) => match && withScore(match, score));
    const telling = ['status', 'homeScore', 'awayScore'] as const;
    if (telling.some((field) => shown[field] !== score[field])) refetch();
  });
  const listed = queryClient.getQueryData<Match[]>(LIST_KEY)?.find((match) => match.id === id);
  return useLoaded(query, query.error ? listed : undefined);
}

/** True while nothing keeps a live score current. */
export function useScoresOffline(): boolean {
  const [status, online] = [useLiveStatus(), useOnline()];
  return status === 'down' || !online;
}

interface MatchNews extends Loaded<NewsItem[]> {
  loadMore: (() => void) | undefined;
}

export function useMatchNews(id: string): MatchNews {
  const query = useInfiniteQuery({
    queryKey: ['matchNews', id],
    async queryFn({ pageParam }) {
      const page = await fetchMatchNews(id, pageParam);
      noteCounts(page.items);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  const loadMore = query.hasNextPage ? () => void query.fetchNextPage() : undefined;
  return { ...useLoaded(query), loadMore };
}
