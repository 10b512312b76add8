import type { Page } from '@playwright/test';
import { deal, fitness } from '@/server/stories/testing/happenings';
import { report } from '@/server/stories/testing/report';
import { changeItem } from '@/server/testing/items';
import { expect, expectAccessible, openTab, test } from './support';
import { cards } from './support/news';

const SAKA = 'Bukayo Saka';
const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const searchBox = (page: Page) => page.getByRole('textbox', { name: '검색어' });

/** Chelsea's bid is rejected. Arsenal agree a deal, which one outlet tells first and another confirms. */
async function storeSaga(server) {
  await report(server, deal('bidRejected', { to: 'chelsea', fee: 40 }), {
    titleKo: '첼시 제안 거절',
  });
  await report(server, deal('agreed', { fee: 55 }), {
    sourceName: 'Early Bird',
    titleKo: '아스날 합의',
  });
  await report(server, deal('agreed', { fee: 55 }), {
    sourceName: 'Late Riser',
    titleKo: '합의 도달',
  });
  return report(server, deal('done', { fee: 55 }), {
    sourceName: 'Late Riser',
    titleKo: '영입 완료',
  });
}

test("a saga's standing is one tap from its item, and follows a change", async ({
  page,
  server,
}) => {
  const bid = await report(server, deal('bidRejected', { to: 'chelsea', fee: 40 }));
  await report(server, deal('agreed', { fee: 55 }), { sourceName: 'Early Bird' });
  await report(server, deal('agreed', { fee: 55 }), { sourceName: 'Late Riser' });
  await server.storeItem({
    status: 'pending',
    people: ['Ade Marsh'],
    originalTitle: 'Marsh speaks',
  });
  await page.goto(`news/${bid.id}`);
  await button(page, 'Ade Marsh').click();

  const suitors = region(page, '현재 상황').getByRole('button');
  await expect(suitors).toHaveText([
    /아스날.*5,500만 파운드.*구단 합의/s,
    /첼시.*4,000만 파운드.*제안 거절/s,
  ]);
  await expect(region(page, '타임라인')).toContainText('Early Bird 첫 보도 · 후속 보도 Late Riser');
  await expect(region(page, '현재 상황')).toContainText('새로운 보도 1건');
  await expect(page.getByText('Marsh speaks').last()).toBeVisible();
  await expectAccessible(page);
  await report(server, deal('done', { fee: 55 }));
  await expect(suitors.first()).toContainText('오피셜');
});

test("a club's page lists its window and who is out, and each row opens its report", async ({
  page,
  server,
}) => {
  await storeSaga(server);
  await report(server, deal('talks', { person: 'Rui Teles' }));
  const highlight = {
    kind: 'injury',
    person: '사카',
    club: null,
    injury: '햄스트링',
    timeOut: '3주',
  } as const;
  await report(server, fitness('out', { person: SAKA, length: 21 }), { highlight });
  await page.goto('club/arsenal');
  await expect(region(page, '영입')).toContainText(/Ade Marsh.*풀럼에서/s);
  await expect(region(page, '진행 중')).toContainText('Rui Teles');
  await expect(region(page, '결장')).toContainText(/부카요 사카.*3주/s);
  await expect(page.getByText('구단의 공식 명단이 아니에요')).toBeVisible();
  await expectAccessible(page);
  await region(page, '영입').getByRole('button').click();
  await expect(page.getByRole('heading', { name: '영입 완료' })).toBeVisible();

  await page.goto('club/no-such-club');
  await expect(page.getByText('찾을 수 없어요')).toBeVisible();
});

test("a poster's counts show on the item, and each lists its items", async ({ page, server }) => {
  await storeSaga(server);
  const other = await server.storeItem({ sourceName: 'Early Bird', titleKo: '다른 소식' });
  await page.goto(`news/${other.id}`);
  await expect(page.getByText('보도 2 · 첫 보도 1 · 적중 1')).toBeVisible();
  await page.getByRole('button', { name: /^Early Bird/ }).click();
  await expect(cards(page)).toHaveCount(2);
  await page.getByRole('radio', { name: '적중 1' }).click();
  await expect(cards(page)).toHaveText([/아스날 합의/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: '빗나감 0' }).click();
  await expect(page.getByText('해당하는 보도가 없어요')).toBeVisible();
});

test('search answers as a fan types, and keeps what was searched', async ({ page, server }) => {
  await report(server, fitness('out', { person: SAKA }), { titleKo: '사카, 햄스트링 부상' });
  await page.goto('feed');
  await button(page, '검색').click();
  await searchBox(page).fill('맨유');
  await expect(region(page, '구단')).toContainText('맨체스터 유나이티드');
  await searchBox(page).fill('%');
  await expect(page.getByText('검색 결과가 없어요')).toBeVisible();
  await searchBox(page).fill('가'.repeat(500));
  await expect(page.getByRole('alert')).toHaveText('검색어는 100자까지 쓸 수 있어요.');
  await searchBox(page).fill('햄스트리');
  await expect(cards(page)).toHaveText([/사카, 햄스트링 부상/]);
  await searchBox(page).fill('ㅂㅋㅇ');
  await expect(region(page, '인물')).toContainText('부카요 사카');
  await expectAccessible(page);
  await region(page, '인물')
    .getByRole('button', { name: /부카요 사카/ })
    .click();
  await expect(region(page, '현재 상황')).toBeVisible();

  await page.goto('search');
  await button(page, 'ㅂㅋㅇ').click();
  await expect(searchBox(page)).toHaveValue('ㅂㅋㅇ');
  await expect(region(page, '인물')).toContainText('부카요 사카');
});

test("a guest's follows outlive a restart, and lead the catch-up", async ({ page, server }) => {
  await server.storeItem({ clubIds: ['everton'], titleKo: '에버튼, 새 훈련장' });
  await storeSaga(server);
  await page.goto('club/everton');
  await button(page, '에버튼 팔로우').click();
  await page.goto('reels');
  await expect(page.getByRole('article').first()).toContainText('에버튼, 새 훈련장');
  await openTab(page, 'MY');
  await button(page, '팔로우 목록').click();
  await expectAccessible(page);
  await button(page, '에버튼 팔로잉').click();
  await expect(page.getByText('아직 팔로우한 대상이 없어요')).toBeVisible();
});

test('a saved item is read offline, and loses its words when it is taken down', async ({
  page,
  server,
}) => {
  const item = await server.storeItem({
    titleKo: '저장할 소식',
    detailKo: '아스날이 새 훈련장 공사를 시작했다. 내년에 연다.',
  });
  await page.goto(`news/${item.id}`);
  await button(page, '저장').click();
  await expect(button(page, '저장 취소')).toBeVisible();

  const isApi = ({ pathname }) => !pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort());
  await page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.includes('content'))),
  );
  await page.goto('my');
  await button(page, '저장한 소식').click();
  await page.getByRole('button', { name: /저장할 소식/ }).click();
  await expect(page.getByText('내년에 연다.')).toBeVisible();

  await page.unroute(isApi);
  await changeItem(server.context, item.id, { status: 'hidden' });
  await page.goto('saved');
  await expect(page.getByText('내려갔거나 고쳐 쓰는 중인 소식이에요')).toBeVisible();
  await changeItem(server.context, item.id, { status: 'published', titleKo: '돌아온 소식' });
  await expect(cards(page)).toHaveText([/돌아온 소식/]);
  await expectAccessible(page);
});
