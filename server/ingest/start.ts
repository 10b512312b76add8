import type { Context } from '../context';
import { type Stop, stopAll } from '../jobs';
import { packagePath } from '../paths';
import { openNewsroom } from '../sample/newsroom/open';
import { startBringingForward } from './bring-forward';
import { startCollector } from './collect/collector';
import { readSourceList, type Source } from './collect/source-list';
import { recordModelState } from './publish/model-state';
import { startModelWorker } from './publish/model-worker';
import { storedMemory } from './publish/sentence-memory';
import { releaseDeadLeases, startIngestUpkeep } from './upkeep';
import { createTranslator } from './write/model';

/** Collects from `sources` and publishes, until it is stopped. */
export async function startPipeline(context: Context, sources: Source[]): Promise<Stop> {
  const { config, db, log, clock } = context;
  await releaseDeadLeases(context);
  await recordModelState(context, 'untried');
  const translator = createTranslator(config.translator, { memory: storedMemory(db), log, clock });
  return stopAll(
    await startBringingForward(context),
    await startCollector(context, sources),
    startModelWorker(context, translator),
    startIngestUpkeep(context),
  );
}

export async function startIngest(context: Context, ownUrl: string | null): Promise<Stop> {
  const { mode, settings } = context.config;
  if (mode === 'live') {
    return startPipeline(
      context,
      readSourceList(settings.SOURCES ?? packagePath('data', 'sources.tsv')),
    );
  }
  const listed = settings.SOURCES ? readSourceList(settings.SOURCES) : [];
  const newsroom = await openNewsroom(context, ownUrl);
  return startPipeline(newsroom.context, [...newsroom.sources, ...listed]);
}
