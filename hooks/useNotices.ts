import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Notice, OperatorPage, PageName } from '@/contract/schemas/notices';
import { fetchNotices, fetchOperatorPage } from '@/lib/api/notices';

export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  return useInfiniteQuery({
    queryKey: ['notices'],
    queryFn: ({ pageParam }) => fetchNotices(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
    meta: { follows: ['notices'] },
  });
}

export function useOperatorPage(name: PageName): UseQueryResult<OperatorPage> {
  return useQuery({ queryKey: ['operatorPage', name], queryFn: () => fetchOperatorPage(name) });
}
