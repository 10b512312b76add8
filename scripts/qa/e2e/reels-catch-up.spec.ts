import { storeMatch } from '@/server/matches/testing/matches';
import { deal } from '@/server/stories/testing/happenings';
import { changeItem } from '@/server/testing/items';
import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, openTab, test } from './support';
import { signInAs } from './support/members';
import { minutesAgo, storeNumbered, storeTransfer } from './support/news';
import { beginReels, expectReel, storeStories } from './support/reels';

const TRANSFER = '첼시, 홍길동 영입 합의… 메디컬 예정';
const place = (page) => page.getByTestId('reel-place');
const caughtUp = (page) => page.getByRole('heading', { name: '새 소식을 모두 봤어요' });

test('the catch-up counts down, ends with the poll, and goes on only by choice', async ({
  page,
  server,
}) => {
  await storeNumbered(server, 2);
  await storeStories(server, [{ titleKo: '그저께 소식', postedAt: minutesAgo(3000) }]);
  await storePoll(server.context, { question: '오늘의 승자는?' });
  await page.goto('reels');
  await expect(place(page)).toHaveText('1 / 21개 남음');
  for (let steps = 0; steps < 4; steps++) await page.keyboard.press('ArrowDown');
  await expect(caughtUp(page)).toBeInViewport();
  await expect(page.getByRole('button', { name: '다음 소식' })).toBeDisabled();
  await expect(page.getByRole('button', { name: /오늘의 승자는/ })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.getByRole('button', { name: '지난 소식 계속 보기' }).click();
  await expectReel(page, '그저께 소식');
});

test('the end card counts the reports that wait, and claims all only when none does', async ({
  page,
  server,
}) => {
  const [first] = await storeStories(server, [{ status: 'pending' }, { status: 'pending' }]);
  await page.goto('reels');
  await expect(page.getByRole('button', { name: /번역 대기 2건/ })).toBeVisible();

  await changeItem(server.context, first.id, { status: 'published', publishedAt: new Date() });
  await expectReel(page, first.titleKo);
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('heading', { name: '번역된 소식은 모두 봤어요' })).toBeInViewport();
  await expect(caughtUp(page)).toBeHidden();
  await page.getByRole('button', { name: /번역 대기 1건/ }).click();
  await expect(page).toHaveURL(/\/waiting$/);
  await expect(page.getByText(first.originalTitle)).toBeVisible();
});

test("132 stories in a day are all there, after the night in one card, my team's first", async ({
  page,
  server,
}) => {
  const signing = {
    titleKo: '토트넘, 이몽룡 영입',
    clubIds: ['tottenham'],
    postedAt: minutesAgo(1400),
  };
  await storeStories(server, [...Array(131).fill({}), signing]);
  await storeMatch(server.context, { home: 'Tottenham', away: 'Fulham', played: 600 });
  const next = await storeMatch(server.context, {
    home: 'Everton',
    away: 'Tottenham',
    played: -4000,
  });
  await signInAs(page, await server.member('새벽팬', 'tottenham'));
  await page.goto('reels');
  const opening = page.getByTestId('opening');
  await expect(opening.getByRole('heading')).toHaveAccessibleName('새 소식 132개');
  await expect(
    opening.getByRole('button', { name: /지난 경기.*토트넘 \d : \d 풀럼/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await opening.getByRole('button', { name: /다음 경기.*에버튼.*토트넘/ }).click();
  await expect(page).toHaveURL(new RegExp(`/match/${next.id}$`));
  await page.goBack();
  await page.keyboard.press('ArrowDown');
  await expectReel(page, signing.titleKo);
  await expect(place(page)).toContainText('1 / 132');
});

test('changing my team during a catch-up reorders only the unread cards', async ({
  page,
  server,
}) => {
  const stories = ['arsenal', 'liverpool', 'man-city', 'chelsea'];
  await storeStories(
    server,
    stories.map((id) => ({ titleKo: id, clubIds: [id] })),
  );
  await signInAs(page, await server.member('새벽팬', 'arsenal'));
  await page.goto('reels');
  await expectReel(page, 'arsenal');
  await page.keyboard.press('ArrowDown');
  await expectReel(page, 'liverpool');

  await openTab(page, 'MY');
  await page.getByRole('button', { name: /프로필 수정/ }).click();
  await page.getByRole('radio', { name: '첼시' }).click();
  await page.getByRole('button', { name: '저장' }).click();
  await openTab(page, '릴스');
  await expectReel(page, 'liverpool');
  for (const title of ['chelsea', 'man-city']) {
    await page.keyboard.press('ArrowDown');
    await expectReel(page, title);
  }
});

test('what was seen with 1.0.0 stays seen, and only development ids are kept', async ({
  page,
  server,
}) => {
  const lead = await storeTransfer(server, { happening: deal('bid'), postedAt: minutesAgo(90) });
  const repeat = await storeTransfer(server, {
    happening: deal('bid'),
    sourceName: 'Harbour Sport',
  });
  await storeNumbered(server, 1);
  const { clusterId, position } = (await server.guest.get(`/news/${repeat.id}`)).body;
  const stories = [{ story: clusterId, itemId: repeat.id, position, stage: 'offer', facts: [] }];
  await page.addInitScript(
    (saved) => (localStorage.seen ??= JSON.stringify({ version: 1, state: saved })),
    { stories },
  );
  await page.goto('reels');
  await expectReel(page, '소식 1번');
  await expect(place(page)).toContainText('1 / 1');
  const { developmentId } = (await server.guest.get(`/news/${lead.id}`)).body;
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.seen).state))
    .toEqual({ developments: [expect.any(String), developmentId], stories: [] });
});

test('a damaged record of what was seen starts afresh', async ({ page, server }) => {
  await storeNumbered(server, 1);
  await page.addInitScript(() =>
    localStorage.setItem('seen', '{"version":1,"state":{"stories":[7],"developments":7}}'),
  );
  await page.goto('reels');
  await expectReel(page, '소식 1번');
});

test('my team comes first, and the filter keeps one club', async ({ page, server }) => {
  await storeStories(server, [
    { titleKo: '아스날 소식' },
    { titleKo: '첼시 소식', clubIds: ['chelsea'] },
    { titleKo: '토트넘 소식', clubIds: ['tottenham'] },
  ]);
  await signInAs(page, await server.member('새벽팬', 'tottenham'));
  await page.goto('reels');
  await expectReel(page, '토트넘 소식');

  await page.getByRole('button', { name: '팀 선택: 내 팀 먼저' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '첼시' }).click();
  await expectReel(page, '첼시 소식');
  await expect(place(page)).toContainText('1 / 1');

  await page.getByRole('button', { name: '팀 선택: 첼시' }).click();
  await page.getByRole('radio', { name: '리버풀' }).click();
  await expect(page.getByText('아직 이 팀의 소식이 없어요')).toBeVisible();
  await page.getByRole('button', { name: '전체 소식 보기' }).click();
  await expectReel(page, '아스날 소식');
});

test('three items that arrive on page 5 wait behind the pill', async ({ page, server }) => {
  await storeNumbered(server, 7);
  await beginReels(page);
  for (let number = 1; number < 5; number++) {
    await expectReel(page, `소식 ${number}번`);
    await page.keyboard.press('ArrowDown');
  }
  await expectReel(page, '소식 5번');
  const arrival = (number) => ({ titleKo: `속보 ${number}번`, postedAt: minutesAgo(number) });
  await storeStories(server, [1, 2, 3].map(arrival));

  const pill = page.getByRole('button', { name: '새 소식 3개' });
  await expect(pill).toBeVisible();
  await expectReel(page, '소식 5번');
  await expect(place(page)).toContainText('5 / 7');
  await expectAccessible(page);
  await pill.click();
  await expectReel(page, '속보 1번');
  await expect(place(page)).toContainText('1 / 5');
  await expect(pill).toBeHidden();
});

test('the first item of an empty app is shown without being asked for', async ({
  page,
  server,
}) => {
  await page.goto('reels');
  await expect(page.getByText('아직 소식이 없어요')).toBeVisible();
  await storeNumbered(server, 1);
  await expectReel(page, '소식 1번');
});

test('coming back the next morning starts a new catch-up', async ({ page, server }) => {
  await storeNumbered(server, 2);
  await page.goto('reels');
  await expectReel(page, '소식 1번');
  await openTab(page, '피드');
  await expect(page.getByTestId('feed')).toBeVisible();
  await storeStories(server, [{ titleKo: '밤사이 소식', postedAt: minutesAgo(0) }]);
  await page.clock.setFixedTime(Date.now() + 8 * 3_600_000);
  await openTab(page, '릴스');
  await expectReel(page, '밤사이 소식');
});

test('offline, the reels come from the saved feed and nothing can be posted', async ({
  page,
  server,
  context,
}) => {
  await storeTransfer(server, { sourceName: 'Harbour Sport', postedAt: minutesAgo(300) });
  await storeTransfer(server);
  await storeNumbered(server, 1);
  await page.goto('feed');
  await expect(page.getByText('소식 1번')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, '릴스');
  await expectReel(page, TRANSFER);
  await expect(place(page)).toContainText('1 / 2');
  await expect(page.getByTestId('reels-screen').getByRole('status')).toContainText('저장된 내용');
  await expect(page.getByRole('button', { name: /^좋아요 0/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^댓글 0/ })).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /^좋아요 0/ })).toBeEnabled();
  await expectReel(page, TRANSFER);
});
