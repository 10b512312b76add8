import { eq } from 'drizzle-orm';
import { newsItems } from '@/server/db/schema/news';
import { expect, expectAccessible, test } from './support';
import { signInAs } from './support/members';
import { cards, MARA, minutesAgo, OWEN, storeTransfer, TOUCHLINE } from './support/news';

test('a link opens the item with everyone behind it and its time in Korea', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server, {
    byline: { authors: [MARA, OWEN], outlet: TOUCHLINE, cited: null },
    postedAt: new Date('2025-07-14T17:30:00Z'),
  });
  await page.goto(`news/${item.id}`);

  await expect(page.getByRole('heading', { name: item.titleKo })).toBeVisible();
  await expect(page.getByRole('button', { name: /마라 퀼 Mara Quill/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /오언 파이크 Owen Pike/ })).toBeVisible();
  await expect(page.getByText('2025년 7월 15일 (화) 02:30 게시 (한국 시간)')).toBeVisible();
  await expect(page.getByRole('img', { name: '이적 단계: 메디컬' })).toBeVisible();
  await expect(page.getByRole('article').getByText(/6,000만 파운드에 합의했다/)).toHaveCount(1);
  await expect(page.getByText('계약 기간은 2032년 6월까지다.', { exact: true })).toBeVisible();
  await expect(page.getByText(/루머는 확인되지 않았을 수 있어요/)).toBeVisible();

  await page.getByRole('button', { name: '원문 문장 보기' }).click();
  await expect(page.getByText(item.originalSentences[0])).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(page.getByRole('heading', { name: '핫이슈' })).toBeVisible();
});

test('the story so far lists each report, marks the first, and opens another', async ({
  page,
  server,
}) => {
  const first = await storeTransfer(server, {
    titleKo: '첼시, 홍길동에게 첫 제안',
    transferStage: 'offer',
    sourceName: 'Harbour Sport',
    byline: { authors: [OWEN], outlet: null, cited: null },
    postedAt: minutesAgo(50 * 60),
  });
  const latest = await storeTransfer(server);
  await page.goto(`news/${latest.id}`);

  const story = page.getByRole('region', { name: '이 이슈의 흐름' });
  await expect(story).toContainText(
    /메디컬.*마라 퀼.*12분\s전.*제안.*오언 파이크.*2일\s전.*첫 보도/,
  );
  await expectAccessible(page);
  await story.getByRole('button', { name: /첫 보도/ }).click();
  await expect(page.getByRole('heading', { name: first.titleKo })).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(page.getByRole('heading', { name: latest.titleKo })).toBeVisible();
});

test('a reaction and a comment on the page show on its card in the feed', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server);
  await signInAs(page, await server.member());
  await page.goto('feed');
  await page.getByRole('button', { name: item.titleKo }).click();
  await page.getByRole('button', { name: '대박 0개' }).click();
  await page.getByRole('button', { name: '댓글 0개' }).click();

  // What is left of a small phone's screen above its keyboard.
  await page.setViewportSize({ width: 320, height: 300 });
  const box = page.getByRole('textbox', { name: '댓글 입력' });
  await expect(box).toBeFocused();
  await page.keyboard.type('드디어 온다');
  await expect(box).toBeInViewport();
  await page.getByRole('button', { name: '댓글 등록' }).click();
  await expect(page.getByRole('button', { name: '댓글 1' })).toBeVisible();

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(cards(page).getByRole('img', { name: '반응 1개' })).toBeVisible();
  await expect(cards(page).getByRole('img', { name: '댓글 1개' })).toBeVisible();
});

test('a withdrawn item says so, and leaves the feed', async ({ page, server }) => {
  const item = await storeTransfer(server);
  await server.storeItem({ titleKo: '남아 있는 소식' });
  await page.goto('feed');
  await expect(cards(page)).toHaveCount(2);

  const { db, events } = server.context;
  await db.update(newsItems).set({ status: 'hidden' }).where(eq(newsItems.id, item.id));
  events.emit('changed', ['news']);
  await page.getByRole('button', { name: item.titleKo }).click();
  await expect(page.getByText('내려간 소식이에요')).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(cards(page)).toHaveText([/남아 있는 소식/]);
});

test('a picture comes from our own server, and one that fails leaves no gap', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server, { hasImage: true });
  const address = `${server.url}/images/*`;
  const picture = page.getByRole('img', { name: /의 사진/ });
  await page.route(address, (route) => route.fulfill({ path: 'assets/splash.png' }));
  await page.goto(`news/${item.id}`);
  await expect(picture).toHaveJSProperty('naturalWidth', 512);

  await page.unroute(address);
  await Promise.all([page.waitForResponse(address), page.reload()]);
  await expect(picture).toHaveCount(0);
});

test('markup in an item stays text', async ({ page, server }) => {
  const item = await storeTransfer(server, { titleKo: '<b>첼시</b> & "홍길동"' });
  await page.goto(`news/${item.id}`);
  await expect(page.getByRole('heading', { name: '<b>첼시</b> & "홍길동"' })).toBeVisible();
});

test('an unknown address offers the way home', async ({ page }) => {
  await page.goto('no/such/page');
  await page.getByRole('button', { name: '홈으로' }).click();
  await expect(page.getByRole('heading', { name: '핫이슈' })).toBeVisible();
});
