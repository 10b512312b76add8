import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, openTab, test } from './support';
import { signInAs } from './support/members';
import { minutesAgo, OWEN, storeNumbered, storeTransfer } from './support/news';
import { expectReel, reel, storeStories } from './support/reels';

const TRANSFER = '첼시, 홍길동 영입 합의… 메디컬 예정';
const place = (page) => page.getByTestId('reel-place');
const caughtUp = (page) => page.getByRole('heading', { name: '새 소식을 모두 봤어요' });

const byOwen = (changes) => ({
  sourceName: 'Harbour Sport',
  byline: { authors: [OWEN], outlet: null, cited: null },
  ...changes,
});

test('a story is one card, with its other reports a tap away', async ({ page, server }) => {
  const earlier = { titleKo: '홍길동, 첼시와 개인 합의', transferStage: 'personal_terms' };
  const first = await storeTransfer(server, byOwen({ ...earlier, postedAt: minutesAgo(300) }));
  const newest = await storeTransfer(server);
  await page.goto('reels');
  await expectReel(page, TRANSFER);
  await expect(place(page)).toContainText('1 / 1');
  await expect(reel(page)).toContainText(/마라 퀼.*12분\s전/);
  await expect(reel(page).getByRole('link')).toHaveAttribute('href', newest.originalUrl);

  await page.getByRole('button', { name: '출처 2곳' }).click();
  const oldest = page.getByRole('dialog').getByRole('listitem').last();
  await expect(oldest).toContainText(/오언 파이크.*5시간\s전.*첫 보도/);
  await expect(oldest.getByRole('link')).toHaveAttribute('href', first.originalUrl);
  await expectAccessible(page);

  await page.getByRole('button', { name: '자세히 보기' }).click();
  await expect(page).toHaveURL(new RegExp(`/news/${newest.id}$`));
  await expect(page.getByRole('dialog')).toBeHidden();
});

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

test('a guest resumes with the unseen, and a story returns only when it has moved', async ({
  page,
  server,
}) => {
  await storeTransfer(server, { transferStage: 'personal_terms', postedAt: minutesAgo(9) });
  await storeNumbered(server, 1);
  await page.goto('reels');
  await expectReel(page, TRANSFER);
  await page.reload();
  await expectReel(page, '소식 1번');
  await expect(place(page)).toContainText('1 / 1');

  await storeTransfer(server, byOwen({ transferStage: 'personal_terms', postedAt: minutesAgo(5) }));
  await page.reload();
  await expect(caughtUp(page)).toBeInViewport();

  await storeTransfer(server, { postedAt: minutesAgo(1) });
  await page.reload();
  await expect(reel(page)).toContainText('지난번 이후: 개인 합의 → 메디컬');
});

test('a damaged record of what was seen starts afresh', async ({ page, server }) => {
  await storeNumbered(server, 1);
  await page.addInitScript(() =>
    localStorage.setItem('seen', '{"version":1,"state":{"stories":[7]}}'),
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
  await page.goto('reels');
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
  await storeTransfer(server, byOwen({ postedAt: minutesAgo(300) }));
  await storeTransfer(server);
  await storeNumbered(server, 1);
  await page.goto('feed');
  await expect(page.getByText('소식 1번')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, '릴스');
  await expectReel(page, TRANSFER);
  await expect(place(page)).toContainText('1 / 2');
  await expect(page.getByTestId('reels-screen').getByRole('status')).toContainText('저장된 내용');
  await expect(page.getByRole('button', { name: '좋아요 0개' })).toBeDisabled();
  await expect(page.getByRole('button', { name: '댓글 0개' })).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: '좋아요 0개' })).toBeEnabled();
  await expectReel(page, TRANSFER);
});
