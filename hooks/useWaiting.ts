import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { WaitingReport } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { fetchWaiting } from '@/lib/api/news';
import { pagingOf, type Paging } from '@/lib/api/paging';
import { itemsOfPages } from '@/lib/feed';
import { useLoaded } from './useLoaded';

/** How many reports wait for their Korean. Undefined until the server has said. */
export function useWaitingCount(team: TeamId | undefined): number | undefined {
  const { data } = useQuery({
    queryKey: ['waitingCount', team],
    queryFn: async () => (await fetchWaiting(team)).total,
    meta: { follows: ['waiting'] },
  });
  return data;
}

interface Waiting extends Paging {
  reports: WaitingReport[];
  total: number;
}

export function useWaiting(team: TeamId | undefined): Waiting {
  const query = useInfiniteQuery({
    queryKey: ['waiting', team],
    queryFn: ({ pageParam }) => fetchWaiting(team, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
    meta: { follows: ['waiting'] },
  });
  const { refreshing, refresh } = useLoaded(query);
  const pages = query.data?.pages;
  const reports = useMemo(() => itemsOfPages(pages ?? []), [pages]);
  return { ...pagingOf(query), refreshing, refresh, reports, total: pages?.[0]?.total ?? 0 };
}
