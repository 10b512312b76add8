import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, count, desc, eq, gt, max, min, sql } from 'drizzle-orm';
import { KOREA_OFFSET_MS } from '@/contract/korea';
import type { OperatingStatus } from '@/contract/schemas/status';
import type { Context } from '../context';
import { sharedRead } from '../db/batched';
import type { Database } from '../db/database';
import { reports } from '../db/schema/comments';
import { sources } from '../db/schema/ingest';
import { newsItems } from '../db/schema/news';
import { polls } from '../db/schema/polls';
import { readDeskState } from '../ingest/publish/model-state';
import { isPublished, NEWEST_FIRST } from '../news/present';
import { hasOpened } from '../polls/queries';
import { problemsOf } from './problems';

/** The feed's index finds these at any size of archive, and news that is published is among them. */
const NEWEST_ITEMS = 200;

const iso = (time: Date | null | undefined): string | null => time?.toISOString() ?? null;

async function lastPublishedAt(db: Database): Promise<string | null> {
  const newest = db
    .select({ at: newsItems.publishedAt })
    .from(newsItems)
    .where(isPublished)
    .orderBy(...NEWEST_FIRST)
    .limit(NEWEST_ITEMS)
    .as('newest');
  const [row] = await db.select({ at: max(newest.at) }).from(newest);
  return iso(row?.at);
}

async function sourcesState(db: Database): Promise<OperatingStatus['sources']> {
  const [row] = await db
    .select({
      active: count(),
      failing: count(sql`nullif(${sources.failures}, 0)`),
      polledAt: max(sources.polledAt),
    })
    .from(sources)
    .where(eq(sources.paused, false));
  return { active: row!.active, failing: row!.failing, lastPolledAt: iso(row!.polledAt) };
}

async function reportsState(db: Database): Promise<OperatingStatus['reports']> {
  const [row] = await db
    .select({ open: count(), oldestAt: min(reports.createdAt) })
    .from(reports)
    .where(eq(reports.state, 'open'));
  return { open: row!.open, oldestAt: iso(row!.oldestAt) };
}

async function tomorrowsPoll(db: Database, now: Date): Promise<string | null> {
  const today = Math.floor((now.getTime() + KOREA_OFFSET_MS) / millisecondsInDay);
  const noon = new Date(
    (today + 1) * millisecondsInDay + 12 * millisecondsInHour - KOREA_OFFSET_MS,
  );
  const [poll] = await db
    .select({ question: polls.question })
    .from(polls)
    .where(and(hasOpened(noon), gt(polls.closesAt, noon)))
    .orderBy(desc(polls.opensAt))
    .limit(1);
  return poll?.question ?? null;
}

/** The state of things, as the console, `/health`, the metrics and the alerts all give it. */
export const readStatus = sharedRead<void, OperatingStatus>(async (context: Context) => {
  const { db, clock } = context;
  const facts = {
    lastPublishedAt: await lastPublishedAt(db),
    sources: await sourcesState(db),
    desk: await readDeskState(context),
    reports: await reportsState(db),
    tomorrowsPoll: await tomorrowsPoll(db, clock()),
  };
  return { ...facts, problems: problemsOf(facts, context) };
});
