import { MAX_WRITE_ATTEMPTS } from '@/contract/limits';
import type { NewsRow } from '@/server/db/schema/news';
import { systemClock } from '@/server/clock';
import type { Config } from '@/server/config';
import { createLog } from '@/server/log';
import { loadGlossary } from '../glossary';
import type { Glossary } from '../glossary/entries';
import { itemFacts } from '../publish/item-facts';
import { groupStories } from '../stories/group-stories';
import { understand } from '../understand/understand';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from '../write/copy';
import { createTranslator } from '../write/model';
import type { Translator } from '../write/translator';
import { writeCopy } from '../write/writer/write-copy';
import { readInputs } from './inputs';

interface Outcome {
  status: NewsRow['status'] | 'skipped';
  engine?: NewsRow['engine'];
  copy?: KoreanCopy;
  reason?: string;
  /** It failed on the model's junk, which a pause may yet excuse. */
  malformed?: boolean;
  /** The places of the posts whose failure was the model's fault. */
  excused?: string[];
}

function openTranslator({ translator }: Config): Translator {
  const known = new Map<string, string>();
  return createTranslator(translator, {
    memory: {
      recall: async (original) => known.get(original) ?? null,
      remember: async (original, korean) => void known.set(original, korean),
    },
    log: createLog('info', process.stderr),
    clock: systemClock,
    waitForDownload: true,
  });
}

async function write(
  understanding: Understanding,
  glossary: Glossary,
  translator: Translator | null,
  itemId: string,
): Promise<Outcome> {
  if (understanding.skipReason !== null) return { status: 'skipped' };
  const written = writeCopy(understanding);
  if (understanding.holdReason !== null)
    return {
      status: 'held',
      reason: understanding.holdReason,
      ...(written && { engine: 'writer', copy: written }),
    };
  if (written) {
    const longer = await translator?.lengthen({ understanding, glossary, attempt: 0 }, written);
    const copy = longer?.outcome === 'written' ? longer.copy : written;
    return { status: 'published', engine: 'writer', copy };
  }
  if (!translator) return { status: 'pending', reason: '--no-translate leaves the model out' };
  for (let attempt = 0; ; attempt += 1) {
    const result = await translator.translate({ understanding, glossary, attempt, itemId });
    if (result.outcome === 'written') {
      return { status: 'published', engine: 'model', copy: result.copy };
    }
    if (result.outcome === 'unavailable') return { ...result, status: 'pending' };
    if (attempt + 1 === MAX_WRITE_ATTEMPTS) return { ...result, status: 'failed' };
  }
}

/** A post's further stories are always the writer's. */
function furtherOutcome(item: Understanding): Outcome {
  const copy = writeCopy(item) ?? undefined;
  return {
    status: item.holdReason ? 'held' : 'published',
    engine: 'writer',
    copy,
    reason: item.holdReason ?? undefined,
  };
}

/** A cluster id for each item that can be part of a story. */
function clusterIds(items: Understanding[], now: Date): Map<Understanding | undefined, string> {
  const candidates = items.flatMap(({ skipReason, roundUp, people, clubIds, reading }, place) =>
    skipReason === null && !roundUp && people.length > 0 && clubIds.length > 0
      ? { id: String(place), people, clubIds, roundUp, at: reading.post.postedAt ?? now }
      : [],
  );
  return new Map(
    groupStories(candidates).flatMap((story, index) =>
      story.map((place) => [items[Number(place)], `story-${index + 1}`] as const),
    ),
  );
}

function lineOf(
  understanding: Understanding,
  outcome: Outcome,
  clusterId: string | null = null,
): object {
  const { originalUrl, sourceName, authorHandle, postedAt, ...facts } = itemFacts(understanding);
  const { teamIds, clubIds, category, transferStage, people, postedDateOnly, hereWeGo } = facts;
  const { skipReason, originalText, gossip } = understanding;
  const { status, engine = null, copy, reason = null } = outcome;
  const { titleKo = null, summaryKo = null, detailKo = null } = copy ?? {};
  return {
    ...{ originalUrl, sourceName, authorHandle, postedAt, relevant: skipReason === null },
    ...{ skipReason, teamIds, clubIds, category, transferStage, people, clusterId, originalText },
    ...{ titleKo, summaryKo, detailKo, status, engine },
    ...{
      statusReason: reason,
      postedDateOnly,
      hereWeGo,
      gossip,
      cited: facts.byline.cited?.name ?? null,
    },
  };
}

function totals(outcomes: Outcome[], further: number, seconds: number): string {
  const count = (name: string): string =>
    `${name} ${outcomes.filter(({ status, engine }) => status === name || engine === name).length}`;
  const waiting = outcomes.findLast(({ status }) => status === 'pending');
  return [
    `${outcomes.length} posts, ${(seconds / (outcomes.length || 1)).toFixed(4)} s a post`,
    `By status: ${['published', 'pending', 'held', 'failed', 'skipped'].map(count).join(', ')}`,
    `By engine: ${['writer', 'model'].map(count).join(', ')}`,
    ...(further > 0 ? [`Further items, from posts with several stories: ${further}`] : []),
    ...(waiting ? [`Pending because: ${waiting.reason}`] : []),
  ].join('\n');
}

/** Prints a JSON line for each distinct post, and stores nothing. */
export async function preview(config: Config, inputs: string[], translate: boolean): Promise<void> {
  // `preview ... | head` closes the pipe early, which is no fault.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });
  const glossary = loadGlossary(config.settings.GLOSSARY_DIR);
  const now = systemClock();
  const posts = await readInputs(inputs, now);

  const startedAt = performance.now();
  const understood = posts.map((post) => understand(post, glossary));
  const clusters = clusterIds(
    understood.flatMap((post) => [post, ...post.others]),
    now,
  );
  const translator = translate ? openTranslator(config) : null;
  const outcomes: Outcome[] = [];
  let printed = 0;
  const printSettled = (): void => {
    for (; printed < outcomes.length; printed += 1) {
      const post = understood[printed]!;
      const others = post.others.map((item) =>
        lineOf(item, furtherOutcome(item), clusters.get(item)),
      );
      console.log(
        JSON.stringify({ ...lineOf(post, outcomes[printed]!, clusters.get(post)), others }),
      );
    }
  };
  try {
    for (const [place, understanding] of understood.entries()) {
      const outcome = await write(understanding, glossary, translator, String(place));
      outcomes.push(outcome);
      for (const id of outcome.excused ?? []) outcomes[Number(id)] = outcome;
      // Lines wait behind a post that failed on junk, until the model has answered another.
      const wasAsked = outcome.engine !== 'writer' && outcome.status !== 'skipped';
      if (wasAsked ? !outcome.malformed : !outcomes[printed]?.malformed) printSettled();
    }
    printSettled();
  } finally {
    await translator?.close();
  }
  console.error(
    totals(
      outcomes,
      understood.flatMap(({ others }) => others).length,
      (performance.now() - startedAt) / 1000,
    ),
  );
}
