import { setMaxListeners } from 'node:events';
import type { Context } from '@/server/context';
import { repeat, type Stop } from '@/server/jobs';
import { hostTurns } from './host-turns';
import { type Poll, pollSource } from './poll';
import type { Source } from './source-list';
import { claimDue, registerSources } from './source-table';

const TICK_MS = 250;
/** Polls that have work for this process. More would only queue, until their fetches timed out. */
const MOST_BUSY = 16;
/** A poll that has waited this long for its publisher is not busy, and lets another start. */
const SLOW_MS = 1000;
const MOST_UNDER_WAY = 200;

interface UnderWay {
  startedAt: number;
  isFetched: boolean;
  ended?: Promise<unknown>;
}

function roomBeside(polls: UnderWay[]): number {
  const recently = performance.now() - SLOW_MS;
  const busy = polls.filter(({ startedAt, isFetched }) => isFetched || startedAt > recently);
  return Math.min(MOST_BUSY - busy.length, MOST_UNDER_WAY - polls.length);
}

/** Polls each source of the table when it is due. Workers on one database share the work. */
export async function startCollector(context: Context, list: Source[]): Promise<Stop> {
  const { log } = context;
  await registerSources(context, list);
  const inTurn = hostTurns();
  const underWay = new Map<string, UnderWay>();

  const stopClaiming = repeat(log, 'Collecting', TICK_MS, async (stopping) => {
    setMaxListeners(0, stopping);
    const room = roomBeside([...underWay.values()]);
    const claimed = room > 0 ? await claimDue(context, room, [...underWay.keys()]) : [];
    // Sources that are known to fail take their host's last turns.
    for (const source of claimed.sort((a, b) => a.failures - b.failures)) {
      const progress: UnderWay = { startedAt: performance.now(), isFetched: false };
      const onFetched = (): void => void (progress.isFetched = true);
      const poll: Poll = { context, source, inTurn, stopping, onFetched };
      progress.ended = pollSource(poll)
        .catch((err: unknown) => log.error({ err }, `Polling ${source.name} failed`))
        .finally(() => underWay.delete(source.id));
      underWay.set(source.id, progress);
    }
  });
  return async () => {
    await stopClaiming();
    await Promise.all([...underWay.values()].map(({ ended }) => ended));
  };
}
