import { readFile } from 'node:fs/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { KOREA_OFFSET_MS } from '@/contract/korea';
import type { Context } from '../context';
import { repeat, type Stop, stopAll } from '../jobs';
import { packagePath } from '../paths';
import { createPoll } from '../polls/create';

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
    const today = Math.floor((clock().getTime() + KOREA_OFFSET_MS) / millisecondsInDay);
    for (let day = today; day >= today - PAST_DAYS; day -= 1) {
      const { question, options } = samples[day % samples.length]!;
      const opens = day * millisecondsInDay - KOREA_OFFSET_MS;
      await createPoll(db, {
        id: `sample-${day}`,
        question,
        options: Object.entries(options).map(([label, votes]) => ({ label, votes })),
        opensAt: new Date(opens),
        closesAt: new Date(opens + millisecondsInDay),
      });
    }
  });
}
