import { eq, inArray, sql } from 'drizzle-orm';
import type { Poll } from '@/contract/schemas/polls';
import { holdAccount } from '../accounts/profiles';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { pollOptions, votes } from '../db/schema/polls';
import { Refusal } from '../http/refusal';
import { openedPoll } from './queries';

async function changeTallies(tx: Database, optionIds: string[], by: 1 | -1): Promise<void> {
  await tx
    .update(pollOptions)
    .set({ votes: sql`${pollOptions.votes} + ${by}` })
    .where(inArray(pollOptions.id, optionIds));
}

export async function announceTally({ db, events }: Context, pollId: string): Promise<void> {
  const options = await db
    .select({ id: pollOptions.id, votes: pollOptions.votes })
    .from(pollOptions)
    .where(eq(pollOptions.pollId, pollId))
    .orderBy(pollOptions.position);
  events.emit('poll.tally', { pollId, options });
}

export async function castVote(
  context: Context,
  userId: string,
  pollId: string,
  optionId: string,
): Promise<Poll> {
  const poll = await openedPoll(context, pollId, null);
  if (poll.status === 'closed') throw new Refusal('poll_closed');
  if (!poll.options.some(({ id }) => id === optionId)) {
    throw new Refusal('bad_request', 'optionId is not an option of this poll');
  }
  await inTransaction(context.db, async (tx) => {
    await holdAccount(tx, userId);
    const counted = await tx
      .insert(votes)
      .values({ userId, pollId, optionId, createdAt: context.clock() })
      .onConflictDoNothing()
      .returning();
    if (counted.length === 0) throw new Refusal('already_voted');
    await changeTallies(tx, [optionId], 1);
  });
  await announceTally(context, pollId);
  return openedPoll(context, pollId, userId);
}

/** Takes a member's votes off the tallies, and returns the polls to announce after commit. */
export async function removeVotes(tx: Database, userId: string): Promise<string[]> {
  const removed = await tx.delete(votes).where(eq(votes.userId, userId)).returning();
  await changeTallies(
    tx,
    removed.map(({ optionId }) => optionId),
    -1,
  );
  return removed.map(({ pollId }) => pollId);
}
