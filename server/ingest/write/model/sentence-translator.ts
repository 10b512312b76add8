import { LRUCache } from 'lru-cache';
import { MAX_WRITE_ATTEMPTS } from '@/contract/limits';
import { messageOf } from '@/server/operator-error';
import type { SentenceMemory, Translation } from '../translator';
import type { Completion, Engine, Reply } from './engines/engine';
import { judge } from './judge';
import { completionFor } from './prompt';
import type { Source } from './source';
import { wordsOf } from './terms';
import { overlapOf, readAlike, type TrackRecord } from './track-record';

export type Failure = Exclude<Translation, { outcome: 'written' }>;

/** A well-formed reply: the model's own words, and what the house style and the checks made of them. */
interface Answer {
  words: string;
  korean: string;
  fault: string | null;
}

interface SentenceTranslator {
  /** The sentence's checked Korean, from memory or else from the model. */
  translate(
    source: Source,
    options: { attempt: number; mayDownload: boolean; memoryOnly: boolean },
  ): Promise<string | Failure>;
  close(): Promise<void>;
}

const PROBE: Completion = { prompt: 'Translate into Korean: Hello', seed: 1, maxTokens: 4 };

/** Two originals with fewer of their words in common cannot have the same Korean. */
const SAME_SENTENCE_SHARE = 0.3;

const refusal = (fault: string) =>
  ({ outcome: 'refused', reason: `Check failed: ${fault}` }) satisfies Failure;
const unavailable = (reason: string): Failure => ({ outcome: 'unavailable', reason });

export function createSentenceTranslator(
  engine: Engine,
  memory: SentenceMemory,
  record: TrackRecord,
  timeoutMs: number,
): SentenceTranslator {
  const underWay = new Set<AbortController>();
  /** Sentences on which the engine has failed, through its own fault or theirs. */
  const suspects = new LRUCache<string, true>({ max: 1000 });
  /** The words of the original that each recent reply was first given to. */
  const lastReplies = new LRUCache<string, Set<string>>({ max: 100 });
  let closed = false;

  async function complete(completion: Completion): Promise<Reply> {
    if (closed) throw new Error('the translator is closed');
    const call = new AbortController();
    const late = new Error(`no answer in ${timeoutMs / 1000} s`);
    const timer = setTimeout(() => call.abort(late), timeoutMs);
    underWay.add(call);
    try {
      return await engine.complete(completion, call.signal);
    } finally {
      clearTimeout(timer);
      underWay.delete(call);
    }
  }

  /**
   * A sentence that fails again just after the engine answered a trivial prompt is itself at fault.
   * Refusing it spends its attempts, so that it cannot hold up the queue for ever.
   */
  async function ask(source: Source, attempt: number): Promise<Reply | Failure> {
    let engineWorks = false;
    try {
      if (suspects.has(source.text)) engineWorks = Boolean(await complete(PROBE));
      const reply = await complete(completionFor(source, attempt));
      suspects.delete(source.text);
      return reply;
    } catch (error) {
      suspects.set(source.text, true);
      return engineWorks && !closed
        ? { outcome: 'refused', reason: `The model fails on this post: ${messageOf(error)}` }
        : unavailable(`The model does not answer: ${messageOf(error)}`);
    }
  }

  /** A model that gives one answer to every sentence has read none of them. */
  function isStockReply(text: string, source: Source): boolean {
    const words = new Set(wordsOf(source.text).split(' '));
    const earlier = lastReplies.get(text) ?? words;
    lastReplies.set(text, earlier);
    return overlapOf(earlier, words) < SAME_SENTENCE_SHARE;
  }

  async function askAndJudge(source: Source, attempt: number): Promise<Answer | Failure> {
    const reply = await ask(source, attempt);
    if ('outcome' in reply) return reply;
    const { korean, fault, malformed } = judge(reply, source);
    const isStock = !malformed && isStockReply(reply.text, source);
    const junk = isStock ? 'the model gave this reply to another sentence' : malformed && fault;
    record.add(junk || null);
    if (!junk) return { words: reply.text, korean, fault };
    const pause = record.pause();
    return pause ? unavailable(pause) : { ...refusal(junk), malformed: true };
  }

  async function recall(source: Source): Promise<string | null> {
    const text = await memory.recall(source.text);
    const verdict = text === null ? null : judge({ text, cutOff: false }, source);
    return verdict && !verdict.fault ? verdict.korean : null;
  }

  return {
    async translate(source, { attempt, mayDownload, memoryOnly }) {
      const remembered = await recall(source);
      if (remembered !== null) return remembered;
      if (memoryOnly) return unavailable('A sentence is not remembered');

      const obstacle = closed
        ? 'The translator is closed'
        : (record.pause() ?? (await engine.obstacle({ mayDownload })));
      if (obstacle) return unavailable(obstacle);
      const isTrusted = record.isTrusted();
      const answer = await askAndJudge(source, attempt);
      if ('outcome' in answer) return answer;
      if (answer.fault) return refusal(answer.fault);
      if (!isTrusted) {
        const again = await askAndJudge(source, attempt + MAX_WRITE_ATTEMPTS);
        if ('outcome' in again) return again;
        const agree = readAlike(answer.korean, again.korean, source.glossary);
        if (!agree) return refusal('two translations disagree');
      }
      await memory.remember(source.text, answer.words);
      return answer.korean;
    },
    async close() {
      closed = true;
      for (const call of underWay) call.abort(new Error('the translator is closed'));
      await engine.close();
    },
  };
}
