import type { TranslatorSettings } from '@/server/ingest/write/translator';
import { chatServerEngine } from './chat-server';
import type { Engine } from './engine';
import { inProcessEngine } from './in-process';
import { modelFile, type ModelFileOptions } from './model-file';

const NO_MODEL = 'No translation model is set (TRANSLATOR_MODEL is none)';

export function engineFor(settings: TranslatorSettings, options: ModelFileOptions): Engine {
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
