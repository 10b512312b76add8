import { expect, openTab, test } from './support';
import { minutesAgo, storeNumbered } from './support/news';
import { beginReels, expectReel, flicker, reel, storeStories, WATCH_FRAMES } from './support/reels';

test('a flick, a turn of the wheel, a key and a button each move one card', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 8);
  await beginReels(page);
  await expectReel(page, '소식 1번');
  const flick = await flicker(page);
  await flick();
  await expectReel(page, '소식 2번');
  await reel(page).hover();
  await page.mouse.wheel(0, 3000);
  await expectReel(page, '소식 3번');
  await page.keyboard.press('ArrowDown');
  await expectReel(page, '소식 4번');
  await page.getByRole('button', { name: '다음 소식' }).click();
  await expectReel(page, '소식 5번');
  await expect(page.getByTestId('reel')).toHaveCount(5);

  await page.getByRole('button', { name: '이전 소식' }).click();
  await expectReel(page, '소식 4번');
  await page.keyboard.press('PageUp');
  await expectReel(page, '소식 3번');
  await flick(-1);
  await expectReel(page, '소식 2번');
});

test('five flicks in a row leave no frame blank', async ({ page, server }) => {
  await storeNumbered(server, 9);
  await beginReels(page);
  await expectReel(page, '소식 1번');
  const frames = await page.evaluateHandle(WATCH_FRAMES);
  const flick = await flicker(page);
  for (let flicks = 0; flicks < 5; flicks++) await flick();
  await expectReel(page, '소식 6번');
  const { times, blank } = await frames.jsonValue();
  expect(times.length).toBeGreaterThan(5);
  expect(blank).toBe(0);
});

test('fifty quick steps on pages 731.43 high end exactly on the card', async ({ page, server }) => {
  await storeNumbered(server, 52);
  await beginReels(page);
  await expectReel(page, '소식 1번');
  await page.addStyleTag({ content: '[data-testid="reels"] { height: 731.43px }' });
  await expect.poll(async () => (await reel(page).boundingBox()).height).toBeCloseTo(731.43, 1);
  for (let steps = 0; steps < 50; steps++) await page.keyboard.press('ArrowDown');
  await expectReel(page, '소식 51번');
});

test('a page that is appended while the reader is on the last one can be reached', async ({
  page,
  server,
}) => {
  const daysApart = (at: number) => ({
    titleKo: `소식 ${at + 1}번`,
    postedAt: minutesAgo(at * 2000),
  });
  await storeStories(
    server,
    Array.from({ length: 52 }, (_, at) => daysApart(at)),
  );
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/\/reels\?.*cursor=/, (route) => held.then(() => route.continue()));
  await page.goto('reels');
  await expectReel(page, '소식 1번');
  await page.keyboard.press('ArrowDown');
  await page.getByRole('button', { name: '지난 소식 계속 보기' }).click();
  await expectReel(page, '소식 2번');
  for (let steps = 0; steps < 49; steps++) await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toBeInViewport();

  release();
  await expectReel(page, '소식 51번');
  await (
    await flicker(page)
  )();
  await expectReel(page, '소식 52번');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByText('소식을 끝까지 봤어요')).toBeInViewport();
});

test('the card stays through another tab, its keys, and a turn of the phone', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 6);
  await beginReels(page);
  await expectReel(page, '소식 1번');
  for (let steps = 0; steps < 3; steps++) await page.keyboard.press('ArrowDown');
  await expectReel(page, '소식 4번');
  await openTab(page, '피드');
  await page.keyboard.press('ArrowDown');
  await openTab(page, '릴스');
  await expectReel(page, '소식 4번');
  await page.setViewportSize({ width: 844, height: 390 });
  await expectReel(page, '소식 4번');
  await page.setViewportSize({ width: 390, height: 844 });
  await expectReel(page, '소식 4번');
});

test('with reduced motion a step does not slide', async ({ page, server }) => {
  await storeNumbered(server, 3);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('reels');
  await expectReel(page, '소식 1번');
  const pagesMoved = await page.getByTestId('reels').evaluate((pager) => {
    pager.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowDown', bubbles: true }));
    return pager.scrollTop / pager.clientHeight;
  });
  expect(pagesMoved).toBeCloseTo(1);
  await expectReel(page, '소식 2번');
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
