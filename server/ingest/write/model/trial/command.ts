import { systemClock } from '@/server/clock';
import type { Config } from '@/server/config';
import { loadGlossary } from '@/server/ingest/glossary';
import { createLog } from '@/server/log';
import { messageOf, OperatorError } from '@/server/operator-error';
import { engineFor } from '../engines/configured';
import { type Engine, SENTENCE_TIMEOUT_MS } from '../engines/engine';
import { progressBar } from '../engines/progress-bar';
import { judge, type Verdict } from '../judge';
import { completionFor } from '../prompt';
import type { Source } from '../source';
import { trialSources } from './sentences';

interface Result extends Verdict {
  seconds: number;
}

const ERASE_LINE = '\r\x1b[K';
const LONGEST_SHOWN = 300;

async function tryOut(engine: Engine, source: Source): Promise<Result> {
  const startedAt = performance.now();
  const reply = await engine
    .complete(completionFor(source, 0), AbortSignal.timeout(SENTENCE_TIMEOUT_MS))
    .catch((error: unknown) => {
      throw new OperatorError(`The model does not answer: ${messageOf(error)}`);
    });
  return { seconds: (performance.now() - startedAt) / 1000, ...judge(reply, source) };
}

/** A model's reply may hold anything, and must not steer the terminal. */
const shown = (text: string): string => text.replace(/\p{Cc}+/gu, ' ').slice(0, LONGEST_SHOWN);

function entryOf({ text }: Source, { korean, fault }: Result): string {
  return [text, `  ${shown(korean)}`, ...(fault ? [`  REFUSED: ${shown(fault)}`] : []), ''].join(
    '\n',
  );
}

function totalsOf(results: Result[]): string {
  const refused = results.filter(({ fault }) => fault).length;
  const malformed = results.filter((result) => result.malformed).length;
  const seconds = results.map((result) => result.seconds).sort((a, b) => a - b);
  const [median, slowest] = [seconds[seconds.length >> 1]!, seconds.at(-1)!];
  return [
    `${results.length} sentences: ${results.length - refused} passed, ${refused} refused (${malformed} malformed)`,
    `Speed: ${median.toFixed(2)} s a sentence at the median, ${slowest.toFixed(2)} s at the slowest`,
  ].join('\n');
}

/** Prints what the configured model makes of our own sentences, at one try each. Stores nothing. */
export async function checkModel({ translator, settings }: Config): Promise<void> {
  const sources = trialSources(loadGlossary(settings.GLOSSARY_DIR));
  const log = createLog('info', process.stderr);
  const engine = engineFor(translator, { log, clock: systemClock, waitForDownload: true });
  const results: Result[] = [];
  const { stderr } = process;
  const progress = (): string =>
    `${progressBar(results.length / sources.length)} ${results.length} of ${sources.length}`;
  try {
    const obstacle = await engine.obstacle({ mayDownload: true });
    if (obstacle) throw new OperatorError(obstacle);
    for (const source of sources) {
      if (stderr.isTTY) stderr.write(progress());
      const result = await tryOut(engine, source).finally(() => {
        if (stderr.isTTY) stderr.write(ERASE_LINE);
      });
      results.push(result);
      console.log(entryOf(source, result));
      if (!stderr.isTTY && results.length % 10 === 0) console.error(progress());
    }
  } finally {
    await engine.close();
  }
  console.log(totalsOf(results));
  if (results.filter(({ fault }) => fault).length > results.length / 2) {
    throw new OperatorError(
      'This model is not usable. If its replies have nothing to do with the English, its chat template is wrong: see "Ollama" in docs/translation-model.md',
    );
  }
}
