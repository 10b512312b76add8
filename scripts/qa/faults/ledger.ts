import assert from 'node:assert/strict';
import { eventually } from '@/server/testing/client';
import { signUp } from '@/server/testing/process';

/** Every page of a list. */
export async function readAll(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

/** Has fans comment and vote, notes what the server acknowledged, and later holds it to that. */
export async function openLedger(first, crowd) {
  const newest = (path) => eventually(async () => (await first.guest.get(path)).body.items[0]);
  const [{ id: newsItemId }, poll] = [await newest('/news'), await newest('/polls')];
  const fans = [];
  while (fans.length < crowd) fans.push(await signUp(first.url, `관중${fans.length}`));
  const commentIds = [];
  const voters = [];
  const attempt = (request) => request.catch(() => ({ status: 0 }));

  return {
    newsItemId,
    fans,
    acknowledged: () => commentIds.length + voters.length,

    /** Gives the two statuses; 0 where the connection broke. */
    async post(fan, url) {
      const [comment, vote] = await Promise.all([
        attempt(
          fan
            .at(url)
            .post('/comments', { targetType: 'news', targetId: newsItemId, body: '남아 있어라' }),
        ),
        attempt(fan.at(url).post(`/polls/${poll.id}/vote`, { optionId: poll.options[0].id })),
      ]);
      if (comment.body?.id) commentIds.push(comment.body.id);
      if (vote.status === 200) voters.push(fan);
      return [comment.status, vote.status];
    },

    async assertKept(server) {
      const thread = await readAll(
        server.guest,
        `/comments?targetType=news&targetId=${newsItemId}`,
      );
      const kept = new Set(thread.map(({ id }) => id));
      assert.deepEqual(
        commentIds.filter((id) => !kept.has(id)),
        [],
      );
      assert.equal(
        (await server.guest.get(`/news/${newsItemId}`)).body.commentCount,
        thread.length,
      );

      const views = await Promise.all(
        fans.map(async (fan) => (await fan.at(server.url).get(`/polls/${poll.id}`)).body),
      );
      for (const voter of voters)
        assert.equal(views[fans.indexOf(voter)].myOptionId, poll.options[0].id);
      const voted = views.filter(({ myOptionId }) => myOptionId !== null).length;
      assert.equal(views[0].options[0].votes, poll.options[0].votes + voted);
    },
  };
}
