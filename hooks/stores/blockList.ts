import type { Block } from '@/contract/schemas/comments';
import { arrayOf, isText, objectWith, orNull } from '@/lib/shape';
import { createSavedStore } from './savedStore';

export type BlockedUser = Pick<Block, 'blockedId' | 'nickname' | 'teamId'>;

const isBlockedUser = objectWith({ blockedId: isText, nickname: isText, teamId: orNull(isText) });

/** Newest first. */
export const useBlockList = createSavedStore<{ blocked: BlockedUser[] }>(
  { name: 'blockList', version: 1, fields: { blocked: arrayOf(isBlockedUser) } },
  () => ({ blocked: [] }),
);

export function setBlocked(user: BlockedUser, isBlocked: boolean): void {
  useBlockList.setState(({ blocked }) => {
    const others = blocked.filter(({ blockedId }) => blockedId !== user.blockedId);
    return { blocked: isBlocked ? [user, ...others] : others };
  });
}
