import type {
  SentenceMemory,
  Translation,
  TranslationJob,
  Translator,
  TranslatorSettings,
} from '../translator';
import { composeCopy, lengthenCopy, type TranslateSentence } from './compose';
import { engineFor } from './engines/configured';
import { SENTENCE_TIMEOUT_MS } from './engines/engine';
import type { ModelFileOptions } from './engines/model-file';
import { withoutOfficialMark } from './house-style';
import { createSentenceTranslator } from './sentence-translator';
import { sourceOf } from './source';
import { createTrackRecord } from './track-record';

export { sentencesToTranslate } from './choose';

interface TranslatorOptions extends ModelFileOptions {
  memory: SentenceMemory;
  /** How long the model may take over one sentence. */
  timeoutMs?: number;
}

/** Touches neither the network nor a model until a post has a sentence that is not remembered. */
export function createTranslator(
  settings: TranslatorSettings,
  options: TranslatorOptions,
): Translator {
  const { memory, clock, timeoutMs = SENTENCE_TIMEOUT_MS } = options;
  const record = createTrackRecord(clock);
  const engine = engineFor(settings, options);
  const sentences = createSentenceTranslator(engine, memory, record, timeoutMs);

  function translatorFor(job: TranslationJob, mayDownload: boolean): TranslateSentence {
    const { glossary, attempt, understanding, memoryOnly = false } = job;
    const { category, transferStage, announced } = understanding;
    const moveIsOpen = category === 'transfer' && transferStage !== 'official';
    return async (sentence) => {
      const source = sourceOf(sentence, glossary, moveIsOpen);
      const korean = await sentences.translate(source, { attempt, mayDownload, memoryOnly });
      return typeof korean === 'string' && !announced ? withoutOfficialMark(korean) : korean;
    };
  }

  /** Keeps count of what junk has cost each item, to give it back if the model is then paused. */
  function settled({ itemId }: TranslationJob, result: Translation): Translation {
    if (result.outcome === 'refused' && result.malformed && itemId) record.charge(itemId);
    if (result.outcome !== 'unavailable') return result;
    const excused = record.takeExcused();
    return excused.length > 0 ? { ...result, excused } : result;
  }

  return {
    translate: async (job) => settled(job, await composeCopy(job, translatorFor(job, true))),
    // The item is already published, and a longer detail is not worth a download.
    lengthen: async (job, written) =>
      settled(job, await lengthenCopy(job, written, translatorFor(job, false))),
    close: () => sentences.close(),
  };
}
