import type { Page } from '@playwright/test';
import { sendChat } from '@/server/chat/send';
import { refreshFixtures } from '@/server/matches/refresh';
import { apiFootball } from '@/server/matches/sources/api-football';
import { scriptedMatch } from '@/server/sample/match-script';
import { startMatches } from '@/server/matches/start';
import { storeMatch } from '@/server/matches/testing/matches';
import { expect, expectAccessible, openTab, test } from './support';
import { chooseInMenu } from './support/comments';
import { signInAs, signUp } from './support/members';

const segment = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const chatBox = (page: Page) => page.getByRole('textbox', { name: '채팅 입력' });
const stream = (page: Page) => page.getByRole('log', { name: '채팅 메시지' });

function say(server, member, match, body: string) {
  server.advance(3000);
  return sendChat(server.context, { ...member, teamId: null }, { matchId: match.id, body });
}

async function openChat(page: Page, match) {
  await page.goto(`match/${match.id}`);
  await segment(page, '채팅');
}

test.describe('in sample mode', () => {
  test.use({ serverOptions: { workers: [startMatches] } });

  test('a guest follows the live match: score, line-ups, statistics and news', async ({
    page,
    server,
  }) => {
    const item = await server.storeItem({ clubIds: ['liverpool'] });
    await page.goto('live');
    await expect(page.getByRole('heading', { name: '지금 경기 중' })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /리버풀.*LIVE \d+'/ }).click();
    await expect(page.getByRole('button', { name: item.titleKo })).toBeVisible();
    await expect(page.getByRole('heading', { name: '댓글' })).toBeVisible();
    await expectAccessible(page);

    await segment(page, '라인업');
    await expect(page.getByRole('img', { name: /리버풀 포메이션 \d-\d/ })).toBeVisible();
    await expect(page.getByRole('list', { name: '선발' }).getByRole('listitem')).toHaveCount(11);
    await expectAccessible(page);

    await segment(page, '기록');
    for (const name of [/^점유율: 리버풀 \d+%/, /^슈팅: /, /^패스: /]) {
      await expect(page.getByRole('img', { name })).toBeVisible();
    }
    await expectAccessible(page);
  });
});

test.describe('at a fixed time', () => {
  test.use({ serverOptions: { frozenAt: '2027-01-09T15:30:00Z' } });

  test('fixtures are grouped by Korean date, and a score changes in place', async ({
    page,
    server,
  }) => {
    await page.clock.setFixedTime('2027-01-09T15:30:00Z');
    const match = await storeMatch(server.context);
    await storeMatch(server.context, { home: 'Fulham', away: 'Everton', played: -120 });
    await storeMatch(server.context, { home: 'Leeds', away: 'Hull', played: 180 });
    await page.goto('');
    await openTab(page, 'LIVE');
    await expect(page.getByRole('heading', { name: '오늘 · 1월 10일 일요일' })).toBeVisible();
    await expect(page.getByRole('button', { name: '풀럼 에버튼 02:30 예정' })).toBeVisible();
    await expect(async () => {
      await match.playTo(109, { goals: { home: 7, away: 6 } });
      const row = page.getByRole('button', { name: "아스날 7 첼시 6 00:00 LIVE 90+3'" });
      await expect(row).toBeVisible({ timeout: 1000 });
    }).toPass();

    await page.getByRole('radio', { name: '지난 경기' }).click();
    await expect(page.getByRole('heading', { name: '1월 9일 토요일' })).toBeVisible();
    await expect(page.getByRole('button', { name: /리즈.*21:30 종료/ })).toBeVisible();
  });

  test('statistics and the timeline follow a match whose score stays', async ({ page, server }) => {
    const match = await storeMatch(server.context);
    const goals = { home: 0, away: 0 };
    const side = (id: number, value: number) => ({
      team: { id },
      statistics: [{ type: 'Total Shots', value }],
    });
    const booking = { time: { elapsed: 33 }, team: { id: 1 }, type: 'Card', detail: 'Yellow Card' };
    await match.playTo(31, { goals });
    await page.goto(`match/${match.id}`);
    await expect(page.getByText('0 : 0')).toBeVisible();
    await match.playTo(33, { goals, events: [{ ...booking, player: { name: 'B. Saka' } }] });
    await expect(page.getByText('부카요 사카')).toBeVisible();

    await segment(page, '기록');
    await match.playTo(35, { goals, statistics: [side(1, 41), side(2, 3)] });
    await expect(page.getByRole('img', { name: /^슈팅: 아스날 41/ })).toBeVisible();
  });

  test('acceptance 10: a second message within 3 s is refused, and chat closes with the match', async ({
    page,
    server,
  }) => {
    const match = await storeMatch(server.context);
    await signInAs(page, await server.member());
    await openChat(page, match);
    await chatBox(page).fill('오늘 이긴다');
    await chatBox(page).press('Enter');
    await expect(stream(page).getByText('오늘 이긴다')).toBeVisible();
    await expect(chatBox(page)).toHaveValue('');

    await chatBox(page).fill('한 골 더');
    await chatBox(page).press('Enter');
    await expect(page.getByRole('alert')).toHaveText('채팅은 3초에 한 번만 보낼 수 있어요.');
    await expect(chatBox(page)).toHaveValue('한 골 더');
    await expect(stream(page)).not.toContainText('한 골 더');
    await expectAccessible(page);

    server.advance(3000);
    await page.getByRole('button', { name: '채팅 보내기' }).click();
    await expect(stream(page).getByText('한 골 더')).toBeVisible();

    await match.finish();
    await expect(page.getByText('종료', { exact: true })).toBeVisible();
    await expect(chatBox(page)).not.toBeEditable();
    await expect(stream(page).getByText('오늘 이긴다')).toBeVisible();
  });

  test('with no source of news, a match shows its last data and when that was', async ({
    page,
    server,
  }) => {
    const match = await storeMatch(server.context);
    await match.playTo(30, { goals: { home: 2, away: 1 } });
    server.advance(5 * 3_600_000);
    await page.goto(`match/${match.id}`);
    await expect(page.getByText('결과 대기')).toBeVisible();
    await expect(page.getByText('2 : 1')).toBeVisible();
    await expect(page.getByRole('status')).toContainText('1월 10일 (일) 00:30 기준');
  });
});

test('a guest reads the chat, and signs in to write', async ({ page, server }) => {
  const match = await storeMatch(server.context);
  await say(server, await server.member(), match, '전반 좋네요');
  await openChat(page, match);
  await expect(stream(page).getByText('전반 좋네요')).toBeVisible();
  await expect(chatBox(page)).toBeHidden();
  await page.getByRole('button', { name: '로그인하고 채팅하기' }).click();
  await signUp(page);
  await expect(chatBox(page)).toBeFocused();
  await chatBox(page).fill('방금 가입했어요');
  await chatBox(page).press('Enter');
  await expect(stream(page).getByText('방금 가입했어요')).toBeVisible();
});

test('offline, the score says so and chat is closed; a reconnect fills the gap once', async ({
  page,
  context,
  server,
}) => {
  const [match, other] = [await storeMatch(server.context), await server.member()];
  await signInAs(page, await server.member());
  await openChat(page, match);
  await expect(chatBox(page)).toBeEditable();
  await say(server, other, match, '끊기기 전');
  await expect(stream(page).getByText('끊기기 전')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('오프라인', { exact: true })).toBeVisible();
  await expect(chatBox(page)).not.toBeEditable();
  await say(server, other, match, '끊긴 사이');
  await match.playTo(40, { goals: { home: 5, away: 0 } });

  await context.setOffline(false);
  await expect(page.getByText('5 : 0')).toBeVisible();
  await expect(stream(page).getByText('끊긴 사이')).toHaveCount(1);
  await expect(stream(page).getByText('끊기기 전')).toHaveCount(1);
  await expect(chatBox(page)).toBeEditable();
});

test("a blocked member's messages go at once, and later ones never show", async ({
  page,
  server,
}) => {
  const match = await storeMatch(server.context);
  const [rude, kind] = [await server.member('악플러'), await server.member()];
  await say(server, rude, match, '다 못한다');
  await signInAs(page, await server.member());
  await openChat(page, match);
  await chooseInMenu(page, '악플러', '차단', '채팅');
  await page.getByRole('dialog').getByRole('button', { name: '차단', exact: true }).click();
  await expect(page.getByText('다 못한다')).toBeHidden();
  await say(server, rude, match, '또 못한다');
  await say(server, kind, match, '힘내자');
  await expect(stream(page).getByText('힘내자')).toBeVisible();
  await expect(stream(page)).not.toContainText('못한다');
});

test('a busy chat keeps its newest message in view, unless the reader scrolls back', async ({
  page,
  server,
}) => {
  const [match, other] = [await storeMatch(server.context), await server.member()];
  await say(server, other, match, '첫 메시지');
  await openChat(page, match);
  await expect(stream(page).getByText('첫 메시지')).toBeVisible();
  for (let count = 1; count <= 40; count += 1) await say(server, other, match, `응원 ${count}번`);
  await expect(stream(page).getByText('응원 40번')).toBeInViewport();

  await stream(page).hover();
  await page.mouse.wheel(0, 1000);
  await expect(stream(page).getByText('응원 21번')).toBeInViewport();
  for (let count = 41; count <= 50; count += 1) await say(server, other, match, `응원 ${count}번`);
  await match.playTo(40, { goals: { home: 5, away: 0 } });
  await expect(page.getByText('5 : 0')).toBeVisible();
  await expect(stream(page).getByText('응원 21번')).toBeInViewport();
});

test('an outage of the fixture source shows as it begins and ends', async ({ page, server }) => {
  const kickoffAt = new Date();
  const fixture = { id: 1, season: 2026, homeName: 'Arsenal', awayName: 'Chelsea', kickoffAt };
  const answer = async () => ({ response: [scriptedMatch(fixture, 5, true)] });
  const refresh = (call) => {
    server.advance(61_000);
    return refreshFixtures(server.context, apiFootball(call), new AbortController().signal);
  };
  await refresh(answer);
  await page.goto('live');
  await expect(page.getByRole('button', { name: /아스날.*LIVE/ })).toBeVisible();
  await refresh(() => Promise.reject(new Error('HTTP 500')));
  await expect(page.getByRole('status')).toContainText('기준');
  await refresh(answer);
  await expect(page.getByRole('status')).toBeHidden();
});
