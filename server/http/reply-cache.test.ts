import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { Pool } from 'undici';
import { startTestServer } from '../testing/server';

const server = await startTestServer();
after(() => server.stop());

const titles = async () => (await server.guest.get('/news')).body.items.map((item) => item.titleKo);

/** Requests that the server has taken and whose bodies never come. */
async function crowd(t) {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const waiting = Array.from({ length: 25 }, () =>
    request(`${server.url}/reactions`, { method: 'POST', headers }).on('error', () => undefined),
  );
  t.after(() => waiting.forEach((each) => each.destroy()));
  await Promise.all(waiting.map((each) => once(each, 'continue')));
}

/** Keeps every reader from the news until the returned function is called. */
function blockNews(): Promise<() => void> {
  return new Promise((blocked) => {
    void server.context.db.transaction(async (tx) => {
      await tx.execute('lock table news_items');
      await tx.execute("update news_items set title_ko = '고친 제목'");
      await new Promise((release) => blocked(release));
    });
  });
}

test('a change is served at once', async () => {
  assert.deepEqual(await titles(), []);
  await server.storeItem({ titleKo: '처음 제목' });
  assert.deepEqual(await titles(), ['처음 제목']);
});

test('5,000 apps that read a changed item again cost the database a few queries', async (t) => {
  const [{ id }] = (await server.guest.get('/news')).body.items;
  const apps = new Pool(server.url, { connections: 100 });
  const queries = t.mock.method(server.context.db.$client, 'query');
  server.context.events.emit('changed', ['news', `item:${id}`]);
  const statuses = await Promise.all(
    Array.from({ length: 5000 }, async () => {
      const { statusCode, body } = await apps.request({
        method: 'GET',
        path: `/news/copies?ids=${id}`,
      });
      await body.dump();
      return statusCode;
    }),
  );
  await apps.close();
  assert.deepEqual([...new Set(statuses)], [200]);
  const count = queries.mock.callCount();
  assert.ok(count > 0 && count < 100, `${count} queries`);
});

test('in a crowd readers never wait, and hear of a change once it is served', async (t) => {
  const socket = await server.socket();
  await crowd(t);
  const release = await Promise.resolve(titles()).then(blockNews);
  await titles();
  server.context.events.emit('changed', ['news']);
  assert.deepEqual(await titles(), ['처음 제목']);

  release();
  await socket.next('changed');
  assert.deepEqual(await titles(), ['고친 제목']);
});
