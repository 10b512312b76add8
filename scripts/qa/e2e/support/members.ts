import { expect, type Page } from '@playwright/test';

/** Starts the page signed in. Call it before the first `goto`; a later sign-out holds. */
export async function signInAs(page: Page, { token }: { token: string }) {
  await page.addInitScript((saved) => {
    if (localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    localStorage.setItem('session-token', saved);
  }, JSON.stringify(token));
}

/** From the open sign-in sheet, through a sample sign-in and onboarding, until the sheet has gone. */
export async function signUp(page: Page, nickname = '새벽축구', team = '토트넘') {
  await page.getByRole('button', { name: '카카오로 계속하기' }).click();
  const sheet = page.getByRole('dialog', { name: '프로필 만들기' });
  await sheet.getByRole('textbox', { name: '닉네임' }).fill(nickname);
  await sheet.getByRole('radio', { name: team }).click();
  await sheet.getByRole('button', { name: '시작하기' }).click();
  await expect(sheet).toBeHidden();
}

/** Makes the page's next sample sign-in that of a member whom `server.member` made. */
export function signInNextAs(page: Page, { nickname }: { nickname: string }) {
  const postData = { provider: 'kakao', token: `sample:${nickname}` };
  return page.route('**/auth/social', (route) => route.continue({ postData }));
}
