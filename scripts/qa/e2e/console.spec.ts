import { sendChat } from '@/server/chat/send';
import { storeMatch } from '@/server/matches/testing/matches';
import { sources, unknownNames } from '@/server/db/schema/ingest';
import { newModerator } from '@/server/moderation/testing/moderator';
import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, test } from './support';
import { chooseInMenu, commentBox, storeThread } from './support/comments';
import { fillSignIn, openConsole, openScreen, press, textbox } from './support/console';
import { signInAs } from './support/members';
import { cards, storeTransfer } from './support/news';

test('a report in the app leads to a sanction in the console, and to a 403 in the app', async ({
  page,
  browser,
  server,
}) => {
  const thread = await storeThread(server);
  const heckler = await server.member('시비꾼');
  await thread.post(heckler, '너희 팀은 끝났다');
  const hecklersPage = await browser.newPage();
  await signInAs(hecklersPage, heckler);
  await hecklersPage.goto(`${server.url}/app/${thread.path}`);
  await commentBox(hecklersPage).fill('또 왔다');

  await signInAs(page, await server.member());
  await page.goto(thread.path);
  await chooseInMenu(page, '시비꾼', '신고');
  await page.getByRole('radio', { name: '욕설 또는 비방' }).click();
  await press(page, '신고하기');
  await expect(page.getByText('신고를 접수했어요')).toBeVisible();

  await openConsole(page, server);
  await expect(cards(page)).toContainText(/시비꾼.*너희 팀은 끝났다.*욕설 또는 비방 1건/);
  await page.getByRole('combobox', { name: '정지 기간' }).selectOption('3일');
  await press(page, '이용 정지');
  await expect(cards(page)).toContainText('까지 정지');
  await press(page, '신고 인정');
  await expect(page.getByText('검토할 신고가 없어요.')).toBeVisible();
  expect(await thread.bodies()).toEqual([]);
  await openScreen(page, '기록');
  await expect(cards(page)).toContainText([/신고 인정.*시비꾼/, /회원 이용 정지.*시비꾼 · 3일/]);

  await expect(hecklersPage.getByRole('alert')).toContainText('내 댓글이 숨겨졌어요');
  await press(hecklersPage, '확인');
  await expect(hecklersPage.getByRole('alert')).toContainText('이용이 정지됐어요');
  await expect(commentBox(hecklersPage)).not.toBeEditable();
  expect((await thread.post(heckler, '또 왔다')).code).toBe('suspended');
  await hecklersPage.close();

  await openScreen(page, '회원');
  await press(page, '정지 중');
  await press(page, '정지 해제');
  await expect(page.getByText('해당하는 회원이 없어요.')).toBeVisible();
  expect(await thread.post(heckler, '반성합니다')).toMatchObject({ status: 'visible' });
});

test.describe('at noon in Korea', () => {
  test.use({ serverOptions: { frozenAt: '2027-01-06T03:00:00Z' } });

  test('a poll written in the console opens at its Korean time, and takes a vote', async ({
    page,
    server,
  }) => {
    await openConsole(page, server);
    await openScreen(page, '투표');
    await textbox(page, '질문').fill('겨울 최고의 영입은?');
    await textbox(page, '선택지 1').fill('홍길동');
    await textbox(page, '선택지 2').fill('성춘향');
    await press(page, '선택지 추가');
    await textbox(page, '선택지 3').fill('홍길동');
    await page.getByLabel('시작 (한국 시간)').fill('2027-01-06T13:00');
    await page.getByLabel('마감 (한국 시간)').fill('2027-01-07T13:00');
    await press(page, '투표 등록');
    await expect(textbox(page, '선택지 3')).toHaveAccessibleDescription('앞의 선택지와 같아요.');
    await expect(textbox(page, '선택지 3')).toBeFocused();
    await textbox(page, '선택지 3').fill('이몽룡');
    await press(page, '투표 등록');
    await expect(cards(page)).toContainText('예약됨2027. 1. 6. 13:00');

    expect((await server.guest.get('/polls')).body.items).toEqual([]);
    server.advance(3_600_000);
    await page.clock.setFixedTime(server.context.clock());
    await signInAs(page, await server.member());
    await page.goto('polls');
    await page.getByRole('radio', { name: '이몽룡' }).click();
    await press(page, '투표하기');
    await expect(page.getByRole('img', { name: '이몽룡 100% · 내 선택' })).toBeVisible();
  });
});

test('markup in a comment, a note, a nickname and a news item stays text', async ({
  page,
  server,
}) => {
  const markup = '<img src=x onerror="document.title=1"><b>굵게</b>';
  await server.storeItem({ titleKo: markup, sourceName: markup, originalSentences: [markup] });
  const thread = await storeThread(server);
  const { id } = await thread.post(await server.member('<b>팬</b>'), markup);
  await (await server.member()).post('/reports', { commentId: id, reason: 'other', note: markup });
  const expectAsText = async (text) => {
    await expect(cards(page).filter({ hasText: text })).toHaveCount(1);
    await expect(page.locator('main img, main b')).toHaveCount(0);
  };

  await openConsole(page, server);
  await expectAsText(`${markup}기타 1건${markup}`);
  await press(page, '신고 인정');
  for (const [screen, text] of [
    ['댓글', markup],
    ['회원', '<b>팬</b>'],
    ['뉴스', markup],
    ['기록', `<b>팬</b> · ${markup}`],
  ]) {
    await openScreen(page, screen);
    await expectAsText(text);
  }
  const policy = (await server.guest.get('/moderator/')).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'none'; script-src 'self';");
});

test('a draft survives another screen, a lost connection and an ended session', async ({
  page,
  server,
}) => {
  const password = await openConsole(page, server);
  await openScreen(page, '공지');
  await textbox(page, '제목').fill('점검 안내');
  await textbox(page, '내용').fill('새벽 3시에 점검해요.');
  await openScreen(page, '기록');
  await openScreen(page, '공지');

  await page.context().setOffline(true);
  await press(page, '공지 올리기');
  await expect(page.getByRole('alert').last()).toContainText('서버에 연결할 수 없어요');
  await page.context().setOffline(false);
  await expect(page.getByText('아직 올린 공지가 없어요.')).toBeVisible();

  server.advance(13 * 3_600_000);
  await press(page, '공지 올리기');
  await fillSignIn(page, 'a wrong guess');
  await expect(textbox(page, '비밀번호')).toHaveAccessibleDescription(
    '이름 또는 비밀번호가 맞지 않아요.',
  );
  await fillSignIn(page, password);
  await press(page, '공지 올리기');
  await expect(cards(page)).toContainText('점검 안내새벽 3시에 점검해요.');

  page.once('dialog', (question) => question.accept());
  await press(page, '삭제');
  await expect(cards(page)).toHaveCount(0);
  await press(page, '로그아웃');
  await expect(page.getByRole('form', { name: '운영자 로그인' })).toBeVisible();
});

test('an item is corrected, hidden and retried, and an unknown name is added', async ({
  page,
  server,
}) => {
  const { id } = await storeTransfer(server);
  await server.storeItem({ status: 'failed', statusReason: 'A number was lost', attempts: 3 });
  const seen = { name: 'Tomas Vellacott', postCount: 2, latestItemId: id, seenAt: new Date() };
  await server.context.db.insert(unknownNames).values(seen);
  await openConsole(page, server);
  await openScreen(page, '뉴스');
  await press(page, '고치기');
  await textbox(page, '요약').fill('하나다. 둘이다. 셋이다.');
  await press(page, '저장');
  await expect(textbox(page, '요약')).toHaveAccessibleDescription('요약은 2문장까지 쓸 수 있어요.');
  await textbox(page, '요약').fill('첼시가 합의했다.');
  await press(page, '저장');
  await expect(cards(page)).toContainText('첼시가 합의했다. 계약 기간은 2032년 6월까지다.');
  await press(page, '숨기기');
  await expect(cards(page)).toHaveCount(0);
  expect((await server.guest.get(`/news/${id}`)).status).toBe(404);

  await press(page, '실패 1');
  await expect(cards(page)).toContainText('A number was lost');
  await press(page, '다시 시도');
  await expect(cards(page)).toHaveCount(0);

  await openScreen(page, '이름 사전');
  await press(page, '표기 입력');
  await page.keyboard.insertText('토마스 벨라콧');
  await press(page, '사전에 추가');
  await expect(page.getByText('최근 뉴스의 이름은 모두 사전에 있어요.')).toBeVisible();
});

for (const width of [320, 1280]) {
  test(`every screen is accessible and fits ${width} px`, async ({ page, server }) => {
    const { id } = await storeTransfer(server);
    const thread = await storeThread(server);
    const comment = await thread.post(
      await server.member('열두글자짜리닉네임이에요'),
      'ㅋ'.repeat(200),
    );
    const reporter = await server.member();
    await reporter.post('/reports', { commentId: comment.id, reason: 'other', note: '도배예요' });
    await storePoll(server.context);
    await sendChat(server.context, reporter, {
      matchId: (await storeMatch(server.context)).id,
      body: '골',
    });
    const colleague = await newModerator(server, 'jisoo');
    await colleague.post('/notices', { title: '점검 안내', body: '새벽 3시에 점검해요.' });
    await colleague.put(`/members/${reporter.userId}/suspension`, { days: 7 });
    const { db, clock } = server.context;
    await db
      .insert(unknownNames)
      .values({ name: 'Tomas Vellacott', postCount: 2, latestItemId: id, seenAt: clock() });
    await db.insert(sources).values({
      ...{ id: 'paper', name: 'Touchline Post', address: 'https://touchline.example/football/rss' },
      ...{ imagesAllowed: false, privateAllowed: false, failures: 4, error: 'HTTP 503' },
      ...{ succeededAt: clock(), nextPollAt: clock(), postCount: 40 },
    });

    await page.setViewportSize({ width, height: 800 });
    await page.goto('/moderator');
    await expect(textbox(page, '비밀번호')).toBeVisible();
    await expectAccessible(page);
    await openConsole(page, server);
    for (const name of await page.getByRole('navigation').getByRole('link').allTextContents()) {
      await openScreen(page, name);
      await expect(page.locator('main .card:visible').first()).toBeVisible();
      await expect(page.getByText('불러오는 중이에요.').filter({ visible: true })).toHaveCount(0);
      await expectAccessible(page);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
    }
  });
}
