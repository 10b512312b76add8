import { and, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { polls } from '../db/schema/polls';
import type { Stop } from '../jobs';
import { watchOverTime } from '../live/watch';
import { hasOpened } from './queries';

/** Tells open screens when a poll opens or closes. */
export async function startPollWatch(context: Context): Promise<Stop> {
  const { db, clock } = context;
  return watchOverTime(context, 'polls', () =>
    db
      .select({ id: polls.id })
      .from(polls)
      .where(and(hasOpened(clock()), gt(polls.closesAt, clock())))
      .orderBy(polls.id),
  );
}
