import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { sources } from '../db/schema/ingest';
import { recordModelState } from '../ingest/publish/model-state';
import { startPublisher } from '../ingest/testing/publisher';
import { newModerator } from '../moderation/testing/moderator';
import { eventually, httpClient } from '../testing/client';
import { storePoll } from '../testing/polls';
import { startTestServer } from '../testing/server';
import { alerter } from './alerts';

const HOUR = 3_600_000;
const METRICS_TOKEN = 'a-made-up-metrics-token';

const operator = await startPublisher();
const posted = [];
let hookStatus = 200;
const ALERT_URL = operator.serve('/hook', async (request, response) => {
  const alert = JSON.parse(await text(request));
  if (hookStatus === 200) posted.push(`${alert.problem} ${alert.state}`);
  response.writeHead(hookStatus).end();
});
// Noon in Korea.
const server = await startTestServer({
  mode: 'live',
  frozenAt: '2027-01-06T03:00:00Z',
  settings: {
    ALERT_URL,
    METRICS_TOKEN,
    TRANSLATOR_MODEL: '',
    TRANSLATOR_URL: `${operator.url}/v1`,
  },
});
after(() => Promise.all([server.stop(), operator.close()]));
const { db } = server.context;
const check = alerter(server.context);

async function alerts() {
  await check(new AbortController().signal);
  return posted.splice(0);
}

test('when every source is down, the console, the metrics, /health and one alert say so', async () => {
  const source = {
    name: 'Paper',
    address: operator.url,
    imagesAllowed: false,
    privateAllowed: true,
  };
  await db.insert(sources).values(['first', 'second'].map((id) => ({ id, ...source })));
  assert.deepEqual(await alerts(), []);

  await db.update(sources).set({ failures: 1 });
  assert.deepEqual([await alerts(), await alerts()], [['sources bad'], []]);
  const { body: status } = await (await newModerator(server)).get('/status');
  assert.deepEqual([status.problems, status.sources.failing], [['sources'], 2]);
  const metrics = await httpClient(server.url, { authorization: `Bearer ${METRICS_TOKEN}` }).get(
    '/metrics',
  );
  assert.match(metrics.body, /^operator_problem\{problem="sources"\} 1$/m);
  assert.match(metrics.body, /^news_sources\{state="failing"\} 2$/m);
  await eventually(async () =>
    (await server.guest.get('/health')).body.problems.includes('sources'),
  );

  await db.update(sources).set({ failures: 0 });
  assert.deepEqual(await alerts(), ['sources mended']);
});

test('silence, a missing model, an old report and no poll each turn bad in their time', async () => {
  const { id: targetId } = await server.storeItem();
  const comment = { targetType: 'news', targetId, body: '광고예요' };
  const commentId = (await (await server.member()).post('/comments', comment)).body.id;
  await (await server.member()).post('/reports', { commentId, reason: 'spam_ad' });
  await recordModelState(server.context, 'unavailable', 'It does not answer');
  const later = (hours) => (server.advance(hours * HOUR), alerts());

  assert.deepEqual(await later(0), []);
  assert.deepEqual(await later(0.5), ['model bad']);
  assert.deepEqual(await later(2), ['reports bad']);
  assert.deepEqual(await later(4), ['publishing bad', 'poll bad']);
  const opensAt = new Date('2027-01-07T09:00:00+09:00');
  await storePoll(server.context, { opensAt, closesAt: new Date(opensAt.getTime() + 24 * HOUR) });
  assert.deepEqual(await later(0), ['poll mended']);
});

test('an alert that is not taken is posted again', async () => {
  await server.storeItem();
  hookStatus = 500;
  assert.deepEqual(await alerts(), []);
  hookStatus = 200;
  assert.deepEqual(await alerts(), ['publishing mended']);
});
