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
const NEW_POLL_CHECK_MS = 5 * 60_000;

async function fetchPage(cursor?: string): Promise<List<Poll>> {
  const page = await fetchPolls(cursor);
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
  queryClient.setQueriesData<InfiniteData<List<Poll>>>({ queryKey: [LIST_KEY] }, (list) => {
    const pages = list?.pages.map((page) => ({ ...page, items: page.items.map(changed) }));
    return list && pages && { ...list, pages };
  });
}

export function refetchPolls(): void {
  for (const key of [LIST_KEY, POLL_KEY]) void queryClient.invalidateQueries({ queryKey: [key] });
}

export interface LoadedPolls extends Loaded<Poll[]> {
  /** The newest open poll. */
  today: Poll | undefined;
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
    refetchInterval: NEW_POLL_CHECK_MS,
  });
  const saved = useSavedContent((content) => content.poll);
  const loaded = useLoaded(query, saved ? [saved] : undefined);
  const now = useNow();
  return {
    ...loaded,
    today: loaded.value?.find((poll) => isOpen(poll, now)),
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}

export function useTodaysPoll(): Poll | undefined {
  return usePolls().today;
}

export function usePoll(id: string): Loaded<Poll | null> {
  const query = useQuery({
    queryKey: [POLL_KEY, id, useMember()?.userId],
    queryFn: () => fetchPoll(id),
    staleTime: 0,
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
