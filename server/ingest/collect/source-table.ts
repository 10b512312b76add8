import { and, asc, desc, eq, gt, inArray, isNotNull, isNull, lte, not, or, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { among } from '@/server/db/database';
import { type SourceRow, sources } from '@/server/db/schema/ingest';
import { announceChanges } from '@/server/live/changes';
import type { Source } from './source-list';

/** Longer than a poll takes. One that overruns is merely repeated, which stores nothing twice. */
const LEASE_MS = 60_000;
/** The clocks of two workers may differ by this much. */
const CLOCK_SKEW_MS = 30_000;

export type SourceSettings = Pick<
  SourceRow,
  'id' | 'name' | 'address' | 'imagesAllowed' | 'privateAllowed' | 'intervalMs' | 'listing'
>;

export function settingsOf({ kind, timeZone, postSite, ...source }: Source): SourceSettings {
  return { ...source, listing: { kind, timeZone, postSite } };
}

const dueAt = (now: Date): Partial<SourceRow> => ({ nextPollAt: now, plannedAt: now });

/**
 * Makes the table match the operator's list, and keeps what moderators added or paused. A source
 * that stays keeps its validators and its back-off.
 */
export async function registerSources({ db, clock }: Context, list: Source[]): Promise<void> {
  const ids = list.map(({ id }) => id);
  await db.delete(sources).where(and(not(sources.added), not(among(sources.id, ids))));
  if (list.length === 0) return;
  // A row that the operator has just mended need not sit out its back-off.
  const isMended = sql`(${sources.name}, ${sources.address}, ${sources.privateAllowed}) <> (excluded.name, excluded.address, excluded.private_allowed)`;
  const isDue = sql`${isMended} or ${sources.failures} = 0`;
  await db
    .insert(sources)
    .values(list.map((source) => ({ ...settingsOf(source), ...dueAt(clock()) })))
    .onConflictDoUpdate({
      target: sources.id,
      set: {
        name: sql`excluded.name`,
        address: sql`excluded.address`,
        imagesAllowed: sql`excluded.images_allowed`,
        privateAllowed: sql`excluded.private_allowed`,
        intervalMs: sql`excluded.interval_ms`,
        listing: sql`excluded.listing`,
        added: false,
        nextPollAt: sql`case when ${isDue} then excluded.next_poll_at else ${sources.nextPollAt} end`,
        plannedAt: sql`case when ${isDue} then excluded.planned_at else ${sources.plannedAt} end`,
      },
    });
}

/** Leases the sources that have been due longest, but none of `underWay`. */
export function claimDue(
  { db, clock }: Context,
  most: number,
  underWay: string[],
): Promise<SourceRow[]> {
  const now = clock();
  const after = (ms: number): Date => new Date(now.getTime() + ms);
  const isFree = or(isNull(sources.leaseUntil), lte(sources.leaseUntil, now));
  const isMisplanned = and(
    isNotNull(sources.nextPollAt),
    gt(sources.plannedAt, after(CLOCK_SKEW_MS)),
  );
  const due = db
    .select({ id: sources.id })
    .from(sources)
    .where(
      and(
        not(sources.paused),
        not(among(sources.id, underWay)),
        or(and(lte(sources.nextPollAt, now), isFree), isMisplanned),
      ),
    )
    .orderBy(asc(sources.nextPollAt), asc(sources.intervalMs))
    .limit(most)
    .for('update', { skipLocked: true });
  const claimed = db.$with('claimed').as(due);
  return db
    .with(claimed)
    .update(sources)
    .set({ ...dueAt(now), leaseUntil: after(LEASE_MS) })
    .where(inArray(sources.id, db.select().from(claimed)))
    .returning();
}

/** Every source, the failing ones first. */
export function sourceHealth({ db }: Context): Promise<SourceRow[]> {
  return db
    .select()
    .from(sources)
    .orderBy(asc(sources.paused), desc(sources.failures), asc(sources.name), asc(sources.id));
}

export async function updateSource(
  { db, events }: Context,
  id: string,
  set: Partial<SourceRow>,
): Promise<void> {
  await db.update(sources).set(set).where(eq(sources.id, id));
  announceChanges(events, 'console:sources');
}

/** Makes a source due at once, even one that answered 410, and has it read whole. */
export function pollSourceNow(context: Context, id: string): Promise<void> {
  return updateSource(context, id, { ...dueAt(context.clock()), readAt: null });
}

/** Adds a moderator's source, which any worker then polls. False if it is there already. */
export async function addSource({ db, clock }: Context, source: Source): Promise<boolean> {
  const added = await db
    .insert(sources)
    .values({ ...settingsOf(source), ...dueAt(clock()), added: true })
    .onConflictDoNothing()
    .returning({ id: sources.id });
  return added.length > 0;
}
