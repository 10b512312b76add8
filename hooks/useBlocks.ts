import { useMemo } from 'react';
import { BLOCKS } from '@/constants/strings/comments';
import { failureText } from '@/lib/api/client';
import { sendBlock, sendUnblock } from '@/lib/api/comments';
import { queryClient } from '@/lib/api/queryClient';
import { setBlocked, useBlockList, type BlockedUser } from './stores/blockList';
import { showToast } from './stores/toast';

/** A query that the server filters by the reader's blocks starts its key with this. */
export const BLOCK_FILTERED = 'blockFiltered';

/** Comments or chat messages, without those of the people that the reader has blocked. */
export function useUnblocked<Post extends { authorId: string | null }>(posts: Post[]): Post[] {
  const blocked = useBlockList((list) => list.blocked);
  return useMemo(() => {
    const ids = new Set<string | null>(blocked.map(({ blockedId }) => blockedId));
    return posts.filter(({ authorId }) => !ids.has(authorId));
  }, [posts, blocked]);
}

/** Takes effect at once, and is undone if the server does not follow. */
export async function changeBlock(user: BlockedUser, isBlocked: boolean): Promise<void> {
  setBlocked(user, isBlocked);
  try {
    await (isBlocked ? sendBlock : sendUnblock)(user.blockedId);
    // A list fetched meanwhile may predate the change.
    setBlocked(user, isBlocked);
    showToast(isBlocked ? BLOCKS.blocked(user.nickname) : BLOCKS.unblocked(user.nickname));
    void queryClient.invalidateQueries({ queryKey: [BLOCK_FILTERED] });
  } catch (error) {
    setBlocked(user, !isBlocked);
    showToast(failureText(error));
  }
}
