import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, test } from './support';
import { beginReels, expectReel, layouts, longestItem, reel, storeStories } from './support/reels';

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

const isCut = (text: Element) =>
  text.scrollHeight > text.clientHeight + 2 || text.scrollWidth > text.clientWidth + 2;

const DRAWN = {
  move: /^뉴캐슬첼시홍길동합의6,000만 파운드제안/,
  halted: /^뉴캐슬첼시홍길동제안 거절6,000만 파운드$/,
  rumour: /^맨시티성춘향관심$/,
  official: /^토트넘이몽룡OFFICIAL영입2031년까지$/,
  quote: /^리버풀1월에는 누구도 영입하지 않는다임꺽정$/,
  injury: /^아스날홍길순햄스트링 부상3주 결장$/,
  result: /^맨유3에버튼1맨유 승리$/,
  shootOut: /^뉴캐슬1브라이튼1승부차기 4-2 브라이튼 승리FA컵 4라운드$/,
  fitness: /^리즈홍길순훈련 복귀발목 부상$/,
  departure: /^울버햄튼심청이적 요청$/,
  contract: /^빌라연흥부재계약 합의2031년까지$/,
  manager: /^웨스트햄변학도경질$/,
  ban: /^팰리스연놀부출전 정지3경기폭력 행위$/,
  draw: /^리버풀VS풀럼렉섬VS첼시대진 확정FA컵 4라운드$/,
  headline: /^아스날분석아스날의 세트피스는 왜 막기 어려운가$/,
  clubless: /^프리미어리그프리미어리그, 다음 시즌 개막일 발표$/,
};

for (const [palette, viewport] of [
  ['light', { width: 390, height: 844 }],
  ['night', { width: 320, height: 568 }],
] as const) {
  test(`each kind has a picture in its title's place, at ${viewport.width} in ${palette}`, async ({
    page,
    server,
  }) => {
    const items = layouts(server);
    const stored = await storeStories(server, Object.values(items));
    await page.addInitScript(
      (name) => localStorage.setItem('palette', JSON.stringify({ version: 1, state: { name } })),
      palette,
    );
    await page.setViewportSize(viewport);
    await beginReels(page);
    const linkPlaces = new Set();
    for (const [at, name] of Object.keys(items).entries()) {
      await expectReel(page, stored[at].titleKo);
      await expect(reel(page).getByTestId(/^picture-/)).toHaveText(DRAWN[name]);
      await expect(reel(page).getByText(stored[at].summaryKo)).toBeVisible();
      await expect(reel(page).getByText(stored[at].titleKo)).toHaveCount(
        name === 'clubless' ? 1 : 0,
      );
      await expect(reel(page)).toContainText(/마라 퀼.*분\s전/);
      await expect(reel(page).getByText('기계 번역')).toHaveCount(items[name].engine ? 1 : 0);
      const track = reel(page).getByRole('img', { name: /이적 단계/ });
      await expect(track).toHaveCount(name === 'move' ? 1 : 0);
      const link = reel(page).getByRole('link');
      await expect(link).toHaveAttribute('href', stored[at].originalUrl);
      linkPlaces.add(Math.round((await link.boundingBox()).y / 4));
      expect(await misplacedText(page)).toEqual([]);
      if (at % 5 === 0) await expectAccessible(page);
      await page.keyboard.press('ArrowDown');
    }
    expect(linkPlaces.size).toBe(1);
  });
}

test('a photograph tops the title, and one that fails gives its room back', async ({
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
  await expect(reel(page).getByRole('img', { name: /의 사진$/ })).toBeHidden();
  await expect(reel(page).getByTestId('picture-headline')).toContainText('아스날');
});

test('the longest item fits 320×568 with every word', async ({ page, server }) => {
  const [item] = await storeStories(server, [longestItem(server)]);
  expect(item.summaryKo.length).toBeGreaterThanOrEqual(120);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('reels');
  await expectReel(page, item.titleKo);
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => misplacedText(page)).toEqual([]);
  for (const words of [reel(page).getByRole('heading'), reel(page).getByText(item.summaryKo)]) {
    expect(await words.evaluate(isCut)).toBe(false);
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
  const address = `touchline.example/${'a-very-long-slug-'.repeat(20)}end`;
  const [item] = await storeStories(server, [
    { ...layouts(server).move, originalUrl: `https://${address}` },
  ]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await page.goto('reels');
  await page.getByRole('button', { name: '공유' }).click();
  const picture = page.getByTestId('share-picture');
  await expect(picture).toContainText(/마라 퀼 · 터치라인 포스트.*한국 시간/);
  await expect(picture).toContainText(address);
  expect(await page.getByTestId('share-address').evaluate(isCut)).toBe(false);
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

test("an item's and an issue's page carry our picture for a messenger", async ({
  request,
  server,
}) => {
  const [{ id }] = await storeStories(server, [
    { ...layouts(server).move, people: ['Gildong Hong'] },
  ]);
  const { clusterId } = (await server.guest.get(`/news/${id}`)).body;
  for (const path of [`news/${id}`, `clusters/${clusterId}`]) {
    const html = await (await request.get(path)).text();
    const [, address] = /property="og:image" content="([^"]+)"/.exec(html);
    expect((await request.get(address)).headers()['content-type']).toBe('image/png');
  }
});
