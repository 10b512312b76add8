import { on } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startThread } from '@/server/threads';
import type { CollectedPost } from '../post';
import { type ParseJob, runParseJob } from './parse/job';
import type { ParseAnswer } from './parse/thread';
import { nextTurn } from './turns';

/** A feed of this size parses in about 10 ms. A larger one is worth a thread and its memory. */
const MOST_BYTES_IN_PLACE = 48 * 1024;
const IDLE_MS = 30_000;
const LONGEST_JOB_MS = 30_000;

let thread: Worker | null = null;
let idleTimer: NodeJS.Timeout | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

function endThread(): void {
  void thread?.terminate();
  thread = null;
}

async function askThread(job: ParseJob): Promise<{ posts: CollectedPost[]; error: string | null }> {
  thread ??= startThread('feeds');
  const posts: CollectedPost[] = [];
  const answers = on(thread, 'message', { signal: AbortSignal.timeout(LONGEST_JOB_MS) });
  thread.postMessage(job);
  for await (const [answer] of answers as AsyncIterable<[ParseAnswer]>) {
    if ('error' in answer) return { posts, error: answer.error };
    posts.push(...answer.posts);
  }
  throw new Error('the parser ended');
}

async function parseInThread(job: ParseJob): Promise<CollectedPost[]> {
  clearTimeout(idleTimer);
  thread?.ref();
  const { posts, error } = await askThread(job).catch((cause: unknown) => {
    endThread();
    throw new Error('it could not be parsed in the time and memory allowed', { cause });
  });
  thread?.unref();
  idleTimer = setTimeout(endThread, IDLE_MS).unref();
  if (error !== null) throw new Error(error);
  return posts;
}

/** Parses a feed without pausing the server's thread. Large ones take turns in another. */
export async function parseFeed(job: ParseJob): Promise<CollectedPost[]> {
  if (job.document.body.length <= MOST_BYTES_IN_PLACE)
    return nextTurn().then(() => runParseJob(job));
  const parsing = lastJob.then(() => parseInThread(job));
  lastJob = parsing.then(
    () => null,
    () => null,
  );
  return parsing;
}
