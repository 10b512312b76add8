import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { messageOf, OperatorError } from '../operator-error';
import type { Connection, Relay } from './database';
import { openPool } from './pool';

const CHANNEL = 'football_news';
const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_MS = 500;

/** One connection both listens and notifies, which keeps a process's payloads in order. */
function createRelay(options: pg.ClientConfig, log: Logger): Relay & { close(): Promise<void> } {
  let client: pg.Client | null = null;
  let sending: Promise<unknown> = Promise.resolve();
  let closed = false;

  const listen: Relay['listen'] = async (onPayload, onGap) => {
    const connect = async (): Promise<void> => {
      const next = new pg.Client(options);
      next.on('error', (error) => log.warn(`The event connection broke: ${messageOf(error)}`));
      next.on('notification', ({ payload }) => payload && onPayload(payload));
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
      if (closed) return next.end();
      next.once('end', () => void reconnect());
      client = next;
    };
    const reconnect = async (): Promise<void> => {
      client = null;
      while (!closed && !client) {
        await sleep(RELISTEN_MS);
        await connect().then(onGap, () => undefined);
      }
    };
    await connect();
  };

  return {
    listen,
    send(payload) {
      sending = sending
        .then(() => client?.query('select pg_notify($1, $2)', [CHANNEL, payload]))
        .catch((error) => log.warn(`An event was not relayed: ${messageOf(error)}`));
    },
    async close() {
      closed = true;
      await sending;
      await client?.end();
    },
  };
}

export async function openPostgres(url: string, log: Logger): Promise<Connection> {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const pool = await openPool(options, (error) =>
    log.warn(`A database connection broke: ${messageOf(error)}`),
  ).catch((error: unknown) => {
    throw new OperatorError(`DATABASE_URL cannot be used: ${messageOf(error)}`);
  });
  const relay = createRelay(options, log);
  return { ...pool, relay, close: () => relay.close().finally(pool.close) };
}
