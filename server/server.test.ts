import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { systemClock } from './clock';
import { readConfig } from './config';
import { createLog } from './log';
import { startServer } from './server';
import { httpClient } from './testing/client';
import { createTestDatabase } from './testing/database';
import { startTestServer, type TestServer } from './testing/server';

const METRICS_TOKEN = 'a-long-enough-token';

let server: TestServer;
before(async () => (server = await startTestServer({ settings: { METRICS_TOKEN } })));
after(() => server.stop());

const start = (mode, settings) =>
  startServer(readConfig(mode, 'all', settings), systemClock, createLog('silent'), []);

test('a taken port and a database of the other mode each stop the start, with the cause', async (t) => {
  const { settings, remove } = await createTestDatabase();
  t.after(remove);
  const PORT = new URL(server.url).port;
  await assert.rejects(start('sample', { ...settings, PORT }), {
    message: new RegExp(`^PORT ${PORT} is already in use`),
  });
  await assert.rejects(start('live', { ...settings, PORT: '0' }), /is in sample mode/);
});

test('the root leads to the app, and health names the mode', async () => {
  assert.equal((await server.guest.get('/')).headers.get('location'), '/app/');
  assert.deepEqual((await server.guest.get('/health')).body, {
    status: 'ok',
    mode: 'sample',
    problems: [],
  });
});

test('every kind of bad request is refused as a code and a message', async () => {
  const fan = await server.member();
  const raw = (body) =>
    fetch(`${server.url}/reactions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    }).then(async (reply) => ({ status: reply.status, body: await reply.json() }));
  const replies = [
    [await server.guest.get('/nowhere'), 404, 'not_found'],
    [await server.guest.get('/news/%E0%A4%A'), 400, 'bad_request'],
    [await server.guest.get('/news?poster=%00'), 400, 'bad_request'],
    [await server.guest.get('/news?cursor=99999999999999-a'), 400, 'bad_cursor'],
    [await raw('{"kind":'), 400, 'bad_request'],
    [await raw('['.repeat(30_000) + ']'.repeat(30_000)), 400, 'bad_request'],
    [await fan.post('/reactions', { kind: 'x'.repeat(70_000) }), 413, 'too_large'],
  ];
  for (const [reply, status, code] of replies) {
    assert.deepEqual(
      [reply.status, reply.body.code, typeof reply.body.message],
      [status, code, 'string'],
    );
  }
});

test('metrics need their token, and count items and requests', async () => {
  await server.storeItem({ status: 'pending' });
  assert.equal((await server.guest.get('/metrics')).status, 401);
  const { body } = await httpClient(server.url, { authorization: `Bearer ${METRICS_TOKEN}` }).get(
    '/metrics',
  );
  assert.match(body, /news_unpublished_items\{status="pending"\} 1/);
  assert.match(
    body,
    /http_request_duration_seconds_count\{method="GET",route="\/metrics",status="401"\} 1/,
  );
});

test('a failed query answers 503, and logs neither the token nor what was asked', async (t) => {
  const fan = await server.member();
  const quiet = t.mock.method(console, 'error', () => undefined);
  await server.context.db.execute('alter table polls rename to polls_away');
  const { status } = await fan.get('/polls/private-value');
  await server.context.db.execute('alter table polls_away rename to polls');
  assert.deepEqual([status, quiet.mock.callCount()], [503, 1]);
  for (const secret of [fan.token, 'private-value'])
    assert.ok(!server.logLines.join().includes(secret));
});
