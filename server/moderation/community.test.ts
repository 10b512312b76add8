import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { reports } from '../db/schema/comments';
import { newsItems } from '../db/schema/news';
import { everyRow } from '../testing/rows';
import { startTestServer, type TestServer } from '../testing/server';
import { perform } from './action-log';
import { suspend } from './members';
import { newModerator } from './testing/moderator';

const DAY_MS = 24 * 3_600_000;

let server: TestServer;
let moderator, author, targetId;
beforeEach(async () => {
  server = await startTestServer({ frozenAt: '2027-01-06T03:00:00Z' });
  moderator = await newModerator(server);
  author = await server.member('시비꾼');
  targetId = (await server.storeItem()).id;
});
afterEach(() => server.stop());

const post = (body = '너희 팀은 끝났다') =>
  author.post('/comments', { targetType: 'news', targetId, body });
const listed = async (path) => (await moderator.get(path)).body.items;
const states = async () => (await server.context.db.select().from(reports)).map((r) => r.state);

async function report(commentId, times, fields = {}) {
  for (let count = 0; count < times; count += 1) {
    await (await server.member()).post('/reports', { commentId, reason: 'abuse', ...fields });
  }
}

async function reportedComment(times) {
  const { id } = (await post()).body;
  await report(id, times);
  return id;
}

async function assertShown(count) {
  const thread = await server.guest.get(`/comments?targetType=news&targetId=${targetId}`);
  const [item] = await server.context.db.select().from(newsItems).where(eq(newsItems.id, targetId));
  assert.deepEqual([thread.body.items.length, item.commentCount], [count, count]);
}

test('reports are grouped by comment and reason, and name no reporter', async () => {
  await post('신고 없는 댓글');
  const id = await reportedComment(2);
  await report(id, 1, { reason: 'other', note: '암표 판매' });
  const [only, ...rest] = await listed('/reports');
  assert.deepEqual([only.id, only.author.nickname, rest], [id, '시비꾼', []]);
  assert.deepEqual(only.openReports, [
    { reason: 'abuse', count: 2, notes: [] },
    { reason: 'other', count: 1, notes: ['암표 판매'] },
  ]);
});

test('upholding hides the comment, and a second verdict is refused', async () => {
  const id = await reportedComment(2);
  assert.equal((await moderator.post(`/comments/${id}/uphold`)).status, 204);
  assert.equal((await moderator.post(`/comments/${id}/dismiss`)).body.code, 'conflict');
  await assertShown(0);
  assert.deepEqual(await states(), ['upheld', 'upheld']);
  assert.deepEqual(await listed('/reports'), []);
  assert.deepEqual(
    (await listed('/log')).map(({ moderator, action, nickname }) => [moderator, action, nickname]),
    [
      ['minji', 'reports_upheld', '시비꾼'],
      [null, 'moderator_added', null],
    ],
  );
});

test('dismissing restores a comment that five reports hid', async () => {
  const id = await reportedComment(5);
  await assertShown(0);
  await moderator.post(`/comments/${id}/dismiss`);
  await assertShown(1);
  assert.deepEqual(await states(), Array(5).fill('dismissed'));
});

test('dismissing leaves hidden what a moderator hid; restoring shows it', async () => {
  const id = await reportedComment(1);
  await moderator.post(`/comments/${id}/hide`);
  await moderator.post(`/comments/${id}/dismiss`);
  await assertShown(0);
  assert.equal((await listed('/comments?status=hidden_by_mod'))[0].id, id);

  await report(id, 4);
  await moderator.post(`/comments/${id}/restore`);
  await report(id, 1);
  await assertShown(1);
});

test('a reported comment that its author deleted can be read until the verdict', async () => {
  const id = await reportedComment(1);
  await author.delete(`/comments/${id}`);
  assert.equal((await listed('/reports'))[0].body, '너희 팀은 끝났다');
  assert.equal((await moderator.post(`/comments/${id}/restore`)).status, 409);
  await moderator.post(`/comments/${id}/dismiss`);
  await assertShown(0);
  assert.doesNotMatch(JSON.stringify(await everyRow(server.context.db)), /너희 팀은/);
});

test('a suspension ends with its term, or when the member is reinstated', async () => {
  const path = `/members/${author.userId}/suspension`;
  await moderator.put(path, { days: 7 });
  assert.equal((await post()).status, 403);
  const [{ suspendedUntil }] = await listed('/members?status=suspended');
  assert.equal(suspendedUntil, '2027-01-13T03:00:00.000Z');
  await moderator.delete(path);
  assert.equal((await post()).status, 200);

  await moderator.put(path, { days: 1 });
  server.advance(DAY_MS - 1);
  assert.equal((await post()).status, 403);
  server.advance(1);
  assert.equal((await post()).status, 200);
});

test('a bad term, member or comment is refused, and nothing is logged', async () => {
  for (const days of [0, -1, 1.5, 3651, '7']) {
    const reply = await moderator.put(`/members/${author.userId}/suspension`, { days });
    assert.equal(reply.status, 400);
  }
  assert.equal((await moderator.put('/members/nobody/suspension', { days: 1 })).status, 404);
  assert.equal((await moderator.post('/comments/nothing/hide')).status, 404);
  assert.equal((await moderator.get('/log?cursor=%27')).body.code, 'bad_cursor');
  assert.equal((await listed('/log')).length, 1);
});

test('an action that cannot be logged does not happen, and tells nobody', async () => {
  let told = 0;
  server.context.events.on('changed', () => (told += 1));
  const unloggable = async (context) => {
    context.events.emit('changed', ['news']);
    return { ...(await suspend(author.userId, 7)(context)), commentId: 'no-such-comment' };
  };
  await assert.rejects(perform(server.context, 'minji', unloggable));
  assert.deepEqual([told, (await post()).status], [0, 200]);
});

test('members are found by any part of the nickname, taken literally, a page at a time', async () => {
  await (await server.member()).put('/me', { nickname: 'Sonny 100%' });
  for (let count = 0; count < 20; count += 1) await server.member();
  const find = async (q) =>
    (await listed(`/members?q=${encodeURIComponent(q)}`)).map(({ nickname }) => nickname);
  assert.deepEqual(await find('sONNY1'), ['Sonny 100%']);
  assert.deepEqual(await find('%'), ['Sonny 100%']);
  assert.deepEqual(await find('비꾼'), ['시비꾼']);

  const { items, nextCursor } = (await moderator.get('/members')).body;
  const rest = await listed(`/members?cursor=${nextCursor}`);
  assert.deepEqual([items.length, ...rest.map((m) => m.nickname)], [20, 'Sonny 100%', '시비꾼']);
});

test("the log outlives a deleted member, and keeps nothing of the member's", async () => {
  const id = await reportedComment(1);
  await moderator.post(`/comments/${id}/uphold`);
  await moderator.put(`/members/${author.userId}/suspension`, { days: 3 });
  assert.equal((await author.delete('/me')).status, 200);

  const [suspended, upheld] = await listed('/log');
  assert.deepEqual([suspended.detail, upheld.action], ['3', 'reports_upheld']);
  const rows = (await everyRow(server.context.db)).moderation_log.join();
  for (const trace of [author.userId, id, '시비꾼', '너희 팀은']) assert.ok(!rows.includes(trace));
});
