import { queryClient } from '@/lib/api/queryClient';
import { prefetchFeed } from './useFeed';
import { rankingQuery } from './useIssues';
import { modeQuery } from './useSampleMode';
import { teamsQuery } from './useTeams';

/** Asks for what the first screen shows, so that the answers travel while the app draws itself. */
export function prefetchHome(): void {
  if (globalThis.location?.pathname.endsWith('/feed')) prefetchFeed();
  void queryClient.prefetchQuery(rankingQuery());
  void queryClient.prefetchQuery(teamsQuery);
  void queryClient.prefetchQuery(modeQuery);
}
