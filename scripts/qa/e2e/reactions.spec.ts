import { expect, openTab, test } from './support';
import { signInAs, signUp } from './support/members';
import { storeNumbered, storeTransfer } from './support/news';
import { expectReel, reel } from './support/reels';

const button = (page, name: string, pressed?: boolean) =>
  page.getByRole('button', { name, exact: true, pressed });

async function openThirdReel(page, server) {
  await storeNumbered(server, 4);
  await page.goto('reels');
  await expectReel(page, '소식 1번');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectReel(page, '소식 3번');
}

test('a reaction agrees across reel, feed and detail, and outlasts a reload', async ({
  page,
  server,
}) => {
  const item = await storeTransfer(server);
  await signInAs(page, await server.member());
  await page.goto('feed');
  await expect(page.getByText(item.titleKo)).toBeVisible();
  await openTab(page, '릴스');
  const saved = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, '대박 0개').click();
  await expect(button(page, '대박 1', true)).toBeVisible();
  await saved;

  await openTab(page, '피드');
  await page.getByRole('img', { name: '반응 1개' }).click();
  await expect(page).toHaveURL(/\/news\//);
  await expect(button(page, '대박 1', true)).toBeVisible();
  await page.reload();
  await button(page, '대박 1', true).click();
  await expect(button(page, '대박 0개', false)).toBeVisible();
});

test('a reaction shows before the answer, and is taken back if there is a refusal', async ({
  page,
  server,
}) => {
  await storeTransfer(server);
  await signInAs(page, await server.member());
  let refuse;
  const refused = new Promise((resolve) => (refuse = resolve));
  await page.route('**/reactions', (route) =>
    refused.then(() => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } })),
  );
  await page.goto('reels');
  await button(page, '글쎄요 0개').click();
  await expect(button(page, '글쎄요 1', true)).toBeVisible();
  refuse();
  await expect(button(page, '글쎄요 0개', false)).toBeVisible();
  await expect(page.getByText(/반응을 저장하지 못했어요/)).toBeVisible();
});

test("other readers' reactions arrive, for the card on the screen alone", async ({
  page,
  server,
}) => {
  const followed = new Set();
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => {
      const { type, newsItemId } = JSON.parse(String(payload));
      if (newsItemId) followed[type === 'subscribe' ? 'add' : 'delete'](newsItemId);
    }),
  );
  await openThirdReel(page, server);
  const newsItemId = (await server.guest.get('/reels')).body.items[2].id;
  await expect.poll(() => [...followed]).toEqual([newsItemId]);
  for (const count of [1, 2]) {
    await (await server.member()).post('/reactions', { newsItemId, kind: 'like', active: true });
    await expect(button(page, `좋아요 ${count}`, false)).toBeVisible();
  }
  await openTab(page, 'MY');
  await expect.poll(() => [...followed]).toEqual([]);
});

test("a guest's double tap becomes a like after sign-in, on the same card", async ({
  page,
  server,
}) => {
  await openThirdReel(page, server);
  await reel(page).getByRole('heading').dblclick();
  await signUp(page);
  await expect(button(page, '좋아요 1', true)).toBeVisible();
  await expectReel(page, '소식 3번');
});

test('a guest comments over the reel, and comes back to the same card', async ({
  page,
  server,
}) => {
  await openThirdReel(page, server);
  await button(page, '댓글 0개').click();
  await button(page, '로그인하고 댓글 쓰기').click();
  await signUp(page);
  const box = page.getByRole('textbox', { name: '댓글 입력' });
  await expect(box).toBeFocused();
  await box.pressSequentially('이건 된다');
  await page.keyboard.press('ArrowDown');
  await button(page, '댓글 등록').click();
  await expect(page.getByRole('dialog').getByText('이건 된다')).toBeVisible();
  await button(page, '닫기').click();
  await expectReel(page, '소식 3번');
  await expect(button(page, '댓글 1')).toBeVisible();
});

test('a draft outlasts the sheet, the original and the next card', async ({
  page,
  server,
  context,
}) => {
  await signInAs(page, await server.member());
  await context.route('https://touchline.example/**', (route) => route.fulfill({ body: 'post' }));
  await openThirdReel(page, server);
  const box = page.getByRole('textbox', { name: '댓글 입력' });
  await button(page, '댓글 0개').click();
  await box.fill('쓰다 만 댓글');
  await button(page, '닫기').click();

  const original = context.waitForEvent('page');
  await reel(page).getByRole('link').click();
  await (await original).close();
  await expectReel(page, '소식 3번');
  await button(page, '다음 소식').click();
  await expectReel(page, '소식 4번');
  await button(page, '댓글 0개').click();
  await expect(box).toHaveValue('');
  await button(page, '닫기').click();

  await button(page, '이전 소식').click();
  await expectReel(page, '소식 3번');
  await button(page, '댓글 0개').click();
  await expect(box).toHaveValue('쓰다 만 댓글');
});
