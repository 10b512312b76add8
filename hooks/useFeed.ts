import { useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { List } from '@/contract/schemas/common';
import type { NewsFilter, NewsItem } from '@/contract/schemas/news';
import { failureText } from '@/lib/api/client';
import { fetchNews } from '@/lib/api/news';
import { queryClient } from '@/lib/api/queryClient';
import { itemsOfPages, matchesFilter } from '@/lib/feed';
import { noteItems } from './stores/itemCopies';
import { saveFeedTop, useSavedContent } from './stores/savedContent';
import { showToast } from './stores/toast';
import { useTrueItems } from './useTrueItems';

export const FEED_KEY = 'feed';
export type FeedPages = InfiniteData<List<NewsItem>, string | undefined>;

export interface Feed {
  items: NewsItem[];
  /** Where `items` came from. The saved copy stands in until the server answers. */
  origin: 'server' | 'saved';
  /** Why the first page has not come. */
  error: Error | null;
  more: 'available' | 'failed' | 'none';
  loadMore: () => void;
  refreshing: boolean;
  /** Starts again from the newest item. A failure is shown, and leaves the list as it was. */
  refresh: (onFresh?: () => void) => void;
}

const isUnfiltered = (filter: NewsFilter): boolean => !Object.values(filter).some(Boolean);

async function fetchPage(filter: NewsFilter, cursor?: string): Promise<List<NewsItem>> {
  const page = await fetchNews(filter, cursor);
  noteItems(page.items);
  if (!cursor && isUnfiltered(filter)) saveFeedTop([page]);
  return page;
}

let earlyPage: Promise<List<NewsItem>> | undefined;

/** For an app that opens on the feed: its first page travels while the app draws itself. */
export function prefetchFeed(): void {
  earlyPage = fetchPage({});
  // The feed reports a failure, when it takes the page.
  earlyPage.catch(() => undefined);
}

function takeEarlyPage(filter: NewsFilter): typeof earlyPage {
  const page = earlyPage;
  earlyPage = undefined;
  return isUnfiltered(filter) ? page : undefined;
}

export function useFeed({ team, category, poster }: NewsFilter): Feed {
  const filter = useMemo(() => ({ team, category, poster }), [team, category, poster]);
  const query = useInfiniteQuery({
    queryKey: [FEED_KEY, filter],
    queryFn: ({ pageParam }) => takeEarlyPage(filter) ?? fetchPage(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // The list never moves under the reader: only a refresh or a change of filter replaces it.
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: ({ state }) => !state.data,
    refetchOnWindowFocus: ({ state }) => !state.data,
  });

  // A mutation's `isPending` comes a tick after the pull, and a phone's spinner would restart.
  const [refreshing, setRefreshing] = useState(false);
  const renewal = useMutation({
    mutationFn: async (refreshed: NewsFilter) => {
      const queryKey = [FEED_KEY, refreshed];
      const page = await fetchPage(refreshed);
      // A later page that is still on its way would bring the old list back with it.
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<FeedPages>(queryKey, { pages: [page], pageParams: [undefined] });
    },
    onError: (error) => showToast(failureText(error)),
  });

  const pages = query.data?.pages;
  const saved = useSavedContent((content) => (pages ? undefined : content.items));
  const listed = useMemo(
    () => saved?.filter((item) => matchesFilter(item, filter)) ?? itemsOfPages(pages ?? []),
    [pages, saved, filter],
  );
  const items = useTrueItems(listed);
  const moreFailed = query.isFetchNextPageError && !query.isFetching;

  return {
    items,
    origin: pages ? 'server' : 'saved',
    error: pages ? null : query.error,
    more: moreFailed ? 'failed' : query.hasNextPage ? 'available' : 'none',
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refreshing,
    refresh(onFresh) {
      setRefreshing(true);
      renewal.mutate(filter, {
        onSuccess: () => onFresh?.(),
        onSettled: () => setRefreshing(false),
      });
    },
  };
}
