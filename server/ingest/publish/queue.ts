import { millisecondsInDay } from 'date-fns/constants';
import { and, asc, desc, eq, gte, isNull, lte, not, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import type { NewsRow } from '@/server/db/schema/news';
import { type ModelJob, modelJobs } from '@/server/db/schema/queue';
import { newId } from '@/server/ids';
import type { KoreanCopy } from '../write/copy';
import type { Change } from './change';

const STALE_AFTER_DAYS = 3;

/** A worker renews its lease while it lives. Once it stops, another takes the job over. */
export const LEASE_MS = 30_000;
export const WAITING_FOR_MODEL = 'Waiting for its turn with the model';
export const TOO_OLD = `More than ${STALE_AFTER_DAYS} days old, so the model is asked only on a retry`;

export interface Queued {
  item: Pick<NewsRow, 'id' | 'sortAt'> & KoreanCopy;
  lengthen: boolean;
  anyAge?: boolean;
  /** It takes its place as if it had just been posted. */
  isUrgent?: boolean;
}

/** Replaces any job that the items have, so that the result of a stale one is thrown away. */
export async function enqueue(change: Change, queued: Queued[]): Promise<void> {
  if (queued.length === 0) return;
  const jobs = queued.map(({ item, lengthen, anyAge, isUrgent }) => {
    const { id, sortAt, titleKo, summaryKo, detailKo, highlight, originalSentences } = item;
    const shown = { titleKo, summaryKo, detailKo, highlight, originalSentences };
    return { itemId: id, sortAt: isUrgent ? change.now : sortAt, lengthen, anyAge, shown };
  });
  await change.tx
    .insert(modelJobs)
    .values(jobs)
    .onConflictDoUpdate({
      target: modelJobs.itemId,
      set: {
        ...{ lengthen: sql`excluded.lengthen`, shown: sql`excluded.shown` },
        sortAt: sql`greatest(${modelJobs.sortAt}, excluded.sort_at)`,
        anyAge: sql`${modelJobs.anyAge} or excluded.any_age`,
        ...{ parked: false, lease: null, leaseUntil: null },
      },
    });
  change.hasQueued = true;
}

export async function dequeue({ tx }: Change, itemId: string): Promise<void> {
  await tx.delete(modelJobs).where(eq(modelJobs.itemId, itemId));
}

/** Such a job is still written if all its sentences are remembered. */
export function isTooOld({ anyAge, sortAt }: ModelJob, now: Date): boolean {
  return !anyAge && now.getTime() - sortAt.getTime() > STALE_AFTER_DAYS * millisecondsInDay;
}

const leaseEnd = ({ clock }: Context): Date => new Date(clock().getTime() + LEASE_MS);

export function stillHeld({ itemId, lease }: ModelJob): SQL | undefined {
  return and(eq(modelJobs.itemId, itemId), eq(modelJobs.lease, lease!));
}

/**
 * Which jobs a worker wants: `any` while the model answers. While it does not, those `untried`,
 * whose sentences may be remembered, and now and then a `probe` to learn whether it is back.
 */
export type Wanted = 'any' | 'untried' | 'probe';

/** Today's news, today's details, and then the backlog in the same order; the newest first in each. */
export async function claimJob(context: Context, wanted: Wanted): Promise<ModelJob | null> {
  const { db, clock } = context;
  const { itemId, lengthen, sortAt, parked, triedAt, leaseUntil } = modelJobs;
  const isFree = or(isNull(leaseUntil), lte(leaseUntil, clock()));
  const first = (among: SQL | undefined, ...order: SQL[]): SQL =>
    sql`(${db
      .select({ itemId })
      .from(modelJobs)
      .where(and(isFree, among))
      .orderBy(...order)
      .limit(1)
      .for('update', { skipLocked: true })})`;

  const isToday = gte(sortAt, new Date(clock().getTime() - millisecondsInDay));
  const isWanted = wanted === 'any' ? undefined : not(parked);
  const choices = [isToday, undefined].flatMap((age) =>
    [false, true].map((isDetail) =>
      first(and(isWanted, age, eq(lengthen, isDetail)), desc(sortAt)),
    ),
  );
  // Probes take turns, so that one post on which the model chokes cannot keep it paused.
  if (wanted === 'probe') choices.push(first(undefined, asc(lengthen), asc(triedAt), desc(sortAt)));
  const [job] = await db
    .update(modelJobs)
    .set({ lease: newId(), leaseUntil: leaseEnd(context), triedAt: clock() })
    .where(eq(itemId, sql`coalesce(${sql.join(choices, sql`, `)})`))
    .returning();
  return job ?? null;
}

export async function renewLease(context: Context, job: ModelJob): Promise<void> {
  await context.db
    .update(modelJobs)
    .set({ leaseUntil: leaseEnd(context) })
    .where(stillHeld(job));
}
