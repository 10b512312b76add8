import { and, eq, lte } from 'drizzle-orm';
import type { ChangeName } from '@/contract/changes';
import type { AccountDeletion } from '@/contract/schemas/accounts';
import { anonymiseChat } from '../chat/anonymise';
import { removeComments, removeReports } from '../comments/removal';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { rateLimits } from '../db/schema/system';
import type { EventPayloads } from '../events';
import { announceChanges } from '../live/changes';
import { announceTally, removeVotes } from '../polls/votes';
import { removeMemberReactions } from '../reactions/reactions';
import { hasIdentity, type Identity } from './identity';
import { holdSanction } from './sanctions';
import { queueUnlink } from './unlinks';

/** Few enough that readers, who may share the one connection, hardly wait behind a step. */
const ROWS_PER_STEP = 50;

interface Removed {
  threads: ChangeName[];
  reactionCounts: EventPayloads['reaction.counts'][];
}

async function removeCounted(tx: Database, userId: string, most?: number): Promise<Removed> {
  return {
    threads: await removeComments(tx, userId, most),
    reactionCounts: await removeMemberReactions(tx, userId, most),
  };
}

function announce({ events }: Context, { threads, reactionCounts }: Removed): void {
  announceChanges(events, ...threads);
  for (const counts of reactionCounts) events.emit('reaction.counts', counts);
}

/** A member may have thousands. Each step leaves the counts true, so a deletion can be asked again. */
async function removeCountedInSteps(context: Context, userId: string): Promise<void> {
  for (;;) {
    const removed = await inTransaction(context.db, (tx) =>
      removeCounted(tx, userId, ROWS_PER_STEP),
    );
    if (removed.threads.length + removed.reactionCounts.length === 0) return;
    announce(context, removed);
  }
}

/** Sessions, blocks, alerts and device tokens go with the member's row, by their foreign keys. */
async function erase(
  context: Context,
  userId: string,
  { stillLinked }: { stillLinked: boolean },
): Promise<AccountDeletion> {
  await removeCountedInSteps(context, userId);
  const erased = await inTransaction(context.db, async (tx) => {
    // The lock makes a racing comment, vote or reaction either come first or fail.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return null;
    const removed = await removeCounted(tx, userId);
    const pollIds = await removeVotes(tx, userId);
    await removeReports(tx, userId);
    await anonymiseChat(tx, userId);
    await tx.delete(rateLimits).where(eq(rateLimits.subject, userId));
    await tx.delete(users).where(eq(users.id, userId));
    await holdSanction(tx, user, context.clock());
    const unlinkByHand = stillLinked && !(await queueUnlink(tx, context, user));
    return { removed, pollIds, unlinkByHand };
  });
  if (!erased) return { unlinkByHand: false };
  announce(context, erased.removed);
  announceChanges(context.events, `member:${userId}`, 'console:reports');
  for (const pollId of erased.pollIds) await announceTally(context, pollId);
  return { unlinkByHand: erased.unlinkByHand };
}

export function deleteAccount(context: Context, userId: string): Promise<AccountDeletion> {
  return erase(context, userId, { stillLinked: true });
}

/** The provider says that someone has left. An account opened since the notice was sent stays. */
export async function honourWithdrawal(
  context: Context,
  identity: Identity,
  sentAt: Date,
): Promise<void> {
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(hasIdentity(users, identity), lte(users.createdAt, sentAt)));
  if (user) await erase(context, user.id, { stillLinked: false });
}
