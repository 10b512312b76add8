import { useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import type { NewerCount, NewsFilter, NewsItem, NewsPage } from '@/contract/schemas/news';
import { failureText } from '@/lib/api/client';
import { fetchNews, fetchNewsTop } from '@/lib/api/news';
import { pagingOf, type Paging } from '@/lib/api/paging';
import { queryClient } from '@/lib/api/queryClient';
import { itemsOfPages, matchesFilter } from '@/lib/feed';
import { noteItems } from './stores/itemCopies';
import { saveFeedTop, useSavedContent } from './stores/savedContent';
import { showToast } from './stores/toast';
import { useTrueItems } from './useTrueItems';

export const FEED_KEY = 'feed';

/** The first page also says which refresh brought it, so that the two reach the screen together. */
type FeedPage = NewsPage & { round?: number; arrivals?: string[] };
export type FeedPages = InfiniteData<FeedPage, string | undefined>;
export type Arrivals = NewerCount['items'];

export interface Feed extends Paging {
  items: NewsItem[];
  /** What had been announced when the list was loaded. */
  mark: string | undefined;
  /** How many times the list has been refreshed. */
  round: number;
  /** The items that the latest refresh was asked to show. */
  arrivals: ReadonlySet<string>;
  /** Refreshes, and loads as far down as the first of these. */
  showArrivals: (arrivals: Arrivals) => void;
  noteScroll: (offset: number) => void;
}

/** Scrolled this far, the reader has a place in the list to lose. */
const READING_OFFSET = 100;

const isUnfiltered = (filter: NewsFilter): boolean => !Object.values(filter).some(Boolean);

async function fetchTop(filter: NewsFilter, through?: string): Promise<NewsPage[]> {
  const pages = await fetchNewsTop(filter, (last) => !through || last.position <= through);
  noteItems(itemsOfPages(pages));
  if (isUnfiltered(filter)) saveFeedTop(pages);
  return pages;
}

let earlyTop: Promise<NewsPage[]> | undefined;

/** For an app that opens on the feed: its first page travels while the app draws itself. */
export function prefetchFeed(): void {
  earlyTop = fetchTop({});
  // The feed reports a failure, when it takes the page.
  earlyTop.catch(() => undefined);
}

async function fetchPage(filter: NewsFilter, cursor: string | undefined): Promise<NewsPage> {
  if (cursor) {
    const page = await fetchNews(filter, cursor);
    noteItems(page.items);
    return page;
  }
  const early = isUnfiltered(filter) ? earlyTop : undefined;
  earlyTop = undefined;
  return (await (early ?? fetchTop(filter)))[0]!;
}

/** The saved feed as a first page, as it was when the filter was chosen. */
function savedPage(filter: NewsFilter): Omit<NewsPage, 'mark'> & { mark: string | null } {
  const { items, mark } = useSavedContent.getState();
  const nextCursor = items.at(-1)?.position ?? null;
  return { items: items.filter((item) => matchesFilter(item, filter)), nextCursor, mark };
}

export function useFeed({ team, category, poster, record, person }: NewsFilter): Feed {
  const filter = useMemo(
    () => ({ team, category, poster, record, person }),
    [team, category, poster, record, person],
  );
  const saved = useMemo(() => savedPage(filter), [filter]);
  const beingRead = useRef<typeof saved>(undefined);

  const query = useInfiniteQuery({
    queryKey: [FEED_KEY, filter],
    async queryFn({ pageParam }): Promise<FeedPage> {
      const page = await fetchPage(filter, pageParam);
      // A reader who is into the saved copy goes on in it, and the pill offers what is new.
      const keepsPlace = !pageParam && beingRead.current === saved && saved.items.length > 0;
      return keepsPlace ? { ...saved, mark: saved.mark ?? page.mark } : page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // The list never moves under the reader: only a refresh or a change of filter replaces it.
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: ({ state }) => !state.data,
    refetchOnWindowFocus: ({ state }) => !state.data,
  });
  const pages = query.data?.pages;
  const first = pages?.[0];

  // A mutation's `isPending` comes a tick after the pull, and a phone's spinner would restart.
  const [refreshing, setRefreshing] = useState(false);
  const renewal = useMutation({
    async mutationFn({ refreshed, wanted }: { refreshed: NewsFilter; wanted: Arrivals }) {
      const queryKey = [FEED_KEY, refreshed];
      const [top, ...rest] = await fetchTop(refreshed, wanted[0]?.position);
      // A later page that is still on its way would bring the old list back with it.
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<FeedPages>(queryKey, (last) => {
        const round = (last?.pages[0]?.round ?? 0) + 1;
        const fresh = [{ ...top!, round, arrivals: wanted.map(({ id }) => id) }, ...rest];
        const pageParams = fresh.map((_, index) => fresh[index - 1]?.nextCursor ?? undefined);
        return { pages: fresh, pageParams };
      });
    },
    onError: (error) => showToast(failureText(error)),
    onSettled: () => setRefreshing(false),
  });

  function showArrivals(wanted: Arrivals): void {
    setRefreshing(true);
    renewal.mutate({ refreshed: filter, wanted });
  }

  const listed = useMemo(() => itemsOfPages(pages ?? [saved]), [pages, saved]);
  const arrived = first?.arrivals;
  return {
    ...pagingOf(query),
    items: useTrueItems(listed),
    mark: first?.mark,
    round: first?.round ?? 0,
    arrivals: useMemo(() => new Set(arrived), [arrived]),
    refreshing,
    refresh: () => showArrivals([]),
    showArrivals,
    noteScroll(offset) {
      beingRead.current = offset > READING_OFFSET ? saved : undefined;
    },
  };
}
