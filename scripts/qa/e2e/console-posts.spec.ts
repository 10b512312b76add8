import { sendChat } from '@/server/chat/send';
import { storeMatch } from '@/server/matches/testing/matches';
import { newModerator } from '@/server/moderation/testing/moderator';
import { expect, test } from './support';
import { storeThread } from './support/comments';
import { openConsole, openScreen, press } from './support/console';
import { cards } from './support/news';

/** Two clicks on one spot. The second comes once the first has changed what is there. */
async function clickTwice(page, name, hasChanged) {
  const button = page.getByRole('button', { name, exact: true }).first();
  await button.click({ trial: true });
  const { x, y } = await button.boundingBox();
  // The page's time moves only when told, so the gap is a double click's on any machine.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.click(x + 20, y + 10);
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await hasChanged()).toBe(true);
  }).toPass({ intervals: [100] });
  await page.clock.runFor(200);
  await page.mouse.click(x + 20, y + 10);
  await page.clock.resume();
}

test("reports on comments and chat reach an open console, and leave it with a colleague's verdict", async ({
  page,
  server,
}) => {
  const [thread, heckler, reader] = [
    await storeThread(server),
    await server.member(),
    await server.member(),
  ];
  const { id: matchId } = await storeMatch(server.context);
  const { id: commentId } = await thread.post(heckler, '댓글로 시비');
  const { id: chatMessageId } = await sendChat(server.context, heckler, {
    matchId,
    body: '채팅으로 시비',
  });
  await openConsole(page, server);
  await expect(page.getByText('검토할 신고가 없어요.')).toBeVisible();

  await reader.post('/reports', { commentId, reason: 'abuse' });
  await expect(cards(page)).toContainText(['댓글로 시비']);
  await reader.post('/reports', { chatMessageId, reason: 'abuse' });
  await expect(cards(page)).toContainText(['채팅으로 시비', '댓글로 시비']);
  await (await newModerator(server, 'jisoo')).post(`/comments/${commentId}/dismiss`);
  await expect(cards(page)).toHaveText([/채팅으로 시비/]);

  await press(page, '신고 인정');
  await expect(page.getByRole('status')).toHaveText('신고를 인정하고 채팅을 숨겼어요.');
  await openScreen(page, '채팅');
  await press(page, '복구');
  await expect(page.getByRole('button', { name: '숨기기' })).toBeVisible();
  expect((await reader.get(`/matches/${matchId}/chat`)).body.items).toHaveLength(1);
});

test('a double click is one action, whatever takes the place of its button', async ({
  page,
  server,
}) => {
  const [thread, reader] = [await storeThread(server), await server.member()];
  for (const body of ['하나', '둘']) {
    const { id } = await thread.post(await server.member(), body);
    await reader.post('/reports', { commentId: id, reason: 'abuse' });
  }
  const colleague = await newModerator(server, 'jisoo');
  const button = (name) => page.getByRole('button', { name, exact: true });
  await page.clock.install();
  await openConsole(page, server);

  await clickTwice(page, '신고 인정', async () => (await cards(page).count()) === 1);
  await clickTwice(page, '이용 정지', () => button('정지 해제').isVisible());
  await press(page, '신고 기각');
  await expect(cards(page)).toHaveCount(0);
  await openScreen(page, '댓글');
  await clickTwice(page, '숨기기', async () => (await button('복구').count()) === 2);

  const logged = (await colleague.get('/log')).body.items.filter(({ moderator }) => moderator);
  expect(logged.map(({ action }) => action)).toEqual([
    'comment_hidden',
    'reports_dismissed',
    'member_suspended',
    'reports_upheld',
  ]);
});
