import { useEffect, useEffectEvent } from 'react';
import type { ReactionKind } from '@/contract/kinds';
import { fetchNewsDetail } from '@/lib/api/news';
import { hapticTick } from '@/lib/device/haptics';
import { noteCounts, setReactionCounts, updateTallies, type Counted } from './stores/counts';
import { loadOwnReactions, resetOwnReactions, wishReaction } from './stores/reactions';
import { memberOf, useMember, useSession } from './stores/session';
import { useLiveMessage, useSubscription } from './useLive';
import { useMemberAction } from './useMemberAction';
import { useOnline } from './useOnline';

useSession.subscribe((session, before) => {
  if (memberOf(session)?.userId !== memberOf(before)?.userId) resetOwnReactions();
});

/** Gives or takes back a reaction. A guest's is given once they have signed in. */
export function useReact(): (item: Counted, kind: ReactionKind, active: boolean) => void {
  return useMemberAction((item: Counted, kind: ReactionKind, active: boolean) => {
    hapticTick();
    return wishReaction(item, kind, active);
  });
}

/** Finds out which of these items the member has reacted to. */
export function useOwnReactions(items: Counted[]): void {
  const userId = useMember()?.userId;
  const online = useOnline();
  const ids = items.map(({ id }) => id).join();
  const load = useEffectEvent(() => loadOwnReactions(items));
  useEffect(() => {
    if (userId && online) void load();
  }, [userId, online, ids]);
}

async function refetchCounts(id: string): Promise<void> {
  const fresh = await fetchNewsDetail(id).catch(() => null);
  if (fresh) noteCounts([fresh]);
}

/** Keeps the counts of the item on the screen in step with other readers'. */
export function useFollowedCounts(item: Counted | undefined): void {
  const id = item?.id;
  // A comment can only be counted on an item that the store holds.
  const hold = useEffectEvent(() => item && updateTallies([item], () => ({})));
  useEffect(() => hold(), [id]);

  useOwnReactions(item ? [item] : []);
  useSubscription(id ? { newsItemId: id } : null, () => id && void refetchCounts(id));
  useLiveMessage('reaction.counts', ({ newsItemId, reactionCounts }) => {
    if (item && newsItemId === id) setReactionCounts(item, reactionCounts);
  });
}
