import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { Comment, NewReport, Thread } from '@/contract/schemas/comments';
import type { List } from '@/contract/schemas/common';
import { failureCode } from '@/lib/api/client';
import { fetchComments, sendComment, sendCommentDeletion, sendReport } from '@/lib/api/comments';
import { queryClient } from '@/lib/api/queryClient';
import { changeCommentCount } from './stores/counts';
import { BLOCK_FILTERED, useUnblocked } from './useBlocks';

type Pages = InfiniteData<List<Comment>>;

const NONE: Comment[] = [];

const keyOf = ({ targetType, targetId }: Thread): string[] => [
  BLOCK_FILTERED,
  'comments',
  targetType,
  targetId,
];

const flatten = ({ pages }: Pages): Comment[] => pages.flatMap((page) => page.items);

interface LoadedThread {
  /** Newest first. Undefined until the first page has come. */
  comments: Comment[] | undefined;
  error: Error | null;
  retry: () => void;
  loadingMore: boolean;
  loadMore: (() => void) | undefined;
}

export function useComments(thread: Thread): LoadedThread {
  const query = useInfiniteQuery({
    queryKey: keyOf(thread),
    queryFn: ({ pageParam }) => fetchComments(thread, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten,
    staleTime: 0,
  });
  const comments = useUnblocked(query.data ?? NONE);
  return {
    comments: query.data && comments,
    error: query.error,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    loadingMore: query.isFetchingNextPage,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}

/** Shows a change that the server has made. A fetch under way may predate it, so it is redone. */
function applyChange(comment: Comment, by: 1 | -1): void {
  const queryKey = keyOf(comment);
  queryClient.setQueryData<Pages>(queryKey, (loaded) => {
    const pages = loaded?.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== comment.id);
      return { ...page, items: by === 1 && index === 0 ? [comment, ...others] : others };
    });
    return loaded && pages && { ...loaded, pages };
  });
  if (queryClient.isFetching({ queryKey }) || !queryClient.getQueryData(queryKey)) {
    void queryClient.cancelQueries({ queryKey }).then(() => refetchThread(comment));
  }
  if (comment.targetType === 'news') changeCommentCount(comment.targetId, by);
}

function refetchThread(thread: Thread): void {
  void queryClient.invalidateQueries({ queryKey: keyOf(thread) });
}

export async function postComment(thread: Thread, body: string): Promise<void> {
  applyChange(await sendComment({ ...thread, body }), 1);
}

export async function deleteComment(comment: Comment): Promise<void> {
  await sendCommentDeletion(comment.id).catch((error: unknown) => {
    if (failureCode(error) !== 'not_found') throw error;
  });
  applyChange(comment, -1);
}

export async function reportComment(
  comment: Comment,
  why: Omit<NewReport, 'commentId'>,
): Promise<void> {
  try {
    await sendReport({ commentId: comment.id, ...why });
  } finally {
    // The report may have hidden the comment, or found it gone.
    refetchThread(comment);
  }
}
