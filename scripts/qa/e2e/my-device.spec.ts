import { closeSession } from '@/server/accounts/sessions';
import { deviceTokens } from '@/server/db/schema/devices';
import { storePoll } from '@/server/testing/polls';
import { expect, openTab, test } from './support';
import { commentBox, confirmIn, loseNextReply, storeThread } from './support/comments';
import { press, textbox } from './support/console';
import { signInAs, signInNextAs, signUp } from './support/members';

const saved = (page) => page.evaluate(() => JSON.stringify(localStorage));

for (const ending of ['signs out', 'loses the session']) {
  test(`when one member ${ending} and another signs in, nothing of the first is left`, async ({
    page,
    server,
  }) => {
    const [first, thread, pollId] = [
      await server.member(),
      await storeThread(server),
      await storePoll(server.context),
    ];
    const optionId = (await first.get(`/polls/${pollId}`)).body.options[0].id;
    await first.post(`/polls/${pollId}/vote`, { optionId });
    await page.addInitScript(() => (window.Notification = { permission: 'granted' }));
    await signInAs(page, first);
    await page.goto(thread.path);
    await commentBox(page).fill('보내지 않은 속마음');
    await page.goto('settings/notifications');
    await page.getByRole('switch', { name: '마이팀 소식' }).click();
    await expect(page.getByRole('button', { name: '테스트 알림 보내기' })).toBeEnabled();
    await page.goto('polls');
    const savedVote = new RegExp(`myOptionId\\W+${optionId}`);
    await expect.poll(() => saved(page)).toMatch(savedVote);

    if (ending === 'signs out') {
      await openTab(page, 'MY');
      await press(page, '로그아웃');
      await confirmIn(page, '로그아웃할까요?', '로그아웃');
      await press(page, '로그인');
    } else {
      await closeSession(server.context, first.token);
      await page.reload();
    }
    // The second member's polls stay unread, so what is saved can only be the first's.
    await page.route('**/polls?*', (route) => route.fulfill({ status: 503, json: { code: 'x' } }));
    await signUp(page, '둘째팬');

    expect(await saved(page)).not.toMatch(savedVote);
    expect(await saved(page)).not.toContain('속마음');
    await page.goto('settings/notifications');
    await expect(page.getByRole('switch', { name: '마이팀 소식' })).not.toBeChecked();
    expect(await server.context.db.$count(deviceTokens)).toBe(0);
  });
}

test('a reaction or a vote that finds the session ended is made after sign-in', async ({
  page,
  server,
}) => {
  const [member, thread, pollId] = [
    await server.member(),
    await storeThread(server),
    await storePoll(server.context),
  ];
  await signInAs(page, member);
  await signInNextAs(page, member);
  /** Ends the session just as the call arrives, so that no other call finds it out first. */
  const endSessionAt = (url) =>
    page.route(
      url,
      async (route) => {
        await closeSession(server.context, route.request().headers().authorization.slice(7));
        await route.continue();
      },
      { times: 1 },
    );

  await page.goto(thread.path);
  await endSessionAt('**/reactions');
  await page.getByRole('button', { name: /^좋아요/ }).click();
  await press(page, '카카오로 계속하기');
  await expect
    .poll(async () => (await server.guest.get(`/${thread.path}`)).body.reactionCounts.like)
    .toBe(1);

  await page.goto(`poll/${pollId}`);
  await endSessionAt('**/vote');
  await page.getByRole('radio').first().click();
  await press(page, '투표하기');
  await press(page, '카카오로 계속하기');
  await expect(page.getByRole('img', { name: /100% · 내 선택/ })).toBeVisible();
});

test('changing the team renames nobody: not by an abandoned nickname, nor back from another device', async ({
  page,
  server,
}) => {
  const member = await server.member('원래이름');
  const profile = async () => (await member.get('/me')).body;
  async function chooseTeam(name) {
    await page.getByRole('radio', { name }).click();
    await press(page, '저장');
    await expect(page.getByRole('button', { name: '프로필 수정' })).toBeVisible();
  }
  await signInAs(page, member);
  await page.goto('my');
  await press(page, '프로필 수정');
  await textbox(page, '닉네임').fill('그냥써본이름');
  await press(page, '뒤로');
  await press(page, '프로필 수정');
  await chooseTeam('첼시');
  expect(await profile()).toMatchObject({ nickname: '원래이름', teamId: 'chelsea' });

  await press(page, '프로필 수정');
  await member.put('/me', { nickname: '태블릿에서' });
  await chooseTeam('리버풀');
  expect(await profile()).toMatchObject({ nickname: '태블릿에서', teamId: 'liverpool' });

  await press(page, '프로필 수정');
  await member.put('/me', { nickname: '또바꿈' });
  await expect(textbox(page, '닉네임')).toHaveValue('또바꿈');
});

test("a nickname check that failed can be tried again, and the staff's names are not offered", async ({
  page,
}) => {
  await page.goto('my');
  await press(page, '로그인');
  await press(page, '카카오로 계속하기');
  await textbox(page, '닉네임').fill('운영자1');
  await expect(page.getByRole('alert')).toHaveText(
    '운영진으로 오해할 수 있는 닉네임은 쓸 수 없어요.',
  );
  await expect(page.getByRole('button', { name: '시작하기' })).toBeDisabled();

  await page.route('**/nickname/check?*', (route) => route.abort());
  await textbox(page, '닉네임').fill('새벽축구');
  await expect(page.getByRole('alert')).toContainText('확인하지 못했어요');
  await expect(page.getByRole('button', { name: '시작하기' })).toBeEnabled();
  await page.unroute('**/nickname/check?*');
  await press(page, '다시 시도');
  await expect(page.getByText('사용할 수 있는 닉네임이에요.')).toBeVisible();
});

test('the web address for deleting an account leads through sign-in, and survives a lost reply', async ({
  page,
  server,
}) => {
  const member = await server.member('떠나는팬');
  await signInNextAs(page, member);
  await page.goto('settings/delete');
  await expect(page.getByText(/댓글.*모두 지워지고/)).toBeVisible();
  await press(page, '로그인');
  await press(page, '카카오로 계속하기');
  await press(page, '회원 탈퇴');
  await page.getByRole('dialog').getByRole('textbox').fill('떠나는팬');
  await loseNextReply(page, 'DELETE', '**/me');
  await press(page, '탈퇴하기');
  await expect(page.getByRole('alert')).toContainText('탈퇴했어요');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await member.get('/me')).status).toBe(401);
});
