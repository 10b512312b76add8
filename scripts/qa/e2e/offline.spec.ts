import type { Page } from '@playwright/test';
import { expect, openTab, test } from './support';
import {
  cards,
  chip,
  minutesAgo,
  restingTop,
  scrollFeedTo,
  storeNumbered,
  storeTransfer,
} from './support/news';

test.use({ serviceWorkers: 'allow' });

const banner = (page: Page) => page.getByRole('status').filter({ hasText: '저장된 내용' });

async function keptForOffline(page: Page, items: number) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.waitForFunction(
    (count) => JSON.parse(localStorage.content ?? '{}').state?.items.length === count,
    items,
  );
}

test('acceptance 12: with no network the app reopens on saved items, and cannot post', async ({
  page,
  context,
  server,
}) => {
  const item = await storeTransfer(server);
  await page.goto('feed');
  await keptForOffline(page, 1);

  await context.setOffline(true);
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await page.getByRole('button', { name: item.titleKo }).click();
  await expect(page.getByRole('article')).toContainText(item.summaryKo);
  await expect(banner(page)).toBeVisible();
  const comment = page.getByRole('button', { name: '댓글 0개' });
  await expect(comment).toBeDisabled();

  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(comment).toBeEnabled();
  await expect(page.getByRole('button', { name: '원문 문장 보기' })).toBeVisible();
});

test('with a network and no server, the last hundred items and the issues are there', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 103);
  await server.storeItem({ people: ['Player 2'], postedAt: minutesAgo(200) });
  await page.goto('');
  await keptForOffline(page, 100);

  await server.stop();
  await expect(banner(page)).toBeVisible();
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await page.getByRole('button', { name: '소식 2번' }).click();
  await expect(page.getByRole('heading', { name: '보도 2건' })).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
  await expect(page.getByText(/나머지 보도 1건은 저장되지 않아/)).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();

  await openTab(page, '피드');
  await chip(page, '아스날').click();
  await scrollFeedTo(page, '소식 100번');
  await expect(page.getByText('저장된 소식은 여기까지예요')).toBeVisible();
  await expect(page.getByText('소식 101번')).toHaveCount(0);
});

test('deep in the saved feed, a reconnect keeps the place and offers what is new', async ({
  page,
  context,
  server,
}) => {
  await storeNumbered(server, 103);
  await server.storeItem({
    titleKo: '첼시 소식',
    clubIds: ['chelsea'],
    postedAt: minutesAgo(60.9),
  });
  await page.goto('feed');
  await keptForOffline(page, 100);
  await context.setOffline(true);
  await page.reload();
  await scrollFeedTo(page, '첼시 소식');
  const badge = cards(page).filter({ hasText: '첼시 소식' }).getByRole('img', { name: '첼시' });
  await expect(badge).toHaveAttribute('data-testid', 'plain-shield');
  await page.getByText('첼시 소식').scrollIntoViewIfNeeded();
  await restingTop(page, '첼시 소식');

  await server.storeItem({ titleKo: '그사이 들어온 소식' });
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: '새 소식 1개' })).toBeVisible();
  await expect(page.getByText('첼시 소식')).toBeInViewport();
  await expect(badge).toHaveJSProperty('complete', true);
  await scrollFeedTo(page, '소식 103번');
});

test('the offline cache holds no reply of the API, and the page always comes from the server', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server);
  await page.goto('feed');
  await keptForOffline(page, 1);

  // Only the server's own answer carries an item's preview tags.
  await page.goto(`news/${item.id}`);
  await expect(page.locator('meta[property="og:title"]')).toHaveCount(1);
  await expect(page.getByRole('button', { name: '원문 문장 보기' })).toBeVisible();
  const cached = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => !/^\/app\/(_expo|assets)\//.test(path))).toEqual(['/app/']);
});

test.describe('at the start', () => {
  test.use({ serviceWorkers: 'block' });

  test('saved items show before the server answers', async ({ page, server }) => {
    await storeTransfer(server);
    await page.goto('feed');
    await expect(cards(page)).toHaveCount(1);
    await page.route(`${server.url}/news`, () => undefined);
    await page.reload();
    await expect(cards(page)).toHaveCount(1);
    await expect(banner(page)).toBeHidden();
  });

  test('a corrupt saved copy is discarded', async ({ page, server }) => {
    await storeTransfer(server);
    await page.addInitScript(() => {
      localStorage.content = '{"version":1,"state":{"items":[{"id":7}],"teams":null}}';
      localStorage.palette = '{"version":1,"sta';
    });
    await page.goto('feed');
    await expect(cards(page)).toHaveText([/홍길동/]);
  });
});
