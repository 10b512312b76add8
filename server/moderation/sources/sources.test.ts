import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { SourceState } from '@/contract/schemas/sources';
import { sourcePosts, sources } from '@/server/db/schema/ingest';
import { registerSources } from '@/server/ingest/collect/source-table';
import { rss, startPublisher } from '@/server/ingest/testing/publisher';
import { startTestServer } from '@/server/testing/server';
import { newModerator } from '../testing/moderator';

// No collector runs here, so no address is called but the publisher's on loopback.
const server = await startTestServer({ frozenAt: '2026-10-01T12:00:00Z' });
const [site, moderator] = [await startPublisher(), await newModerator(server)];
const { context } = server;
after(() => Promise.all([server.stop(), site.close()]));

const listed = site.source('/feed?key=s3cret', { name: 'Listed' });
await registerSources(context, [listed]);

async function stateOf(name: string): Promise<SourceState> {
  const { items } = (await moderator.get('/sources')).body;
  return items.find((source: SourceState) => source.name === name);
}

test('a key in an address shows nowhere, and the id that is shown works', async () => {
  await context.db.update(sources).set({ nextPollAt: null });
  const source = await stateOf('Listed');
  assert.doesNotMatch(JSON.stringify(source), /s3cret/);
  assert.equal(source.address, `${site.url}/feed`);
  assert.equal((await moderator.post('/sources/poll', { id: source.id })).status, 204);
  assert.equal((await stateOf('Listed')).nextPollAt, '2026-10-01T12:00:00.000Z');
  assert.equal((await moderator.post('/sources/poll', { id: source.address })).status, 404);
});

test('a trial shows what each post would become, or why none can be read, and stores nothing', async () => {
  const { id } = await stateOf('Listed');
  const titles = [
    'Arsenal make £30m bid for Lille midfielder Ivo Brandt',
    'Why Arsenal supporters are worried about ticket prices',
    'Fulham sign defender Ashley Brandtner',
    'County cricket: rain stops play',
  ];
  site.serve('/feed', rss(titles.map((title, n) => ({ title, link: `https://a.example/${n}` }))));
  const { postCount, posts } = (await moderator.post('/sources/try', { id })).body;
  assert.deepEqual(
    [postCount, posts.map(({ outcome }: { outcome: string }) => outcome), posts[0].poster],
    [4, ['published', 'pending', 'held', 'skipped'], 'Listed'],
  );
  assert.match(posts[0].titleKo, /3,000만 파운드/);
  assert.equal(await context.db.$count(sourcePosts), 0);

  site.serve('/feed', '<html></html>');
  const { error } = (await moderator.post('/sources/try', { id })).body;
  assert.equal(error, 'it is a web page, not a feed');
});

test('the console cannot allow a private address, even on a host that the list allows', async () => {
  const { port } = new URL(site.url);
  const asked = site.requests.length;
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
    for (const path of ['/sources', '/sources/try']) {
      const draft = { name: 'Inside', address: `http://${host}:${port}/feed`, private: true };
      const { status, body } = await moderator.post(path, draft);
      assert.deepEqual([status, body.code, body.field], [400, 'private_address', 'address']);
    }
  }
  assert.equal(site.requests.length, asked);
});

test('a fault in a new source is named with its field', async () => {
  const draft = { name: 'Paper', address: 'https://paper.example/rss' };
  assert.equal((await moderator.post('/sources', draft)).status, 204);
  for (const [change, code, field] of [
    [{ name: ' ' }, 'field_empty', 'name'],
    [{ address: 'paper.example/rss' }, 'not_a_link', 'address'],
    [{ address: 'https://me:pass@paper.example/' }, 'not_a_link', 'address'],
    [{ timeZone: 'BST' }, 'not_a_time_zone', 'timeZone'],
    [{ address: 'https://PAPER.example/rss' }, 'source_taken', 'address'],
  ] as const) {
    const { body } = await moderator.post('/sources', { ...draft, ...change });
    assert.deepEqual([body.code, body.field], [code, field]);
  }
});

test('any source can be paused, only an added one removed, and each step is logged', async () => {
  await moderator.post('/sources', { name: 'Ana Reyes', address: 'https://t.me/AnaReyesTG' });
  const [added, fromList] = [await stateOf('Ana Reyes'), await stateOf('Listed')];
  assert.deepEqual([added.address, added.added], ['https://t.me/s/anareyestg', true]);

  await moderator.post('/sources/pause', { id: fromList.id, paused: true });
  assert.equal((await stateOf('Listed')).paused, true);
  assert.equal((await moderator.post('/sources/poll', { id: fromList.id })).status, 409);
  await moderator.post('/sources/pause', { id: fromList.id, paused: false });
  assert.equal((await moderator.post('/sources/remove', { id: fromList.id })).status, 409);
  await moderator.post('/sources/remove', { id: added.id });
  assert.equal(await stateOf('Ana Reyes'), undefined);

  const log: { action: string }[] = (await moderator.get('/log')).body.items;
  assert.deepEqual(
    log
      .slice(0, 4)
      .map(({ action }) => action)
      .sort(),
    ['source_added', 'source_paused', 'source_removed', 'source_resumed'],
  );
});

test('no source is added past the limit', async () => {
  const full = Array.from({ length: 999 }, (_, n) => site.source(`/${n}`));
  await registerSources(context, full);
  const { body } = await moderator.post('/sources', {
    name: 'More',
    address: 'https://b.example/',
  });
  assert.deepEqual([body.code, await context.db.$count(sources)], ['too_many_sources', 1000]);
});
