import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/accounts';
import { chatMessages } from '../db/schema/chat';
import { storeMatch } from '../matches/testing/matches';
import { eventually } from '../testing/client';
import { startTestServer } from '../testing/server';
import { removeOldChat } from './history';

const HOUR = 3_600_000;
const server = await startTestServer({ frozenAt: '2027-01-09T15:30:00Z' });
const { context } = server;
after(() => server.stop());

/** Sends on a connection of its own, and gives `sent` or the refusal's code. */
async function say(member, match, body, draftId?) {
  const socket = await server.socket(member?.token);
  socket.send({ type: 'chat.send', matchId: match.id, body, ref: 'mine', draftId });
  const reply = await eventually(() => socket.heard.find(({ ref }) => ref === 'mine'));
  socket.close();
  return reply.code ?? 'sent';
}

const history = async (match, reader = server.guest) =>
  (await reader.get(`/matches/${match.id}/chat`)).body.items;

test('a message reaches a guest who is listening, and the history', async () => {
  const [match, member] = [await storeMatch(context), await server.member()];
  const guest = await server.socket();
  await guest.subscribe({ matchId: match.id });
  assert.equal(await say(member, match, ' <b>골!</b>\n최고 '), 'sent');
  const { type, ...heard } = await guest.next('chat.message');
  assert.deepEqual([heard.body, heard.nickname], ['<b>골!</b> 최고', member.nickname]);
  assert.deepEqual(await history(match), [heard]);
});

test('a member has one message per 3 seconds, across connections and matches', async () => {
  const [first, second] = [await storeMatch(context), await storeMatch(context)];
  const member = await server.member();
  const replies = await Promise.all([first, second, first].map((at) => say(member, at, '와')));
  assert.deepEqual(replies.sort(), ['chat_rate', 'chat_rate', 'sent']);
  server.advance(2999);
  assert.equal(await say(member, first, '아직'), 'chat_rate');
  server.advance(1);
  assert.equal(await say(member, first, '이제'), 'sent');
});

test('a draft sent again is stored and heard once', async () => {
  const [match, member] = [await storeMatch(context), await server.member()];
  const heard = [];
  const stopHearing = context.events.on('chat.message', ({ body }) => heard.push(body));
  assert.equal(await say(member, match, '골', 'draft-1'), 'sent');
  assert.equal(await say(member, match, '골', 'draft-1'), 'sent');
  assert.equal(await say(member, match, '또', 'draft-2'), 'chat_rate');
  stopHearing();
  assert.deepEqual([heard, (await history(match)).length], [['골'], 1]);
});

test('guests, suspended members and bad text are refused, and cost no wait', async () => {
  const [match, member] = [await storeMatch(context), await server.member()];
  const suspended = await server.member();
  await context.db
    .update(users)
    .set({ suspendedUntil: new Date('2030-01-01') })
    .where(eq(users.id, suspended.userId));
  assert.equal(await say(null, match, '안녕'), 'sign_in_required');
  assert.equal(await say(suspended, match, '안녕'), 'suspended');
  assert.equal(await say(member, match, '  '), 'body_empty');
  assert.equal(await say(member, match, '가'.repeat(201)), 'body_too_long');
  assert.equal(await say(member, match, '010-1234-5678로 연락'), 'personal_data');
  assert.equal(await say(member, match, '심판 병신'), 'abusive_text');
  assert.equal(await say(member, { id: 'none' }, '안녕'), 'not_found');
  assert.equal(await say(member, match, '👨‍👩‍👧‍👦'.repeat(200)), 'sent');
});

test('chat is open only while live, and is kept 24 hours after the whistle', async () => {
  const [match, member] = [await storeMatch(context, { played: -10 }), await server.member()];
  assert.equal(await say(member, match, '곧 시작'), 'chat_closed');
  await match.playTo(1);
  assert.equal(await say(member, match, '시작'), 'sent');
  server.advance(2 * HOUR);
  await match.finish();
  assert.equal(await say(member, match, '끝'), 'chat_closed');

  server.advance(24 * HOUR - 1);
  await match.finish();
  await removeOldChat(context);
  assert.equal((await history(match)).length, 1);
  server.advance(1);
  assert.deepEqual(await history(match), []);
  await removeOldChat(context);
  assert.equal(await context.db.$count(chatMessages, eq(chatMessages.matchId, match.id)), 0);
});

test('chat closes by itself when the source never ends the match', async () => {
  const [match, member] = [await storeMatch(context), await server.member()];
  server.advance(4 * HOUR);
  assert.equal(await say(member, match, '아직 하나요'), 'chat_closed');
});

test('a block hides messages from the blocker alone, and a deletion leaves them unsigned', async () => {
  const match = await storeMatch(context);
  const [author, blocker] = [await server.member(), await server.member()];
  await say(author, match, '심판 뭐해');
  await blocker.put('/blocks', { blockedId: author.userId });
  assert.deepEqual(await history(match, blocker), []);
  assert.equal((await history(match)).length, 1);

  await author.delete('/me');
  const [{ body, authorId, nickname, teamId }] = await history(match, blocker);
  assert.deepEqual([body, authorId, nickname, teamId], ['심판 뭐해', null, 'deleted user', null]);
});

test('history pages through messages that share one time, each once', async () => {
  const { id: matchId } = await storeMatch(context);
  const bodies = Array.from({ length: 150 }, (_, index) => String(index));
  const sentAt = context.clock();
  await context.db.insert(chatMessages).values(bodies.map((body) => ({ matchId, body, sentAt })));
  const first = (await server.guest.get(`/matches/${matchId}/chat`)).body;
  const rest = (await server.guest.get(`/matches/${matchId}/chat?cursor=${first.nextCursor}`)).body;
  assert.deepEqual([...first.items, ...rest.items].map(({ body }) => body).reverse(), bodies);
  assert.equal(rest.nextCursor, null);
});
