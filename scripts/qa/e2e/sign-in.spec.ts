import { sessions } from '@/server/db/schema/accounts';
import { startProviders } from '@/server/accounts/testing/providers';
import { expect, expectAccessible, openTab, test } from './support';
import { commentBox, commentRows, storeThread } from './support/comments';
import { signInAs, signInNextAs, signUp } from './support/members';

const signInSheet = (page) => page.getByRole('dialog', { name: '로그인' });

test('acceptance 2: a guest who taps Comment signs in, onboards, and lands in the comment box', async ({
  page,
  server,
}) => {
  await page.goto((await storeThread(server)).path);
  await page.getByRole('button', { name: '댓글 0개' }).click();
  await expect(signInSheet(page).getByRole('button', { name: /로 계속하기$/ })).toHaveCount(3);
  await expect(signInSheet(page)).toContainText('샘플 모드');
  await expectAccessible(page);

  await signUp(page, '새벽축구', '토트넘');
  await expect(commentBox(page)).toBeFocused();
  await page.keyboard.insertText('첫 댓글');
  await page.getByRole('button', { name: '댓글 등록' }).click();
  await expect(commentRows(page)).toContainText([/새벽축구.*첫 댓글/]);
  await expect(page.getByRole('button', { name: '댓글 1' })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(commentBox(page)).toBeVisible();
});

test('acceptance 3: a nickname that is too short or taken shows an error and cannot be submitted', async ({
  page,
  server,
}) => {
  await server.member('Sonny7');
  await page.goto('my');
  await page.getByRole('button', { name: '로그인' }).click();
  await page.getByRole('button', { name: 'Google로 계속하기' }).click();
  const nickname = page.getByRole('textbox', { name: '닉네임' });
  const submit = page.getByRole('button', { name: '시작하기' });
  await page.getByRole('radio', { name: '리버풀' }).click();
  await expect(submit).toBeDisabled();

  await nickname.fill('손');
  await expect(page.getByRole('alert')).toHaveText('닉네임은 2~12자로 정해 주세요.');
  await expect(submit).toBeDisabled();
  await nickname.fill('SONNY7');
  await expect(page.getByRole('alert')).toHaveText('이미 사용 중인 닉네임이에요.');
  await expect(submit).toBeDisabled();
  await expectAccessible(page);

  await nickname.fill('Sonny8');
  await expect(submit).toBeEnabled();
  await server.member('sonny8');
  await submit.click();
  await expect(page.getByRole('alert')).toHaveText('이미 사용 중인 닉네임이에요.');
  await expect(nickname).toHaveValue('Sonny8');
  await expect(submit).toBeDisabled();
});

test("over a reel's comment sheet, sign-in comes back to that sheet's box", async ({
  page,
  server,
}) => {
  const { path } = await storeThread(server);
  await page.goto('reels');
  await page.getByRole('button', { name: '댓글 0개' }).click();
  await page.getByRole('button', { name: '댓글 쓰기' }).click();
  await signUp(page);
  await expect(commentBox(page)).toBeFocused();

  await page.keyboard.insertText('쓰다 만 댓글');
  await page.keyboard.press('Escape');
  await expect(commentBox(page)).toBeHidden();
  await page.getByRole('button', { name: '댓글 0개' }).click();
  await expect(commentBox(page)).toHaveValue('쓰다 만 댓글');
  await page.goto(path);
  await expect(commentBox(page)).toHaveValue('쓰다 만 댓글');
});

test('backing out drops the action, and an unfinished onboarding is picked up later', async ({
  page,
  server,
}) => {
  await page.goto((await storeThread(server)).path);
  await page.getByRole('button', { name: '좋아요 0개' }).click();
  await page.getByRole('button', { name: '카카오로 계속하기' }).click();
  await page.getByRole('textbox', { name: '닉네임' }).fill('나중에');
  await page.getByRole('button', { name: '닫기' }).click();

  await page.getByRole('button', { name: '대박 0개' }).click();
  await expect(page.getByRole('textbox', { name: '닉네임' })).toHaveValue('나중에');
  await page.getByRole('button', { name: '시작하기' }).click();
  await expect(page.getByRole('button', { name: '대박 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: '좋아요 0개' })).toBeVisible();
});

test('a 401 ends the session and opens the sheet, and the comment is still there after sign-in', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await signInAs(page, member);
  await signInNextAs(page, member);
  await page.goto((await storeThread(server)).path);
  await commentBox(page).fill('잃으면 안 되는 글');
  await server.context.db.delete(sessions);
  await page.getByRole('button', { name: '댓글 등록' }).click();
  await expect(signInSheet(page)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();

  await page.getByRole('button', { name: '카카오로 계속하기' }).click();
  await expect(commentBox(page)).toHaveValue('잃으면 안 되는 글');
});

test('the sheet states the minimum age, and opens the terms without losing its place', async ({
  page,
}) => {
  await page.goto('my');
  await page.getByRole('button', { name: '로그인' }).click();
  await expect(signInSheet(page)).toContainText('만 14세 이상');
  await signInSheet(page).getByRole('button', { name: '이용약관' }).click();
  await expect(page.getByRole('dialog', { name: '이용약관' })).toContainText('금지 행위');
  await page.keyboard.press('Escape');
  await signUp(page, '약관독자');

  await page.getByRole('button', { name: '로그아웃' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
  await expect(page.getByText('로그아웃했어요')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: '로그인' }).click();
  await page.getByRole('button', { name: '카카오로 계속하기' }).click();
  await expect(page.getByText('약관독자')).toBeVisible();
});

const onLiveServer = (browserSettings) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async providers({}, provide) {
      const providers = await startProviders();
      await provide(providers);
      await providers.stop();
    },
    serverOptions: ({ providers }, provide) =>
      provide({ mode: 'live', settings: { ...providers.settings, ...browserSettings } }),
  });

onLiveServer({})(
  'a live server offers a browser only what is set up, through a popup',
  async ({ page }) => {
    await page.goto('');
    await openTab(page, 'MY');
    await page.getByRole('button', { name: '로그인' }).click();
    await expect(page.getByRole('button', { name: /로 계속하기$/ })).toHaveText([
      /카카오로 계속하기/,
    ]);
    await expect(signInSheet(page)).not.toContainText('샘플');

    const opened = page.waitForEvent('popup');
    await signUp(page, '진짜로그인');
    await expect(page.getByText('진짜로그인')).toBeVisible();
    expect((await opened).isClosed()).toBe(true);
  },
);

onLiveServer({ APPLE_SERVICES_ID: 'apple-web', GOOGLE_WEB_CLIENT_ID: 'google-web' })(
  "Apple's and Google's tokens come back in the popup's fragment, and must carry our state",
  async ({ page, providers }) => {
    // The mock issuer speaks only the code flow, so the providers' pages are played here.
    let alter = {};
    await page.context().route('**/auth/*/start?*', async (route) => {
      const provider = new URL(route.request().url()).pathname.split('/')[2];
      const { location } = (await route.fetch({ maxRedirects: 0 })).headers();
      const { client_id, redirect_uri, nonce, state } = Object.fromEntries(
        new URL(location).searchParams,
      );
      const id_token = await providers.sign(provider, { sub: '1', aud: client_id, nonce });
      const answer = new URLSearchParams({ id_token, state, ...alter });
      await route.fulfill({ status: 302, headers: { location: `${redirect_uri}#${answer}` } });
    });
    await page.goto('my');
    await page.getByRole('button', { name: '로그인' }).click();

    alter = { state: 'from-elsewhere' };
    await page.getByRole('button', { name: 'Google로 계속하기' }).click();
    await expect(page.getByRole('alert')).toContainText('다시 시도해 주세요');

    alter = {};
    for (const name of ['Google', 'Apple']) {
      await page.getByRole('button', { name: `${name}로 계속하기` }).click();
      await page.getByRole('textbox', { name: '닉네임' }).fill(`${name}팬`);
      await page.getByRole('button', { name: '시작하기' }).click();
      await expect(page.getByText(`${name} 계정`)).toBeVisible();
      await page.getByRole('button', { name: '로그아웃' }).click();
      await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
      await page.getByRole('button', { name: '로그인' }).click();
    }
  },
);
