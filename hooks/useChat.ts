import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { List } from '@/contract/schemas/common';
import { fetchHiddenChat } from '@/lib/api/comments';
import { fetchChat } from '@/lib/api/matches';
import { mergeChat } from '@/lib/chat';
import { useMember } from './stores/session';
import { BLOCK_FILTERED, useUnblocked } from './useBlocks';
import { useLiveMessage, useSubscription } from './useLive';

/** Past this many, the history is read again, which lets the older ones go. */
const MOST_HEARD = 500;

interface Heard {
  message: ChatMessage;
  at: number;
}

interface Chat {
  /** Newest first. */
  messages: ChatMessage[];
  loading: boolean;
  error: Error | null;
  retry: () => void;
  loadEarlier: (() => void) | undefined;
}

async function fetchPage(
  matchId: string,
  cursor?: string,
): Promise<List<ChatMessage> & { askedAt: number }> {
  const askedAt = Date.now();
  return { ...(await fetchChat(matchId, cursor)), askedAt };
}

/**
 * The history, and what the socket has brought since it was asked for. Each reconnect reads the
 * history again, so the stream has no gap however long the socket was down.
 */
export function useChat(matchId: string): Chat {
  const [heard, setHeard] = useState<Heard[]>([]);
  const query = useInfiniteQuery({
    queryKey: [BLOCK_FILTERED, 'chat', matchId, useMember()?.userId],
    queryFn: ({ pageParam }) => fetchPage(matchId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  const pages = query.data?.pages;
  const askedAt = pages?.[0]?.askedAt ?? 0;

  async function readAgain(): Promise<void> {
    // A first read cannot be restarted, and may have been asked before the subscription began.
    if (query.isLoading) await query.refetch();
    await query.refetch();
  }

  useSubscription({ matchId }, () => void readAgain());
  useLiveMessage('chat.message', (message) => {
    if (message.matchId !== matchId) return;
    const latest = { message, at: Date.now() };
    setHeard((earlier) => [...earlier.filter(({ at }) => at >= askedAt), latest]);
    if (heard.length > MOST_HEARD && !query.isFetching) void query.refetch();
  });

  // One short list that every listener shares, where reading the history again would cost each a query.
  const { data: hiddenIds } = useQuery({
    queryKey: ['hiddenChat', matchId],
    queryFn: () => fetchHiddenChat(matchId),
    staleTime: 0,
    meta: { follows: [`chat:${matchId}`] },
  });

  const messages = useMemo(() => {
    const hidden = new Set(hiddenIds);
    return mergeChat(
      heard.filter(({ at }) => at >= askedAt).map(({ message }) => message),
      pages?.flatMap((page) => page.items) ?? [],
    ).filter(({ id }) => !hidden.has(id));
  }, [heard, askedAt, pages, hiddenIds]);
  return {
    messages: useUnblocked(messages),
    loading: query.isLoading,
    error: query.error,
    retry: () => void query.refetch(),
    loadEarlier: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}
