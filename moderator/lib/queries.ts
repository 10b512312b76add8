import {
  type InfiniteData,
  MutationCache,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ChangeName } from '@/contract/changes';
import type { List } from '@/contract/schemas/common';
import { call, type Failure } from './api';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
  }
}

export const SESSION = ['session'];
export const LISTS = ['lists'];

function noticeEndedSession({ code }: Failure): void {
  if (code === 'sign_in_required') queryClient.setQueryData(SESSION, null);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeEndedSession }),
  mutationCache: new MutationCache({ onError: noticeEndedSession }),
  // Offline, a call must fail in sight: a paused sanction would go out unwatched, much later.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export type PagedList<Item> = UseInfiniteQueryResult<InfiniteData<List<Item>>>;

interface ListOptions {
  /** Every list follows the moderators' actions. These are the other changes that it shows. */
  follows?: ChangeName[];
  refetchOnWindowFocus?: boolean;
}

/** The server reads an empty filter as none. */
export function useList<Item>(
  url: string,
  filters: Record<string, string> = {},
  { follows = [], refetchOnWindowFocus = true }: ListOptions = {},
): PagedList<Item> {
  return useInfiniteQuery({
    queryKey: [...LISTS, url, filters],
    queryFn: ({ pageParam: cursor }) =>
      call<List<Item>>('GET', `${url}?${new URLSearchParams({ ...filters, cursor })}`),
    meta: { follows: ['console:log', ...follows] },
    refetchOnWindowFocus,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}
