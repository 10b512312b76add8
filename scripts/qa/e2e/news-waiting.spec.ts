import { expect, expectAccessible, test } from './support';
import { signUp } from './support/members';
import { cards, chip, newsDesk, reporting, SAGA, storeTransfer } from './support/news';

test('a report with no Korean is counted in the feed, and listed with poster, time and link', async ({
  page,
  server,
}) => {
  await page.goto('feed');
  await expect(page.getByText('아직 소식이 없어요')).toBeVisible();
  const waiting = await reporting(server)('Harbour Sport', 12.2, SAGA.feature);
  for (const status of ['failed', 'held', 'hidden'] as const) {
    await server.storeItem({ status, publishedAt: null, originalTitle: `Never shown: ${status}` });
  }
  await page.getByRole('button', { name: '번역 대기 1' }).click();

  await expect(page.getByRole('heading', { name: '번역 대기 1건' })).toBeVisible();
  await expect(cards(page)).toHaveText([
    RegExp(`Harbour Sport.*12분\\s전.*${SAGA.feature}.*번역 대기`),
  ]);
  await expect(cards(page).getByRole('img', { name: '아스날' })).toBeVisible();
  for (const name of [/^원문/, SAGA.feature]) {
    await expect(page.getByRole('link', { name })).toHaveAttribute('href', waiting.originalUrl);
  }
  await expectAccessible(page);
  await chip(page, '첼시').click();
  await expect(page.getByText('번역을 기다리는 보도가 없어요')).toBeVisible();
  await chip(page, '전체').click();
  await expect(cards(page)).toHaveCount(1);

  await (await newsDesk(server)).correct(waiting.id, '아스날, 브림웰을 중원의 열쇠로 낙점');
  await expect(page.getByText('번역을 기다리는 보도가 없어요')).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(page.getByRole('button', { name: '새 소식 1개' })).toBeVisible();
  await expect(page.getByRole('button', { name: /번역 대기/ })).toBeHidden();
});

test("an issue says that a newer report waits, and its page and its item's list it", async ({
  page,
  server,
}) => {
  const report = reporting(server);
  const bid = await report('Touchline Post', 60, SAGA.bid);
  await page.goto('');
  await expect(cards(page)).toContainText('출처 1곳');
  await report('Harbour Sport', 5.2, SAGA.feature);
  await expect(cards(page)).toHaveText([/출처 2곳.*새 보도 번역 대기/]);

  const listed = page.getByRole('region', { name: '번역 대기' }).getByRole('article');
  await page.getByRole('button', { name: bid.titleKo }).click();
  await expect(listed).toHaveText([RegExp(`Harbour Sport.*5분\\s전.*${SAGA.feature}`)]);
  await expectAccessible(page);
  await page.getByRole('button', { name: bid.titleKo }).click();
  await expect(page).toHaveURL(`news/${bid.id}`);
  await expect(listed).toContainText(SAGA.feature);
});

test('a reader reports a wrong translation, signing in on the way, and the desk has it', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server, { engine: 'model' });
  await page.goto(`news/${item.id}`);
  await page.getByRole('button', { name: '번역 오류 신고' }).click();
  await signUp(page);

  const sheet = page.getByRole('dialog', { name: '번역 오류 신고' });
  const send = sheet.getByRole('button', { name: '신고하기' });
  await expect(send).toBeDisabled();
  await sheet.getByRole('radio', { name: /금액/ }).click();
  await sheet.getByRole('textbox').fill('가'.repeat(201));
  await expect(send).toBeDisabled();
  await sheet.getByRole('textbox').fill('원문은 7,000만이에요');
  await expectAccessible(page);
  await send.click();
  await expect(page.getByRole('alert')).toContainText('운영자가 확인할게요');

  const { moderator } = await newsDesk(server);
  const { items } = (await moderator.get('/items?status=published&reported=true')).body;
  expect(items).toMatchObject([
    { id: item.id, reports: [{ reason: 'number', count: 1, notes: ['원문은 7,000만이에요'] }] },
  ]);
});
