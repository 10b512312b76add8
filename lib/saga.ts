import type { PersonPage, Thread } from '@/contract/schemas/lookup';
import type { Development, DevelopmentSummary } from '@/contract/schemas/news';
import type { Matter } from '@/contract/steps';

/** For each matter its latest thread: the deciding development first, then the other suitors. */
export function standingsOf(
  threads: Thread[],
): { matter: Matter; development: DevelopmentSummary }[] {
  return threads
    .filter((thread) => threads.find(({ matter }) => matter === thread.matter) === thread)
    .flatMap(({ matter, standing: { deciding, suitors } }) =>
      [deciding, ...suitors.filter(({ id }) => id !== deciding.id)].map((development) => ({
        matter,
        development,
      })),
    );
}

/** The developments of every thread, newest first. */
export function timelineOf(threads: Thread[]): Development[] {
  return threads
    .flatMap(({ developments }) => developments)
    .sort((a, b) => b.at.localeCompare(a.at));
}

/** How many waiting reports were posted after all that the timeline holds. They may overturn it. */
export function newerWaitingCount({
  threads,
  waiting,
}: Pick<PersonPage, 'threads' | 'waiting'>): number {
  const latest = timelineOf(threads)[0]?.at;
  return latest
    ? waiting.filter(({ postedAt }) => postedAt !== null && postedAt > latest).length
    : 0;
}
