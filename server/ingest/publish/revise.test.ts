import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { modelJobs } from '@/server/db/schema/queue';
import { newModerator } from '@/server/moderation/testing/moderator';
import { startTestServer } from '@/server/testing/server';
import { itemsAt, pushPosts } from '../testing/push-posts';
import { changeNews } from './change';
import { withdrawPost } from './place';

const server = await startTestServer({ frozenAt: '2026-10-01T12:00:00Z' });
const { context, guest } = server;
const moderator = await newModerator(server);
after(() => server.stop());

const DEAL = 'Chelsea agree £60m deal to sign Adam Wharton';
const DEAL_TEXT = 'Chelsea have agreed a £60m deal with Crystal Palace for Adam Wharton.';
const OLD_FEE = /6,000만/;
const MODERATORS = { titleKo: '첼시, 워튼 영입 합의!', summaryKo: '첼시가 합의했다.', moreKo: '' };

let posts = 0;
/** Publishes a post with one comment. `edit` changes it, and gives what a reader then finds. */
async function published(words) {
  const post = { ...words, originalUrl: `https://touchline.example/edited-${(posts += 1)}` };
  server.advance(1000);
  const [{ id }] = await pushPosts(context, [post]);
  const fan = await server.member();
  await fan.post('/comments', { targetType: 'news', targetId: id, body: '가자' });
  const page = async () => (await guest.get(`/news/${id}`)).body;
  const edit = (changes) => pushPosts(context, [{ ...post, ...changes }]).then(page);
  assert.equal((await page()).commentCount, 1);
  return { id, page, edit, fan, items: () => itemsAt(context, post.originalUrl) };
}

const koreanOf = (page) => [page.titleKo, page.detailKo, JSON.stringify(page.highlight)].join(' ');
const isInFeed = async (id) => (await guest.get('/news')).body.items.some((item) => item.id === id);

test('an item that was edited while hidden is restored in its new words', async () => {
  for (const title of [
    'Chelsea deny interest in Adam Wharton',
    'What the Adam Wharton saga says about the Chelsea board',
  ]) {
    const { id, edit, page } = await published({ title: DEAL });
    await moderator.post(`/items/${id}/hide`);
    assert.equal((await edit({ title })).code, 'not_found');
    assert.equal((await moderator.post(`/items/${id}/restore`)).status, 204);
    const restored = await page();
    assert.doesNotMatch(koreanOf(restored), /합의/, title);
    assert.equal(restored.originalTitle, title);
  }
});

test('a hidden item cannot be restored once its post is deleted, until the post is back', async () => {
  const { id, edit, page } = await published({ title: DEAL });
  await moderator.post(`/items/${id}/hide`);
  await changeNews(context, (change) => withdrawPost(change, id, 'It was deleted'));
  assert.equal((await moderator.post(`/items/${id}/restore`)).status, 409);
  assert.equal((await edit({ authors: ['Ana Reyes'] })).code, 'not_found');
  await moderator.post(`/items/${id}/restore`);
  assert.match((await page()).titleKo, /합의/);
});

test("an edit that undoes a deal takes down its Korean, be it the writer's or a moderator's", async () => {
  for (const isCorrected of [false, true]) {
    for (const undoing of [
      'The move has collapsed.',
      'UPDATE: the deal is now off.',
      'Palace say that no agreement exists.',
      'The player has since turned the move down.',
    ]) {
      const { id, edit } = await published({ title: DEAL, text: DEAL_TEXT });
      if (isCorrected) await moderator.put(`/items/${id}`, MODERATORS);
      const page = await edit({ text: `${DEAL_TEXT} ${undoing}` });
      assert.doesNotMatch(page.titleKo, /영입 합의/, undoing);
      assert.ok(page.correctedAt && page.commentCount === 1, undoing);
    }
  }
});

test('an item that waits to be rewritten keeps its page and comments, and is queued at any age', async () => {
  const postedAt = new Date('2026-09-01T12:00:00Z');
  const { id, edit, fan } = await published({ title: DEAL, postedAt });
  const title = 'What the Adam Wharton saga says about the Chelsea board';
  const waiting = await edit({ title });
  assert.deepEqual(
    [waiting.rewriting, waiting.titleKo, waiting.highlight, waiting.originalTitle],
    [true, '', null, title],
  );
  const thread = { targetType: 'news', targetId: id };
  assert.equal((await fan.post('/comments', { ...thread, body: '뭐야' })).status, 200);
  const comments = await guest.get(`/comments?${new URLSearchParams(thread)}`);
  assert.deepEqual([comments.body.items.length, await isInFeed(id)], [2, false]);
  const [job] = await context.db.select().from(modelJobs).where(eq(modelJobs.itemId, id));
  assert.deepEqual([job.anyAge, job.sortAt], [true, context.clock()]);

  const back = await edit({ title: DEAL });
  assert.deepEqual([back.rewriting, back.postedAt], [false, postedAt.toISOString()]);
});

test('a fee that is corrected in one place is the fee, whatever the other place still says', async () => {
  const raised = (text) => text.replace('£60m', '£65m');
  for (const changes of [
    { title: `UPDATED: ${raised(DEAL)}` },
    { title: `UPDATED: ${raised(DEAL)}`, text: raised(DEAL_TEXT) },
    { text: raised(DEAL_TEXT) },
  ]) {
    const { id, edit } = await published({ title: DEAL, text: DEAL_TEXT });
    const page = await edit(changes);
    assert.match(koreanOf(page), /6,500만/, JSON.stringify(changes));
    assert.doesNotMatch(koreanOf(page), OLD_FEE);
    assert.deepEqual([page.id, page.commentCount, Boolean(page.correctedAt)], [id, 1, true]);
    const again = await edit({
      ...changes,
      text: `${changes.text ?? DEAL_TEXT} Fans are pleased.`,
    });
    assert.doesNotMatch(koreanOf(again), OLD_FEE);
  }
});

test('where only a fragment has the new fee, the item waits for the desk and not for the model', async () => {
  const { id, edit } = await published({ title: DEAL, text: 'The fee is £60m.' });
  const page = await edit({ text: 'The fee is £65m.' });
  assert.deepEqual([page.rewriting, page.fee], [true, null]);
  assert.equal(await context.db.$count(modelJobs, eq(modelJobs.itemId, id)), 0);
  assert.equal((await moderator.put(`/items/${id}`, MODERATORS)).status, 204);
  assert.equal(await isInFeed(id), true);
});

test("an edit that changes no fact is no correction, and leaves a moderator's Korean", async () => {
  const plain = await published({ title: DEAL, text: DEAL_TEXT });
  assert.equal((await plain.edit({ title: `${DEAL}!` })).correctedAt, null);
  const { id, edit } = await published({ title: DEAL, text: DEAL_TEXT });
  await moderator.put(`/items/${id}`, { ...MODERATORS, clubIds: ['arsenal'] });
  const page = await edit({ text: `${DEAL_TEXT} Fans are pleased.`, authors: ['Ana Reyes'] });
  assert.deepEqual(
    [page.titleKo, page.engine, page.teamIds, page.authorHandle],
    [MODERATORS.titleKo, 'moderator', ['arsenal'], 'Ana Reyes'],
  );
});

test('every change that readers can see names its item, and no other change does', async (t) => {
  const { id, edit } = await published({ title: DEAL });
  let heard = [];
  t.after(context.events.on('changed', (names) => heard.push(...names)));
  const toldOf = async (change) => {
    heard = [];
    await change();
    return [`item:${id}`, 'waiting'].filter((name) => heard.includes(name)).length;
  };
  const act = (verb) => () => moderator.post(`/items/${id}/${verb}`);
  const steps = [
    [1, () => edit({ imageUrl: 'https://touchline.example/picture.jpg' })],
    [1, () => edit({ title: DEAL.replace('60', '70') })],
    [1, () => moderator.put(`/items/${id}`, MODERATORS)],
    [0, () => moderator.put(`/items/${id}`, MODERATORS)],
    [1, act('hide')],
    [0, () => edit({ title: DEAL })],
    [1, act('restore')],
    [2, () => edit({ title: 'What the Adam Wharton saga says about the Chelsea board' })],
    [0, act('retry')],
    [2, act('dismiss')],
  ];
  for (const [names, change] of steps) assert.equal(await toldOf(change), names, String(change));
});

const WHARTON = 'Chelsea are interested in Crystal Palace midfielder Adam Wharton. (Daily Example)';
const ROGERS = 'Arsenal have made a £70m bid for Aston Villa forward Morgan Rogers. (Mock Gazette)';
const SCOTT = 'Liverpool are in talks to sign Bournemouth midfielder Alex Scott. (Daily Example)';
const column = (...stories) => ({
  title: 'Football gossip: the morning papers',
  text: stories.join('\n'),
});

test("a column gives an item for each story, with the post's poster, time and link", async () => {
  const { items } = await published(column(WHARTON, ROGERS));
  const [first, second] = await Promise.all(
    (await items()).map(async ({ id }) => (await guest.get(`/news/${id}`)).body),
  );
  const origin = ({ byline, postedAt, originalUrl, sourcePostId, gossip }) => [
    byline,
    postedAt,
    originalUrl,
    sourcePostId,
    gossip,
  ];
  assert.deepEqual(origin(second), origin(first));
  assert.deepEqual([first.gossip, first.teamIds, second.teamIds], [true, ['chelsea'], ['arsenal']]);
  assert.equal(await context.db.$count(modelJobs, eq(modelJobs.itemId, first.id)), 0);
});

test("a column's items follow their own stories as these are added, moved and taken out", async () => {
  const { id, edit, items } = await published(column(WHARTON, ROGERS));
  const [, rogers] = await items();
  await moderator.put(`/items/${rogers.id}`, MODERATORS);
  const after = async (...stories) => {
    await edit(column(...stories));
    return (await items()).map(({ people, status, engine }) => `${people[0]} ${status} ${engine}`);
  };
  const all = [
    'Adam Wharton published writer',
    'Morgan Rogers published moderator',
    'Alex Scott published writer',
  ];
  assert.deepEqual(await after(SCOTT, ROGERS), all.with(0, 'Adam Wharton hidden writer'));
  assert.deepEqual(await after(ROGERS, SCOTT, WHARTON), all);
  assert.equal((await guest.get(`/news/${id}`)).body.commentCount, 1);
  const raised = await after(ROGERS.replace('70', '75'), SCOTT, WHARTON);
  assert.deepEqual(raised, all.with(1, 'Morgan Rogers published writer'));

  await changeNews(context, (change) => withdrawPost(change, id, 'It was deleted'));
  assert.ok((await items()).every(({ status }) => status === 'hidden'));
});
