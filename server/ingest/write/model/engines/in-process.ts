import type { Llama, LlamaChat } from 'node-llama-cpp';
import { messageOf } from '@/server/operator-error';
import { createBackOff } from './back-off';
import { SAMPLING, type Engine } from './engine';
import type { ModelFile, ModelFileOptions } from './model-file';
import { modelThreads } from './threads';

/** Room for the longest sentence, its glossary pairs and its translation. */
const CONTEXT_TOKENS = 2048;

/** A GGUF model run by llama.cpp on threads of its own, loaded when it is first needed. */
export function inProcessEngine(file: ModelFile, { log, clock }: ModelFileOptions): Engine {
  const backOff = createBackOff(clock);
  let llama: Llama | null = null;
  let loading: Promise<LlamaChat | null> | null = null;

  async function load(): Promise<LlamaChat | null> {
    try {
      const { getLlama, LlamaChat, LlamaLogLevel } = await import('node-llama-cpp');
      llama ??= await getLlama({
        build: 'never',
        logLevel: LlamaLogLevel.error,
        logger: (_level, message) => log.warn(message.trim()),
      });
      const threads = modelThreads(llama.cpuMathCores);
      llama.maxThreads = threads;
      const model = await llama.loadModel({ modelPath: file.path });
      const context = await model.createContext({ contextSize: CONTEXT_TOKENS, threads });
      log.info(`Loaded the translation model ${file.path}, with ${threads} threads`);
      // LlamaChatSession would add a system prompt of its own.
      return new LlamaChat({ contextSequence: context.getSequence() });
    } catch (error) {
      log.warn(backOff.fail(`Cannot load the model ${file.path}: ${messageOf(error)}`));
      loading = null;
      return null;
    }
  }

  return {
    async obstacle(options) {
      const obstacle = (await file.obstacle(options)) ?? backOff.reason();
      if (obstacle) return obstacle;
      loading ??= load();
      return (await loading) ? null : backOff.reason();
    },
    async complete({ prompt, seed, maxTokens }, signal) {
      const chat = await loading;
      if (!chat) throw new Error('the model is not loaded');
      const { response, metadata } = await chat.generateResponse([{ type: 'user', text: prompt }], {
        signal,
        seed,
        maxTokens,
        temperature: SAMPLING.temperature,
        topP: SAMPLING.topP,
        topK: SAMPLING.topK,
        repeatPenalty: { penalty: SAMPLING.repetitionPenalty },
      });
      return { text: response, cutOff: metadata.stopReason === 'maxTokens' };
    },
    async close() {
      await file.close();
      await loading;
      await llama?.dispose();
    },
  };
}
