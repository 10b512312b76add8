import type { Clock } from '@/server/clock';

const FIRST_WAIT_MS = 60_000;
const LONGEST_WAIT_MS = 60 * 60_000;

interface BackOff {
  /** Starts a wait twice as long as the last, and returns the cause with the next try's time. */
  fail(cause: string): string;
  /** The last failure while its wait lasts, and null once it is time to try again. */
  reason(): string | null;
}

export function createBackOff(clock: Clock): BackOff {
  let failures = 0;
  let until = 0;
  let reason = '';
  return {
    fail(cause) {
      until = clock().getTime() + Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
      failures += 1;
      reason = `${cause}. The next try is after ${new Date(until).toISOString()}`;
      return reason;
    },
    reason: () => (clock().getTime() < until ? reason : null),
  };
}
