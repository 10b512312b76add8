import type { Page } from '@playwright/test';
import { deal, fitness, PERSON, result } from '@/server/stories/testing/happenings';
import { changeItem } from '@/server/testing/items';
import type { TestServer } from '@/server/testing/server';
import { expect, expectAccessible, test } from './support';
import { signInAs } from './support/members';
import { minutesAgo, newsDesk, reporting, SAGA } from './support/news';
import { expectReel, reel, storeStories, swipeSideways } from './support/reels';

const caughtUp = (page: Page) => page.getByRole('heading', { name: '새 소식을 모두 봤어요' });
const track = (page: Page) => reel(page).getByRole('img', { name: /이적 단계/ });

/** Stores reports about one man, each an hour after the one before. */
function teller(server: TestServer) {
  let hours = 20;
  return (titleKo: string, happening: object | null, more = {}) =>
    server.storeItem({
      ...{ titleKo, happening, people: [PERSON], clubIds: ['arsenal', 'fulham'] },
      ...{ postedAt: minutesAgo(60 * hours--), ...more },
    });
}

test('a signing returns as 오피셜, a slow outlet changes nothing, and each step opens', async ({
  page,
  server,
  browser,
}) => {
  const report = reporting(server);
  const bid = await report('Touchline Post', 300, SAGA.bid);
  await page.goto('reels');
  await expect(track(page)).toHaveAccessibleName('이적 단계: 제안');

  await report('Touchline Post', 10, `Official: ${SAGA.signed}`);
  await report('Harbour Sport', 8, 'Arsenal in talks to sign Brentford midfielder Oscar Brimwell');
  await page.reload();
  await expect(reel(page)).toContainText(/OFFICIAL.*지난번 이후: 제안 → 오피셜/);
  await expect(page.getByTestId('reel-place')).toContainText('1 / 1');
  const newcomer = await browser.newPage();
  await newcomer.goto(`${server.url}/app/reels`);
  await expect(reel(newcomer)).toContainText('OFFICIAL');
  await expect(reel(newcomer)).not.toContainText('지난번 이후');
  await newcomer.close();

  const steps = page.getByTestId('steps');
  await swipeSideways(page);
  await expect(steps).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await steps.getByRole('button', { name: '소식으로 돌아가기' }).click();
  await expect(steps).toBeHidden();
  await reel(page)
    .getByRole('button', { name: /이전 단계/ })
    .click();
  await steps.getByRole('button', { name: /^제안 읽음.*Touchline Post/ }).click();
  await expect(page).toHaveURL(new RegExp(`/news/${bid.id}$`));

  await page.goto('reels');
  await expect(caughtUp(page)).toBeInViewport();
});

test('each new development returns, and says what changed', async ({ page, server }) => {
  const tell = teller(server);
  const job = { matter: 'job', to: null, from: 'arsenal' } as const;
  const renewal = { matter: 'contract', from: null } as const;
  const story: [string, object | null, RegExp | null][] = [
    ['감독의 말', null, null],
    ['경질됐다', deal('sacked', job), /경질/],
    ['재계약 협상 중', deal('talks', renewal), null],
    ['재계약했다', deal('done', renewal), /지난번 이후: .*협상 → .*(재계약|오피셜)/],
    ['다쳤다', fitness('injured'), null],
    ['돌아왔다', fitness('fit'), /지난번 이후: 부상 → 복귀/],
    ['첫 제안 거절', deal('bidRejected', { fee: 30, attempt: 1 }), null],
    ['둘째 제안 거절', deal('bidRejected', { fee: 40, attempt: 2 }), /지난번 이후: .*거절/],
  ];
  for (const [title, happening, change] of story) {
    await tell(title, happening);
    await page.goto('reels');
    await expectReel(page, title);
    await expect(page.getByTestId('reel-place')).toContainText('1 / 1');
    if (change) await expect(reel(page)).toContainText(change);
  }
});

test('the track shows an agreed deal, and HERE WE GO after personal terms', async ({
  page,
  server,
}) => {
  const tell = teller(server);
  const offer = { category: 'transfer', transferStage: 'offer' };
  await tell('구단끼리 합의', deal('agreed'), offer);
  await page.goto('reels');
  await expect(track(page)).toHaveAccessibleName('이적 단계: 구단 합의');
  await tell('선수와 합의', deal('personalTerms'), { ...offer, transferStage: 'personal_terms' });
  await tell('확정', deal('agreed', { hereWeGo: true }), { ...offer, hereWeGo: true });
  await page.reload();
  await expect(track(page)).toHaveAccessibleName('이적 단계: HERE WE GO');
});

test('a repeat joins the same card, which keeps its like and its comment', async ({
  page,
  server,
}) => {
  const tell = teller(server);
  const lead = await tell('첫 보도', deal('bid'));
  const [member, other] = [await server.member(), await server.member()];
  await signInAs(page, member);
  await page.goto('reels');
  await page.getByRole('button', { name: /^좋아요 0/ }).click();
  await other.post('/comments', { targetType: 'news', targetId: lead.id, body: '드디어' });
  await expect(page.getByRole('button', { name: /^댓글 1/ })).toBeVisible();

  const repeat = await tell('둘째 보도', deal('bid', { fee: 35 }), { sourceName: 'Harbour Sport' });
  await page.getByRole('button', { name: '출처 2곳' }).click();
  const reports = page.getByRole('dialog').getByRole('listitem');
  await expect(reports.first()).toContainText(/Touchline Post.*첫 보도/);
  await expect(reports.last().getByRole('link')).toHaveAttribute('href', repeat.originalUrl);
  await expectAccessible(page);

  await page.reload();
  await page.getByRole('button', { name: '지난 소식 계속 보기' }).click();
  await expectReel(page, '첫 보도');
  await expect(page.getByRole('button', { name: /^좋아요 1/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^댓글 1/ })).toBeVisible();
});

test('three reports of one match are one card, whoever each leads with', async ({
  page,
  server,
}) => {
  const tell = teller(server);
  for (const name of ['One', 'Two', 'Three']) {
    const report = { people: [`Scorer ${name}`], sourceName: `${name} Post` };
    await tell(`${name}의 경기`, result('arsenal', 'fulham', [2, 0]), report);
  }
  await page.goto('reels');
  await expectReel(page, 'One의 경기');
  await expect(page.getByTestId('reel-place')).toContainText('1 / 1');
  await expect(page.getByRole('button', { name: '출처 3곳' })).toBeVisible();
});

test("an issue's lighter news is offered at the end, never passed over as seen", async ({
  page,
  server,
}) => {
  const tell = teller(server);
  await tell('영입했다', deal('done'));
  await tell('소감을 말했다', null);
  await page.goto('reels');
  await expectReel(page, '영입했다');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('heading', { name: '안 본 소식이 1개 더 있어요' })).toBeInViewport();
  await page.getByRole('button', { name: '이어서 보기' }).click();
  await expectReel(page, '소감을 말했다');
  await page.keyboard.press('ArrowDown');
  await expect(caughtUp(page)).toBeInViewport();
});

test('an open reel changes when it is corrected, and once hidden cannot be shared', async ({
  page,
  server,
}) => {
  const via = { platform: 'telegram', channel: 'relay', url: 'https://t.example/relay/1' };
  const titles = [
    { titleKo: '첫 소식', gossip: true, via },
    { titleKo: '둘째 소식' },
    { titleKo: '셋째 소식' },
  ];
  const [first, second] = await storeStories(server, titles);
  const desk = await newsDesk(server);
  await page.goto('reels');
  await expect(reel(page)).toContainText(/가십.*텔레그램/);
  await desk.correct(first.id, '고친 소식');
  await expectReel(page, '고친 소식');
  await expect(reel(page)).toContainText('수정됨');

  await changeItem(server.context, second.id, { status: 'hidden' });
  await expect(page.getByTestId('reel-place')).toContainText('1 / 2');
  await page.getByRole('button', { name: '공유' }).click();
  await expect(page.getByTestId('share-picture')).toContainText('고친 소식');
  await desk.hide(first.id);
  await expect(page.getByRole('dialog')).toContainText('내려간 소식이에요');
  await expect(page.getByRole('button', { name: /공유/ })).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('reels').getByText('내려간 소식이에요')).toBeInViewport();
  await page.keyboard.press('ArrowDown');
  await expectReel(page, '셋째 소식');
});

test('a name on a reel opens his page, and following him brings his news forward', async ({
  page,
  server,
}) => {
  await storeStories(server, [
    { titleKo: `${PERSON}의 하루`, people: [PERSON] },
    { titleKo: '남의 소식' },
    { titleKo: '그의 다른 소식', people: [PERSON], clubIds: ['everton'] },
  ]);
  await page.goto('reels');
  await reel(page).getByRole('link', { name: PERSON }).click();
  await expect(page).toHaveURL(/\/person\//);
  await page.getByRole('button', { name: /팔로우/ }).click();
  await page.goBack();
  await expectReel(page, `${PERSON}의 하루`);
  await expectAccessible(page);
  await page.keyboard.press('ArrowDown');
  await expectReel(page, '그의 다른 소식');
});
