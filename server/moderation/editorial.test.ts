import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer, type TestServer } from '../testing/server';
import { newModerator } from './testing/moderator';

const POLL = {
  question: '이번 주 최고의 선수는?',
  options: ['홍길동', '성춘향'],
  opensAt: '2027-01-06T13:00:00+09:00',
  closesAt: '2027-01-07T13:00:00+09:00',
};

let server: TestServer;
let moderator;
before(async () => {
  server = await startTestServer({ frozenAt: '2027-01-06T03:00:00Z' });
  moderator = await newModerator(server);
});
after(() => server.stop());

test('a poll that breaks a rule is refused with the field at fault', async () => {
  for (const [change, code, field] of [
    [{ question: ' \u200b ' }, 'field_empty', 'question'],
    [{ question: '가'.repeat(101) }, 'field_too_long', 'question'],
    [{ options: ['예', '아니오', ''] }, 'field_empty', 'options.2'],
    [{ options: ['Yes', ' yes '] }, 'option_repeated', 'options.1'],
    [{ closesAt: POLL.opensAt }, 'closes_before_opening', 'closesAt'],
    [
      { opensAt: '2027-01-01T00:00:00Z', closesAt: '2027-01-02T00:00:00Z' },
      'closes_in_the_past',
      'closesAt',
    ],
    [{ opensAt: '2026-01-06T13:00:00+09:00' }, 'opens_in_the_past', 'opensAt'],
    [{ options: ['하나'] }, 'bad_request'],
    [{ options: [...'가나다라마'] }, 'bad_request'],
    [{ opensAt: '2027-01-06T13:00:00' }, 'bad_request'],
    [{ closesAt: '9999-01-01T00:00:00Z' }, 'bad_request'],
  ]) {
    const { status, body } = await moderator.post('/polls', { ...POLL, ...change });
    assert.deepEqual([status, body.code, body.field], [400, code, field]);
  }
  assert.deepEqual((await moderator.get('/polls')).body.items, []);
});

test('a scheduled poll is unseen and removable until it opens', async () => {
  const kept = (await moderator.post('/polls', POLL)).body.id;
  const dropped = (await moderator.post('/polls', POLL)).body.id;
  assert.equal((await moderator.delete(`/polls/${dropped}`)).status, 204);
  const [{ id, status, opensAt }, ...others] = (await moderator.get('/polls')).body.items;
  assert.deepEqual(
    [id, status, opensAt, others],
    [kept, 'scheduled', '2027-01-06T04:00:00.000Z', []],
  );
  assert.equal((await server.guest.get(`/polls/${kept}`)).status, 404);

  server.advance(3_600_000);
  const { options } = (await server.guest.get(`/polls/${kept}`)).body;
  assert.deepEqual(
    options.map(({ label }) => label),
    POLL.options,
  );
  assert.equal((await moderator.delete(`/polls/${kept}`)).status, 409);
});

test('a notice reaches readers with its line breaks, until it is removed', async () => {
  const notice = { title: '점검 안내', body: '새벽 3시\n약 10분' };
  assert.equal((await moderator.post('/notices', { ...notice, body: ' ' })).body.field, 'body');
  const { id } = (await moderator.post('/notices', notice)).body;
  const [{ title, body }] = (await server.guest.get('/notices')).body.items;
  assert.deepEqual({ title, body }, notice);

  await moderator.delete(`/notices/${id}`);
  assert.deepEqual((await server.guest.get('/notices')).body.items, []);
  assert.equal((await moderator.delete(`/notices/${id}`)).status, 404);
  const [{ action, detail }] = (await moderator.get('/log')).body.items;
  assert.deepEqual([action, detail], ['notice_removed', '점검 안내']);
});

test('an open poll can be closed at once, and only once', async () => {
  const { id } = (await moderator.post('/polls', POLL)).body;
  assert.equal((await moderator.post(`/polls/${id}/close`)).status, 204);
  assert.equal((await server.guest.get(`/polls/${id}`)).body.status, 'closed');
  assert.equal((await moderator.post(`/polls/${id}/close`)).status, 409);
});

test('a poll that is started from an issue follows it into a merged one', async () => {
  const report = async (clubIds) => {
    const { id } = await server.storeItem({ people: ['Ade Marsh'], clubIds });
    return (await server.guest.get(`/news/${id}`)).body.clusterId;
  };
  const pollsOf = async (cluster) =>
    (await server.guest.get(`/polls?cluster=${cluster}`)).body.items.map(({ id }) => id);
  const [older, newer] = [await report(['arsenal']), await report(['fulham'])];
  const { id } = (await moderator.post('/polls', { ...POLL, clusterId: newer })).body;
  assert.deepEqual([await pollsOf(older), await pollsOf(newer)], [[], [id]]);

  assert.deepEqual(await pollsOf(await report(['arsenal', 'fulham'])), [id]);
  assert.equal((await moderator.post('/polls', { ...POLL, clusterId: 'none' })).status, 404);
});

test('a rate in won is read as typed, and lapses after 30 days', async () => {
  const rates = async () =>
    (await server.guest.get('/won-rates')).body.items.map(({ currency, won }) => [currency, won]);
  for (const won of ['', '185', '18500', '1.850,5', '천팔백']) {
    const { body } = await moderator.put('/won-rates', { currency: 'GBP', won });
    assert.deepEqual([body.code, body.field], ['not_a_rate', 'won'], won);
  }
  assert.deepEqual(await rates(), []);
  await moderator.put('/won-rates', { currency: 'GBP', won: ' 1,850.5원' });
  server.advance(30 * 24 * 3_600_000);
  assert.deepEqual(await rates(), [['GBP', 1850.5]]);
  server.advance(1000);
  assert.deepEqual(await rates(), []);
});
