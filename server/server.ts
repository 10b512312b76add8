import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { startAccountUpkeep } from './accounts/start';
import { buildApi } from './app';
import type { Clock } from './clock';
import type { Config } from './config';
import { type Context, openContext } from './context';
import { startDatabaseUpkeep } from './db/upkeep';
import { startPush } from './devices/start';
import type { Api } from './http/api';
import { startIngest } from './ingest/start';
import type { Stop } from './jobs';
import { startMatches } from './matches/start';
import { messageOf, OperatorError } from './operator-error';
import { startPollWatch } from './polls/start';
import { startSamplePolls } from './sample/polls';
import { startAlerts } from './status/alerts';

/** `url` is where its process listens, if it does. */
export type Worker = (context: Context, url: string | null) => Promise<Stop>;

/** Any number of processes may run each of these against one database. */
const WORKERS: Worker[] = [
  startPush,
  startIngest,
  startMatches,
  startPollWatch,
  startSamplePolls,
  startAccountUpkeep,
  startDatabaseUpkeep,
  startAlerts,
];

export interface RunningServer {
  context: Context;
  /** Null for a worker, which listens on no port. */
  url: string | null;
  stop: Stop;
}

async function listen(api: Api, { HOST: host, PORT: port }: Config['settings']): Promise<string> {
  try {
    await api.listen({ host, port });
  } catch (error) {
    throw new OperatorError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `PORT ${port} is already in use on ${host}. Stop what holds it, or set another PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${messageOf(error)}`,
    );
  }
  const bound = api.server.address() as AddressInfo;
  return `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
}

export async function startServer(
  config: Config,
  clock: Clock,
  log: Logger,
  workers: Worker[] = WORKERS,
): Promise<RunningServer> {
  const context = await openContext(config, clock, log);
  const stops: Stop[] = [context.close];
  const stop: Stop = async () => {
    while (stops.length > 0) await stops.pop()!();
  };
  try {
    let url: string | null = null;
    if (config.role !== 'worker') {
      const api = await buildApi(context);
      stops.push(() => api.close());
      url = await listen(api, config.settings);
    }
    if (config.role !== 'api') for (const start of workers) stops.push(await start(context, url));
    return { context, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
