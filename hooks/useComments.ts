import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { Comment, Thread, ThreadPage } from '@/contract/schemas/comments';
import { changeOfThread, subjectOfThread } from '@/contract/threads';
import { failureCode } from '@/lib/api/client';
import { fetchComments, sendComment, sendCommentDeletion } from '@/lib/api/comments';
import { queryClient } from '@/lib/api/queryClient';
import { setCommentCount } from './stores/counts';
import { BLOCK_FILTERED, useUnblocked } from './useBlocks';
import { useSubscription } from './useLive';

type Pages = InfiniteData<ThreadPage>;

const NONE: Comment[] = [];
const THREADS_KEY = [BLOCK_FILTERED, 'comments'];
/** How far the top of a busy thread grows before its oldest comments move down a page. */
const MOST_AT_TOP = 100;

const keyOf = ({ targetType, targetId }: Thread): string[] => [
  ...THREADS_KEY,
  targetType,
  targetId,
];
const heldOf = (thread: Thread): Pages | undefined => queryClient.getQueryData(keyOf(thread));
const commentsOf = ({ pages }: Pages): Comment[] => pages.flatMap((page) => page.items);

/** Reads on to where the top ended before, so that new comments push out none that is being read. */
async function fetchTop(thread: Thread, signal: AbortSignal): Promise<ThreadPage> {
  const held = heldOf(thread)?.pages[0];
  const floor = held?.items.at(-1);
  // Every reader of a thread reads it again at the same moment, so only the first read is their own.
  let top = await fetchComments(thread, undefined, held !== undefined);
  const fallsShort = ({ items }: ThreadPage): boolean =>
    floor !== undefined &&
    items.length < MOST_AT_TOP &&
    items.every(({ createdAt }) => createdAt > floor.createdAt);
  while (top.nextCursor && fallsShort(top)) {
    const { items, nextCursor } = await fetchComments(thread, top.nextCursor, true);
    top = { ...top, items: [...top.items, ...items], nextCursor };
  }
  if (top.commentCount !== null && !signal.aborted)
    setCommentCount(thread.targetId, top.commentCount);
  return top;
}

interface LoadedThread {
  /** Newest first. Undefined until the first page has come. */
  comments: Comment[] | undefined;
  /** There are comments, even if the reader's blocks leave none to show. */
  hasAny: boolean;
  error: Error | null;
  retry: () => void;
  loadingMore: boolean;
  loadMore: (() => void) | undefined;
}

/** A thread that follows others' comments, hidings and deletions while it is open. */
export function useComments(thread: Thread): LoadedThread {
  useSubscription(subjectOfThread(thread));
  const query = useInfiniteQuery({
    queryKey: keyOf(thread),
    queryFn: ({ pageParam, signal }) =>
      pageParam ? fetchComments(thread, pageParam, true) : fetchTop(thread, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (loaded) => ({ all: commentsOf(loaded), count: loaded.pages[0]?.commentCount }),
    staleTime: 0,
    meta: { follows: [changeOfThread(thread)] },
  });
  const all = query.data?.all ?? NONE;
  const comments = useUnblocked(all);
  return {
    comments: query.data && comments,
    hasAny: all.length > 0 || Boolean(query.data?.count),
    error: query.error,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    loadingMore: query.isFetchingNextPage,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}

/** For a page that the reader pulls to refresh. */
export function refetchThreads(): void {
  void queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

/** A fetch under way may predate what the reader has just done, so it is begun again. */
async function readAgain(thread: Thread): Promise<void> {
  const queryKey = keyOf(thread);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Shows the reader's own change at once. The count comes with the next read. */
function showOwn(comment: Comment, isShown: boolean): void {
  queryClient.setQueryData<Pages>(keyOf(comment), (loaded) => {
    const pages = loaded?.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== comment.id);
      return { ...page, items: isShown && index === 0 ? [comment, ...others] : others };
    });
    return loaded && pages && { ...loaded, pages };
  });
  void readAgain(comment);
}

export async function postComment(thread: Thread, body: string, ref: string): Promise<void> {
  const comment = await sendComment({ ...thread, body, ref });
  showOwn(comment, comment.status === 'visible');
}

/** A reply can be lost after the server has acted, so the thread has the last word. */
async function isGone(comment: Comment): Promise<boolean> {
  await readAgain(comment);
  const held = heldOf(comment);
  return held !== undefined && !commentsOf(held).some(({ id }) => id === comment.id);
}

export async function deleteComment(comment: Comment): Promise<void> {
  await sendCommentDeletion(comment.id).catch(async (error: unknown) => {
    const code = failureCode(error);
    if (code !== 'not_found' && !(code === 'offline' && (await isGone(comment)))) throw error;
  });
  showOwn(comment, false);
}
