import { chatMessages } from '@/server/db/schema/chat';
import { sources } from '@/server/db/schema/ingest';
import { storeMatch } from '@/server/matches/testing/matches';
import { storePoll } from '@/server/testing/polls';
import type { TestServer } from '@/server/testing/server';

export const CALLERS = ['guest', 'member', 'suspended', 'moderator'] as const;

/** The status that each of CALLERS gets. A moderator is no member. */
type Statuses = [number, number, number, number];
const anyone = (status = 200): Statuses => [status, status, status, status];
const members = (status = 200): Statuses => [401, status, status, 401];
const posting: Statuses = [401, 200, 403, 401];
const moderators = (status = 200): Statuses => [401, 401, 401, status];

interface Call {
  /** Fills the path's parameter. */
  param?: string;
  query?: string;
  body?: object;
}

/** Each route's statuses, with what makes a call valid. Rows run in order and build on each other. */
export async function accessTable(server: TestServer, moderator) {
  const { context } = server;
  const item = (await server.storeItem({ people: ['Gildong Hong'] })).id;
  const failedItem = (await server.storeItem({ status: 'failed' })).id;
  const heldItem = (await server.storeItem({ status: 'held' })).id;
  const [cluster] = (await server.guest.get('/clusters')).body.items;
  const match = (await storeMatch(context)).id;
  const poll = (await server.guest.get(`/polls/${await storePoll(context)}`)).body;
  const times = { opensAt: '2030-01-01T00:00:00Z', closesAt: '2030-01-02T00:00:00Z' };
  const pollDraft = { question: '우승 팀은?', options: ['가', '나'], ...times };
  const scheduled = (await moderator.post('/polls', pollDraft)).body.id;
  const noticeDraft = { title: '안내', body: '내용' };
  const notice = (await moderator.post('/notices', noticeDraft)).body.id;
  await context.db.insert(sources).values({
    ...{ id: 'paper', name: 'Paper', address: `${server.url}/rss`, added: true },
    ...{ imagesAllowed: false, privateAllowed: false },
  });

  const [author, reporter] = [await server.member(), await server.member()];
  const comment = { targetType: 'news', targetId: item, body: '댓글' };
  const reported = async () => {
    const { id } = (await author.post('/comments', comment)).body;
    await reporter.post('/reports', { commentId: id, reason: 'abuse' });
    return id;
  };
  const [upheld, dismissed] = [await reported(), await reported()];
  const reportedChat = async () => {
    const said = { matchId: match, authorId: author.userId, body: '채팅', sentAt: context.clock() };
    const [{ id }] = await context.db.insert(chatMessages).values(said).returning();
    await reporter.post('/reports', { chatMessageId: id, reason: 'abuse' });
    return id;
  };
  const [upheldChat, dismissedChat] = [await reportedChat(), await reportedChat()];
  const block = { body: { blockedId: author.userId } };
  const optIn = { myTeamNews: true, matchStart: true };
  const correction = { titleKo: '제목', summaryKo: '요약이다.', moreKo: '' };
  const addedPost = {
    url: 'https://paper.example/1',
    poster: 'Paper',
    postedAt: '2026-01-01T00:00:00Z',
    text: 'Arsenal freeze their ticket prices.',
  };

  const table: Record<string, [Statuses, Call?]> = {
    'GET /health': [anyone()],
    'GET /teams': [anyone()],
    'GET /badges/{id}.svg': [anyone(), { param: 'arsenal' }],
    'GET /kits/{id}.svg': [anyone(), { param: 'arsenal' }],
    'GET /news': [anyone()],
    'GET /news/newer': [anyone(), { query: 'since=0' }],
    'GET /search': [anyone()],
    'GET /people/{id}': [anyone(), { param: 'bukayo-saka' }],
    'GET /clubs/{id}': [anyone(), { param: 'arsenal' }],
    'GET /posters/{id}': [anyone(), { param: 'bbc-sport' }],
    'GET /news/waiting': [anyone()],
    'GET /news/copies': [anyone(), { query: `ids=${item}` }],
    'GET /news/{id}': [anyone(), { param: item }],
    'GET /reels': [anyone()],
    'GET /previews/{id}.png': [anyone(), { param: item }],
    // The item has no picture.
    'GET /images/{id}': [anyone(404), { param: item }],
    'GET /clusters': [anyone()],
    'GET /clusters/{id}': [anyone(), { param: cluster.id }],
    'GET /comments': [anyone(), { query: `targetType=news&targetId=${item}` }],
    'GET /polls': [anyone()],
    'GET /polls/{id}': [anyone(), { param: poll.id }],
    'GET /matches': [anyone()],
    'GET /matches/{id}': [anyone(), { param: match }],
    'GET /matches/{id}/news': [anyone(), { param: match }],
    'GET /matches/{id}/chat/hidden': [anyone(), { param: match }],
    'GET /matches/{id}/chat': [anyone(), { param: match }],
    'GET /won-rates': [anyone()],
    'GET /notices': [anyone()],
    'GET /pages/{name}': [anyone(), { param: 'terms' }],
    'GET /nickname/check': [anyone(), { query: 'q=sonny' }],

    'GET /auth/providers': [anyone()],
    'POST /auth/nonce': [anyone()],
    'GET /auth/{provider}/start': [
      anyone(302),
      { param: 'google', query: 'state=s&redirectUri=https://app.example/back' },
    ],
    'POST /auth/social': [anyone(), { body: { provider: 'kakao', token: 'sample:walker' } }],
    // Only the providers hold what opens these.
    'GET /auth/kakao/withdrawal': [anyone(401), { query: 'user_id=1' }],
    'POST /auth/kakao/withdrawal': [anyone(401), { body: { user_id: '1' } }],
    'POST /auth/apple/withdrawal': [anyone(401), { body: { payload: 'unsigned' } }],

    'PUT /me': [posting, { body: { teamId: 'chelsea' } }],
    'POST /comments': [posting, { body: comment }],
    'POST /reports': [posting, { body: { commentId: upheld, reason: 'abuse' } }],
    'POST /news/{id}/translation-reports': [[401, 204, 403, 401], { param: item, body: {} }],
    'POST /reactions': [posting, { body: { newsItemId: item, kind: 'like', active: true } }],
    'POST /polls/{id}/vote': [posting, { param: poll.id, body: { optionId: poll.options[0].id } }],

    'GET /me': [members()],
    'GET /me/alerts': [members()],
    'DELETE /me/alerts/{id}': [members(204), { param: 'read' }],
    'DELETE /me': [members()],
    'DELETE /auth/session': [members(204)],
    // The comment is another member's.
    'DELETE /comments/{id}': [members(403), { param: upheld }],
    'GET /blocks': [members()],
    'PUT /blocks': [members(), block],
    'DELETE /blocks': [members(204), block],
    'GET /reactions': [members(), { query: `newsItemIds=${item}` }],
    'PUT /devices': [members(), { body: { token: 'device-token', platform: 'web', optIn } }],

    'POST /moderator/api/session': [anyone(401), { body: { name: 'minji', password: 'guess' } }],
    'GET /moderator/api/session': [moderators()],
    'GET /moderator/api/status': [moderators()],
    'GET /moderator/api/reports': [moderators()],
    'GET /moderator/api/comments': [moderators()],
    'POST /moderator/api/comments/{id}/uphold': [moderators(204), { param: upheld }],
    'POST /moderator/api/comments/{id}/dismiss': [moderators(204), { param: dismissed }],
    'POST /moderator/api/comments/{id}/hide': [moderators(204), { param: dismissed }],
    'POST /moderator/api/comments/{id}/restore': [moderators(204), { param: dismissed }],
    'POST /moderator/api/chat/{id}/uphold': [moderators(204), { param: upheldChat }],
    'POST /moderator/api/chat/{id}/dismiss': [moderators(204), { param: dismissedChat }],
    'POST /moderator/api/chat/{id}/hide': [moderators(204), { param: dismissedChat }],
    'POST /moderator/api/chat/{id}/restore': [moderators(204), { param: dismissedChat }],
    'GET /moderator/api/members': [moderators()],
    'PUT /moderator/api/members/{id}/suspension': [
      moderators(204),
      { param: author.userId, body: { days: 1 } },
    ],
    'DELETE /moderator/api/members/{id}/suspension': [moderators(204), { param: author.userId }],
    'GET /moderator/api/polls': [moderators()],
    'POST /moderator/api/polls': [moderators(), { body: pollDraft }],
    'DELETE /moderator/api/polls/{id}': [moderators(204), { param: scheduled }],
    'POST /moderator/api/polls/{id}/close': [moderators(204), { param: poll.id }],
    'PUT /moderator/api/won-rates': [moderators(204), { body: { currency: 'GBP', won: '1850' } }],
    'POST /moderator/api/notices': [moderators(), { body: noticeDraft }],
    'DELETE /moderator/api/notices/{id}': [moderators(204), { param: notice }],
    'GET /moderator/api/sources': [moderators()],
    'POST /moderator/api/sources': [
      moderators(204),
      { body: { name: 'Flag', address: 'https://flag.example/rss' } },
    ],
    'POST /moderator/api/sources/try': [moderators(), { body: { id: 'paper' } }],
    'POST /moderator/api/sources/poll': [moderators(204), { body: { id: 'paper' } }],
    'POST /moderator/api/sources/pause': [moderators(204), { body: { id: 'paper', paused: true } }],
    'POST /moderator/api/sources/remove': [moderators(204), { body: { id: 'paper' } }],
    'GET /moderator/api/items': [moderators(), { query: 'status=failed' }],
    'GET /moderator/api/items/counts': [moderators(), { query: 'status=failed' }],
    'GET /moderator/api/items/{id}': [moderators(), { param: item }],
    'GET /moderator/api/desk': [moderators()],
    'POST /moderator/api/items': [moderators(), { body: addedPost }],
    'POST /moderator/api/items/{id}/keep': [moderators(204), { param: item }],
    'POST /moderator/api/items/{id}/release': [moderators(204), { param: heldItem }],
    'POST /moderator/api/items/{id}/retry': [moderators(204), { param: failedItem }],
    'POST /moderator/api/items/retry': [moderators(204)],
    'POST /moderator/api/items/{id}/dismiss': [moderators(204), { param: failedItem }],
    'PUT /moderator/api/items/{id}': [moderators(204), { param: item, body: correction }],
    'POST /moderator/api/items/{id}/hide': [moderators(204), { param: item }],
    'POST /moderator/api/items/{id}/restore': [moderators(204), { param: item }],
    'GET /moderator/api/names/clubs': [moderators()],
    'GET /moderator/api/names/unknown': [moderators()],
    'POST /moderator/api/names': [moderators(204), { body: { name: 'Ann Lee', nameKo: '앤 리' } }],
    'GET /moderator/api/log': [moderators()],
    'DELETE /moderator/api/session': [moderators(204)],
  };
  return table;
}
