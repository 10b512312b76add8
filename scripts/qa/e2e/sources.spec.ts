import { registerSources, updateSource } from '@/server/ingest/collect/source-table';
import { rss, startPublisher } from '@/server/ingest/testing/publisher';
import { expect, expectAccessible, test } from './support';
import { openConsole, openScreen, press, textbox } from './support/console';

test('a moderator tries, pauses, adds and removes sources', async ({ page, server }) => {
  const site = await startPublisher();
  const title = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
  site.serve('/feed', rss([{ title, link: 'https://touchline.example/1' }]));
  const listed = site.source('/feed?key=s3cret');
  await registerSources(server.context, [listed]);
  await openConsole(page, server);
  await openScreen(page, '소스');

  await press(page, '미리 보기');
  const trial = page.getByRole('region', { name: '미리 보기' });
  await expect(trial).toContainText('3,000만 파운드');
  await expect(trial.getByRole('link')).toHaveText(title);
  await expect(page.getByRole('main')).not.toContainText('s3cret');
  await expectAccessible(page);
  await press(page, '접기');
  await site.close();

  await updateSource(server.context, listed.id, { failures: 2, error: 'it is empty' });
  await expect(page.getByText('2회 연속 실패')).toBeVisible();
  await press(page, '일시 중지');
  await expect(page.getByRole('button', { name: '수집 재개' })).toBeVisible();

  await press(page, '소스 추가');
  const form = page.getByRole('form', { name: '새 소스' });
  await textbox(page, '매체나 기자 이름').fill('Corner Flag');
  await textbox(page, '주소').fill(`${site.url}/other`);
  await form.getByRole('button', { name: '미리 보기' }).click();
  await expect(form.getByRole('alert')).toContainText('내부망 주소');

  // A source that can be added is on a public host, so the browser's trial is answered here.
  const json = { error: null, postCount: 0, posts: [] };
  await page.route('**/sources/try', (route) => route.fulfill({ json }));
  await textbox(page, '주소').fill('https://flag.example/rss');
  await form.getByRole('button', { name: '미리 보기' }).click();
  await press(page, '이 소스 추가');
  await expect(page.getByRole('heading', { name: 'Corner Flag' })).toBeVisible();

  page.once('dialog', (dialog) => void dialog.accept());
  await press(page, '삭제');
  await expect(page.getByRole('heading', { name: 'Corner Flag' })).toBeHidden();
});
