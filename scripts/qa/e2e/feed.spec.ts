import { expect, expectAccessible, openTab, test } from './support';
import { signInAs } from './support/members';
import {
  cards,
  chip,
  MARA,
  minutesAgo,
  OWEN,
  reporting,
  restingTop,
  SAGA,
  scrollFeedTo,
  storeNumbered,
  storeTransfer,
  TOUCHLINE,
} from './support/news';

test('acceptance 1: a guest reads an item and opens its original', async ({
  page,
  context,
  server,
}) => {
  const item = await storeTransfer(server);
  await context.route(item.originalUrl, (route) => route.fulfill({ body: 'The original post' }));
  await page.goto('');
  await openTab(page, '피드');
  await page.getByRole('button', { name: item.titleKo }).click();

  await expect(page).toHaveURL(`news/${item.id}`);
  const article = page.getByRole('article');
  await expect(article).toContainText(item.summaryKo);
  await expect(article).toContainText('마라 퀼Mara Quill');
  await expect(article).toContainText('터치라인 포스트');
  await expect(article).toContainText(/\d\d:\d\d 게시 \(한국 시간\) · 12분 전/);

  const opened = context.waitForEvent('page');
  await article.getByRole('link', { name: '원문 보기 touchline.example' }).click();
  await expect(await opened).toHaveURL(item.originalUrl);
});

test('acceptance 4: the Arsenal chip lists only Arsenal items', async ({ page, server }) => {
  await server.storeItem({ titleKo: '아스날 소식', clubIds: ['arsenal'], postedAt: minutesAgo(1) });
  await server.storeItem({ titleKo: '리버풀 소식', clubIds: ['liverpool'] });
  await server.storeItem({ titleKo: '더비 소식', clubIds: ['tottenham', 'arsenal'] });
  await server.storeItem({ titleKo: '리그 소식', clubIds: [], category: 'league' });
  await page.goto('feed');
  await expect(cards(page)).toHaveCount(4);

  await chip(page, '아스날').click();
  await expect(cards(page)).toHaveText([/더비 소식/, /아스날 소식/]);
});

test('team and category filter together, and an empty result offers the way back', async ({
  page,
  server,
}) => {
  await storeTransfer(server);
  await server.storeItem({ clubIds: ['chelsea'] });
  await page.goto('feed');
  await chip(page, '첼시').click();
  await chip(page, '이적').click();
  await expect(cards(page)).toHaveText([/홍길동/]);

  await chip(page, '모든 소식').click();
  await chip(page, '리버풀').click();
  await expect(page.getByText('아직 이 팀의 소식이 없어요')).toBeVisible();
  await page.getByRole('button', { name: '전체 소식 보기' }).click();
  await expect(cards(page)).toHaveCount(2);
});

test('a card leads with poster, time and link, and marks what a reader should know', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server, {
    byline: { authors: [], outlet: TOUCHLINE, cited: MARA },
    paywalled: true,
    hereWeGo: true,
    engine: 'model',
    gossip: true,
    correctedAt: minutesAgo(1),
    via: { platform: 'telegram', channel: 'relay', url: 'https://relay.example/1' },
  });
  await server.storeItem({ postedAt: null, sortAt: minutesAgo(30) });
  await server.storeItem({ postedAt: new Date('2024-03-09T00:00:00Z'), postedDateOnly: true });
  await page.goto('feed');

  await expect(cards(page)).toHaveText([
    /터치라인 포스트.*12분\s전.*유료.*마라 퀼 인용 · 텔레그램 채널 경유.*홍길동.*이적 · 메디컬.*HERE WE GO.*가십.*수정됨.*기계 번역/,
    /게시\s시각\s미상/,
    /2024년\s3월\s9일/,
  ]);
  await expect(cards(page).first().getByRole('link')).toHaveAttribute('href', item.originalUrl);
  await expect(page.getByRole('main').getByText(/샘플 데이터예요/)).toBeVisible();
  await expectAccessible(page);
});

test('my team comes first among the chips', async ({ page, server }) => {
  await signInAs(page, await server.member('블루스', 'chelsea'));
  await page.goto('feed');
  const teams = page.getByRole('radiogroup', { name: '팀 선택' }).getByRole('radio');
  await expect(teams).toHaveText(['전체', /첼시/, '리버풀', '토트넘', '아스날', '맨유', '맨시티']);
  await expect(teams.nth(1)).toHaveAccessibleName('첼시, 내 팀');
});

test('the night palette is readable too', async ({ page, server }) => {
  await storeTransfer(server, { hereWeGo: true, paywalled: true });
  await page.addInitScript(() => {
    localStorage.palette = '{"version":1,"state":{"name":"night"}}';
  });
  await page.goto('feed');
  await expect(cards(page)).toHaveCSS('background-color', 'rgb(22, 31, 25)');
  await expectAccessible(page);
});

test('times stay current while the feed is open', async ({ page, server }) => {
  await storeTransfer(server);
  await page.clock.install();
  await page.goto('feed');
  await expect(cards(page)).toContainText(/12분\s전/);
  await page.clock.fastForward('01:00:00');
  await expect(cards(page)).toContainText(/1시간\s전/);
});

test('the feed pages by twenty to its end', async ({ page, server }) => {
  await storeNumbered(server, 45);
  await page.goto('feed');
  await scrollFeedTo(page, '소식 45번');
  await expect(page.getByText('소식을 끝까지 봤어요')).toBeVisible();
});

test('a window so tall that the saved rows end in it still gets the next page', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 22);
  await page.setViewportSize({ width: 390, height: 3200 });
  await page.goto('feed');
  await expect(page.getByText('소식 22번')).toBeVisible();
});

test('the pill counts what came since, under the filter, wherever its time places it', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 30);
  await page.goto('feed');
  await chip(page, '아스날').click();
  await scrollFeedTo(page, '소식 12번');

  await server.storeItem({ titleKo: '리버풀 소식', clubIds: ['liverpool'] });
  await server.storeItem({ titleKo: '맨 위보다 20초 이른 소식', postedAt: minutesAgo(11.5) });
  await expect(page.getByText('소식 12번')).toBeVisible();
  await page.getByRole('button', { name: '새 소식 1개' }).click();
  await expect(page.getByText('소식 1번')).toBeInViewport();
  await expect(cards(page).filter({ hasText: 'NEW' })).toHaveText([/20초 이른 소식/]);
  await expect(page.getByText('맨 위보다 20초 이른 소식')).toBeInViewport();
  await expect(page.getByRole('button', { name: /새 소식 \d/ })).toBeHidden();

  await server.storeItem({ titleKo: '둘째 쪽에 놓일 소식', postedAt: minutesAgo(35.8) });
  await page.getByRole('button', { name: '새 소식 1개' }).click();
  await expect(page.getByText('둘째 쪽에 놓일 소식')).toBeInViewport();
  await page.getByRole('button', { name: '새로고침' }).click();
  await expect(page.getByText('소식 1번')).toBeInViewport();
});

test('going back from card 58 finds it in its place, and nothing loads meanwhile', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 125);
  const cursors = new Set();
  page.on('request', (request) => cursors.add(new URL(request.url()).searchParams.get('cursor')));
  await page.goto('feed');
  await scrollFeedTo(page, '소식 58번');
  await page.getByText('소식 58번').scrollIntoViewIfNeeded();
  const top = await restingTop(page, '소식 58번');
  await page.getByText('소식 58번').click();
  await expect(page.getByRole('button', { name: '원문 문장 보기' })).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();

  await expect(page).toHaveURL('feed');
  expect(await restingTop(page, '소식 58번')).toBe(top);
  // The saved copy takes five pages, whatever the reader does.
  expect(cursors.size).toBeLessThanOrEqual(5);
});

test('repeats of one development fold into a row that opens to each poster, time and link', async ({
  page,
  server,
}) => {
  const report = reporting(server);
  const first = await report('Touchline Post', 50.2, SAGA.bid);
  await report('Harbour Sport', 40.2, SAGA.bid.replace('make', 'submit'));
  await report('Northern Whistle', 30.2, SAGA.bid.replace('make', 'table'));
  await report('Harbour Sport', 5, SAGA.rejected);
  await page.goto('feed');
  await expect(cards(page)).toHaveText([/거절/, /Northern Whistle.*같은 소식 2건 더/]);

  await page.getByRole('button', { name: '같은 소식 2건 더' }).click();
  const repeats = cards(page).getByRole('listitem');
  await expect(repeats).toHaveText([
    /Harbour Sport.*40분\s전/,
    /Touchline Post.*50분\s전.*첫 보도/,
  ]);
  await expect(repeats.last().getByRole('link')).toHaveAttribute('href', first.originalUrl);
  await expectAccessible(page);
  await repeats.last().getByRole('button', { name: first.titleKo }).click();
  await expect(page).toHaveURL(`news/${first.id}`);
});

test("a guest's club chip holds on Home and Feed, and after a restart", async ({
  page,
  server,
}) => {
  await storeTransfer(server);
  await server.storeItem();
  await page.goto('');
  await chip(page, '첼시').click();
  await page.goto('feed');
  await expect(chip(page, '첼시')).toBeChecked();
  await expect(cards(page)).toHaveText([/홍길동/]);
  await chip(page, '전체').click();
  await page.reload();
  await expect(cards(page)).toHaveCount(2);
});

test('a failed first load offers a retry, and a failed refresh keeps the list', async ({
  page,
  server,
}) => {
  await storeTransfer(server);
  const feedCalls = `${server.url}/news`;
  await page.route(feedCalls, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await page.goto('feed');
  await expect(page.getByText('불러오지 못했어요')).toBeVisible();
  await page.unroute(feedCalls);
  await page.getByRole('button', { name: '다시 시도' }).click();
  await expect(cards(page)).toHaveCount(1);

  await page.route(feedCalls, (route) => route.abort());
  await page.getByRole('button', { name: '새로고침' }).click();
  await expect(page.getByRole('alert')).toContainText('서버에 연결할 수 없어요');
  await expect(cards(page)).toHaveCount(1);

  // Once the calls get through again, the app finds that out with no help.
  await expect(page.getByRole('status')).toBeVisible();
  await page.unroute(feedCalls);
  await expect(page.getByRole('status')).toBeHidden();
});

test("a tap on a byline lists that poster's items", async ({ page, server }) => {
  await storeTransfer(server, {
    titleKo: '둘이 쓴 소식',
    byline: { authors: [OWEN, MARA], outlet: TOUCHLINE, cited: null },
    postedAt: minutesAgo(40),
  });
  await storeTransfer(server, { titleKo: '혼자 쓴 소식' });
  await server.storeItem({ titleKo: '매체의 소식' });
  await page.goto('feed');
  await expect(page.getByText('오언 파이크 외 1명')).toBeVisible();
  await page.getByRole('button', { name: /^마라 퀼/ }).click();
  await expect(page.getByRole('heading', { name: '마라 퀼', level: 1 })).toBeVisible();
  await expect(cards(page)).toHaveText([/혼자 쓴 소식/, /둘이 쓴 소식/]);
});

test.describe('against real sources', () => {
  test.use({ serverOptions: { mode: 'live' } });

  test('nothing is called a sample', async ({ page, server }) => {
    await storeTransfer(server);
    await Promise.all([page.waitForResponse('**/health'), page.goto('feed')]);
    await expect(cards(page)).toHaveCount(1);
    await expect(page.getByText(/샘플/)).toHaveCount(0);
  });
});
