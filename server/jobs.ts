import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Ends background work, and resolves once it has ended. */
export type Stop = () => Promise<void>;

export function stopAll(...stops: Stop[]): Stop {
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}

/** Runs `work` now, and again `pauseMs` after each run ends. A failure is logged, not fatal. */
export function repeat(
  log: Logger,
  name: string,
  pauseMs: number,
  work: (stopping: AbortSignal) => Promise<unknown>,
): Stop {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      await work(signal).catch((err: unknown) => {
        if (!signal.aborted) log.error({ err }, `${name} failed`);
      });
      await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
