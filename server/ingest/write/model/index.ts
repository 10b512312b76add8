import type { SentenceMemory, TranslationJob, Translator, TranslatorSettings } from '../translator';
import { composeCopy, lengthenCopy, type TranslateSentence } from './compose';
import { chatServerEngine } from './engines/chat-server';
import type { Engine } from './engines/engine';
import { inProcessEngine } from './engines/in-process';
import { modelFile, type ModelFileOptions } from './engines/model-file';
import { withoutOfficialMark } from './house-style';
import { createSentenceTranslator } from './sentence-translator';
import { sourceOf } from './source';

export { sentencesToTranslate } from './choose';

const SENTENCE_TIMEOUT_MS = 90_000;

interface TranslatorOptions extends ModelFileOptions {
  memory: SentenceMemory;
  /** How long the model may take over one sentence. */
  timeoutMs?: number;
}

const NO_MODEL = 'No translation model is set (TRANSLATOR_MODEL is none)';

function engineFor(settings: TranslatorSettings, options: ModelFileOptions): Engine {
  switch (settings.kind) {
    case 'server':
      return chatServerEngine(settings.url, settings.model);
    case 'in-process':
      return inProcessEngine(modelFile(settings.model, settings.modelsDir, options), options);
    case 'none':
      return {
        obstacle: async () => NO_MODEL,
        complete: () => Promise.reject(new Error(NO_MODEL)),
        close: async () => {},
      };
  }
}

/** Touches neither the network nor a model until a post has a sentence that is not remembered. */
export function createTranslator(
  settings: TranslatorSettings,
  options: TranslatorOptions,
): Translator {
  const { memory, timeoutMs = SENTENCE_TIMEOUT_MS } = options;
  const sentences = createSentenceTranslator(engineFor(settings, options), memory, timeoutMs);

  function translatorFor(job: TranslationJob, mayDownload: boolean): TranslateSentence {
    const { glossary, attempt, understanding, memoryOnly = false } = job;
    return async (sentence) => {
      const korean = await sentences.translate(sourceOf(sentence, glossary), {
        attempt,
        mayDownload,
        memoryOnly,
      });
      return typeof korean === 'string' && !understanding.announced
        ? withoutOfficialMark(korean)
        : korean;
    };
  }

  return {
    translate: (job) => composeCopy(job, translatorFor(job, true)),
    // The item is already published, and a longer detail is not worth a download.
    lengthen: (job, written) => lengthenCopy(job, written, translatorFor(job, false)),
    close: () => sentences.close(),
  };
}
