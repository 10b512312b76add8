import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, test } from './support';
import { expectReel, layouts, longestItem, reel, storeStories } from './support/reels';

/** The card's texts that lie under the header, outside the card or over another text. */
function misplacedText(page: Page) {
  return reel(page).evaluate((card) => {
    const bounds = card.getBoundingClientRect();
    const top = document
      .querySelector('[data-testid="reels-header"]')
      .getBoundingClientRect().bottom;
    const texts = [...card.querySelectorAll('[dir="auto"]')]
      .filter((text) => !text.closest('[aria-hidden="true"]'))
      .map((text) => ({ words: text.textContent, box: text.getBoundingClientRect() }));
    const overlap = (a: DOMRect, b: DOMRect) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    return texts
      .filter(
        ({ box }) =>
          box.top < top - 1 ||
          box.bottom > bounds.bottom ||
          box.left < bounds.left ||
          box.right > bounds.right ||
          texts.some((other) => other.box !== box && overlap(box, other.box)),
      )
      .map(({ words }) => words);
  });
}

const isCut = (text: Element) => text.scrollHeight > text.clientHeight + 2;

for (const palette of ['light', 'night']) {
  test(`each fact has its layout, over the same credit, in ${palette}`, async ({
    page,
    server,
  }) => {
    const items = layouts(server);
    const stored = await storeStories(server, Object.values(items));
    await page.addInitScript(
      (name) => localStorage.setItem('palette', JSON.stringify({ version: 1, state: { name } })),
      palette,
    );
    const drawn = {
      move: /뉴캐슬.*첼시.*홍길동6,000만 파운드합의$/,
      halted: /제안 거절$/,
      rumour: /맨시티성춘향관심$/,
      official: /OFFICIAL이몽룡토트넘 영입 · 2031년까지$/,
      quote: /1월에는 누구도 영입하지 않는다임꺽정$/,
      injury: /홍길순3주 결장햄스트링 부상$/,
      result: /맨유3에버튼1/,
      plain: /TEAM NEWS아스날$/,
      clubless: /LEAGUE NEWS프리미어리그$/,
    };
    await page.goto('reels');
    const linkPlaces = new Set();
    for (const [at, name] of Object.keys(items).entries()) {
      await expectReel(page, stored[at].titleKo);
      await expect(reel(page).getByTestId(/^picture-/)).toHaveText(drawn[name]);
      await expect(reel(page)).toContainText(/마라 퀼.*분\s전/);
      await expect(reel(page).getByText('기계 번역')).toHaveCount(name === 'quote' ? 1 : 0);
      const track = reel(page).getByRole('img', { name: /이적 단계/ });
      await expect(track).toHaveCount(['move', 'official'].includes(name) ? 1 : 0);
      const link = reel(page).getByRole('link');
      await expect(link).toHaveAttribute('href', stored[at].originalUrl);
      linkPlaces.add(Math.round((await link.boundingBox()).y / 4));
      expect(await misplacedText(page)).toEqual([]);
      await expectAccessible(page);
      await page.keyboard.press('ArrowDown');
    }
    expect(linkPlaces.size).toBe(1);
  });
}

test('a photograph fills the picture, and one that fails leaves the plain layout', async ({
  page,
  server,
}) => {
  const [good] = await storeStories(server, [
    { titleKo: '사진 소식', hasImage: true },
    { titleKo: '깨진 사진 소식', hasImage: true },
  ]);
  const create = { width: 64, height: 36, channels: 3, background: 'green' } as const;
  const body = await sharp({ create }).png().toBuffer();
  await page.route(`**/images/${good.id}`, (route) =>
    route.fulfill({ body, contentType: 'image/png' }),
  );
  await page.goto('reels');
  await expect(reel(page).getByRole('img', { name: /의 사진$/ })).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expectReel(page, '깨진 사진 소식');
  await expect(reel(page).getByTestId('picture-plain')).toBeVisible();
});

test('the longest item fits 320×568 with every word', async ({ page, server }) => {
  const [item] = await storeStories(server, [longestItem(server)]);
  expect(item.summaryKo.length).toBeGreaterThanOrEqual(120);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('reels');
  await expectReel(page, item.titleKo);
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => misplacedText(page)).toEqual([]);
  for (const words of [item.titleKo, item.summaryKo]) {
    expect(await reel(page).getByText(words).evaluate(isCut)).toBe(false);
  }
  await expect(reel(page).getByRole('link')).toBeInViewport({ ratio: 1 });
});

test('at 200% zoom a usual item is whole, and the longest is a tap from whole', async ({
  page,
  server,
}) => {
  const [usual, longest] = await storeStories(server, [layouts(server).move, longestItem(server)]);
  await page.setViewportSize({ width: 390 / 2, height: 844 / 2 });
  await page.goto('reels');
  await expectReel(page, usual.titleKo);
  await expect.poll(() => reel(page).getByText(usual.summaryKo).evaluate(isCut)).toBe(false);
  await expect.poll(() => misplacedText(page)).toEqual([]);
  await expectAccessible(page);

  await page.keyboard.press('ArrowDown');
  await expectReel(page, longest.titleKo);
  await expect.poll(() => misplacedText(page)).toEqual([]);
  await expect(reel(page).getByRole('link')).toContainText(/Alexandrina.*분 전.*원문/);
  await reel(page).getByRole('button', { name: '자세히' }).click();
  await expect(page).toHaveURL(new RegExp(`/news/${longest.id}$`));
});

test('a reel is shared as a picture with its poster and link, or as text', async ({
  page,
  server,
  context,
}) => {
  const [item] = await storeStories(server, [layouts(server).move]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await page.goto('reels');
  await page.getByRole('button', { name: '공유' }).click();
  const picture = page.getByTestId('share-picture');
  await expect(picture).toContainText(/마라 퀼 · 터치라인 포스트.*한국 시간/);
  await expect(picture).toContainText(`touchline.example/${item.id}`);
  await expectAccessible(page);
  expect(scripts.join()).not.toContain('html2canvas');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: '이미지로 공유' }).click();
  const png = sharp(await (await download).path());
  expect((await png.metadata()).width).toBeGreaterThan(1000);
  const { isOpaque, channels } = await png.stats();
  expect(isOpaque).toBe(true);
  expect(channels[0].stdev).toBeGreaterThan(20);

  await page.getByRole('button', { name: '링크 공유' }).click();
  await expect(page.getByText('링크를 복사했어요')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `[마라 퀼] ${item.titleKo}\n${server.url}/app/news/${item.id}`,
  );
});
