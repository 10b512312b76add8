import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { sightings, sources, unknownNames } from '../db/schema/ingest';
import { modelJobs } from '../db/schema/queue';
import { repeat, type Stop } from '../jobs';

const HOUR_MS = 60 * 60 * 1000;
const KEEP_SKIPPED_DAYS = 30;
const KEEP_NAMES_DAYS = 90;
const LENGTHEN_WITHIN_DAYS = 7;

/** The embedded database has one process, so any lease in it is that of a run that has died. */
export async function releaseDeadLeases({ db, config }: Context): Promise<void> {
  if (config.databaseUrl) return;
  await db.update(sources).set({ leaseUntil: null });
  await db
    .update(modelJobs)
    .set({ lease: null, leaseUntil: null })
    .where(isNotNull(modelJobs.lease));
}

export function startIngestUpkeep({ db, clock, log }: Context): Stop {
  const ago = (days: number): Date => new Date(clock().getTime() - days * 24 * HOUR_MS);
  return repeat(log, 'Ingest upkeep', HOUR_MS, async () => {
    await db
      .delete(sightings)
      .where(and(isNull(sightings.postId), lt(sightings.seenAt, ago(KEEP_SKIPPED_DAYS))));
    await db.delete(unknownNames).where(lt(unknownNames.seenAt, ago(KEEP_NAMES_DAYS)));
    await db
      .delete(modelJobs)
      .where(and(eq(modelJobs.lengthen, true), lt(modelJobs.sortAt, ago(LENGTHEN_WITHIN_DAYS))));
  });
}
