import { timingSafeEqual } from 'node:crypto';
import { count, inArray } from 'drizzle-orm';
import { hashToken } from '../accounts/sessions';
import { bearerToken } from '../accounts/guards';
import type { Context } from '../context';
import { newsItems } from '../db/schema/news';
import type { Api } from './api';
import { Refusal } from './refusal';
import type { ReplyCache } from './reply-cache';

const digest = (token: string): Buffer => Buffer.from(hashToken(token));

/** Prometheus metrics at /metrics. They are off until METRICS_TOKEN is set. */
export async function metricsRoutes(
  api: Api,
  { config, db }: Context,
  cache: ReplyCache,
): Promise<void> {
  const token = config.settings.METRICS_TOKEN;
  if (!token) return;
  const { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } =
    await import('prom-client');
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests that reached the router',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    durations.observe(
      { method, route: routeOptions.url ?? 'none', status: statusCode },
      elapsedTime / 1000,
    );
  });
  const cached = new Counter({
    name: 'http_cached_replies_total',
    help: 'Requests answered from kept bytes',
    registers,
  });
  const sockets = new Gauge({ name: 'live_sockets', help: 'Open sockets', registers });
  const waiting = new Gauge({
    name: 'news_unpublished_items',
    help: 'Pending and failed items',
    labelNames: ['status'],
    registers,
  });

  api.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (!timingSafeEqual(digest(bearerToken(request) ?? ''), digest(token))) {
      throw new Refusal('sign_in_required', 'Send METRICS_TOKEN as a bearer token');
    }
    const statuses = ['pending', 'failed'] as const;
    const rows = await db
      .select({ status: newsItems.status, items: count() })
      .from(newsItems)
      .where(inArray(newsItems.status, statuses))
      .groupBy(newsItems.status);
    for (const status of statuses)
      waiting.set({ status }, rows.find((row) => row.status === status)?.items ?? 0);
    sockets.set(api.websocketServer.clients.size);
    cached.reset();
    cached.inc(cache.hits);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
