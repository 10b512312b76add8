import { comments } from '@/server/db/schema/comments';
import { storeMatch } from '@/server/matches/testing/matches';
import { newModerator } from '@/server/moderation/testing/moderator';
import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, test } from './support';
import {
  chooseInMenu,
  commentBox,
  commentRows,
  confirmIn,
  loseNextReply,
  storeThread,
} from './support/comments';
import { press } from './support/console';
import { signInAs } from './support/members';

async function openElsewhere(browser, server, member, path) {
  const page = await browser.newPage();
  await signInAs(page, member);
  await page.goto(`${server.url}/app/${path}`);
  return page;
}

async function write(page, body) {
  await commentBox(page).fill(body);
  await page.keyboard.press('Enter');
}

test("an open thread and its count follow another's comments, and its author is told of a hiding", async ({
  page,
  browser,
  server,
}) => {
  const [thread, moderator] = [await storeThread(server), await newModerator(server)];
  const expectThread = async (bodies) => {
    await expect(commentRows(page)).toHaveText(bodies.map((body) => new RegExp(body)));
    await expect(page.getByRole('button', { name: `댓글 ${bodies.length}` })).toBeVisible();
  };
  await page.goto(thread.path);
  await expect(page.getByText('아직 댓글이 없어요')).toBeVisible();
  const author = await openElsewhere(browser, server, await server.member('먼저온팬'), thread.path);

  await write(author, '첫 번째');
  await expectThread(['첫 번째']);
  await write(author, '두 번째');
  await expectThread(['두 번째', '첫 번째']);

  const [{ id }] = (await moderator.get('/comments')).body.items;
  await moderator.post(`/comments/${id}/hide`);
  await expectThread(['첫 번째']);
  await expect(author.getByRole('alert')).toContainText(
    /내 댓글이 숨겨졌어요두 번째.*운영진이 숨겼어요/,
  );
  await author.reload();
  await expect(author.getByRole('alert')).toBeVisible();
  await expectAccessible(author);
  await press(author, '확인');
  await expect(author.getByRole('alert')).toBeHidden();

  await chooseInMenu(author, '먼저온팬', '삭제');
  await confirmIn(author, '댓글을 삭제할까요?', '삭제');
  await expectThread([]);
  await author.close();
});

test("a reel's count and sheet follow, and so does a poll's thread", async ({ page, server }) => {
  const [thread, fan] = [await storeThread(server), await server.member()];
  await page.goto('reels');
  await expect(page.getByRole('button', { name: '댓글 0개' })).toBeVisible();
  await thread.post(fan, '릴스에서 봄');
  await press(page, '댓글 1');
  await expect(commentRows(page)).toHaveCount(1);
  await thread.post(fan, '하나 더');
  await expect(commentRows(page)).toHaveCount(2);

  const targetId = await storePoll(server.context);
  await page.goto(`poll/${targetId}`);
  await expect(page.getByText('아직 댓글이 없어요')).toBeVisible();
  await fan.post('/comments', { targetType: 'poll', targetId, body: '당연히 1번' });
  await expect(commentRows(page)).toContainText(['당연히 1번']);
});

test('new comments push none that is being read off the page, and are read from the shared cache', async ({
  page,
  server,
}) => {
  const [thread, fan] = [await storeThread(server), await server.member()];
  const place = { targetType: 'news', targetId: thread.path.split('/')[1], authorId: fan.userId };
  const rows = Array.from({ length: 50 }, (_, n) => ({
    ...place,
    body: `${n}번째 글`,
    createdAt: new Date(Date.now() - 60_000 + n),
  }));
  await server.context.db.insert(comments).values(rows);
  await signInAs(page, await server.member());
  await page.goto(thread.path);
  await expect(commentRows(page).last()).toContainText('30번째 글');

  const reads = [];
  page.on(
    'request',
    (request) => request.url().includes('/comments?') && reads.push(request.url()),
  );
  await thread.post(fan, '방금 쓴 글');
  await expect(commentRows(page).first()).toContainText('방금 쓴 글');
  await expect(page.getByText('30번째 글')).toBeVisible();
  expect(reads.filter((url) => !url.includes('shared=true'))).toEqual([]);
});

test('a comment whose reply is lost is stored once, and its lost deletion is a success', async ({
  page,
  server,
}) => {
  const thread = await storeThread(server);
  await signInAs(page, await server.member('나야나'));
  await page.goto(thread.path);
  await loseNextReply(page, 'POST', '**/comments');
  await write(page, '한 번만');
  await expect(page.getByRole('alert')).toContainText('서버에 연결할 수 없어요');
  await page.reload();
  await press(page, '댓글 등록');
  await expect(commentBox(page)).toHaveValue('');
  expect(await thread.bodies()).toEqual(['한 번만']);
  await expect(page.getByRole('button', { name: '댓글 1' })).toBeVisible();

  await loseNextReply(page, 'DELETE', '**/comments/*');
  await chooseInMenu(page, '나야나', '삭제');
  await confirmIn(page, '댓글을 삭제할까요?', '삭제');
  await expect(page.getByRole('alert')).toHaveText('댓글을 삭제했어요.');

  await write(page, '한 번만');
  await expect.poll(thread.bodies).toEqual(['한 번만']);
});

test('abuse is refused with its reason, and a tall comment is folded until it is asked for', async ({
  page,
  server,
}) => {
  const thread = await storeThread(server);
  await signInAs(page, await server.member());
  await page.goto(thread.path);
  await write(page, '심판 개새끼');
  await expect(page.getByRole('alert')).toContainText('심한 욕설이나 혐오 표현은 쓸 수 없어요');

  await write(page, 'ㅋ\n\n'.repeat(160));
  const height = async () => (await commentRows(page).boundingBox()).height;
  await expect(page.getByRole('button', { name: '더 보기', exact: true })).toBeVisible();
  const folded = await height();
  await press(page, '더 보기');
  await expect.poll(height).toBeGreaterThan(folded);
  expect([folded < 300, (await height()) < 844]).toEqual([true, true]);
});

test('reported chat leaves every screen when it is hidden, and a suspension closes the box at once', async ({
  page,
  browser,
  server,
}) => {
  const [{ id }, moderator] = [await storeMatch(server.context), await newModerator(server)];
  const member = await server.member('시비꾼');
  const heckler = await openElsewhere(browser, server, member, `match/${id}`);
  await signInAs(page, await server.member());
  await page.goto(`match/${id}`);
  for (const each of [page, heckler]) await each.getByRole('tab', { name: '채팅' }).click();
  const box = heckler.getByRole('textbox', { name: '채팅 입력' });
  await box.fill('너희는 강등이다');
  await box.press('Enter');

  await press(page, '시비꾼님의 채팅 메뉴');
  await press(page, '신고');
  await page
    .getByRole('dialog', { name: '채팅 신고' })
    .getByRole('radio', { name: '욕설 또는 비방' })
    .click();
  await press(page, '신고하기');
  await expect(page.getByText('신고를 접수했어요')).toBeVisible();

  const [reported] = (await moderator.get('/reports')).body.items;
  await moderator.post(`/chat/${reported.id}/uphold`);
  await expect(page.getByText('아직 메시지가 없어요.')).toBeVisible();
  await expect(heckler.getByRole('alert')).toContainText('내 채팅이 숨겨졌어요');
  await press(heckler, '확인');

  await moderator.put(`/members/${member.userId}/suspension`, { days: 1 });
  await expect(heckler.getByRole('alert')).toContainText(/이용이 정지됐어요.*까지 읽기만/);
  await expect(box).not.toBeEditable();
  await moderator.delete(`/members/${member.userId}/suspension`);
  await expect(box).toBeEditable();
  await expect(heckler.getByRole('alert')).toBeHidden();
  await heckler.close();
});
