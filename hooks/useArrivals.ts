import { useQuery } from '@tanstack/react-query';
import type { NewsFilter } from '@/contract/schemas/news';
import { fetchNewer } from '@/lib/api/news';
import type { Arrivals, Feed } from './useFeed';

/** What has been announced since the list was loaded, wherever its posting time places it. */
export function useArrivals(filter: NewsFilter, { mark, items }: Feed): Arrivals {
  const { data = [] } = useQuery({
    queryKey: ['arrivals', filter, mark],
    queryFn: async () => (await fetchNewer(filter, mark!)).items,
    enabled: mark !== undefined,
    gcTime: 0,
    meta: { follows: ['news'] },
  });
  // One that a later page has brought along is no longer news.
  return data.filter(({ id }) => !items.some((item) => item.id === id));
}
