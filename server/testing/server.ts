import type { TeamId } from '@/contract/teams';
import { openSession } from '../accounts/sessions';
import { type Environment, type Mode, readConfig } from '../config';
import { users } from '../db/schema/accounts';
import type { NewsRow } from '../db/schema/news';
import { createLog } from '../log';
import { startServer, type Worker } from '../server';
import { httpClient, openSocket } from './client';
import { createTestDatabase } from './database';
import { changeItem, storeItem } from './items';
import { SELF_CONTAINED } from './process';

interface Options {
  mode?: Mode;
  settings?: Environment;
  /** The background work to run; none by default. */
  workers?: Worker[];
  /** Holds the clock at this time until `advance` moves it. Otherwise it runs. */
  frozenAt?: string;
}

/** The real server on a free port, with a database of its own. */
export async function startTestServer({
  mode = 'sample',
  settings,
  workers = [],
  frozenAt,
}: Options = {}) {
  const database = await createTestDatabase();
  const environment = { ...SELF_CONTAINED, ...database.settings, ...settings };
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"level":"error"')) console.error(line);
    },
  });
  let advancedMs = 0;
  const clock = () => new Date((frozenAt ? Date.parse(frozenAt) : Date.now()) + advancedMs);
  const running = await startServer(readConfig(mode, 'all', environment), clock, log, workers);
  const { context } = running;
  const url = running.url!;
  let members = 0;

  return {
    url,
    context,
    environment,
    logLines,
    guest: httpClient(url),
    advance: (ms: number) => void (advancedMs += ms),
    storeItem: (fields?: Partial<NewsRow>) => storeItem(context, fields),
    changeItem: (id: string, set: Partial<NewsRow>) => changeItem(context, id, set),
    socket: (token?: string) => openSocket(url, token),

    /** A member who has finished onboarding, with a client that calls as them. */
    async member(nickname = `축구팬${(members += 1)}`, teamId: TeamId | null = 'arsenal') {
      const [user] = await context.db
        .insert(users)
        .values({
          ...{ provider: 'kakao', subject: `sample:${nickname}`, createdAt: clock() },
          ...{ nickname, nicknameKey: nickname.toLowerCase(), teamId },
        })
        .returning();
      const token = await openSession(context, user!.id);
      return {
        userId: user!.id,
        nickname,
        token,
        ...httpClient(url, { authorization: `Bearer ${token}` }),
      };
    },

    async stop() {
      await running.stop();
      await database.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
