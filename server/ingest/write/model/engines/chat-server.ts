import { Agent, request } from 'undici';
import { z } from 'zod';
import { SAMPLING, type Engine } from './engine';

const MAX_REPLY_BYTES = 1024 * 1024;

const choice = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const chatReply = z.object({ choices: z.tuple([choice], choice) });

/** The operator's own llama.cpp, Ollama or vLLM server. */
export function chatServerEngine(baseUrl: string, model: string | null): Engine {
  const url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  return {
    obstacle: async () => null,
    async complete({ prompt, seed, maxTokens }, signal) {
      const { statusCode, body } = await request(url, {
        dispatcher,
        signal,
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          model: model ?? undefined,
          messages: [{ role: 'user', content: prompt }],
          stream: false,
          seed,
          max_tokens: maxTokens,
          temperature: SAMPLING.temperature,
          top_p: SAMPLING.topP,
          top_k: SAMPLING.topK,
          // vLLM reads the first name and llama.cpp the second.
          repetition_penalty: SAMPLING.repetitionPenalty,
          repeat_penalty: SAMPLING.repetitionPenalty,
        }),
      });
      if (statusCode !== 200) {
        throw new Error(
          `TRANSLATOR_URL answered ${statusCode}: ${(await body.text()).slice(0, 200)}`,
        );
      }
      const reply = chatReply.safeParse(await body.json());
      if (!reply.success) throw new Error('TRANSLATOR_URL did not answer with a chat completion');
      const [{ message, finish_reason: finishReason }] = reply.data.choices;
      return { text: message.content ?? '', cutOff: finishReason === 'length' };
    },
    close: () => dispatcher.destroy(),
  };
}
