import { setSuspension } from '@/server/accounts/sanctions';
import { comments, reports } from '@/server/db/schema/comments';
import { storeMatch } from '@/server/matches/testing/matches';
import { expect, expectAccessible, openTab, test } from './support';
import { chooseInMenu, commentBox, commentRows, storeThread } from './support/comments';
import { signInAs, signUp } from './support/members';

async function openAsMember(page, server) {
  const [member, thread] = [await server.member('나야나'), await storeThread(server)];
  await signInAs(page, member);
  await page.goto(thread.path);
  return { member, thread };
}

/** Types through Chromium's input-method interface, as a Korean keyboard does. */
async function koreanKeyboard(page) {
  const session = await page.context().newCDPSession(page);
  return {
    compose: (text) =>
      session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 }),
    commit: (text) => session.send('Input.insertText', { text }),
    composingEnter: () =>
      session.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: 229,
      }),
  };
}

async function blockThroughDialog(page, nickname) {
  const dialog = page.getByRole('dialog', { name: `${nickname}님을 차단할까요?` });
  await dialog.getByRole('button', { name: '차단' }).click();
}

async function unblockFromMy(page, nickname) {
  await openTab(page, 'MY');
  await page.getByRole('button', { name: '차단 목록' }).click();
  await page.getByRole('button', { name: `${nickname} 차단 해제` }).click();
  await expect(page.getByText(`${nickname}님의 차단을 해제했어요.`)).toBeVisible();
  await expect(page.getByText('차단한 사용자가 없어요')).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();
}

test('acceptance 8: the fifth report hides a comment for everyone, and the reports stay open', async ({
  page,
  server,
}) => {
  const thread = await storeThread(server);
  const { id } = await thread.post(await server.member('광고봇'), '싸게 팝니다');
  for (let count = 0; count < 4; count += 1) {
    await (await server.member()).post('/reports', { commentId: id, reason: 'spam_ad' });
  }
  await page.goto(thread.path);
  await page.getByText('싸게 팝니다').click({ delay: 900 });
  await page.getByRole('button', { name: '신고', exact: true }).click();
  await signUp(page);

  const sheet = page.getByRole('dialog', { name: '댓글 신고' });
  await expect(sheet.getByRole('radio')).toHaveCount(5);
  await expect(sheet.getByRole('button', { name: '신고하기' })).toBeDisabled();
  await sheet.getByRole('radio', { name: '기타' }).click();
  await sheet.getByRole('textbox').fill('암표 판매');
  await expectAccessible(page);
  await sheet.getByRole('button', { name: '신고하기' }).click();

  await expect(page.getByText('싸게 팝니다')).toBeHidden();
  expect(await thread.bodies()).toEqual([]);
  const filed = await server.context.db.select().from(reports).orderBy(reports.id);
  expect(filed.map(({ state }) => state)).toEqual(Array(5).fill('open'));
  expect(filed.at(-1)).toMatchObject({ reason: 'other', note: '암표 판매' });
});

test("acceptance 9: a blocked user's comments vanish at once, and return after unblocking from MY", async ({
  page,
  server,
}) => {
  const thread = await storeThread(server);
  await thread.post(await server.member('시비꾼'), '너희 팀은 끝났다');
  await thread.post(await server.member(), '평범한 댓글');
  await signInAs(page, await server.member());
  await page.goto(thread.path);

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/blocks', async (route) => {
    if (route.request().method() === 'PUT') await held;
    await route.continue();
  });
  await chooseInMenu(page, '시비꾼', '차단');
  await blockThroughDialog(page, '시비꾼');
  await expect(commentRows(page)).toContainText(['평범한 댓글']);
  await expect(commentRows(page)).toHaveCount(1);
  answer();
  await expect(page.getByText('시비꾼님을 차단했어요.')).toBeVisible();

  await page.getByRole('button', { name: '뒤로' }).click();
  await unblockFromMy(page, '시비꾼');
  await openTab(page, '피드');
  await page.getByRole('main').getByText('아스날, 새 훈련장 공사 시작').last().click();
  await expect(commentRows(page)).toHaveCount(2);
});

test("acceptance 9: a blocked user's chat messages vanish at once, and return after unblocking", async ({
  page,
  server,
}) => {
  const { id: matchId } = await storeMatch(server.context);
  const heckler = await server.member('시비꾼');
  await heckler.post('/comments', { targetType: 'match', targetId: matchId, body: '야유' });
  await signInAs(page, await server.member());
  await page.goto(`match/${matchId}`);
  await page.getByRole('tab', { name: '채팅' }).click();
  const socket = await server.socket(heckler.token);
  socket.send({ type: 'chat.send', matchId, body: '오늘도 지겠네' });
  await expect(page.getByText('오늘도 지겠네')).toBeVisible();
  socket.close();

  await chooseInMenu(page, '시비꾼', '차단');
  await blockThroughDialog(page, '시비꾼');
  await expect(page.getByText('오늘도 지겠네')).toBeHidden();
  await expect(page.getByText('시비꾼님을 차단했어요.')).toBeVisible();

  await page.getByRole('button', { name: '뒤로' }).click();
  await unblockFromMy(page, '시비꾼');
  await page.goto(`match/${matchId}`);
  await page.getByRole('tab', { name: '채팅' }).click();
  await expect(page.getByText('오늘도 지겠네')).toBeVisible();
});

test('a refused comment says why and keeps its text; markup stays text; my own can be deleted', async ({
  page,
  server,
}) => {
  const { thread } = await openAsMember(page, server);
  await commentBox(page).fill('표 팝니다 공일공 2345 6789');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('전화번호로 보이는 내용이 있어요');
  await expect(commentBox(page)).toHaveValue('표 팝니다 공일공 2345 6789');

  await commentBox(page).fill('<b>4-2-3-1</b>');
  await page.keyboard.press('Enter');
  await expect(commentRows(page)).toContainText(['<b>4-2-3-1</b>']);
  await expect(commentBox(page)).toHaveValue('');

  await chooseInMenu(page, '나야나', '삭제');
  await page
    .getByRole('dialog', { name: '댓글을 삭제할까요?' })
    .getByRole('button', { name: '삭제' })
    .click();
  await expect(commentRows(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: '댓글 0개' })).toBeVisible();
  expect(await thread.bodies()).toEqual([]);
});

test('a long thread comes a page at a time', async ({ page, server }) => {
  const { userId: authorId } = await server.member();
  const { id: targetId } = await server.storeItem();
  const shared = { targetType: 'news', targetId, authorId, createdAt: new Date() };
  const rows = Array.from({ length: 30 }, (_, n) => ({ ...shared, body: `${n}번째 글` }));
  await server.context.db.insert(comments).values(rows);
  await page.goto(`news/${targetId}`);
  await expect(commentRows(page)).toHaveCount(20);
  await page.getByRole('button', { name: '이전 댓글 더 보기' }).click();
  await expect(commentRows(page)).toHaveCount(30);
  await expect(page.getByRole('button', { name: '이전 댓글 더 보기' })).toBeHidden();
});

test('the box is disabled offline, and once a suspension is known', async ({ page, server }) => {
  const { member } = await openAsMember(page, server);
  await commentBox(page).fill('한마디');
  await page.context().setOffline(true);
  await expect(commentBox(page)).not.toBeEditable();
  await expect(page.getByRole('button', { name: '댓글 등록' })).toBeDisabled();
  await page.context().setOffline(false);
  await expect(commentBox(page)).toBeEditable();

  await setSuspension(server.context.db, member.userId, new Date(Date.now() + 86_400_000));
  await page.getByRole('button', { name: '댓글 등록' }).click();
  await expect(page.getByRole('alert')).toContainText('이용이 정지된 계정이에요');
  await expect(commentBox(page)).not.toBeEditable();
  await expect(commentBox(page)).toHaveValue('한마디');
});

test.describe('typing Hangul', () => {
  test("안녕 composes in the reel's sheet while live counts update", async ({ page, server }) => {
    const { id: newsItemId } = await server.storeItem();
    await signInAs(page, await server.member());
    await page.goto('reels');
    await page.getByRole('button', { name: '댓글 0개' }).click();
    await commentBox(page).click();
    const keyboard = await koreanKeyboard(page);
    let likes = 0;
    for (const strokes of ['ㅇ아안', 'ㄴ녀녕']) {
      for (const stroke of strokes) {
        await keyboard.compose(stroke);
        await (
          await server.member()
        ).post('/reactions', { newsItemId, kind: 'like', active: true });
        await expect(page.locator(`[aria-label="좋아요 ${(likes += 1)}"]`)).toBeAttached();
      }
      await keyboard.commit(strokes.at(-1));
    }
    await expect(commentBox(page)).toHaveValue('안녕');
  });

  test('대박, then Enter while composing, sends exactly one whole comment', async ({
    page,
    server,
  }) => {
    const { thread } = await openAsMember(page, server);
    await commentBox(page).click();
    const keyboard = await koreanKeyboard(page);
    await keyboard.commit('대');
    await keyboard.compose('박');
    // macOS reports one Enter as these three steps, with no time between them.
    await Promise.all([
      keyboard.composingEnter(),
      keyboard.commit('박'),
      page.keyboard.press('Enter'),
    ]);
    await expect(commentRows(page)).toHaveCount(1);
    await expect(commentBox(page)).toHaveValue('');

    await keyboard.commit('최');
    await keyboard.compose('고');
    await keyboard.composingEnter();
    await expect(commentRows(page)).toHaveCount(2);
    await expect(commentBox(page)).toHaveValue('');
    expect(await thread.bodies()).toEqual(['최고', '대박']);
  });

  test('손흥민 at the length limit completes, and one more is refused without a cut', async ({
    page,
    server,
  }) => {
    const { thread } = await openAsMember(page, server);
    const start = '⚽'.repeat(497);
    await commentBox(page).fill(`${start}손흥`);
    const keyboard = await koreanKeyboard(page);
    for (const stroke of 'ㅁ미민') await keyboard.compose(stroke);
    await keyboard.commit('민');
    await expect(page.getByText('500/500자')).toBeVisible();

    await keyboard.commit('!');
    await expect(page.getByRole('alert')).toHaveText('500자까지 쓸 수 있어요. 지금은 501자예요.');
    await expect(page.getByRole('button', { name: '댓글 등록' })).toBeDisabled();
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await expect.poll(thread.bodies).toEqual([`${start}손흥민`]);
  });
});
