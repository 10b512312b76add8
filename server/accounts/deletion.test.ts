import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { sendChat } from '../chat/send';
import { countComments } from '../comments/posts';
import { inTransaction, rowsOf } from '../db/database';
import { heldSanctions, pendingUnlinks, users } from '../db/schema/accounts';
import { chatMessages } from '../db/schema/chat';
import { comments } from '../db/schema/comments';
import { storeMatch } from '../matches/testing/matches';
import { eventually, httpClient } from '../testing/client';
import { POSTGRES_URL } from '../testing/database';
import { storePoll } from '../testing/polls';
import { startTestServer } from '../testing/server';
import { setSuspension } from './sanctions';
import { forgetExpired } from './start';
import { KAKAO } from './testing/provider-rules';
import { startProviders } from './testing/providers';
import { sendDueUnlinks } from './unlinks';

const MINUTE_MS = 60_000;
let providers, server, db;
before(async () => {
  providers = await startProviders();
  server = await startTestServer({ mode: 'live', settings: providers.settings });
  db = server.context.db;
});
after(() => Promise.all([server.stop(), providers.stop()]));
beforeEach(() => db.delete(pendingUnlinks));

async function join(provider, subject, more = {}) {
  const member = await providers.signIn(server, provider, subject, more);
  const nickname = `팬${provider[0]}${subject.slice(0, 5)}`;
  await member.put('/me', { nickname, teamId: 'liverpool' });
  return { ...member, nickname, userId: member.profile.userId };
}

/** The tables in which any row holds any of these texts. */
async function tablesHolding(...traces) {
  const tables = await rowsOf(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  const holding = [];
  for (const { tablename } of tables) {
    const rows = JSON.stringify(await rowsOf(db, sql`table ${sql.identifier(tablename)}`));
    if (traces.some((trace) => rows.includes(trace))) holding.push(tablename);
  }
  return holding.sort();
}

async function waitingOnLocks(tx) {
  await tx.execute(sql`select pg_stat_clear_snapshot()`);
  const waiting = sql`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return (await rowsOf(tx, waiting)).length;
}

const commentOn = async (member, targetType, targetId, body = '좋은 소식') =>
  (await member.post('/comments', { targetType, targetId, body })).body;

test('a deletion lowers every count, and leaves no row that identifies the member', async () => {
  const leaver = await join('kakao', '4815162342');
  const stayer = await server.member();
  const item = await server.storeItem({ people: ['Bukayo Saka'] });
  const pollId = await storePoll(server.context);
  const match = await storeMatch(server.context);
  const optionId = (await server.guest.get(`/polls/${pollId}`)).body.options[0].id;

  const theirs = await commentOn(stayer, 'news', item.id);
  const own = await commentOn(leaver, 'news', item.id, '떠날 사람의 말');
  await commentOn(leaver, 'poll', pollId, '떠날 사람의 말');
  await leaver.delete(`/comments/${(await commentOn(leaver, 'news', item.id)).id}`);
  for (const [member, other, comment] of [
    [leaver, stayer, theirs],
    [stayer, leaver, own],
  ]) {
    await member.post(`/polls/${pollId}/vote`, { optionId });
    await member.post('/reactions', { newsItemId: item.id, kind: 'fire', active: true });
    await member.post('/reports', { commentId: comment.id, reason: 'abuse' });
    await member.put('/blocks', { blockedId: other.userId });
  }
  const { userId, nickname } = leaver;
  const now = server.context.clock();
  await db
    .insert(chatMessages)
    .values({ matchId: match.id, authorId: userId, body: '골', sentAt: now });
  const optIn = { myTeamNews: true, matchStart: true };
  await leaver.put('/devices', { token: 'device-of-leaver', platform: 'ios', optIn });
  const traces = [userId, nickname, '4815162342', '떠날 사람의 말', 'device-of-leaver'];
  assert.deepEqual(await tablesHolding(...traces), [
    ...['blocks', 'chat_messages', 'comments', 'device_tokens', 'rate_limits'],
    ...['reactions', 'reports', 'sessions', 'users', 'votes'],
  ]);
  const socket = await server.socket();
  await socket.subscribe({ pollId });

  assert.deepEqual((await leaver.delete('/me')).body, { unlinkByHand: false });

  assert.equal((await socket.next('poll.tally')).options[0].votes, 1);
  socket.close();
  const news = (await server.guest.get(`/news/${item.id}`)).body;
  assert.deepEqual([news.commentCount, news.reactionCounts.fire], [1, 1]);
  assert.equal((await leaver.get('/me')).status, 401);
  assert.equal(await db.$count(chatMessages), 1, 'the chat message stays, with no author');
  assert.deepEqual(await tablesHolding(...traces), ['pending_unlinks']);
  await sendDueUnlinks(server.context);
  assert.deepEqual(await tablesHolding(...traces), []);
  assert.equal(await db.$count(heldSanctions), 0);
  assert.ok(!traces.some((trace) => server.logLines.join().includes(trace)));
  assert.equal(providers.kakaoLinks.has('4815162342'), false);
});

test('comments that race with a deletion leave nothing behind', async () => {
  const leaver = await join('google', '5001');
  const { id } = await server.storeItem();
  const post = () => leaver.post('/comments', { targetType: 'news', targetId: id, body: '잠깐' });
  const replies = await Promise.all([
    ...[post(), post(), leaver.delete('/me')],
    ...[post(), leaver.delete('/me'), post()],
  ]);
  assert.ok(replies.every(({ status }) => status === 200 || status === 401));
  assert.equal((await server.guest.get(`/news/${id}`)).body.commentCount, 0);
  assert.deepEqual(await tablesHolding(leaver.userId), []);
});

test('whatever a member writes during their deletion is a 401, and leaves nothing', async () => {
  const [item, pollId, other] = [
    await server.storeItem(),
    await storePoll(server.context),
    await server.member(),
  ];
  const { id: matchId } = await storeMatch(server.context);
  const firstOption = async () => (await server.guest.get(`/polls/${pollId}`)).body.options[0];
  const optionId = (await firstOption()).id;
  const { id: commentId } = await commentOn(other, 'poll', pollId);
  const optIn = { myTeamNews: true, matchStart: true };

  // Each call is made as the deletion, which holds the member's row, is about to commit.
  const leaver = await server.member();
  const viewer = { ...leaver, teamId: null, suspended: false };
  const writes = () => [
    leaver.post('/comments', { targetType: 'news', targetId: item.id, body: '잠깐' }),
    leaver.post(`/polls/${pollId}/vote`, { optionId }),
    leaver.put('/devices', { token: 'racing-device', platform: 'web', optIn }),
    leaver.post('/reactions', { newsItemId: item.id, kind: 'like', active: true }),
    leaver.post('/reports', { commentId, reason: 'abuse' }),
    leaver.put('/blocks', { blockedId: other.userId }),
    leaver.put('/me', { teamId: 'chelsea' }),
    sendChat(server.context, viewer, { matchId, body: '잠깐' }).catch(({ code }) => ({
      body: { code },
    })),
  ];
  let racing;
  await inTransaction(db, async (tx) => {
    await tx.delete(users).where(eq(users.id, leaver.userId));
    racing = writes();
    // The embedded database has one connection, so there the calls simply come after.
    if (POSTGRES_URL) await eventually(async () => (await waitingOnLocks(tx)) === racing.length);
  });
  const codes = (await Promise.all(racing)).map(({ body }) => body.code);
  assert.deepEqual(codes, Array(racing.length).fill('sign_in_required'));
  assert.deepEqual([(await firstOption()).votes, await tablesHolding(leaver.userId)], [0, []]);
});

test('a long history goes in short steps, between which readers are served', async () => {
  const [leaver, items] = [await server.member(), []];
  for (let count = 0; count < 3; count += 1) items.push((await server.storeItem()).id);
  const written = {
    targetType: 'news',
    authorId: leaver.userId,
    body: '골',
    createdAt: new Date(),
  };
  await inTransaction(db, async (tx) => {
    const rows = items.flatMap((targetId) => Array(60).fill({ ...written, targetId }));
    await tx.insert(comments).values(rows);
    await countComments(tx, rows, 1);
  });
  const left = [];
  const stopHearing = server.context.events.on('changed', () =>
    left.push(db.$count(comments, eq(comments.authorId, leaver.userId)).then(Number)),
  );
  await leaver.delete('/me');
  stopHearing();
  assert.ok((await Promise.all(left)).some((count) => count > 0 && count < 180));
  for (const id of items)
    assert.equal((await server.guest.get(`/news/${id}`)).body.commentCount, 0);
});

test("Kakao's notice of a withdrawal deletes the account, if it carries the admin key", async () => {
  const notify = (key, method, form) =>
    fetch(`${server.url}/auth/kakao/withdrawal${method === 'GET' ? `?${form}` : ''}`, {
      method,
      headers: { authorization: `KakaoAK ${key}` },
      body: method === 'POST' ? form : undefined,
    }).then(({ status }) => status);

  for (const [method, subject] of [
    ['GET', '7001'],
    ['POST', '7002'],
  ]) {
    const member = await join('kakao', subject);
    const form = new URLSearchParams({ app_id: '1', user_id: subject });
    assert.equal(await notify('guess', method, form), 401);
    assert.equal((await member.get('/me')).status, 200);
    assert.equal(await notify(KAKAO.adminKey, method, form), 200);
    assert.equal((await member.get('/me')).status, 401);
    assert.equal(await notify(KAKAO.adminKey, method, form), 200, 'a stranger is a 200 too');
  }
  assert.equal(await db.$count(pendingUnlinks), 0);
});

test("Apple's notice deletes the account only if it is signed, a withdrawal, and not old", async () => {
  const member = await join('apple', '8001');
  const now = Math.floor(server.context.clock().getTime() / 1000);
  const notify = async (type, claims = {}, signer = 'apple') => {
    const events = JSON.stringify({ type, sub: '8001' });
    const payload = await providers.sign(signer, { events, iat: now, ...claims });
    const { status } = await httpClient(server.url).post('/auth/apple/withdrawal', { payload });
    return [status, (await member.get('/me')).status];
  };
  const posing = { iss: 'https://appleid.apple.com', aud: providers.settings.APPLE_AUDIENCES };

  assert.deepEqual(await notify('consent-revoked', posing, 'google'), [401, 200]);
  assert.deepEqual(await notify('consent-revoked', { aud: 'another.app' }), [401, 200]);
  assert.deepEqual(await notify('email-disabled'), [200, 200]);
  assert.deepEqual(await notify('consent-revoked', { iat: now - 600 }), [200, 200]);
  assert.deepEqual(await notify('account-deleted', { exp: undefined }), [200, 401]);
});

test('deleting the account does not lift a suspension, and its hash goes when it ends', async () => {
  const offender = await join('google', '9000000001');
  const until = new Date(server.context.clock().getTime() + 10 * MINUTE_MS);
  await setSuspension(db, offender.userId, until);
  assert.equal((await offender.delete('/me')).status, 200);
  assert.deepEqual(await tablesHolding('9000000001', offender.userId), []);

  const returned = await join('google', '9000000001');
  const { id } = await server.storeItem();
  assert.equal((await returned.get('/me')).body.suspendedUntil, until.toISOString());
  assert.equal((await commentOn(returned, 'news', id)).code, 'suspended');
  assert.equal((await providers.signIn(server, 'google', '9000000002')).profile.status, 'active');

  await returned.delete('/me');
  await forgetExpired(server.context);
  assert.equal(await db.$count(heldSanctions), 1);
  server.advance(11 * MINUTE_MS);
  await forgetExpired(server.context);
  assert.equal(await db.$count(heldSanctions), 0);
  assert.equal((await providers.signIn(server, 'google', '9000000001')).profile.status, 'active');
});
