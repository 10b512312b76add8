import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** The state of a list that loads page by page. */
export interface Paging {
  /** False until the first page has come. A saved copy may stand in meanwhile. */
  answered: boolean;
  /** Why the first page has not come. */
  error: Error | null;
  /** `busy` while a call is under way, during which `loadMore` does nothing. */
  more: 'available' | 'busy' | 'failed' | 'none';
  loadMore: () => void;
  refreshing: boolean;
  /** A failure is shown, and leaves the list as it was. */
  refresh: () => void;
}

export function pagingOf(query: UseInfiniteQueryResult): Omit<Paging, 'refreshing' | 'refresh'> {
  const answered = query.data !== undefined;
  const next = query.isFetching ? 'busy' : query.isFetchNextPageError ? 'failed' : 'available';
  return {
    answered,
    error: answered ? null : query.error,
    more: query.hasNextPage ? next : 'none',
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
