import { startPipeline } from '@/server/ingest/start';
import { rss, startPublisher } from '@/server/ingest/testing/publisher';
import { eventually } from '@/server/testing/client';
import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, test } from './support';
import {
  cards,
  chip,
  minutesAgo,
  OWEN,
  reporting,
  SAGA,
  storeNumbered,
  storeTransfer,
} from './support/news';

const REPORTS = [
  ['Touchline Post', 60, SAGA.bid],
  ['Harbour Sport', 30, SAGA.rejected],
  ['Northern Whistle', 1, SAGA.agreed],
] as const;

test('acceptance 5: three sources on one story make one card with a count of 3', async ({
  page,
  server,
}) => {
  const publisher = await startPublisher();
  const sources = REPORTS.map(([name, hours, title], index) => {
    const link = `https://outlet-${index}.example/story`;
    const pubDate = minutesAgo(hours * 60).toUTCString();
    publisher.serve(`/${index}`, rss([{ title, link, pubDate }]));
    return publisher.source(`/${index}`, { name });
  });
  const stopPipeline = await startPipeline(server.context, sources);
  try {
    await eventually(async () => (await server.guest.get('/news')).body.items.length === 3);
  } finally {
    await stopPipeline();
    await publisher.close();
  }

  await page.goto('');
  await expect(cards(page)).toHaveText([/출처 3곳.*아스날.*4,000만 파운드/]);
  await page.getByRole('button', { name: '출처 3곳' }).click();
  await expect(cards(page)).toHaveText([/Northern Whistle/, /Harbour Sport/, /Touchline Post/]);
});

test('Home ranks five issues, and "All issues" thirty', async ({ page, server }) => {
  await storeNumbered(server, 32);
  await page.goto('');
  await expect(cards(page)).toHaveText([1, 2, 3, 4, 5].map((rank) => RegExp(`소식 ${rank}번`)));
  await expectAccessible(page);
  await page.getByRole('button', { name: '전체 이슈' }).click();
  await expect(cards(page)).toHaveCount(30);
});

test('the team chosen on Home carries over to "All issues"', async ({ page, server }) => {
  await storeTransfer(server);
  await server.storeItem({ people: ['Cheolsu Kim'] });
  await page.goto('');
  await chip(page, '리버풀').click();
  await expect(page.getByText('아직 이 팀의 이슈가 없어요')).toBeVisible();
  await chip(page, '첼시').click();
  await page.getByRole('button', { name: '전체 이슈' }).click();
  await expect(page.getByRole('heading', { name: '전체 이슈' })).toBeVisible();
  await expect(cards(page)).toHaveText([/홍길동/]);
  await chip(page, '전체').click();
  await expect(cards(page)).toHaveCount(2);
});

test("an issue lists each report's poster and time, and opens one", async ({ page, server }) => {
  const earlier = await storeTransfer(server, {
    titleKo: '첼시, 홍길동에게 첫 제안',
    sourceName: 'Harbour Sport',
    byline: { authors: [OWEN], outlet: null, cited: null },
    postedAt: minutesAgo(190),
  });
  const latest = await storeTransfer(server);
  await page.goto('');
  await page.getByRole('button', { name: latest.titleKo }).click();

  await expect(page.getByRole('heading', { name: '보도 2건' })).toBeVisible();
  await expect(page.getByRole('main')).toContainText(latest.summaryKo);
  await expect(cards(page)).toHaveText([/마라 퀼.*12분\s전/, /오언 파이크.*3시간\s전/]);
  await expectAccessible(page);
  await cards(page).getByRole('button', { name: earlier.titleKo }).click();
  await expect(page).toHaveURL(`news/${earlier.id}`);
});

test('an issue shows what decides it and how many say so, and can be shared', async ({
  page,
  server,
}) => {
  const report = reporting(server);
  const signing = await report('Touchline Post', 40, SAGA.signed);
  await report('Harbour Sport', 30, SAGA.signed.replace('sign', 'complete signing of'));
  await report('Northern Whistle', 10, SAGA.rival);
  const { clusterId } = (await server.guest.get(`/news/${signing.id}`)).body;
  await storePoll(server.context, { clusterId, question: '4,000만 파운드, 적정가일까?' });
  await page.goto('');
  await expect(cards(page)).toHaveText([
    /출처 3곳.*보도 2곳.*최근 보도.*아스날.*영입.*Touchline Post.*외 1곳/,
  ]);
  await expect(cards(page)).not.toContainText('관심');

  await page.getByRole('button', { name: signing.titleKo }).click();
  await expect(page.getByRole('main')).toContainText(/출처 3곳.*보도 2곳/);
  await expect(page.getByRole('region', { name: '이 이슈의 흐름' })).toContainText(
    /관심 · 토트넘.*늦은 보도.*아스날.*현재 상황/,
  );
  await expect(page.getByText('4,000만 파운드, 적정가일까?')).toBeVisible();
  await page.getByRole('button', { name: '공유' }).click();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: '링크 공유' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(page.url());
});
