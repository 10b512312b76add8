import type { Page } from '@playwright/test';
import { deviceTokens } from '@/server/db/schema/devices';
import { startPush } from '@/server/devices/start';
import { expect, expectAccessible, test } from './support';
import { signInAs } from './support/members';

test.use({ serverOptions: { workers: [startPush] } });

/** A headless browser has no prompt and no tray, so the page gets a stand-in that answers. */
function answerPrompt(page: Page, answer: 'granted' | 'denied') {
  return page.addInitScript((given) => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (window.Notification.permission = given);
      constructor(title) {
        window.shown.push(Object.assign(this, { title, close() {} }));
      }
    };
  }, answer);
}

test("a member switches on their team's news, is told of it, and opens it", async ({
  page,
  server,
}) => {
  await answerPrompt(page, 'granted');
  await signInAs(page, await server.member());
  await page.goto('my');
  await page.getByRole('button', { name: '알림 설정' }).click();
  await page.getByRole('switch', { name: '마이팀 소식' }).click();
  await page.getByRole('button', { name: '테스트 알림 보내기' }).click();
  await expectAccessible(page);
  expect(await server.context.db.select().from(deviceTokens)).toMatchObject([
    { platform: 'web', myTeamNews: true, matchStart: false },
  ]);

  await server.storeItem({ clubIds: ['chelsea'], titleKo: '첼시 소식' });
  const item = await server.storeItem();
  await expect
    .poll(() => page.evaluate(() => window.shown.map(({ title }) => title)))
    .toEqual(['테스트 알림', item.titleKo]);
  await page.evaluate(() => window.shown[1].onclick());
  await expect(page.getByRole('heading', { name: item.titleKo })).toBeVisible();
});

test('once the permission is refused, the switches point to the system settings', async ({
  page,
  server,
}) => {
  await answerPrompt(page, 'denied');
  await signInAs(page, await server.member());
  await page.goto('settings/notifications');
  await page.getByRole('switch', { name: '경기 시작' }).click();
  await expect(page.getByText('시스템 설정에서 켜 주세요')).toHaveCount(2);
  await expect(page.getByRole('switch', { name: '경기 시작' })).toBeDisabled();
  await expect(page.getByRole('switch', { name: '경기 시작' })).not.toBeChecked();
});
