import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { BLOCKS } from '@/constants/strings/comments';
import type { Block } from '@/contract/schemas/comments';
import { failureCode, failureText } from '@/lib/api/client';
import { fetchBlocks, sendBlock, sendUnblock } from '@/lib/api/comments';
import { queryClient } from '@/lib/api/queryClient';
import { setBlocked, useBlockList, type BlockedUser } from './stores/blockList';
import { useMember } from './stores/session';
import { showToast } from './stores/toast';

/** A query that the server filters by the reader's blocks starts its key with this. */
export const BLOCK_FILTERED = 'blockFiltered';

const BLOCKS_KEY = 'blocks';

export function refetchPosts(): void {
  void queryClient.invalidateQueries({ queryKey: [BLOCK_FILTERED] });
}

/** The server's list, which may have been changed on another device. */
export function useBlockSync(): UseQueryResult<Block[]> {
  const userId = useMember()?.userId;
  return useQuery({
    queryKey: [BLOCKS_KEY, userId],
    enabled: userId !== undefined,
    async queryFn({ signal }) {
      const blocked = await fetchBlocks();
      if (!signal.aborted) useBlockList.setState({ blocked });
      return blocked;
    },
    staleTime: 0,
  });
}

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
    // A list asked for meanwhile may predate the change.
    await queryClient.cancelQueries({ queryKey: [BLOCKS_KEY] });
    setBlocked(user, isBlocked);
    showToast(isBlocked ? BLOCKS.blocked(user.nickname) : BLOCKS.unblocked(user.nickname));
    refetchPosts();
  } catch (error) {
    // A session that has ended took its list with it.
    if (failureCode(error) === 'sign_in_required') return;
    setBlocked(user, !isBlocked);
    showToast(failureText(error));
  }
}
