import { storeMatch } from '@/server/matches/testing/matches';
import { expect, expectAccessible, test } from './support';
import { commentBox, commentRows } from './support/comments';
import { signInAs } from './support/members';
import {
  cards,
  minutesAgo,
  newsDesk,
  reporting,
  restingTop,
  SAGA,
  savedTitles,
  scrollFeedTo,
  secondPage,
  storeNumbered,
  storeTransfer,
} from './support/news';

const CORRECTED = '첼시, 홍길동 7,000만 파운드에 합의';

test('a correction and a hiding reach every open screen, and the saved copy', async ({
  page,
  context,
  server,
}) => {
  const item = await storeTransfer(server);
  await server.storeItem({ titleKo: '남아 있는 소식', postedAt: minutesAgo(90) });
  const match = await storeMatch(server.context);
  const { clusterId } = (await server.guest.get(`/news/${item.id}`)).body;
  const desk = await newsDesk(server);

  const screens = [page];
  await page.goto('feed');
  for (const path of [
    '',
    'reels',
    `clusters/${clusterId}`,
    `match/${match.id}`,
    `news/${item.id}`,
  ]) {
    screens.push(await context.newPage());
    await screens.at(-1).goto(path);
  }
  const everyScreen = (check) => Promise.all(screens.map((one) => check(one.getByRole('main'))));
  await everyScreen((main) => expect(main).toContainText(item.titleKo));

  const reread = page.waitForResponse(`**/news/copies?ids=${item.id}`);
  await desk.correct(item.id, CORRECTED);
  await reread;
  await everyScreen((main) => expect(main).toContainText(CORRECTED));
  await everyScreen((main) => expect(main).not.toContainText(/6,000만|메디컬 예정/));
  await expect(cards(page).first()).toContainText('수정됨');
  await expect.poll(() => savedTitles(page)).toEqual([CORRECTED, '남아 있는 소식']);

  await desk.hide(item.id);
  await everyScreen((main) => expect(main).not.toContainText('홍길동'));
  await expect(screens.at(-1).getByText('내려간 소식이에요')).toBeVisible();
  await expect(screens.at(-1).getByRole('button', { name: '공유' })).toBeHidden();
  await expect.poll(() => savedTitles(page)).toEqual(['남아 있는 소식']);

  await desk.restore(item.id);
  await expect(cards(page).filter({ hasText: CORRECTED })).toBeVisible();
});

test('the card in view stays where it is when one above it goes or grows', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 18);
  const { items } = (await server.guest.get('/news')).body;
  const desk = await newsDesk(server);
  await page.goto('feed');
  await scrollFeedTo(page, '소식 14번');
  const top = await restingTop(page, '소식 12번');

  await desk.hide(items[1].id);
  await desk.correct(items[5].id, `${CORRECTED}, 메디컬은 목요일에 런던에서 받기로 합의`);
  await expect.poll(async () => (await savedTitles(page))[4]).toContain(CORRECTED);
  expect(await restingTop(page, '소식 12번')).toBeCloseTo(top, -0.5);
});

test('what changed while the connection was down is put right when it returns', async ({
  page,
  context,
  server,
}) => {
  const item = await storeTransfer(server);
  const other = await server.storeItem({ postedAt: minutesAgo(30) });
  const desk = await newsDesk(server);
  await page.goto('feed');
  await expect(cards(page)).toHaveCount(2);
  await context.setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();

  await desk.correct(item.id, CORRECTED);
  await desk.hide(other.id);
  await server.storeItem();
  await context.setOffline(false);
  await expect(cards(page)).toHaveText([RegExp(CORRECTED)]);
  await expect(page.getByRole('button', { name: '새 소식 1개' })).toBeVisible();
});

test("another fan's comment is counted on the card, and so is its removal", async ({
  page,
  browser,
  server,
}) => {
  const item = await storeTransfer(server);
  await page.goto('feed');
  await expect(cards(page)).toHaveCount(1);

  const fan = await secondPage(browser, server);
  const member = await server.member();
  await signInAs(fan, member);
  await fan.goto(`news/${item.id}`);
  await commentBox(fan).fill('드디어 온다');
  await fan.getByRole('button', { name: '댓글 등록' }).click();
  await expect(cards(page).getByRole('img', { name: '댓글 1개' })).toBeVisible();
  await fan.context().close();

  const { items } = (await member.get(`/comments?targetType=news&targetId=${item.id}`)).body;
  await member.delete(`/comments/${items[0].id}`);
  await expect(cards(page).getByRole('img', { name: /댓글/ })).toBeHidden();
});

test('an item that waits to be rewritten says so, and keeps its page and comments', async ({
  page,
  server,
}) => {
  const report = reporting(server);
  const post = { originalUrl: 'https://touchline.example/brimwell', postedAt: minutesAgo(9) };
  const item = await report('Touchline Post', 9, SAGA.agreed, post);
  const member = await server.member();
  await member.post('/comments', { targetType: 'news', targetId: item.id, body: '드디어 온다' });
  await page.goto('feed');
  await page.getByRole('button', { name: item.titleKo }).click();
  await expect(commentRows(page)).toHaveCount(1);

  await report('Touchline Post', 9, SAGA.feature, post);
  await expect(page.getByText('원문이 바뀌어 다시 번역하고 있어요')).toBeVisible();
  await expect(page.getByRole('heading', { name: SAGA.feature })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('4,000만');
  await expect(page.getByRole('link', { name: '원문 보기' })).toHaveAttribute(
    'href',
    post.originalUrl,
  );
  await expect(page.getByRole('button', { name: '공유' })).toBeHidden();
  await expect(commentRows(page)).toHaveText([/드디어 온다/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(cards(page)).toHaveCount(0);

  await report('Touchline Post', 9, SAGA.signed, post);
  await expect(cards(page)).toHaveText([/영입.*수정됨/]);
});

test('on another network the socket reconnects at once', async ({ page, server }) => {
  await storeTransfer(server);
  await page.addInitScript(() => {
    const connection = Object.assign(new EventTarget(), { type: 'wifi' });
    Object.defineProperty(navigator, 'connection', { value: connection });
  });
  // The first socket is never connected: like one left on the last network, it is open and silent.
  let sockets = 0;
  await page.routeWebSocket('**/live', (socket) => void (sockets++ && socket.connectToServer()));
  await page.goto('feed');
  await expect(cards(page)).toHaveCount(1);
  const change = (type) =>
    page.evaluate((next) => {
      Object.assign(navigator.connection, { type: next }).dispatchEvent(new Event('change'));
    }, type);

  await change('wifi');
  await server.storeItem();
  expect(sockets).toBe(1);
  await change('cellular');
  await expect(page.getByRole('button', { name: '새 소식 1개' })).toBeVisible();
  expect(sockets).toBe(2);
});
