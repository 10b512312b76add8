import { and, count, eq, inArray, isNotNull, min, sql } from 'drizzle-orm';
import type { DeskState, ModelState } from '@/contract/schemas/desk';
import type { Context } from '@/server/context';
import { translationReports } from '@/server/db/schema/desk';
import { newsItems } from '@/server/db/schema/news';
import { modelJobs, modelState } from '@/server/db/schema/queue';
import { announceChanges } from '@/server/live/changes';

/** Tells every process what this worker has learned of the model. */
export async function recordModelState(
  { db, clock, events, config }: Context,
  learned: ModelState['state'],
  obstacle: string | null = null,
): Promise<void> {
  const row =
    config.translator.kind === 'none'
      ? { state: 'off' as const, obstacle: null }
      : { state: learned, obstacle };
  const changed = await db
    .insert(modelState)
    .values({ ...row, since: clock() })
    .onConflictDoUpdate({
      target: modelState.only,
      set: {
        ...row,
        since: sql`case when ${modelState.state} = excluded.state then ${modelState.since} else excluded.since end`,
      },
      setWhere: sql`(${modelState.state}, ${modelState.obstacle}) is distinct from (excluded.state, excluded.obstacle)`,
    })
    .returning({ state: modelState.state });
  if (changed.length > 0) announceChanges(events, 'console:items');
}

/** The model's state and all that waits, as any process sees them. It reads no published item. */
export async function readDeskState({ db }: Pick<Context, 'db'>): Promise<DeskState> {
  const [model] = await db.select().from(modelState);
  const statuses = await db
    .select({ status: newsItems.status, count: count() })
    .from(newsItems)
    .where(inArray(newsItems.status, ['pending', 'failed', 'held']))
    .groupBy(newsItems.status);
  const counted = (status: string): number =>
    statuses.find((row) => row.status === status)?.count ?? 0;
  const isPending = eq(newsItems.status, 'pending');
  const [queue] = await db
    .select({ count: count(), oldestAt: min(modelJobs.sortAt) })
    .from(modelJobs)
    .innerJoin(newsItems, eq(newsItems.id, modelJobs.itemId))
    .where(isPending);
  const reported = db.selectDistinct({ id: translationReports.itemId }).from(translationReports);
  return {
    model: {
      state: model?.state ?? 'untried',
      obstacle: model?.obstacle ?? null,
      since: model?.since.toISOString() ?? null,
    },
    pending: counted('pending'),
    queued: queue!.count,
    oldestQueuedAt: queue!.oldestAt?.toISOString() ?? null,
    rewriting: await db.$count(newsItems, and(isPending, isNotNull(newsItems.publishedAt))),
    failed: counted('failed'),
    held: counted('held'),
    reported: await db.$count(reported.as('reported')),
  };
}
