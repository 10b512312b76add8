import type { Page } from '@playwright/test';
import { pushPosts } from '@/server/ingest/testing/push-posts';
import { newModerator } from '@/server/moderation/testing/moderator';
import type { TestServer } from '@/server/testing/server';
import { expect, expectAccessible, test } from './support';
import { openConsole, openScreen, press, textbox } from './support/console';

const BID = 'Chelsea make £60m bid for Crystal Palace midfielder Adam Wharton';
const FEATURE = 'Why Arsenal supporters are worried about ticket prices';

const cards = (page: Page) => page.getByRole('article');
const choice = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true });

async function openDesk(page: Page, server: TestServer) {
  await openConsole(page, server);
  await openScreen(page, '뉴스');
}

test('waiting posts are filtered, written by hand, dismissed and released', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDesk(page, server);
  const [feature] = await pushPosts(server.context, [
    { title: FEATURE },
    { title: 'What Liverpool must change before the derby', sourceName: 'Other Paper' },
    { title: 'Fulham sign defender Ashley Brandtner' },
  ]);
  await press(page, '대기 2');
  await choice(page, '출처').selectOption({ label: 'Other Paper (1)' });
  await expect(cards(page)).toHaveText([/Liverpool/]);
  await press(page, '제외');
  await choice(page, '출처').selectOption({ label: '모든 출처 (1)' });
  await expect(cards(page)).toHaveText([/Arsenal/]);

  await press(page, '직접 쓰기');
  await textbox(page, '제목').fill('아스날 팬들, 티켓 가격 걱정');
  await press(page, '게시');
  await expect(textbox(page, '요약')).toHaveAccessibleDescription('빠짐없이 입력해 주세요.');
  await textbox(page, '요약').fill('아스날 팬들이 티켓 가격을 걱정하고 있다.');
  await choice(page, '종류').selectOption({ label: '리그' });
  await choice(page, '구단 추가').selectOption({ label: '첼시' });
  await press(page, '아스날 빼기');
  await expectAccessible(page);
  await press(page, '게시');
  await expect(cards(page)).toHaveCount(0);
  expect((await server.guest.get(`/news/${feature!.id}`)).body).toMatchObject({
    ...{ titleKo: '아스날 팬들, 티켓 가격 걱정', category: 'league', teamIds: ['chelsea'] },
  });

  await press(page, '보류 1');
  await press(page, '리그 뉴스가 맞음');
  await press(page, '게시됨');
  await expect(cards(page)).toHaveCount(2);
  await choice(page, '작성 방식').selectOption({ label: '운영자 작성 (1)' });
  await expect(cards(page)).toHaveText([/티켓 가격 걱정/]);
});

test("a reader's report reaches the open desk, and a second moderator's work is not erased", async ({
  page,
  server,
}) => {
  const [item] = await pushPosts(server.context, [{ title: BID }]);
  const path = `/items/${item!.id}`;
  const titleNow = async () => (await server.guest.get(`/news/${item!.id}`)).body.titleKo;
  await openDesk(page, server);
  const fan = await server.member();
  await fan.post(`/news/${item!.id}/translation-reports`, { note: '<b>제목</b>이 이상해요' });
  await press(page, '번역 신고 1');
  await expect(cards(page)).toContainText('<b>제목</b>이 이상해요');
  await press(page, '고치기');
  await textbox(page, '제목').fill('내가 고친 제목');

  // Their correction answers the report, so the item leaves this list.
  const other = await newModerator(server, 'junho');
  await other.put(path, { ...(await other.get(path)).body, titleKo: '동료가 고친 제목' });
  await expect(cards(page).getByRole('alert')).toContainText('동료가 고친 제목');
  await press(page, '저장');
  await expect(page.getByText('그사이 상태가 바뀌어서 처리하지 않았어요')).toBeVisible();
  expect(await titleNow()).toBe('동료가 고친 제목');
  await expect(textbox(page, '제목')).toHaveValue('내가 고친 제목');

  await press(page, '내가 쓴 글로 계속');
  await press(page, '저장');
  await expect(page.getByText('들어온 번역 신고가 없어요.')).toBeVisible();
  expect(await titleNow()).toBe('내가 고친 제목');
});

test('a post is added by its link, poster, time and text, and opens to be checked', async ({
  page,
  server,
}) => {
  await openDesk(page, server);
  await press(page, '글 추가');
  await textbox(page, '원문 링크').fill('x.com/FabrizioRomano');
  await textbox(page, '올린 곳이나 사람').fill('Fabrizio Romano');
  await choice(page, '글의 종류').selectOption({ label: '기자나 구단의 계정 글' });
  await page.getByLabel('올린 시각').fill('2026-08-01T09:30');
  await textbox(page, '영어 본문').fill(`${BID}.`);
  await press(page, '추가');
  await expect(textbox(page, '원문 링크')).toHaveAccessibleDescription(/https:\/\//);
  await textbox(page, '원문 링크').fill('https://x.com/FabrizioRomano/status/1');
  await expectAccessible(page);
  await press(page, '추가');
  await expect(textbox(page, '제목')).toHaveValue(/첼시.*제안/);
  await expect(cards(page)).toHaveCount(1);
  expect((await server.guest.get('/news')).body.items).toMatchObject([
    {
      ...{ sourceName: 'Fabrizio Romano', postedAt: '2026-08-01T00:30:00.000Z' },
      originalUrl: 'https://x.com/FabrizioRomano/status/1',
    },
  ]);
});
