import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, isNotNull, isNull, lt, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { among } from '../db/database';
import { sentences, sightings, sourcePosts, sources, unknownNames } from '../db/schema/ingest';
import { newsItems } from '../db/schema/news';
import { modelJobs } from '../db/schema/queue';
import { repeat, type Stop } from '../jobs';
import { changeNews } from './publish/change';

export const KEPT_DAYS = { failedItems: 30, sightings: 30, sentences: 90, names: 90 } as const;
const ROWS_AT_ONCE = 500;
const ITEMS_AT_ONCE = 100;

/** The embedded database has one process, so any lease in it is that of a run that has died. */
export async function releaseDeadLeases({ db, config }: Context): Promise<void> {
  if (config.databaseUrl) return;
  await db.update(sources).set({ leaseUntil: null });
  await db
    .update(modelJobs)
    .set({ lease: null, leaseUntil: null })
    .where(isNotNull(modelJobs.lease));
}

/** Each of these deletes a few rows, and says whether there may be more. */
type Step = () => Promise<boolean>;

function deleting({ db }: Context, table: PgTable, which: SQL | undefined): Step {
  const few = db
    .select({ row: sql`ctid` })
    .from(table)
    .where(which)
    .limit(ROWS_AT_ONCE);
  return async () => {
    const deleted = await db
      .delete(table)
      .where(sql`ctid = any(array(${few}))`)
      .returning({ row: sql`ctid` });
    return deleted.length === ROWS_AT_ONCE;
  };
}

/** An item that readers once saw has comments and reactions, so it stays. */
function deletingFailedItems(context: Context, before: Date): Step {
  return async () => {
    let count = 0;
    await changeNews(context, async ({ tx, changed }) => {
      const failed = await tx
        .select({ id: newsItems.id, postId: sourcePosts.id })
        .from(newsItems)
        .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
        .where(
          and(
            eq(newsItems.status, 'failed'),
            isNull(newsItems.publishedAt),
            lt(sourcePosts.fetchedAt, before),
          ),
        )
        .limit(ITEMS_AT_ONCE);
      count = failed.length;
      if (count === 0) return;
      const [ids, postIds] = [failed.map(({ id }) => id), failed.map(({ postId }) => postId)];
      await tx.delete(newsItems).where(among(newsItems.id, ids));
      const itsItems = tx
        .select({ id: newsItems.id })
        .from(newsItems)
        .where(eq(newsItems.sourcePostId, sourcePosts.id));
      const emptied = await tx
        .delete(sourcePosts)
        .where(and(among(sourcePosts.id, postIds), notExists(itsItems)))
        .returning({ id: sourcePosts.id });
      const gone = emptied.map(({ id }) => id);
      await tx.update(sightings).set({ postId: null }).where(among(sightings.postId, gone));
      changed.add('console:items');
    });
    return count === ITEMS_AT_ONCE;
  };
}

/**
 * A sighting is what stops a post from returning, so it stays while its item exists or its feed
 * lists it. A feed renews its sightings daily, so one that is not being read may list them all.
 */
function isForgettable({ db }: Context, before: Date): SQL | undefined {
  const mayListIt = db
    .select({ id: sources.id })
    .from(sources)
    .where(
      and(
        eq(sources.id, sightings.sourceId),
        or(
          isNull(sources.readAt),
          gt(sightings.seenAt, sql`${sources.readAt} - interval '2 days'`),
        ),
      ),
    );
  return and(isNull(sightings.postId), lt(sightings.seenAt, before), notExists(mayListIt));
}

/** Deletes what has outlived its use, a few rows at a time, so that readers are served between. */
export async function prune(context: Context, stopping?: AbortSignal): Promise<void> {
  const ago = (days: number): Date =>
    new Date(context.clock().getTime() - days * millisecondsInDay);
  const steps = [
    deletingFailedItems(context, ago(KEPT_DAYS.failedItems)),
    deleting(context, sightings, isForgettable(context, ago(KEPT_DAYS.sightings))),
    deleting(context, sentences, isNull(sentences.rememberedAt)),
    deleting(context, sentences, lt(sentences.rememberedAt, ago(KEPT_DAYS.sentences))),
    deleting(context, unknownNames, lt(unknownNames.seenAt, ago(KEPT_DAYS.names))),
  ];
  for (const step of steps) while (!stopping?.aborted && (await step())) await yieldToOthers();
}

export function startIngestUpkeep(context: Context): Stop {
  return repeat(context.log, 'Ingest upkeep', millisecondsInHour, (stopping) =>
    prune(context, stopping),
  );
}
