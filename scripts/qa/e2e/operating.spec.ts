import { sources } from '@/server/db/schema/ingest';
import { startAlerts } from '@/server/status/alerts';
import { expect, expectAccessible, test } from './support';
import { openConsole, openScreen, textbox } from './support/console';

test("the console's first screen shows failing sources without a reload", async ({
  page,
  server,
}) => {
  const source = { id: 'paper', name: 'Paper', address: 'https://paper.example/feed' };
  await server.context.db
    .insert(sources)
    .values({ ...source, imagesAllowed: false, privateAllowed: false });
  await openConsole(page, server);
  await openScreen(page, '현황');
  const tile = page.getByRole('region', { name: '소스 수집' });
  await expect(tile).toContainText('1곳 중 0곳 실패');
  await server.context.db.update(sources).set({ failures: 3 });
  const stop = await startAlerts(server.context);
  await expect(tile).toContainText(/확인 필요.*1곳 중 1곳 실패/);
  await stop();
  await expectAccessible(page);
});

test('a moderator starts a poll from an issue, and sets a rate in won', async ({
  page,
  server,
}) => {
  const { titleKo } = await server.storeItem({ people: ['Ade Marsh'] });
  await openConsole(page, server);
  await openScreen(page, '투표');
  await page.getByRole('combobox', { name: '이슈' }).selectOption({ label: titleKo });
  await textbox(page, '질문').fill('적정가일까?');
  await textbox(page, '선택지 1').fill('싸다');
  await textbox(page, '선택지 2').fill('비싸다');
  await page.getByRole('button', { name: '투표 등록' }).click();
  await expect(page.getByText('이슈 투표')).toBeVisible();

  await openScreen(page, '환율');
  const pounds = page.getByRole('form', { name: '파운드' });
  await textbox(page, '1파운드당 원').fill('1,850');
  await pounds.getByRole('button').click();
  await expect(pounds).toContainText('지금 1,850원');
});

test('the browser finds the web app installable', async ({ page, context }) => {
  await page.goto('');
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { start_url, display, icons } = JSON.parse(data);
  expect([errors, start_url, display]).toEqual([[], '/app/', 'standalone']);
  for (const { src } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});
