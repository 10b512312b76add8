import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { sourcePosts } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import type { ModelJob } from '@/server/db/schema/queue';
import { repeat, type Stop } from '@/server/jobs';
import type { Understanding } from '../understand/understanding';
import type { Translation, Translator } from '../write/translator';
import { changeNews } from './change';
import { readStored } from './draft';
import { recordModelState } from './model-state';
import { pairStories } from './pair-stories';
import { leaveToDesk, place } from './place';
import { claimJob, isTooOld, LEASE_MS, renewLease } from './queue';
import { excuseAttempts, isOverruled, releaseJob, settleJob } from './settle-job';

const TICK_MS = 200;
/** How often the queue is looked at unprompted, for jobs whose worker has died. */
const LOOK_EVERY_MS = 5000;
const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 60_000;
/** One line should count what the first fetches of all the sources bring. */
const FIRST_FETCHES_MS = 4000;
const REPORT_EVERY_MS = 10 * 60_000;

async function ask(
  context: Context,
  translator: Translator,
  job: ModelJob,
  { understanding, attempt }: { understanding: Understanding; attempt: number },
): Promise<Translation> {
  const { log, clock } = context;
  const { itemId } = job;
  const memoryOnly = isTooOld(job, clock());
  const task = { understanding, glossary: context.glossary(), attempt, itemId, memoryOnly };
  const renewing = setInterval(
    () => renewLease(context, job).catch((err: unknown) => log.warn({ err }, 'A lease ran out')),
    LEASE_MS / 3,
  );
  try {
    return await (job.lengthen ? translator.lengthen(task, job.shown) : translator.translate(task));
  } catch (err) {
    // A post that breaks the translator's own code spends its attempts, or it would return for ever.
    log.error({ err, itemId }, 'The translator failed');
    return { outcome: 'refused', reason: 'The translator failed; see the log' };
  } finally {
    clearInterval(renewing);
  }
}

/** Null when the job says nothing of the model's state. */
async function runJob(
  context: Context,
  translator: Translator,
  job: ModelJob,
): Promise<Translation | null> {
  const [stored] = await context.db
    .select({ item: newsItems, post: sourcePosts })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(eq(newsItems.id, job.itemId));
  if (!stored) return null;
  const { item, post } = stored;
  const story = pairStories([item], readStored(context, post).stories).get(item.id);

  // A name added to the glossary since may have let the writer read the post.
  if (!story || (story.copy && !job.lengthen) || isOverruled(job, item)) {
    await changeNews(context, async (change) => {
      const locked = await releaseJob(change, job, { parked: false });
      if (locked) await (story ? place(change, locked, story) : leaveToDesk(change, locked));
    });
    return null;
  }
  const { understanding } = story;
  const result = await ask(context, translator, job, { understanding, attempt: item.attempts });
  await changeNews(context, async (change) => {
    await settleJob(change, job, understanding, result);
    if (result.outcome === 'unavailable' && result.excused) {
      await excuseAttempts(change, result.excused);
    }
  });
  return isTooOld(job, context.clock()) ? null : result;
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
  let isAway = false;
  let obstacle: string | null = null;
  const stopListening = events.on('news.queued', () => (lookAt = 0));

  // While the model is away, a new job is still tried once, since its sentences may be remembered.
  // It is then parked, and one parked job tests the model after each pause.
  const stopWorking = repeat(log, 'Translating', TICK_MS, async (stopping) => {
    if (clock().getTime() < lookAt) return;
    lookAt = clock().getTime() + LOOK_EVERY_MS;
    const isPaused = (): boolean => clock().getTime() < pausedUntil;
    while (!stopping.aborted) {
      const job = await claimJob(context, !isAway ? 'any' : isPaused() ? 'untried' : 'probe');
      if (!job) break;
      const result = await runJob(context, translator, job);
      if (result?.outcome === 'unavailable') {
        isAway = true;
        if (!isPaused()) {
          pausedUntil = clock().getTime() + pauseMs;
          pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
        }
        // A detail never starts the model's download, so its waiting is no fault.
        if (job.lengthen) continue;
        obstacle = result.reason;
        await recordModelState(context, 'unavailable', obstacle);
      } else if (result && (job.parked || !isAway)) {
        [isAway, obstacle, pauseMs] = [false, null, FIRST_PAUSE_MS];
        await recordModelState(context, 'working');
      }
    }
    if (obstacle && !stopping.aborted && clock().getTime() >= reportFrom) await report(obstacle);
  });

  return async () => {
    stopListening();
    await Promise.all([stopWorking(), translator.close()]);
  };
}
