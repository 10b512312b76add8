import type { TestContext } from 'node:test';
import pino from 'pino';
import { systemClock } from '@/server/clock';
import { createTranslator } from '..';
import { startChatServer } from './chat-server';
import { memoryOf } from './memory';

export const basics = { log: pino({ enabled: false }), clock: systemClock };

/** A translator in front of a stand-in server, both closed when the test ends. */
export async function setUp(
  t: TestContext,
  answers: Parameters<typeof startChatServer>[0],
  options: Partial<Parameters<typeof createTranslator>[1]> = {},
) {
  const server = await startChatServer(answers);
  const settings = { kind: 'server', url: server.url, model: 'translator' } as const;
  const translator = createTranslator(settings, { ...basics, memory: memoryOf(), ...options });
  t.after(() => Promise.all([translator.close(), server.close()]));
  return { server, translator };
}
