import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Match } from '@/contract/schemas/matches';
import type { NewsItem } from '@/contract/schemas/news';
import { fetchMatch, fetchMatches, fetchMatchNews } from '@/lib/api/matches';
import { queryClient } from '@/lib/api/queryClient';
import { withScore } from '@/lib/matches';
import { noteItems } from './stores/itemCopies';
import { useLiveMessage, useLiveStatus, useSubscription } from './useLive';
import { useLoaded, type Loaded } from './useLoaded';
import { useOnline } from './useOnline';
import { useTrueItems } from './useTrueItems';

const LIST_KEY = ['matches'];
const matchKey = (id: string): string[] => ['match', id];

export const matchesQuery = queryOptions({
  queryKey: LIST_KEY,
  queryFn: fetchMatches,
  meta: { follows: ['matches'] },
});

export function useMatches(): Loaded<Match[]> {
  const focused = useIsFocused();
  const query = useQuery({ ...matchesQuery, subscribed: focused });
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
    meta: { follows: ['matches', `match:${id}`] },
  });
  const refetch = (): void => void queryClient.invalidateQueries({ queryKey });

  useSubscription(query.data ? { matchId: id } : null, refetch);
  useLiveMessage('score', (score) => {
    queryClient.setQueryData<Match>(queryKey, (match) => match && withScore(match, score));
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

const NO_ITEMS: NewsItem[] = [];
const itemsOf = ({ pages }: { pages: { items: NewsItem[] }[] }): NewsItem[] =>
  pages.flatMap((page) => page.items);

export function useMatchNews(id: string): MatchNews {
  const query = useInfiniteQuery({
    queryKey: ['matchNews', id],
    async queryFn({ pageParam }) {
      const page = await fetchMatchNews(id, pageParam);
      noteItems(page.items);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf,
    meta: { follows: ['news'] },
  });
  const items = useTrueItems(query.data ?? NO_ITEMS);
  const loadMore = query.hasNextPage ? () => void query.fetchNextPage() : undefined;
  return { ...useLoaded(query), value: query.data && items, loadMore };
}
