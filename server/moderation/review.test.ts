import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { WebSocket } from 'ws';
import { removeOldChat } from '../chat/history';
import { sendChat } from '../chat/send';
import { storeMatch } from '../matches/testing/matches';
import { eventually } from '../testing/client';
import { everyRow } from '../testing/rows';
import { startTestServer } from '../testing/server';
import { newModerator } from './testing/moderator';

const server = await startTestServer({ frozenAt: '2027-01-09T15:30:00Z' });
const { context } = server;
after(() => server.stop());
let moderator = await newModerator(server);

const itemsAt = async (client, path) => (await client.get(path)).body.items;
const inQueue = async ({ id }) =>
  (await itemsAt(moderator, '/reports')).find((one) => one.id === id);
const alertsOf = async (member) =>
  (await itemsAt(member, '/me/alerts')).map(({ cause, post }) => [cause, post?.kind, post?.body]);

const KINDS = {
  async comment(author, body) {
    const thread = { targetType: 'news', targetId: (await server.storeItem()).id };
    const { id } = (await author.post('/comments', { ...thread, body })).body;
    const listedAt = `/comments?${new URLSearchParams(thread)}`;
    return { id, named: { commentId: id }, path: `/comments/${id}`, listedAt };
  },
  async chat(author, body) {
    const match = await storeMatch(context);
    const { id } = await sendChat(context, author, { matchId: match.id, body });
    const listedAt = `/matches/${match.id}/chat`;
    return { id, named: { chatMessageId: id }, path: `/chat/${id}`, listedAt, match };
  },
};

async function aPost(kind, body = '너희 팀은 끝났다') {
  const author = await server.member();
  const post = await KINDS[kind](author, body);
  const report = (member) => member.post('/reports', { ...post.named, reason: 'abuse' });
  return {
    ...post,
    author,
    report,
    isShown: async () => (await itemsAt(server.guest, post.listedAt)).length === 1,
    rule: async (verb) => (await moderator.post(`${post.path}/${verb}`)).status,
    async reportedBy(count) {
      const reporters = await Promise.all(Array.from({ length: count }, () => server.member()));
      await Promise.all(reporters.map(report));
      return reporters;
    },
  };
}

for (const kind of Object.keys(KINDS)) {
  test(`${kind}: five reports hide it, a verdict settles it, and its author is told`, async () => {
    const post = await aPost(kind);
    const told = (cause) => [[cause, kind, '너희 팀은 끝났다']];
    assert.equal((await post.report(post.author)).body.code, 'cannot_report_self');
    const [first] = await post.reportedBy(4);
    assert.equal((await post.report(first)).body.code, 'already_reported');
    assert.deepEqual([await post.isShown(), await alertsOf(post.author)], [true, []]);

    await post.reportedBy(2);
    assert.deepEqual(
      [await post.isShown(), await alertsOf(post.author)],
      [false, told('reported')],
    );
    const queued = await inQueue(post);
    assert.deepEqual(
      [queued.kind, queued.author.userId, queued.openReports[0].count],
      [kind, post.author.userId, 6],
    );
    assert.equal(await post.rule('dismiss'), 204);
    assert.deepEqual([await post.isShown(), await alertsOf(post.author)], [true, []]);

    await post.reportedBy(1);
    assert.equal(await post.isShown(), true, 'dismissed reports count no more');
    assert.deepEqual([await post.rule('uphold'), await post.rule('uphold')], [204, 409]);
    assert.deepEqual([await post.isShown(), await inQueue(post)], [false, undefined]);
    assert.equal((await itemsAt(moderator, '/log'))[0].commentBody, '너희 팀은 끝났다');
    const [alert] = await itemsAt(post.author, '/me/alerts');
    await first.delete(`/me/alerts/${alert.id}`);
    assert.deepEqual(await alertsOf(post.author), told('hidden'));
    await post.author.delete(`/me/alerts/${alert.id}`);
    assert.deepEqual(await alertsOf(post.author), []);
  });

  test(`${kind}: a moderator finds it by its author, hides it and restores it`, async () => {
    const post = await aPost(kind);
    const found = async (query) =>
      (await itemsAt(moderator, `/comments?authorId=${post.author.userId}&${query}`)).length;
    assert.deepEqual([await found(''), await found('kind=chat')], [1, Number(kind === 'chat')]);
    await post.rule('hide');
    assert.deepEqual([await post.isShown(), await found('status=hidden_by_mod')], [false, 1]);
    assert.equal(await inQueue(post), undefined);
    await post.rule('restore');
    assert.deepEqual([await post.isShown(), await alertsOf(post.author)], [true, []]);
  });

  test(`${kind}: it stays in review when all who hid it delete their accounts`, async () => {
    for (const verb of ['dismiss', 'uphold']) {
      const post = await aPost(kind, '오늘은 이긴다');
      await Promise.all((await post.reportedBy(5)).map((reporter) => reporter.delete('/me')));
      const { inReview, openReports } = await inQueue(post);
      assert.deepEqual([inReview, openReports, await post.rule(verb)], [true, [], 204]);
      assert.deepEqual(
        [await post.isShown(), await inQueue(post)],
        [verb === 'dismiss', undefined],
      );
    }
  });
}

test('a report names one post', async () => {
  const [{ named }, reader] = [await aPost('comment'), await server.member()];
  const statusOf = async (which) =>
    (await reader.post('/reports', { ...which, reason: 'abuse' })).status;
  assert.deepEqual(
    [await statusOf({}), await statusOf({ ...named, chatMessageId: 'c' })],
    [400, 400],
  );
  assert.equal(await statusOf({ chatMessageId: named.commentId }), 404);
});

test("a deleted comment's words go with the last account that reported it", async () => {
  const post = await aPost('comment', '지워질 말');
  const reporters = await post.reportedBy(2);
  await post.author.delete(post.path);
  for (const [at, reporter] of reporters.entries()) {
    await reporter.delete('/me');
    assert.equal(JSON.stringify(await everyRow(context.db)).includes('지워질 말'), at === 0);
  }
});

test("a match's listeners hear that a message was hidden, and can ask which", async (t) => {
  const post = await aPost('chat');
  const listener = await server.socket();
  t.after(listener.close);
  await listener.subscribe({ matchId: post.match.id });
  assert.deepEqual(await itemsAt(server.guest, `${post.listedAt}/hidden`), []);
  await post.rule('hide');
  await eventually(() =>
    listener.heard.some(({ names }) => names?.includes(`chat:${post.match.id}`)),
  );
  assert.deepEqual(await itemsAt(server.guest, `${post.listedAt}/hidden`), [post.id]);
});

test('a suspended member is told at once, and only that member', async (t) => {
  const [member, other] = [await server.member(), await server.member()];
  const sockets = [await server.socket(member.token), await server.socket(other.token)];
  t.after(() => sockets.forEach((socket) => socket.close()));
  // A socket's messages are handled in order, so this answer follows the sign-in.
  for (const socket of sockets) await socket.subscribe({ pollId: 'any' });
  const path = `/members/${member.userId}/suspension`;
  await moderator.put(path, { days: 1 });
  await moderator.put(path, { days: 3 });

  const wasTold = ({ heard }) =>
    heard.some(({ names }) => names?.includes(`member:${member.userId}`));
  await eventually(() => wasTold(sockets[0]));
  assert.equal(wasTold(sockets[1]), false);
  assert.deepEqual(await alertsOf(member), [['suspended', undefined, undefined]]);
  await moderator.delete(path);
  assert.deepEqual(await alertsOf(member), []);
});

test("only a moderator's console hears of a report, and it hears nothing of a member's", async (t) => {
  const open = (headers) =>
    new WebSocket(`${server.url.replace('http', 'ws')}/moderator/api/changes`, { headers });
  const post = await aPost('comment');
  for (const headers of [{}, { authorization: `Bearer ${post.author.token}` }]) {
    assert.match((await once(open(headers), 'error'))[0].message, /401/);
  }

  const [desk, app, names] = [open({ cookie: moderator.cookie }), server.socket(), []];
  desk.on('message', (frame) => names.push(...JSON.parse(String(frame)).names));
  await once(desk, 'open');
  const { heard, close, subscribe } = await app;
  t.after(() => [desk.terminate(), close()]);
  await post.reportedBy(5);
  await post.rule('uphold');
  await eventually(() => names.includes('console:log'));
  assert.deepEqual([...new Set(names)], ['console:reports', 'console:log']);
  await subscribe({ pollId: 'any' });
  assert.doesNotMatch(JSON.stringify(heard), /console:/);
});

test('reported chat outlasts its 24 hours and its author, until the verdict', async () => {
  const post = await aPost('chat', '남겨 둘 말');
  await post.reportedBy(1);
  await post.author.delete('/me');
  await post.match.finish();
  server.advance(25 * 3_600_000);
  moderator = await newModerator(server, 'jisoo');
  await removeOldChat(context);
  assert.deepEqual([(await inQueue(post)).author, await post.isShown()], [null, false]);
  assert.equal(await post.rule('uphold'), 204);
  await removeOldChat(context);
  assert.doesNotMatch(JSON.stringify(await everyRow(context.db)), /남겨 둘 말/);
});
