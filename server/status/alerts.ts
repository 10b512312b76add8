import { PROBLEMS, type Problem } from '@/contract/kinds';
import type { Context } from '../context';
import { repeat, type Stop } from '../jobs';
import { announceChanges } from '../live/changes';
import { messageOf } from '../operator-error';
import { PROBLEM_WORDS } from './problems';
import { readStatus } from './read';

const LOOK_EVERY_MS = 10_000;
const POST_TIMEOUT_MS = 10_000;

/** `text` is what chat services' incoming webhooks show. */
async function post(
  url: string,
  problem: Problem,
  isBad: boolean,
  stopping: AbortSignal,
): Promise<void> {
  const text = `Football News: ${isBad ? '' : 'Mended: '}${PROBLEM_WORDS[problem]}`;
  const reply = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ problem, state: isBad ? 'bad' : 'mended', text }),
    redirect: 'error',
    signal: AbortSignal.any([stopping, AbortSignal.timeout(POST_TIMEOUT_MS)]),
  });
  await reply.body?.cancel();
  if (!reply.ok) throw new Error(`HTTP ${reply.status}`);
}

/**
 * Makes a check that tells the operator of each state that has turned since the last. What was told
 * is kept in memory, because the database may be the problem. A post that fails is made again.
 */
export function alerter(context: Context): (stopping: AbortSignal) => Promise<void> {
  const { config, events, log } = context;
  const url = config.settings.ALERT_URL;
  let known: Problem[] = [];
  const told = new Set<Problem>();

  return async (stopping) => {
    const problems = await readStatus(context).then(
      (status) => status.problems,
      (): Problem[] => [...known, 'database'],
    );
    for (const problem of PROBLEMS) {
      const isBad = problems.includes(problem);
      if (isBad !== known.includes(problem)) announceChanges(events, 'console:status');
      if (isBad && !known.includes(problem)) log.warn(PROBLEM_WORDS[problem]);
      if (!url || isBad === told.has(problem)) continue;
      await post(url, problem, isBad, stopping).then(
        () => (isBad ? told.add(problem) : told.delete(problem)),
        (error: unknown) => log.warn(`ALERT_URL did not take an alert: ${messageOf(error)}`),
      );
    }
    known = [...new Set(problems)];
  };
}

export async function startAlerts(context: Context): Promise<Stop> {
  return repeat(context.log, 'Watching for problems', LOOK_EVERY_MS, alerter(context));
}
