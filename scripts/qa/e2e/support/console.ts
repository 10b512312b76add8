import { expect, type Page } from '@playwright/test';
import { addModerator } from '@/server/moderation/accounts';
import type { TestServer } from '@/server/testing/server';

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export async function fillSignIn(page: Page, password: string) {
  await textbox(page, '이름').fill('minji');
  await textbox(page, '비밀번호').fill(password);
  await press(page, '로그인');
}

/** Makes an account and signs in through the form. Returns the password. */
export async function openConsole(page: Page, server: TestServer) {
  const password = await addModerator(server.context, 'minji');
  await page.goto('/moderator/');
  await fillSignIn(page, password);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('현황');
  await openScreen(page, '신고');
  return password;
}

export async function openScreen(page: Page, name: string) {
  await page.getByRole('link', { name, exact: true }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
}
