import { expect, type Page } from '@playwright/test';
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
