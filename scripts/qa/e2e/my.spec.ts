import { setSuspension } from '@/server/accounts/sanctions';
import { notices } from '@/server/db/schema/notices';
import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, test } from './support';
import { storeThread } from './support/comments';
import { signInAs } from './support/members';

const open = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function deleteAccount(page, nickname) {
  await open(page, '프로필 수정');
  await open(page, '회원 탈퇴');
  const dialog = page.getByRole('dialog', { name: '정말 탈퇴할까요?' });
  const confirm = dialog.getByRole('button', { name: '탈퇴하기' });
  await dialog.getByRole('textbox').fill(nickname.slice(0, -1));
  await expect(confirm).toBeDisabled();
  await dialog.getByRole('textbox').fill(nickname);
  await expectAccessible(page);
  await confirm.click();
  await expect(page.getByText('탈퇴했어요')).toBeVisible();
}

test('acceptance 11: deleting the account removes its comments and vote, and leaves a guest', async ({
  page,
  server,
}) => {
  const [leaver, stayer] = [await server.member('떠나는팬'), await server.member()];
  const thread = await storeThread(server);
  await thread.post(leaver, '하나');
  await thread.post(leaver, '둘');
  const pollId = await storePoll(server.context);
  const firstOption = async () => (await server.guest.get(`/polls/${pollId}`)).body.options[0];
  const optionId = (await firstOption()).id;
  for (const fan of [leaver, stayer]) await fan.post(`/polls/${pollId}/vote`, { optionId });
  expect([(await firstOption()).votes, await thread.bodies()]).toEqual([2, ['둘', '하나']]);

  await signInAs(page, leaver);
  await page.goto('my');
  await deleteAccount(page, '떠나는팬');

  await expect(page).toHaveURL(/\/my$/);
  await expect(page.getByRole('button', { name: '로그인' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect([(await firstOption()).votes, await thread.bodies()]).toEqual([1, []]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('떠나는팬');
});

test('a suspended member is told until when, and can still delete the account', async ({
  page,
  server,
}) => {
  const member = await server.member('정지된팬');
  await setSuspension(server.context.db, member.userId, new Date('2040-03-01T03:00:00Z'));
  await signInAs(page, member);
  await page.goto('my');
  await expect(page.getByText(/2040년 3월 1일.*까지 읽기만/)).toBeVisible();
  await deleteAccount(page, '정지된팬');
});

test('an edited profile shows on MY at once', async ({ page, server }) => {
  await signInAs(page, await server.member('구너', 'arsenal'));
  await page.goto('my');
  await expect(page.getByText('아스날 · 카카오 계정')).toBeVisible();
  await expectAccessible(page);
  await open(page, '프로필 수정');
  await expect(page.getByRole('button', { name: '저장' })).toBeDisabled();
  await page.getByRole('textbox', { name: '닉네임' }).fill('블루스');
  await page.getByRole('radio', { name: '첼시' }).click();
  await expectAccessible(page);
  await open(page, '저장');
  await expect(page.getByText('블루스')).toBeVisible();
  await expect(page.getByText('첼시 · 카카오 계정')).toBeVisible();
});

test('a guest gets the notices, the FAQ, the legal pages and the palette', async ({
  page,
  server,
}) => {
  await server.context.db
    .insert(notices)
    .values({ title: '점검 안내', body: '<i>새벽</i>에 잠시 멈춰요.', postedAt: new Date() });
  await page.goto('my');
  await expect(page.getByRole('button', { name: '프로필 수정' })).toHaveCount(0);
  await page.getByRole('radio', { name: '어둡게' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: '어둡게' })).toBeChecked();
  await expectAccessible(page);

  await open(page, '공지사항');
  await expect(page.getByRole('article')).toContainText([
    '확인되지 않은 루머',
    '커뮤니티 이용 규칙',
    '<i>새벽</i>에 잠시 멈춰요.',
  ]);
  await expectAccessible(page);
  await open(page, '뒤로');

  await open(page, '자주 묻는 질문');
  await open(page, '투표를 바꿀 수 있나요?');
  await expect(page.getByText('투표는 한 번만')).toBeVisible();
  await open(page, '뒤로');

  await open(page, '개인정보 처리방침');
  await expect(page.getByText('수집하는 정보')).toBeVisible();
  await expectAccessible(page);
});
