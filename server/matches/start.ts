import { removeOldChat } from '../chat/history';
import type { Context } from '../context';
import { repeat, type Stop, stopAll } from '../jobs';
import { watchOverTime } from '../live/watch';
import { sampleFixtures } from '../sample/matches';
import { statesOverTime } from './queries';
import { refreshFixtures } from './refresh';
import { configuredSources } from './sources/configured';

/** How often a worker looks whether a call is due. The database decides when one is. */
const LOOK_EVERY_MS = 5000;
const CHAT_SWEEP_MS = 10 * 60_000;

export async function startMatches(context: Context): Promise<Stop> {
  const { config, log } = context;
  const sample = config.mode === 'sample' ? await sampleFixtures(context) : null;
  // So that the first visit finds a match in play.
  if (sample) await refreshFixtures(context, sample, new AbortController().signal);

  const sources = sample ? [sample] : configuredSources(config.settings);
  if (sources.length === 0) log.info('LIVE is empty, since FIXTURES_URL is none');
  return stopAll(
    watchOverTime(context, 'matches', () => statesOverTime(context)),
    repeat(log, 'Removing old chat', CHAT_SWEEP_MS, () => removeOldChat(context)),
    ...sources.map((source) =>
      repeat(log, `Reading ${source.name}`, LOOK_EVERY_MS, (stopping) =>
        refreshFixtures(context, source, stopping),
      ),
    ),
  );
}
