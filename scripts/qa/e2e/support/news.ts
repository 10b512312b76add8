import { expect, type Browser, type Page } from '@playwright/test';
import type { NewsItem } from '@/contract/schemas/news';
import { pushPosts } from '@/server/ingest/testing/push-posts';
import { newModerator } from '@/server/moderation/testing/moderator';
import type { TestServer } from '@/server/testing/server';

export const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000);

export const MARA = { id: 'mara-quill', name: 'Mara Quill', nameKo: '마라 퀼' };
export const OWEN = { id: 'owen-pike', name: 'Owen Pike', nameKo: '오언 파이크' };
export const TOUCHLINE = {
  id: 'touchline-post',
  name: 'Touchline Post',
  nameKo: '터치라인 포스트',
};

/** A journalist's report of a transfer. Those of one server form one story. */
export function storeTransfer(server: TestServer, changes = {}) {
  return server.storeItem({
    titleKo: '첼시, 홍길동 영입 합의… 메디컬 예정',
    summaryKo: '첼시가 뉴캐슬과 이적료 6,000만 파운드에 합의했다.',
    detailKo: '첼시가 뉴캐슬과 이적료 6,000만 파운드에 합의했다. 계약 기간은 2032년 6월까지다.',
    originalSentences: ['Chelsea have agreed a £60m fee with Newcastle for Gildong Hong.'],
    category: 'transfer',
    transferStage: 'medical',
    clubIds: ['chelsea', 'newcastle'],
    people: ['Gildong Hong'],
    authorHandle: MARA.name,
    byline: { authors: [MARA], outlet: TOUCHLINE, cited: null },
    postedAt: minutesAgo(12.2),
    ...changes,
  });
}

/** Items titled `소식 1번` (the newest) to `소식 N번`. */
export async function storeNumbered(server: TestServer, count: number) {
  for (let number = count; number > 0; number--) {
    await server.storeItem({
      titleKo: `소식 ${number}번`,
      people: [`Player ${number}`],
      postedAt: minutesAgo(number + 10),
    });
  }
}

export const cards = (page: Page) => page.getByRole('article');

export const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Turns the wheel over the list until the text is on the screen. */
export async function scrollFeedTo(page: Page, text: string) {
  await page.getByTestId('feed').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [0], timeout: 40_000 });
}

/** Gives a function that takes a post about one player through the real pipeline. */
export function reporting(server: TestServer) {
  return async (sourceName: string, minutes: number, title: string, more = {}) => {
    const post = { sourceName, title, postedAt: minutesAgo(minutes), ...more };
    return (await pushPosts(server.context, [post], sourceName))[0];
  };
}

export const SAGA = {
  bid: 'Arsenal make £30m bid for Brentford midfielder Oscar Brimwell',
  rejected: 'Brentford reject £30m bid from Arsenal for Oscar Brimwell',
  agreed: 'Arsenal agree £40m deal to sign Brentford midfielder Oscar Brimwell',
  signed: 'Arsenal sign Oscar Brimwell from Brentford for £40m',
  rival: 'Tottenham interested in Brentford midfielder Oscar Brimwell',
  /** The writer cannot tell this one, so it waits. */
  feature: 'Why Arsenal see Oscar Brimwell as the missing piece of their midfield',
};

/** A moderator's hand on the news, through the console's API. */
export async function newsDesk(server: TestServer) {
  const moderator = await newModerator(server);
  const expectDone = ({ status }: { status: number }) => expect(status).toBeLessThan(300);
  return {
    moderator,
    correct: (id: string, titleKo: string) =>
      moderator
        .put(`/items/${id}`, { titleKo, summaryKo: `${titleKo}했다.`, moreKo: '' })
        .then(expectDone),
    hide: (id: string) => moderator.post(`/items/${id}/hide`).then(expectDone),
    restore: (id: string) => moderator.post(`/items/${id}/restore`).then(expectDone),
  };
}

/** Another person, on a device of their own. */
export async function secondPage(browser: Browser, server: TestServer) {
  const context = await browser.newContext({ baseURL: `${server.url}/app/` });
  return context.newPage();
}

export const savedTitles = (page: Page) =>
  page.evaluate(() =>
    (JSON.parse(localStorage.content ?? '{}').state?.items ?? []).map(
      (item: NewsItem) => item.titleKo,
    ),
  );

/** Where the text is on the screen, once scrolling has come to rest. */
export async function restingTop(page: Page, text: string) {
  let last: number | undefined;
  await expect(async () => {
    const before = last;
    last = (await page.getByText(text, { exact: true }).boundingBox())?.y;
    expect(last).toBe(before ?? NaN);
  }).toPass({ intervals: [200] });
  return last!;
}
