import { wonRates } from '@/server/db/schema/won';
import { expect, expectAccessible, test } from './support';
import { signInAs } from './support/members';
import { cards, MARA, OWEN, reporting, SAGA, storeTransfer, TOUCHLINE } from './support/news';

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

test('on the smallest phone the Korean is in view, with poster, time and link', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server, {
    titleKo: '첼시, 뉴캐슬 미드필더 홍길동 6,000만 파운드에 영입 합의… 메디컬 예정',
    via: { platform: 'telegram', channel: 'relay', url: 'https://relay.example/1' },
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`news/${item.id}`);
  for (const part of [
    page.getByRole('article').getByText(item.summaryKo, { exact: true }),
    page.getByRole('button', { name: /^마라 퀼 Mara Quill/ }),
    page.getByRole('article').getByText(/12분\s전\s텔레그램 채널을 거쳐 받은 글이에요/),
    page.getByRole('link', { name: '원문 보기' }),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  const reactions = page.getByRole('group', { name: '반응' }).getByRole('button');
  await expect(reactions).toHaveText([/좋아요/, /대박/, /글쎄요/, /댓글/]);
  await page.getByRole('button', { name: '공유' }).click();
  await expect(page.getByRole('dialog')).toContainText(/마라 퀼.*touchline\.example/);
});

test("an item's page tells the story's developments, and who else reported this one", async ({
  page,
  server,
}) => {
  const report = reporting(server);
  const bid = await report('Harbour Sport', 50 * 60, SAGA.bid);
  await report('Touchline Post', 30 * 60, SAGA.rejected);
  await report('Northern Whistle', 20.2, SAGA.agreed);
  const repeat = await report('Touchline Post', 12.2, SAGA.agreed.replace('to sign', 'for'));
  await server.context.db
    .insert(wonRates)
    .values({ currency: 'GBP', won: 1900, setAt: new Date() });
  await page.goto(`news/${repeat.id}`);
  await expect(page.getByRole('article')).toContainText('약 760억 원');

  const story = page.getByRole('region', { name: '이 이슈의 흐름' });
  await expect(story).toContainText(
    /구단 합의.*현재 상황.*Northern Whistle 첫 보도 · 외 1곳.*제안 거절.*Touchline Post.*제안.*Harbour Sport · 2일\s전/,
  );
  await expect(page.getByRole('region', { name: '같은 소식을 전한 보도' })).toContainText(
    /Northern Whistle.*20분\s전.*첫 보도/,
  );
  await expectAccessible(page);
  await story.getByRole('button', { name: /Harbour Sport/ }).click();
  await expect(page.getByRole('heading', { name: bid.titleKo })).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();
  await page.getByRole('button', { name: '이 이슈의 보도 4건 모두 보기' }).click();
  await expect(page.getByRole('heading', { name: '보도 4건' })).toBeVisible();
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
