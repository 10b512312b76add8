import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { after, test } from 'node:test';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { sourcePosts } from '../db/schema/ingest';
import { moderationLog } from '../db/schema/moderation';
import { newsItems } from '../db/schema/news';
import { modelJobs } from '../db/schema/queue';
import { newModerator } from '../moderation/testing/moderator';
import { packagePath } from '../paths';
import { openNewsroom } from '../sample/newsroom/open';
import { eventually } from '../testing/client';
import { scratchFolder } from '../testing/database';
import { startTestServer } from '../testing/server';
import { startBringingForward } from './bring-forward';
import { startModelWorker } from './publish/model-worker';

const RELEASE = packagePath('server', 'db', 'releases', '1.0.0');
const DATA_DIR = scratchFolder();
execFileSync('tar', ['-xzf', `${RELEASE}.tar.gz`, '-C', DATA_DIR]);
const server = await startTestServer({
  frozenAt: JSON.parse(readFileSync(`${RELEASE}.json`, 'utf8')).madeAt,
  settings: { DATA_DIR, DATABASE_URL: '' },
});
after(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));
const { context } = await openNewsroom(server.context, server.url);
const { db } = context;

const everyItem = () => db.select().from(newsItems).orderBy(newsItems.id);
const itemOf = async ({ id }) => (await everyItem()).find((item) => item.id === id);
const change = ({ id }, set) => db.update(newsItems).set(set).where(eq(newsItems.id, id));
const left = () => db.$count(newsItems, isNull(newsItems.format));

// The release's database has only published items, so some are put in its other states.
const stored = await everyItem();
const [corrected, damaged] = stored.filter(({ engine }) => engine === 'model');
const [pending, retracted, posted] = stored.filter(
  ({ detailEngine, people, transferStage }) =>
    detailEngine === 'writer' && transferStage === 'offer' && !people.includes('Ilan Dorvesk'),
);
await change(corrected, { titleKo: '운영자가 고친 제목' });
await db
  .insert(moderationLog)
  .values({ at: context.clock(), action: 'item_corrected', subjectId: corrected.id });
await change(damaged, { summaryKo: '복귀가 예상닌다.', detailKo: '복귀가 예상닌다.' });
await change(pending, { status: 'pending', publishedAt: null, titleKo: '', summaryKo: '' });
await change(retracted, { status: 'hidden' });
await db
  .update(sourcePosts)
  .set({ title: null, originalText: 'Chelsea supporters are worried about ticket prices.' })
  .where(eq(sourcePosts.id, retracted.id));
await change(posted, { posterIds: ['an-id-of-old'] });
const fan = await server.member();
await fan.post('/comments', { targetType: 'news', targetId: damaged.id, body: '무슨 말?' });
const before = await everyItem();

test('the pass goes on after a stop, announces nothing, and keeps what readers were told', async () => {
  const arrived = [];
  context.events.on('news.arrived', ({ id }) => arrived.push(id));
  const stopEarly = await startBringingForward(context);
  await stopEarly();
  assert.ok((await left()) > 0 && (await left()) < before.length);
  // Two processes may make the pass at once.
  const stops = [await startBringingForward(context), await startBringingForward(context)];
  await eventually(async () => (await left()) === 0);
  await Promise.all(stops.map((stop) => stop()));

  const told = ({ status, titleKo, detailKo, commentCount, sortAt, publishedAt, clubIds }) => [
    status,
    titleKo,
    detailKo,
    commentCount,
    sortAt,
    publishedAt,
    clubIds,
  ];
  const now = await everyItem();
  for (const item of before.filter(({ status }) => status === 'published')) {
    const renewed = now.find(({ id }) => id === item.id);
    assert.ok(renewed.developmentId && renewed.originalTitle && renewed.status === 'published');
    if (item.detailEngine === 'writer') assert.deepEqual(told(renewed), told(item));
  }
  assert.deepEqual(arrived, []);
  assert.equal((await server.guest.get('/news/newer?since=0')).body.count, 0);
  assert.deepEqual((await itemOf(posted)).posterIds, posted.posterIds);
  assert.equal((await itemOf(pending)).status, 'published');
});

test('a saga of 1.0.0 has its developments', async () => {
  const { id } = before.find(({ titleKo }) => titleKo === '도르베스크, 첼시 메디컬 예정');
  const { developments } = (await server.guest.get(`/news/${id}`)).body;
  const steps = developments.map(({ step }) => step);
  for (const step of ['talks', 'bid', 'bid_rejected'])
    assert.ok(steps.includes(step), `${step} in ${steps}`);
});

test('an item that 1.0.0 hid, and whose post was then edited, is not restored as it was', async () => {
  const moderator = await newModerator(server, 'junho');
  await moderator.post(`/items/${retracted.id}/restore`);
  const { rewriting, titleKo } = (await server.guest.get(`/news/${retracted.id}`)).body;
  assert.deepEqual([rewriting, titleKo], [true, '']);
});

test("the model's items are translated again at any age, shown meanwhile; a moderator's is left", async () => {
  server.advance(400 * millisecondsInDay);
  const page = async () => (await server.guest.get(`/news/${damaged.id}`)).body;
  assert.equal((await page()).summaryKo, '복귀가 예상닌다.');
  const again = { titleKo: '새 번역', summaryKo: '새 번역이다.', detailKo: '새 번역이다.' };
  const answer = async ({ memoryOnly }, written = { highlight: null, originalSentences: [] }) =>
    memoryOnly
      ? { outcome: 'unavailable', reason: 'It is not remembered' }
      : { outcome: 'written', copy: { ...again, ...written } };
  const stop = startModelWorker(context, { translate: answer, lengthen: answer, close() {} });
  await eventually(async () => (await db.$count(modelJobs)) === 0);
  await stop();

  const { summaryKo, commentCount, correctedAt } = await page();
  assert.deepEqual([summaryKo, commentCount, correctedAt], [again.summaryKo, 1, null]);
  const untouched = and(eq(newsItems.detailEngine, 'model'), ne(newsItems.titleKo, again.titleKo));
  assert.equal(await db.$count(newsItems, untouched), 0);
  const kept = await itemOf(corrected);
  assert.deepEqual([kept.titleKo, kept.engine], ['운영자가 고친 제목', 'moderator']);
});
