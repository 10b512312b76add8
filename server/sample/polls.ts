import { readFile } from 'node:fs/promises';
import type { Context } from '../context';
import { repeat, type Stop, stopAll } from '../jobs';
import { packagePath } from '../paths';
import { createPoll } from '../polls/create';

const DAY_MS = 24 * 60 * 60 * 1000;
const KOREAN_OFFSET_MS = 9 * 60 * 60 * 1000;
const PAST_DAYS = 3;
const EVERY_MS = 60_000;

interface SamplePoll {
  question: string;
  /** Labels, with made-up votes. */
  options: Record<string, number>;
}

/** In sample mode, keeps a poll for today in Korea and for each of the days just past. */
export async function startSamplePolls({ config, db, clock, log }: Context): Promise<Stop> {
  if (config.mode !== 'sample') return stopAll();
  const samples: SamplePoll[] = JSON.parse(
    await readFile(packagePath('data', 'sample', 'polls.json'), 'utf8'),
  );
  return repeat(log, 'Sample polls', EVERY_MS, async () => {
    const today = Math.floor((clock().getTime() + KOREAN_OFFSET_MS) / DAY_MS);
    for (let day = today; day >= today - PAST_DAYS; day -= 1) {
      const { question, options } = samples[day % samples.length]!;
      const opens = day * DAY_MS - KOREAN_OFFSET_MS;
      await createPoll(db, {
        id: `sample-${day}`,
        question,
        options: Object.entries(options).map(([label, votes]) => ({ label, votes })),
        opensAt: new Date(opens),
        closesAt: new Date(opens + DAY_MS),
      });
    }
  });
}
