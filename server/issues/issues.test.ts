import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { clusterDetail } from '@/contract/schemas/news';
import { changeCounts } from '../news/counts';
import { deal } from '../stories/testing/happenings';
import { startTestServer, type TestServer } from '../testing/server';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const hoursAgo = (hours) => new Date(NOW - hours * 3_600_000);

let server: TestServer;
before(async () => (server = await startTestServer({ frozenAt: new Date(NOW).toISOString() })));
after(() => server.stop());

const report = (person, hours, fields = {}) =>
  server.storeItem({
    people: [person],
    postedAt: hoursAgo(hours),
    category: 'transfer',
    ...fields,
  });
const read = async (item) => (await server.guest.get(`/news/${item.id}`)).body;
const storyOf = async (item) =>
  (await server.guest.get(`/clusters/${(await read(item)).clusterId}`)).body;

test('reports of one person and club are one story, which counts each source once', async () => {
  const [bid, medical] = [{ happening: deal('bid') }, { happening: deal('medical') }];
  const first = await report('Ade Marsh', 30, { ...bid, summaryKo: '제안했다.' });
  await report('Ade Marsh', 20, { ...bid, sourceName: 'Harbour Mail' });
  const lead = await report('Ade Marsh', 10, {
    ...{ ...medical, sourceName: 'North Stand' },
    ...{ titleKo: '메디컬', summaryKo: '메디컬을 받는다.' },
  });
  const last = await report('Ade Marsh', 5, medical);
  await report('Ade Marsh', 1, { clubIds: ['chelsea'] });
  await report('Ade Marsh', 1, { roundUp: true });

  const story = clusterDetail.strict().parse(await storyOf(first));
  assert.deepEqual([story.sourceCount, story.itemIds.length, story.titleKo], [3, 4, '메디컬']);
  assert.deepEqual([story.deciding.sourceCount, story.latest.id], [2, last.id]);
  assert.equal(story.summaryKo, '메디컬을 받는다.\n앞선 보도: 제안했다.');
  assert.deepEqual(
    (await read(last)).developments.map(({ label, deciding, reports }) => [
      label,
      deciding,
      reports.map((each) => each.first),
    ]),
    [
      ['메디컬', true, [true, false]],
      ['제안', false, [true, false]],
    ],
  );
  const reels = (await server.guest.get('/reels')).body.items;
  assert.deepEqual(
    reels.filter(({ clusterId }) => clusterId === story.id).map(({ id }) => id),
    [lead.id],
  );
});

test('a late report joins two stories under the older id, and hiding it parts them', async () => {
  const early = await report('Bo Lindqvist', 130);
  const late = await report('Bo Lindqvist', 10);
  const earlyStory = (await read(early)).clusterId;
  assert.notEqual((await read(late)).clusterId, earlyStory);

  const bridge = await report('Bo Lindqvist', 70);
  assert.deepEqual([(await storyOf(late)).id, (await read(late)).itemCount], [earlyStory, 3]);

  await server.changeItem(bridge.id, { status: 'hidden' });
  assert.deepEqual((await storyOf(early)).itemIds, [early.id]);
  assert.deepEqual((await storyOf(late)).itemIds, [late.id]);
});

test('reports published at the same moment still make one story', async () => {
  const reports = await Promise.all([1, 2, 3, 4, 5].map((hours) => report('Cal Osei', hours)));
  assert.equal((await storyOf(reports[0])).itemIds.length, 5);
});

test('nobody is called first when a date with no time leaves the order open', async () => {
  const happening = deal('bid', { person: 'Dani Roca' });
  await report('Dani Roca', 12, { happening, postedDateOnly: true });
  const timed = await report('Dani Roca', 3, { happening, sourceName: 'Harbour Mail' });
  const { sourceCount, firstItemId } = (await read(timed)).development;
  assert.deepEqual([sourceCount, firstItemId], [2, null]);
});

test('the score weighs sources, comments and reactions, and halves every 12 hours', async () => {
  const clubIds = ['man-city'];
  const busy = await report('Emil Varga', 30, { clubIds });
  await report('Emil Varga', 24, { clubIds, sourceName: 'Harbour Mail' });
  await changeCounts(server.context.db, busy.id, { comments: 30, like: 15, fire: 5 });
  await report('Femi Cole', 0, { clubIds });
  await report('Gus Hale', 12, { clubIds });
  await report('Hal Imrie', 6, { clubIds, sourceName: 'North Stand' });

  const { items } = (await server.guest.get('/clusters?team=man-city')).body;
  assert.deepEqual(
    items.map(({ score }) => score.toFixed(3)),
    ['2.000', '2.000', '1.414', '1.000'],
  );
  assert.equal((await server.guest.get('/clusters')).body.items.length, 5);
  assert.equal((await server.guest.get('/clusters?limit=31')).status, 400);
});
