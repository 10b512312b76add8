import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { and, between, desc, eq, gt, isNotNull, lte, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import { fixtureCalls, matches } from '../db/schema/matches';
import { announceChanges } from '../live/changes';
import { messageOf } from '../operator-error';
import { type FixtureSource, type MatchReport, SourceRefusal } from './sources/source';
import { storeReports } from './store';

const SEASON_EVERY_MS = 6 * millisecondsInHour;
const SEASON_RETRY_MS = 15 * millisecondsInMinute;
const REFUSED_RETRY_MS = millisecondsInHour;
/** Line-ups appear 20 to 40 minutes before the kick-off. */
const FOLLOW_AHEAD_MINUTES = 45;
const FOLLOW_BACK_DAYS = 30;

interface Call {
  name: string;
  source: string;
  everyMs: number;
  retryMs: number;
  make: () => Promise<MatchReport[]>;
}

/** Moves the call's due time on in one statement, so that one process of many wins each turn. */
async function claim(
  { db, clock }: Context,
  { name, source, everyMs, retryMs }: Call,
): Promise<boolean> {
  const now = clock();
  const dueAt = addMilliseconds(now, retryMs);
  const longestMs = Math.max(everyMs, REFUSED_RETRY_MS) + retryMs;
  const won = await db
    .insert(fixtureCalls)
    .values({ name, source, dueAt })
    .onConflictDoUpdate({
      target: fixtureCalls.name,
      set: { dueAt },
      // No wait is this long, so a clock that has since been set back dated it.
      setWhere: or(
        lte(fixtureCalls.dueAt, now),
        gt(fixtureCalls.dueAt, addMilliseconds(now, longestMs)),
      ),
    })
    .returning();
  return won.length > 0;
}

async function makeIfDue(context: Context, call: Call, stopping: AbortSignal): Promise<void> {
  const { db, clock, events, log } = context;
  if (!(await claim(context, call))) return;
  const thisCall = eq(fixtureCalls.name, call.name);
  const startedAt = clock();
  const waitFor = (ms: number) =>
    db
      .update(fixtureCalls)
      .set({ dueAt: addMilliseconds(startedAt, ms) })
      .where(thisCall);
  const markFailing = async (failing: boolean): Promise<void> => {
    const turned = await db
      .update(fixtureCalls)
      .set({ failing })
      .where(and(eq(fixtureCalls.source, call.source), ne(fixtureCalls.failing, failing)))
      .returning();
    if (turned.length > 0) announceChanges(events, 'matches');
  };

  try {
    const reports = await call.make();
    if (reports.length === 0) throw new Error('The reply holds no match that can be read');
    await storeReports(context, call.source, reports);
    await waitFor(call.everyMs);
    await markFailing(false);
  } catch (error) {
    if (stopping.aborted) return;
    log.warn({ call: call.name, cause: messageOf(error) }, 'A fixture source failed');
    if (error instanceof SourceRefusal) await waitFor(REFUSED_RETRY_MS);
    await markFailing(true);
  }
}

/** Matches about to start or in play come first, then results whose details are still unread. */
async function idsToFollow({ db, clock }: Context, most: number): Promise<string[]> {
  const now = clock();
  const [from, to] = [addDays(now, -FOLLOW_BACK_DAYS), addMinutes(now, FOLLOW_AHEAD_MINUTES)];
  const rows = await db
    .select({ externalId: matches.externalId })
    .from(matches)
    .where(
      and(
        between(matches.kickoffAt, from, to),
        isNotNull(matches.externalId),
        eq(matches.complete, false),
        ne(matches.status, 'postponed'),
        or(eq(matches.kickoffDateOnly, false), ne(matches.status, 'scheduled')),
      ),
    )
    .orderBy(desc(matches.kickoffAt))
    .limit(most);
  return rows.map(({ externalId }) => externalId!);
}

/** Makes whichever of a source's calls are due. A failure changes no match. */
export async function refreshFixtures(
  context: Context,
  { name: source, season, live }: FixtureSource,
  stopping: AbortSignal,
): Promise<void> {
  const seasonCall: Call = {
    name: `${source} season`,
    source,
    everyMs: SEASON_EVERY_MS,
    retryMs: SEASON_RETRY_MS,
    make: () => season(context.clock(), stopping),
  };
  await makeIfDue(context, seasonCall, stopping);

  const ids = live ? await idsToFollow(context, live.mostPerCall) : [];
  if (!live || ids.length === 0) return;
  const liveCall: Call = {
    name: `${source} live`,
    source,
    everyMs: live.everyMs,
    retryMs: live.everyMs,
    make: () => live.follow(ids, context.clock(), stopping),
  };
  await makeIfDue(context, liveCall, stopping);
}
