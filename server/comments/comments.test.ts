import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { setSuspension } from '../accounts/sanctions';
import { inTransaction, rowsOf } from '../db/database';
import { comments } from '../db/schema/comments';
import { newsItems } from '../db/schema/news';
import { cursorAt } from '../http/paging';
import { storeMatch } from '../matches/testing/matches';
import { storePoll } from '../testing/polls';
import { startTestServer } from '../testing/server';
import { MOST_BLOCKS } from './blocks';
import { lockPost, setPostStatus } from './posts';
import { threadPageQuery } from './threads';

let server, db;
before(async () => {
  server = await startTestServer({ frozenAt: '2027-01-06T03:00:00Z' });
  db = server.context.db;
});
after(() => server.stop());

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const codes = (replies) => replies.map(({ body }) => body.code ?? 'ok').sort();
const newsThread = async (fields?) => ({
  targetType: 'news',
  targetId: (await server.storeItem(fields)).id,
});
const post = (member, thread, body = '좋은 소식') => member.post('/comments', { ...thread, body });
const read = (reader, thread) => reader.get(`/comments?${new URLSearchParams(thread)}`);
const bodies = async (reader, thread) => (await read(reader, thread)).body.items.map((c) => c.body);
const report = (member, { id }, more = {}) =>
  member.post('/reports', { commentId: id, reason: 'abuse', ...more });
const countOf = async ({ targetId }) =>
  (await db.select().from(newsItems).where(eq(newsItems.id, targetId)))[0].commentCount;

async function aComment() {
  const [author, thread] = [await server.member(), await newsThread()];
  return { author, thread, comment: (await post(author, thread)).body };
}

test('news, polls and matches each take comments, which guests can read', async () => {
  const fan = await server.member('구너', 'arsenal');
  const threads = [
    await newsThread(),
    { targetType: 'poll', targetId: await storePoll(server.context) },
    { targetType: 'match', targetId: (await storeMatch(server.context)).id },
  ];
  for (const thread of threads) {
    const { id, ...comment } = (await post(fan, thread, ' <b>가자</b> ')).body;
    assert.deepEqual(comment, {
      ...{ ...thread, body: '<b>가자</b>', status: 'visible' },
      ...{ authorId: fan.userId, nickname: '구너', teamId: 'arsenal' },
      createdAt: server.context.clock().toISOString(),
    });
    assert.deepEqual((await read(server.guest, thread)).body.items, [{ id, ...comment }]);
    assert.equal((await post(server.guest, thread)).status, 401);
  }
});

test('a target that is missing or not shown has no thread', async () => {
  const fan = await server.member();
  const opensAt = new Date(server.context.clock().getTime() + 1000);
  const unseen = [
    { targetType: 'match', targetId: (await newsThread()).targetId },
    await newsThread({ status: 'hidden' }),
    await newsThread({ status: 'pending', publishedAt: null }),
    { targetType: 'poll', targetId: await storePoll(server.context, { opensAt }) },
  ];
  for (const thread of unseen) {
    assert.deepEqual(codes([await post(fan, thread), await read(fan, thread)]), [
      'not_found',
      'not_found',
    ]);
  }
});

test('ten racing comments a minute get through, and refused ones use none of the ten', async () => {
  const [fan, thread] = [await server.member(), await newsThread()];
  const refused = await Promise.all(
    [' ', '가'.repeat(501), '010-2345-6789', '심판 개새끼'].map((body) => post(fan, thread, body)),
  );
  assert.deepEqual(codes(refused), [
    'abusive_text',
    'body_empty',
    'body_too_long',
    'personal_data',
  ]);

  const replies = await times(14, () => post(fan, thread));
  assert.deepEqual(codes(replies), [...Array(4).fill('comment_rate'), ...Array(10).fill('ok')]);
  assert.equal(await countOf(thread), 10);
  server.advance(59_000);
  assert.equal((await post(fan, thread)).status, 429);
  server.advance(1001);
  assert.equal((await post(fan, thread)).status, 200);
});

test('a comment sent again is the same comment, and uses none of the ten', async () => {
  const [fan, other, thread] = [await server.member(), await server.member(), await newsThread()];
  const send = (member, ref) => post(member, { ...thread, ref });
  const copies = await times(12, () => send(fan, 'first'));
  assert.equal(new Set(copies.map(({ body }) => body.id)).size, 1);
  assert.notEqual((await send(other, 'first')).body.id, copies[0].body.id);

  const more = await times(10, (n) => send(fan, `more ${n}`));
  assert.deepEqual(codes(more), ['comment_rate', ...Array(9).fill('ok')]);
  assert.deepEqual((await send(fan, 'first')).body, copies[0].body);
  assert.deepEqual([(await bodies(fan, thread)).length, await countOf(thread)], [11, 11]);
});

test("in a crowd's comments, one that is refused spoils no other", async () => {
  const [thread, rewriting] = [
    await newsThread(),
    await newsThread({ status: 'pending', publishedAt: new Date() }),
  ];
  const places = [thread, rewriting, { targetType: 'poll', targetId: 'none' }];
  const fans = await times(30, () => server.member());
  const replies = await Promise.all(fans.map((fan, n) => post(fan, places[n % 3], fan.nickname)));
  assert.deepEqual(
    replies.map(({ body }) => body.code ?? body.body),
    fans.map(({ nickname }, n) => (n % 3 === 2 ? 'not_found' : nickname)),
  );
  assert.deepEqual([await countOf(thread), await countOf(rewriting)], [10, 10]);
});

test("a thread's readers hear of each change, and a crowd of them costs one read", async (t) => {
  const { author, thread, comment } = await aComment();
  const shared = { ...thread, shared: 'true' };
  const socket = await server.socket();
  t.after(socket.close);
  await socket.subscribe({ newsItemId: thread.targetId });
  const readers = await times(5, () => server.member());
  await readers[0].put('/blocks', { blockedId: author.userId });

  async function expectChangeTo(count) {
    const name = `comments:news:${thread.targetId}`;
    while (!(await socket.next('changed')).names.includes(name));
    const { items, commentCount } = (await read(readers[0], shared)).body;
    assert.deepEqual([items.length, commentCount], [count, count]);
  }
  const second = (await post(author, thread)).body;
  await expectChangeTo(2);
  await post(author, thread);
  const selects = t.mock.method(db, 'select');
  await times(200, (n) => read(readers[n % 5], shared));
  assert.ok(selects.mock.callCount() < 20, `${selects.mock.callCount()} reads`);
  await expectChangeTo(3);

  await author.delete(`/comments/${second.id}`);
  await expectChangeTo(2);
  for (const reader of readers) await report(reader, comment);
  await expectChangeTo(1);
  await author.delete('/me');
  await expectChangeTo(0);
});

test('pages hold each comment once, newest first, while new ones arrive', async () => {
  const [fan, thread] = [await server.member(), await newsThread()];
  const written = Array.from({ length: 45 }, (_, n) => `${n}번`);
  const createdAt = server.context.clock();
  await db
    .insert(comments)
    .values(written.map((body) => ({ ...thread, body, authorId: fan.userId, createdAt })));

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await read(server.guest, { ...thread, cursor });
    seen.push(...body.items.map((comment) => comment.body));
    cursor = body.nextCursor;
    await post(fan, thread, '새 댓글');
  }
  assert.deepEqual(seen, written.reverse());
  assert.equal((await read(fan, { ...thread, cursor: 'x' })).body.code, 'bad_cursor');
});

test('only its author deletes a comment, and racing deletions lower the count once', async () => {
  const { author, thread, comment } = await aComment();
  await post(author, thread, '남는 댓글');
  assert.equal((await (await server.member()).delete(`/comments/${comment.id}`)).status, 403);

  const replies = await times(3, () => author.delete(`/comments/${comment.id}`));
  assert.ok(replies.every(({ status }) => status === 204));
  assert.deepEqual([await bodies(author, thread), await countOf(thread)], [['남는 댓글'], 1]);
  const [row] = await db.select().from(comments).where(eq(comments.id, comment.id));
  assert.deepEqual([row.status, row.body], ['deleted', '']);
});

test('a comment is reported once by each member, and never by its author', async () => {
  const { author, thread, comment } = await aComment();
  const reader = await server.member();
  const tooLong = await report(reader, comment, { reason: 'other', note: '가'.repeat(201) });
  assert.equal(tooLong.body.code, 'body_too_long');
  assert.equal((await report(reader, comment, { reason: 'boring' })).status, 400);

  const replies = await times(6, () =>
    report(reader, comment, { reason: 'other', note: ' 도배 ' }),
  );
  assert.deepEqual(codes(replies), [...Array(5).fill('already_reported'), 'ok']);
  const { note, state } = replies.find(({ status }) => status === 200).body;
  assert.deepEqual([note, state], ['도배', 'open']);
  assert.equal((await report(author, comment)).body.code, 'cannot_report_self');
  assert.equal((await bodies(reader, thread)).length, 1);

  await author.delete(`/comments/${comment.id}`);
  const [row] = await db.select().from(comments).where(eq(comments.id, comment.id));
  assert.equal(row.body, '좋은 소식', 'moderators can still read what was reported');
  assert.equal((await report(await server.member(), comment)).status, 404);
});

test('the count follows every change of status, and a deleted comment stays deleted', async () => {
  const { thread, comment } = await aComment();
  const counts = [];
  for (const status of [
    'hidden_by_mod',
    'hidden_by_mod',
    'visible',
    'visible',
    'deleted',
    'visible',
  ]) {
    await inTransaction(db, async (tx) =>
      setPostStatus(tx, await lockPost(tx, { kind: 'comment', id: comment.id }), status),
    );
    counts.push(await countOf(thread));
  }
  assert.deepEqual(counts, [0, 0, 1, 1, 0, 0]);
});

test('a block hides an author from the blocker alone, until it is lifted', async () => {
  const { author, thread } = await aComment();
  const reader = await server.member();
  const block = { blockedId: author.userId };
  assert.deepEqual(codes(await times(2, () => reader.put('/blocks', block))), ['ok', 'ok']);
  const listed = (await reader.get('/blocks')).body.items;
  assert.deepEqual(
    listed.map(({ nickname }) => nickname),
    [author.nickname],
  );
  assert.deepEqual(await bodies(reader, thread), []);
  assert.equal((await bodies(server.guest, thread)).length, 1);

  assert.equal((await reader.delete('/blocks', block)).status, 204);
  assert.equal((await bodies(reader, thread)).length, 1);
  assert.equal((await author.put('/blocks', block)).body.code, 'cannot_block_self');
  assert.equal((await author.put('/blocks', { blockedId: 'nobody' })).status, 404);
});

test('the block list has an end, which racing blocks do not pass', async () => {
  const reader = await server.member();
  await db.execute(sql`
    with made as (
      insert into users (id, provider, subject, nickname, created_at)
      select 'u' || n, 'kakao', n, 'u' || n, now() from generate_series(2, ${MOST_BLOCKS}::int) n
      returning id)
    insert into blocks select ${reader.userId}, id, now() from made`);
  const others = await times(3, () => server.member());
  const replies = await Promise.all(
    others.map((o) => reader.put('/blocks', { blockedId: o.userId })),
  );
  assert.deepEqual(codes(replies), ['ok', 'too_many_blocks', 'too_many_blocks']);
});

test('a suspended member reads, blocks and deletes, but cannot comment or report', async () => {
  const { author, thread, comment } = await aComment();
  const fan = await server.member();
  const own = (await post(fan, thread)).body;
  await setSuspension(db, fan.userId, new Date('2030-01-01'));
  assert.deepEqual(codes([await post(fan, thread), await report(fan, comment)]), [
    'suspended',
    'suspended',
  ]);
  assert.equal((await bodies(fan, thread)).length, 2);
  assert.equal((await fan.put('/blocks', { blockedId: author.userId })).status, 200);
  assert.equal((await fan.delete(`/comments/${own.id}`)).status, 204);
});

test('a page deep in a long thread reads a page of rows from the index, and sorts nothing', async () => {
  const { author, thread } = await aComment();
  await db.execute(sql`
    insert into comments (id, target_type, target_id, author_id, body, created_at)
    select 'c' || n, 'news', ${thread.targetId}, ${author.userId}, '골', to_timestamp(n)
    from generate_series(1, 5000) n`);
  await db.execute(sql`analyze`);
  const query = threadPageQuery(db, { ...thread, cursor: cursorAt(new Date(2_500_000), 'c2500') });
  const lines = await rowsOf(db, sql`explain analyze ${query.getSQL()}`);
  const plan = lines.map((line) => line['QUERY PLAN']).join('\n');
  assert.match(plan, /Index Scan Backward using comments_thread .*actual .* rows=21\b/);
  assert.doesNotMatch(plan, /Sort/);
});
