import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ClusterDetail, NewsDetail, NewsItem } from '@/contract/schemas/news';
import { fetchNewsDetail } from '@/lib/api/news';
import { queryClient } from '@/lib/api/queryClient';
import { itemsOfPages } from '@/lib/feed';
import { settleItems } from './rereadItems';
import { bookmarkOf } from './stores/bookmarks';
import { noteCounts } from './stores/counts';
import { copyOf } from './stores/itemCopies';
import { useSavedContent } from './stores/savedContent';
import { FEED_KEY, type FeedPages } from './useFeed';
import { ISSUE_KEY } from './useIssues';
import { useLoaded, type Loaded } from './useLoaded';

/** A copy from a list has everything but the original sentences and the story. */
export type ReadableItem = NewsItem & Partial<NewsDetail>;

function copyFromLists(id: string): NewsItem | undefined {
  const feeds = queryClient.getQueriesData<FeedPages>({ queryKey: [FEED_KEY] });
  const issues = queryClient.getQueriesData<ClusterDetail>({ queryKey: [ISSUE_KEY] });
  const saved = useSavedContent.getState();
  return [
    ...feeds.flatMap(([, feed]) => itemsOfPages(feed?.pages ?? [])),
    ...issues.flatMap(([, issue]) => issue?.items ?? []),
    ...saved.items,
    ...saved.issues.flatMap(({ deciding, latest }) => [deciding.item, latest]),
  ].find((item) => item.id === id);
}

function knownCopy(id: string): NewsItem | undefined {
  const newest = copyOf(id);
  return newest === null
    ? undefined
    : (newest ?? copyFromLists(id) ?? bookmarkOf(id)?.item ?? undefined);
}

async function fetchAndNote(id: string): Promise<NewsDetail | null> {
  const detail = await fetchNewsDetail(id);
  if (detail) noteCounts([detail]);
  if (!detail || detail.rewriting) settleItems([id], []);
  return detail;
}

/** One item, shown at once from any list that holds it. Null once it has been withdrawn. */
export function useNewsDetail(id: string): Loaded<ReadableItem | null> {
  const query = useQuery({
    queryKey: ['newsDetail', id],
    queryFn: () => fetchAndNote(id),
    // A page kept from an earlier visit could be older than the copy that the lists keep true.
    gcTime: 0,
    meta: { follows: ['news', 'waiting'] },
  });
  const copy = useMemo(() => knownCopy(id), [id]);
  return useLoaded<ReadableItem | null>(query, copy);
}
