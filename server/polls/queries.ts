import { and, asc, desc, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { Poll } from '@/contract/schemas/polls';
import type { Context } from '../context';
import { pollOptions, polls, votes } from '../db/schema/polls';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { found } from '../http/refusal';

export function pollStatus(
  { opensAt, closesAt }: { opensAt: Date; closesAt: Date },
  now: Date,
): Poll['status'] {
  if (now < opensAt) return 'scheduled';
  return now < closesAt ? 'open' : 'closed';
}

/** A page of the polls that meet `condition`, the latest to open first, with `voterId`'s votes. */
export async function findPolls(
  { db, clock }: Context,
  condition: SQL | undefined,
  voterId: string | null,
  cursor?: string,
): Promise<List<Poll>> {
  const rows = await db
    .select()
    .from(polls)
    .where(and(condition, beyondCursor([polls.opensAt, polls.id], 'older', cursor)))
    .orderBy(desc(polls.opensAt), desc(polls.id))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = pageOf(rows, (poll) => cursorAt(poll.opensAt, poll.id));
  const ids = items.map((poll) => poll.id);
  const options = await db
    .select()
    .from(pollOptions)
    .where(inArray(pollOptions.pollId, ids))
    .orderBy(asc(pollOptions.position));
  const own =
    voterId === null
      ? []
      : await db
          .select()
          .from(votes)
          .where(and(eq(votes.userId, voterId), inArray(votes.pollId, ids)));

  return {
    nextCursor,
    items: items.map((poll) => ({
      id: poll.id,
      question: poll.question,
      options: options.filter(({ pollId }) => pollId === poll.id),
      opensAt: poll.opensAt.toISOString(),
      closesAt: poll.closesAt.toISOString(),
      status: pollStatus(poll, clock()),
      myOptionId: own.find(({ pollId }) => pollId === poll.id)?.optionId ?? null,
    })),
  };
}

/** Readers never see a poll before it opens. */
export function hasOpened(now: Date): SQL {
  return lte(polls.opensAt, now);
}

export async function openedPoll(
  context: Context,
  id: string,
  voterId: string | null,
): Promise<Poll> {
  const { items } = await findPolls(
    context,
    and(eq(polls.id, id), hasOpened(context.clock())),
    voterId,
  );
  return found(items[0]);
}
