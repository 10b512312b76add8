import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface ChatRequest {
  messages: { role: string; content: string }[];
  [setting: string]: unknown;
}

/** Korean to answer with, or a way to fail. */
export type Answer = string | { status: number } | { cutOff: string } | { hang: true };

/**
 * A stand-in for an OpenAI-style server, on loopback. `answer` gets the sentence to translate;
 * a table answers the sentences that it lacks with English, which the checks refuse.
 */
export async function startChatServer(
  answer: Record<string, Answer> | ((sentence: string) => Answer),
) {
  const requests: ChatRequest[] = [];
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return void response.writeHead(404).end();
    const body = (await json(request)) as ChatRequest;
    requests.push(body);
    const sentence = body.messages.at(-1)?.content.split('\n').at(-1) ?? '';
    const given = typeof answer === 'function' ? answer(sentence) : (answer[sentence] ?? sentence);
    const reply = (content: string, reason: string) =>
      response.setHeader('content-type', 'application/json').end(
        JSON.stringify({
          choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: reason }],
        }),
      );
    if (typeof given === 'string') reply(given, 'stop');
    else if ('cutOff' in given) reply(given.cutOff, 'length');
    else if ('status' in given) response.writeHead(given.status).end('{"error":"stand-in"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
