import { and, asc, desc, eq, lte, or, type SQL } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { Poll } from '@/contract/schemas/polls';
import type { Context } from '../context';
import { batched, sharedRead } from '../db/batched';
import { among } from '../db/database';
import { newsItems } from '../db/schema/news';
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

/** Readers never see a poll before it opens. */
export function hasOpened(now: Date): SQL {
  return lte(polls.opensAt, now);
}

/** A page of the polls that meet `condition`, the latest to open first, as a guest sees them. */
export async function findPolls(
  { db, clock }: Context,
  condition: SQL | undefined,
  cursor?: string,
): Promise<List<Poll>> {
  const rows = await db
    .select({ poll: polls, clusterId: newsItems.clusterId })
    .from(polls)
    .leftJoin(newsItems, eq(newsItems.id, polls.newsItemId))
    .where(and(condition, beyondCursor([polls.opensAt, polls.id], 'older', cursor)))
    .orderBy(desc(polls.opensAt), desc(polls.id))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = pageOf(rows, ({ poll }) => cursorAt(poll.opensAt, poll.id));
  const ids = items.map(({ poll }) => poll.id);
  const options = await db
    .select()
    .from(pollOptions)
    .where(among(pollOptions.pollId, ids))
    .orderBy(asc(pollOptions.position));

  return {
    nextCursor,
    items: items.map(({ poll, clusterId }) => ({
      id: poll.id,
      question: poll.question,
      options: options.filter(({ pollId }) => pollId === poll.id),
      opensAt: poll.opensAt.toISOString(),
      closesAt: poll.closesAt.toISOString(),
      status: pollStatus(poll, clock()),
      clusterId: clusterId ?? poll.clusterId,
      myOptionId: null,
    })),
  };
}

interface Wanted {
  id?: string;
  cluster?: string;
  cursor?: string;
}

const sharedPolls = sharedRead((context: Context, { id, cluster, cursor }: Wanted) => {
  const isWanted = and(
    hasOpened(context.clock()),
    id ? eq(polls.id, id) : undefined,
    cluster ? or(eq(newsItems.clusterId, cluster), eq(polls.clusterId, cluster)) : undefined,
  );
  return findPolls(context, isWanted, cursor);
});

/** The options that a member chose in these polls. */
const chosenOptions = batched<{ userId: string; pollIds: string[] }, string[]>(
  async ({ db }, asks) => {
    const voters = asks.map(({ userId }) => userId);
    const pollIds = [...new Set(asks.flatMap((ask) => ask.pollIds))];
    const cast = await db
      .select({ userId: votes.userId, optionId: votes.optionId })
      .from(votes)
      .where(and(among(votes.userId, voters), among(votes.pollId, pollIds)));
    return voters.map((voter) =>
      cast.flatMap((vote) => (vote.userId === voter ? vote.optionId : [])),
    );
  },
);

/** Polls that have opened, with `voterId`'s votes. A crowd that asks at once shares the queries. */
export async function openedPolls(
  context: Context,
  wanted: Wanted,
  voterId: string | null,
): Promise<List<Poll>> {
  const { items, nextCursor } = await sharedPolls(context, wanted);
  const pollIds = items.map(({ id }) => id);
  const chosen = voterId ? await chosenOptions(context, { userId: voterId, pollIds }) : [];
  const withVote = (poll: Poll): Poll => ({
    ...poll,
    myOptionId: poll.options.find(({ id }) => chosen.includes(id))?.id ?? null,
  });
  return { items: items.map(withVote), nextCursor };
}

export async function openedPoll(
  context: Context,
  id: string,
  voterId: string | null,
): Promise<Poll> {
  return found((await openedPolls(context, { id }, voterId)).items[0]);
}
