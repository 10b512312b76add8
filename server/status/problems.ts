import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { PROBLEMS, type Problem } from '@/contract/kinds';
import { KOREA_OFFSET_MS } from '@/contract/korea';
import type { OperatingStatus } from '@/contract/schemas/status';
import type { Context } from '../context';

const QUIET_HOURS = 6;
const UNPOLLED_MINUTES = 30;
const MODEL_AWAY_MINUTES = 10;
const MOST_QUEUED = 300;
const REPORT_HOURS = 2;
const POLL_DUE_HOUR = 18;

export const PROBLEM_WORDS: Record<Problem, string> = {
  database: 'The database is down or cannot write',
  publishing: `Nothing has been published for ${QUIET_HOURS} hours`,
  sources: `Half or more of the sources are failing, or none was polled for ${UNPOLLED_MINUTES} minutes`,
  model: `The translation model has been unavailable for ${MODEL_AWAY_MINUTES} minutes`,
  waiting: `More than ${MOST_QUEUED} items wait for the model`,
  reports: `A report has been open for ${REPORT_HOURS} hours`,
  poll: `Tomorrow has no poll, and it is past ${POLL_DUE_HOUR}:00 in Korea`,
};

export function problemsOf(
  { lastPublishedAt, sources, desk, reports, tomorrowsPoll }: Omit<OperatingStatus, 'problems'>,
  { clock, config, writeTrouble }: Context,
): Problem[] {
  const now = clock().getTime();
  const isOlder = (time: string | null, ms: number): boolean =>
    time !== null && now - Date.parse(time) > ms;
  const isBad: Record<Problem, boolean> = {
    database: writeTrouble() !== null,
    publishing: isOlder(lastPublishedAt, QUIET_HOURS * millisecondsInHour),
    sources:
      (sources.failing > 0 && sources.failing * 2 >= sources.active) ||
      isOlder(sources.lastPolledAt, UNPOLLED_MINUTES * millisecondsInMinute),
    model:
      desk.model.state === 'unavailable' &&
      isOlder(desk.model.since, MODEL_AWAY_MINUTES * millisecondsInMinute),
    waiting: desk.model.state !== 'off' && desk.queued > MOST_QUEUED,
    reports: isOlder(reports.oldestAt, REPORT_HOURS * millisecondsInHour),
    // The sample writes its own poll each midnight.
    poll:
      config.mode === 'live' &&
      tomorrowsPoll === null &&
      new Date(now + KOREA_OFFSET_MS).getUTCHours() >= POLL_DUE_HOUR,
  };
  return PROBLEMS.filter((problem) => isBad[problem]);
}
