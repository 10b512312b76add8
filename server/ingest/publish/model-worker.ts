import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { sourcePosts } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import { type ModelJob, modelJobs } from '@/server/db/schema/queue';
import { repeat, type Stop } from '@/server/jobs';
import { understand } from '../understand/understand';
import type { Translation, Translator } from '../write/translator';
import { changeNews } from './change';
import { fromStored } from './draft';
import { claimJob, LEASE_MS, renewLease, stillHeld } from './queue';
import { isOverruled, settleJob } from './settle-job';

const TICK_MS = 200;
/** How often the queue is looked at unprompted, for jobs whose worker has died. */
const LOOK_EVERY_MS = 5000;
const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 60_000;
/** One line should count what the first fetches of all the sources bring. */
const FIRST_FETCHES_MS = 4000;
const REPORT_EVERY_MS = 10 * 60_000;

/** Null when there was nothing to ask of the model. */
async function runJob(
  context: Context,
  translator: Translator,
  job: ModelJob,
): Promise<Translation | null> {
  const { db, log } = context;
  const [stored] = await db
    .select({ item: newsItems, post: sourcePosts })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(eq(newsItems.id, job.itemId));
  if (!stored || isOverruled(job, stored.item)) {
    await db.delete(modelJobs).where(stillHeld(job));
    return null;
  }
  const glossary = context.glossary();
  const understanding = understand(fromStored(stored.post), glossary);
  const task = { understanding, glossary, attempt: stored.item.attempts };
  const renewing = setInterval(
    () => renewLease(context, job).catch((err: unknown) => log.warn({ err }, 'A lease ran out')),
    LEASE_MS / 3,
  );
  try {
    const asking = job.lengthen ? translator.lengthen(task, job.shown) : translator.translate(task);
    // A post that breaks the translator's own code spends its attempts, or it would return for ever.
    const result = await asking.catch((err: unknown): Translation => {
      log.error({ err, itemId: job.itemId }, 'The translator failed');
      return { outcome: 'refused', reason: 'The translator failed; see the log' };
    });
    await changeNews(context, (change) => settleJob(change, job, understanding, result));
    return result;
  } finally {
    clearInterval(renewing);
  }
}

/** Says how many items wait and why: when the cause is new, and then every ten minutes. */
function waitReporter({ db, log, clock }: Context): (reason: string) => Promise<void> {
  let last = { cause: '', at: 0 };
  return async (reason) => {
    // A download's progress is no new cause.
    const cause = reason.replace(/\d+/g, '');
    const at = clock().getTime();
    if (cause === last.cause && at - last.at < REPORT_EVERY_MS) return;
    const waiting = await db.$count(newsItems, eq(newsItems.status, 'pending'));
    if (waiting === 0) return;
    last = { cause, at };
    log.warn(`${waiting} ${waiting === 1 ? 'item waits' : 'items wait'} for the model. ${reason}`);
  };
}

/** Works through the model's queue, one job at a time, and closes the translator at the end. */
export function startModelWorker(context: Context, translator: Translator): Stop {
  const { clock, events, log } = context;
  const report = waitReporter(context);
  const reportFrom = clock().getTime() + FIRST_FETCHES_MS;
  let lookAt = 0;
  let pausedUntil = 0;
  let pauseMs = FIRST_PAUSE_MS;
  let obstacle: string | null = null;
  const stopListening = events.on('news.queued', () => (lookAt = 0));

  // While the model is away, a new job is still tried once, since its sentences may be remembered.
  // It is then parked, and one parked job tests the model after each pause.
  const stopWorking = repeat(log, 'Translating', TICK_MS, async (stopping) => {
    if (clock().getTime() < lookAt) return;
    lookAt = clock().getTime() + LOOK_EVERY_MS;
    const isPaused = (): boolean => clock().getTime() < pausedUntil;
    while (!stopping.aborted) {
      const job = await claimJob(context, !isPaused());
      if (!job) break;
      const result = await runJob(context, translator, job);
      if (result?.outcome === 'unavailable') {
        if (!job.lengthen) obstacle = result.reason;
        if (!isPaused()) {
          pausedUntil = clock().getTime() + pauseMs;
          pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
        }
      } else if (result && job.parked) {
        [obstacle, pauseMs] = [null, FIRST_PAUSE_MS];
      }
    }
    if (obstacle && !stopping.aborted && clock().getTime() >= reportFrom) await report(obstacle);
  });

  return async () => {
    stopListening();
    await Promise.all([stopWorking(), translator.close()]);
  };
}
