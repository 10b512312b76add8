import { and, asc, desc, eq, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import type { NewsRow } from '@/server/db/schema/news';
import { type ModelJob, modelJobs } from '@/server/db/schema/queue';
import { newId } from '@/server/ids';
import type { KoreanCopy } from '../write/copy';
import type { Change } from './change';

/** A worker renews its lease while it lives. Once it stops, another takes the job over. */
export const LEASE_MS = 30_000;
export const WAITING_FOR_MODEL = 'Waiting for its turn with the model';
export const NO_COPY: KoreanCopy = {
  titleKo: '',
  summaryKo: '',
  detailKo: '',
  highlight: null,
  originalSentences: [],
};

export type Queued = Pick<NewsRow, 'id' | 'sortAt'> & KoreanCopy & { lengthen: boolean };

/** Replaces any job that the items have, so that the result of a stale one is thrown away. */
export async function enqueue(change: Change, items: Queued[]): Promise<void> {
  if (items.length === 0) return;
  const jobs = items.map(({ id, sortAt, lengthen, ...item }) => {
    const { titleKo, summaryKo, detailKo, highlight, originalSentences } = item;
    const shown = { titleKo, summaryKo, detailKo, highlight, originalSentences };
    return { itemId: id, sortAt, lengthen, shown };
  });
  const fresh = { parked: false, lease: null, leaseUntil: null };
  await change.tx
    .insert(modelJobs)
    .values(jobs)
    .onConflictDoUpdate({
      target: modelJobs.itemId,
      set: { ...fresh, lengthen: sql`excluded.lengthen`, shown: sql`excluded.shown` },
    });
  change.hasQueued = true;
}

export async function dequeue({ tx }: Change, itemId: string): Promise<void> {
  await tx.delete(modelJobs).where(eq(modelJobs.itemId, itemId));
}

const leaseEnd = ({ clock }: Context): Date => new Date(clock().getTime() + LEASE_MS);

/** Matches the job only while this claim on it holds. */
export function stillHeld({ itemId, lease }: ModelJob): SQL | undefined {
  return and(eq(modelJobs.itemId, itemId), eq(modelJobs.lease, lease!));
}

/** The newest unpublished item that no worker holds, or else the newest detail to lengthen. */
export async function claimJob(context: Context, withParked: boolean): Promise<ModelJob | null> {
  const { db, clock } = context;
  const isFree = or(isNull(modelJobs.leaseUntil), lte(modelJobs.leaseUntil, clock()));
  const next = db
    .select({ itemId: modelJobs.itemId })
    .from(modelJobs)
    .where(and(isFree, withParked ? undefined : eq(modelJobs.parked, false)))
    .orderBy(asc(modelJobs.lengthen), desc(modelJobs.sortAt))
    .limit(1)
    .for('update', { skipLocked: true });
  const [job] = await db
    .update(modelJobs)
    .set({ lease: newId(), leaseUntil: leaseEnd(context) })
    .where(eq(modelJobs.itemId, sql`(${next})`))
    .returning();
  return job ?? null;
}

export async function renewLease(context: Context, job: ModelJob): Promise<void> {
  await context.db
    .update(modelJobs)
    .set({ leaseUntil: leaseEnd(context) })
    .where(stillHeld(job));
}
