import { millisecondsInHour } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { announcements } from '../db/schema/devices';
import { repeat, type Stop, stopAll } from '../jobs';
import { announceKickoffs, announceNews } from './announce';

const KICKOFF_CHECK_MS = 15_000;
const SWEEP_MS = 6 * millisecondsInHour;
/** Longer than outlets go on retelling a development. */
const REMEMBERED_DAYS = 120;

export async function startPush(context: Context): Promise<Stop> {
  const { db, events, clock, log } = context;
  let announcing: Promise<void> = Promise.resolve();
  // In turn, so that of two reports of one development the first to arrive is the one that is told.
  const stopListening = events.on('news.arrived', ({ id }) => {
    announcing = announcing
      .then(() => announceNews(context, id))
      .catch((err: unknown) => log.error({ err }, 'Announcing news failed'));
  });

  return stopAll(
    () => {
      stopListening();
      return announcing;
    },
    repeat(log, 'Announcing kick-offs', KICKOFF_CHECK_MS, () => announceKickoffs(context)),
    repeat(log, 'Forgetting old announcements', SWEEP_MS, async () => {
      await db
        .delete(announcements)
        .where(lt(announcements.sentAt, subDays(clock(), REMEMBERED_DAYS)));
    }),
  );
}
