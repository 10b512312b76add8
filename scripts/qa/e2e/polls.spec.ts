import type { Page } from '@playwright/test';
import { startPollWatch } from '@/server/polls/start';
import { storePoll } from '@/server/testing/polls';
import { expect, expectAccessible, test } from './support';
import { signInAs, signUp } from './support/members';
import { minutesAgo } from './support/news';

const result = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

async function voteAs(member, pollId: string, option: number) {
  const { options } = (await member.get(`/polls/${pollId}`)).body;
  return member.post(`/polls/${pollId}/vote`, { optionId: options[option].id });
}

async function voteFor(page: Page, option: string) {
  await page.getByRole('radio', { name: option }).click();
  await page.getByRole('button', { name: '투표하기', exact: true }).click();
}

test('acceptance 6: a vote shows the results, and a second one is refused', async ({
  page,
  server,
}) => {
  const pollId = await storePoll(server.context);
  const member = await server.member();
  await voteAs(await server.member(), pollId, 0);
  await signInAs(page, member);
  await page.goto('polls');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await expectAccessible(page);
  await voteFor(page, '리버풀');

  await expect(result(page, '리버풀 50% · 내 선택')).toBeVisible();
  await expect(result(page, '아스날 50%')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  expect(await voteAs(member, pollId, 2)).toMatchObject({
    status: 409,
    body: { code: 'already_voted' },
  });
  await page.reload();
  await expect(result(page, '리버풀 50% · 내 선택')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 7: a closed poll shows its results, and nothing to tap', async ({
  page,
  server,
}) => {
  const pollId = await storePoll(server.context, { question: '지난주 최고의 팀은?' });
  await voteAs(await server.member(), pollId, 1);
  server.advance(2 * 3_600_000);
  await signInAs(page, await server.member());
  await page.goto('polls');
  await expect(page.getByText('지금 진행 중인 투표가 없어요')).toBeVisible();
  await page.getByRole('button', { name: '지난주 최고의 팀은?' }).click();

  const poll = page.getByRole('article');
  await expect(result(page, '리버풀 100%')).toBeVisible();
  await expect(poll).toContainText('마감된 투표예요');
  await expect(poll.getByRole('radio').or(poll.getByRole('button'))).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: '댓글 입력' })).toBeVisible();
});

test('a guest watches the bars move, then signs in and votes', async ({ page, server }) => {
  const pollId = await storePoll(server.context);
  await page.goto(`poll/${pollId}`);
  await expect(result(page, '아스날 0%')).toBeVisible();
  for (const option of [0, 1, 2]) await voteAs(await server.member(), pollId, option);
  for (const share of ['아스날 33%', '리버풀 33%', '맨시티 33%']) {
    await expect(result(page, share)).toBeVisible();
  }

  await page.getByRole('button', { name: '로그인하고 투표하기' }).click();
  await signUp(page);
  await voteFor(page, '맨시티');
  await expect(result(page, '맨시티 50% · 내 선택')).toBeVisible();
});

test('a vote that comes too late is refused in words', async ({ page, server }) => {
  await storePoll(server.context);
  await signInAs(page, await server.member());
  await page.route('**/vote', (route) => {
    server.advance(2 * 3_600_000);
    return route.continue();
  });
  await page.goto('polls');
  await voteFor(page, '아스날');
  await expect(page.getByRole('alert')).toHaveText('마감된 투표예요.');
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test("today's poll is on top, and is there without the server", async ({ page, server }) => {
  const past = { question: '어제의 질문은?', opensAt: minutesAgo(2000), closesAt: minutesAgo(600) };
  await storePoll(server.context, past);
  await storePoll(server.context);
  await signInAs(page, await server.member());
  await page.goto('polls');
  await expect(page.getByRole('main')).toContainText(
    /올 시즌 우승 팀은\?.*지난 투표.*어제의 질문은\?/,
  );

  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('status')).toContainText('저장된 내용');
  await page.getByRole('radio', { name: '아스날' }).click();
  await expect(page.getByRole('button', { name: '투표하기', exact: true })).toBeDisabled();
});

test.describe('as time passes', () => {
  test.use({ serverOptions: { workers: [startPollWatch] } });

  test('a scheduled poll opens on an open screen, beside the one that is still open', async ({
    page,
    server,
  }) => {
    await storePoll(server.context);
    await storePoll(server.context, { question: '다음 경질은 누구?', opensAt: minutesAgo(-10) });
    await page.goto('polls');
    await expect(page.getByRole('article')).toHaveCount(1);
    server.advance(11 * 60_000);
    await expect(page.getByRole('article')).toHaveText([/다음 경질은 누구/, /올 시즌 우승 팀은/]);
    await expect(page.getByText('지난 투표')).toBeHidden();
  });
});
