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
