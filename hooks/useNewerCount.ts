import { useQuery } from '@tanstack/react-query';
import type { NewsFilter } from '@/contract/schemas/news';
import { countNewer } from '@/lib/api/news';
import { queryClient } from '@/lib/api/queryClient';
import { matchesTags } from '@/lib/feed';
import type { Feed } from './useFeed';
import { useLiveMessage, useLiveOpened } from './useLive';

/** How many items a refresh would put above the top one, under this filter. */
export function useNewerCount(filter: NewsFilter, { items, origin }: Feed): number {
  const above = items[0]?.position;
  const queryKey = ['newerCount', filter, above];
  const { data = 0 } = useQuery({
    queryKey,
    queryFn: () => countNewer(filter, above),
    enabled: origin === 'server',
    gcTime: 0,
  });

  async function recount(): Promise<void> {
    // An answer that is already on its way may have been counted before the arrival.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  useLiveOpened(recount);
  useLiveMessage('new.items', ({ count, items: arrivals }) => {
    const wanted = arrivals.some((one) => matchesTags(one, filter) && one.position > (above ?? ''));
    if (wanted || count > arrivals.length) void recount();
  });
  return origin === 'server' ? data : 0;
}
