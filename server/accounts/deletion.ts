import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { AccountDeletion } from '@/contract/schemas/accounts';
import { anonymiseChat } from '../chat/anonymise';
import { removeComments } from '../comments/status';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { rateLimits } from '../db/schema/system';
import { announceTally, removeVotes } from '../polls/votes';
import { removeMemberReactions } from '../reactions/reactions';
import { hasIdentity, type Identity } from './identity';
import { holdSanction } from './sanctions';
import { queueUnlink } from './unlinks';

/** Sessions, blocks, reports and device tokens go with the member's row, by their foreign keys. */
async function erase(
  context: Context,
  which: SQL | undefined,
  { stillLinked }: { stillLinked: boolean },
): Promise<AccountDeletion> {
  const erased = await inTransaction(context.db, async (tx) => {
    // The lock makes a racing comment, vote or reaction either come first or fail.
    const [user] = await tx.select().from(users).where(which).for('update');
    if (!user) return null;
    await removeComments(tx, user.id);
    const reactionCounts = await removeMemberReactions(tx, user.id);
    const pollIds = await removeVotes(tx, user.id);
    await anonymiseChat(tx, user.id);
    await tx.delete(rateLimits).where(eq(rateLimits.subject, user.id));
    await tx.delete(users).where(eq(users.id, user.id));
    await holdSanction(tx, user, context.clock());
    const unlinkByHand = stillLinked && !(await queueUnlink(tx, context, user));
    return { reactionCounts, pollIds, unlinkByHand };
  });
  if (!erased) return { unlinkByHand: false };
  for (const counts of erased.reactionCounts) context.events.emit('reaction.counts', counts);
  for (const pollId of erased.pollIds) await announceTally(context, pollId);
  return { unlinkByHand: erased.unlinkByHand };
}

export function deleteAccount(context: Context, userId: string): Promise<AccountDeletion> {
  return erase(context, eq(users.id, userId), { stillLinked: true });
}

/** The provider says that someone has left. An account opened since the notice was sent stays. */
export async function honourWithdrawal(
  context: Context,
  identity: Identity,
  sentAt: Date,
): Promise<void> {
  const which = and(hasIdentity(users, identity), lte(users.createdAt, sentAt));
  await erase(context, which, { stillLinked: false });
}
