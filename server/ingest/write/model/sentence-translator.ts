import { LRUCache } from 'lru-cache';
import { MAX_WRITE_ATTEMPTS } from '@/contract/limits';
import { messageOf } from '@/server/operator-error';
import type { SentenceMemory, Translation } from '../translator';
import { faultOf } from './checks';
import { formFault } from './checks/form';
import { createTrackRecord, readAlike } from './checks/track-record';
import type { Completion, Engine, Reply } from './engines/engine';
import { inHouseStyle } from './house-style';
import { completionFor } from './prompt';
import type { Source } from './source';

export type Failure = Exclude<Translation, { outcome: 'written' }>;

interface SentenceTranslator {
  /** The sentence's checked Korean, from memory or else from the model. */
  translate(
    source: Source,
    options: { attempt: number; mayDownload: boolean; memoryOnly: boolean },
  ): Promise<string | Failure>;
  close(): Promise<void>;
}

const PROBE: Completion = { prompt: 'Translate into Korean: Hello', seed: 1, maxTokens: 4 };

const refusal = (fault: string): Failure => ({
  outcome: 'refused',
  reason: `Check failed: ${fault}`,
});

export function createSentenceTranslator(
  engine: Engine,
  memory: SentenceMemory,
  timeoutMs: number,
): SentenceTranslator {
  const underWay = new Set<AbortController>();
  /** Sentences on which the engine has failed, through its own fault or theirs. */
  const suspects = new LRUCache<string, true>({ max: 1000 });
  const record = createTrackRecord();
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
        : { outcome: 'unavailable', reason: `The model does not answer: ${messageOf(error)}` };
    }
  }

  async function askAndCheck(source: Source, attempt: number): Promise<string | Failure> {
    const reply = await ask(source, attempt);
    if ('outcome' in reply) return reply;
    // No faithful reply is this long, and the rules below need never read one that is.
    const ranOn = reply.cutOff || reply.text.length > source.text.length * 4 + 100;
    const korean = ranOn ? '' : inHouseStyle(reply.text, source);
    const malformed = ranOn ? 'the reply did not end' : formFault(source, korean);
    record.add({ wellFormed: !malformed });
    const fault = malformed ?? faultOf(source, korean);
    return fault ? refusal(fault) : korean;
  }

  return {
    async translate(source, { attempt, mayDownload, memoryOnly }) {
      const remembered = await memory.recall(source.text);
      if (remembered !== null) return inHouseStyle(remembered, source);
      if (memoryOnly) return { outcome: 'unavailable', reason: 'A sentence is not remembered' };

      const obstacle = closed ? 'The translator is closed' : await engine.obstacle({ mayDownload });
      if (obstacle) return { outcome: 'unavailable', reason: obstacle };
      const korean = await askAndCheck(source, attempt);
      if (typeof korean !== 'string') return korean;
      if (record.isErratic()) {
        const again = await askAndCheck(source, attempt + MAX_WRITE_ATTEMPTS);
        if (typeof again !== 'string') return again;
        if (!readAlike(korean, again, source.glossary)) return refusal('two translations disagree');
      }
      await memory.remember(source.text, korean);
      return korean;
    },
    async close() {
      closed = true;
      for (const call of underWay) call.abort(new Error('the translator is closed'));
      await engine.close();
    },
  };
}
