import { timingSafeEqual } from 'node:crypto';
import { hashToken } from '../accounts/sessions';
import { bearerToken } from '../accounts/guards';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { ReplyCache } from '../http/reply-cache';
import { STATUS_GAUGES } from './gauges';
import { readStatus } from './read';

const digest = (token: string): Buffer => Buffer.from(hashToken(token));

/** Prometheus metrics at /metrics. They are off until METRICS_TOKEN is set. */
export async function metricsRoutes(api: Api, context: Context, cache: ReplyCache): Promise<void> {
  const token = context.config.settings.METRICS_TOKEN;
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
  const gauges = Object.entries(STATUS_GAUGES).map(([name, { help, label, read }]) => ({
    read,
    gauge: new Gauge({ name, help, labelNames: label ? [label] : [], registers }),
  }));

  api.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (!timingSafeEqual(digest(bearerToken(request) ?? ''), digest(token))) {
      throw new Refusal('sign_in_required', 'Send METRICS_TOKEN as a bearer token');
    }
    const status = await readStatus(context);
    for (const { gauge, read } of gauges) {
      const values = read(status);
      if (typeof values === 'number') gauge.set(values);
      else for (const [label, value] of Object.entries(values)) gauge.labels(label).set(value);
    }
    sockets.set(api.websocketServer.clients.size);
    cached.reset();
    cached.inc(cache.hits);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
