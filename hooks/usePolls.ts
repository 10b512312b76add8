import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import type { List } from '@/contract/schemas/common';
import type { Poll } from '@/contract/schemas/polls';
import { fetchPoll, fetchPolls } from '@/lib/api/polls';
import { queryClient } from '@/lib/api/queryClient';
import { isOpen, withTally } from '@/lib/polls';
import { saving, useSavedContent } from './stores/savedContent';
import { useMember } from './stores/session';
import { useLiveMessage, useSubscription } from './useLive';
import { useLoaded, type Loaded } from './useLoaded';
import { useNow } from './useNow';

const LIST_KEY = 'polls';
const POLL_KEY = 'poll';
const ISSUE_KEY = 'issuePolls';

async function fetchPage(cursor?: string): Promise<List<Poll>> {
  const page = await fetchPolls({ cursor });
  if (!cursor)
    saving('poll')(page.items.find((one) => one.status === 'open') ?? page.items[0] ?? null);
  return page;
}

/** Changes a poll in the list and on its page alike. */
export function updatePoll(id: string, change: (poll: Poll) => Poll): void {
  const changed = (poll: Poll): Poll => (poll.id === id ? change(poll) : poll);
  queryClient.setQueriesData<Poll | null>(
    { queryKey: [POLL_KEY, id] },
    (one) => one && change(one),
  );
  queryClient.setQueriesData<Poll[]>({ queryKey: [ISSUE_KEY] }, (list) => list?.map(changed));
  queryClient.setQueriesData<InfiniteData<List<Poll>>>({ queryKey: [LIST_KEY] }, (list) => {
    const pages = list?.pages.map((page) => ({ ...page, items: page.items.map(changed) }));
    return list && pages && { ...list, pages };
  });
}

export function refetchPolls(): void {
  for (const key of [LIST_KEY, POLL_KEY, ISSUE_KEY])
    void queryClient.invalidateQueries({ queryKey: [key] });
}

export interface LoadedPolls extends Loaded<Poll[]> {
  /** Those that are open, the newest first. */
  current: Poll[];
  loadMore: (() => void) | undefined;
}

/** Every poll, newest first. Offline, the last one alone. */
export function usePolls(): LoadedPolls {
  const query = useInfiniteQuery({
    queryKey: [LIST_KEY, useMember()?.userId],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
    meta: { follows: ['polls'] },
  });
  const saved = useSavedContent((content) => content.poll);
  const loaded = useLoaded(query, saved ? [saved] : undefined);
  const now = useNow();
  return {
    ...loaded,
    current: loaded.value?.filter((poll) => isOpen(poll, now)) ?? [],
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}

export function useTodaysPoll(): Poll | undefined {
  return usePolls().current[0];
}

export function useIssuePolls(cluster: string): Poll[] {
  const { data = [] } = useQuery({
    queryKey: [ISSUE_KEY, cluster, useMember()?.userId],
    queryFn: async () => (await fetchPolls({ cluster })).items,
    staleTime: 0,
    meta: { follows: ['polls'] },
  });
  return data;
}

export function usePoll(id: string): Loaded<Poll | null> {
  const query = useQuery({
    queryKey: [POLL_KEY, id, useMember()?.userId],
    queryFn: () => fetchPoll(id),
    staleTime: 0,
    meta: { follows: ['polls'] },
  });
  const listed = usePolls().value?.find((poll) => poll.id === id);
  return useLoaded(query, listed);
}

/** Keeps a poll's counts live while it is on the screen. */
export function useLiveTally(pollId: string): void {
  useSubscription({ pollId }, refetchPolls);
  useLiveMessage('poll.tally', (tally) => {
    if (tally.pollId === pollId) updatePoll(pollId, (poll) => withTally(poll, tally));
  });
}
