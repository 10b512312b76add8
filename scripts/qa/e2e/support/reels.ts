import { expect, type Page } from '@playwright/test';
import { clubRef } from '@/server/ingest/glossary';
import type { TestServer } from '@/server/testing/server';
import { MARA, minutesAgo, TOUCHLINE } from './news';

/** The card on the screen. Its neighbours are hidden from roles. */
export const reel = (page: Page) => page.getByTestId('reels').getByRole('article');

const offsetOfPage = (page: Page) =>
  page.getByTestId('reels').evaluate((pager) => {
    const current = pager.querySelector(':scope > :not([inert])')!;
    return Math.abs(current.getBoundingClientRect().top - pager.getBoundingClientRect().top);
  });

/** The card with this title is the current one, and has come to rest on the screen. */
export async function expectReel(page: Page, title: string) {
  await expect(reel(page).getByRole('heading')).toHaveAccessibleName(title);
  await expect.poll(() => offsetOfPage(page)).toBeLessThan(1);
}

/** Opens the reels, and goes past the card that announces five stories or more. */
export async function beginReels(page: Page) {
  await page.goto('reels');
  await page.getByRole('button', { name: '위로 넘겨 시작하기' }).click();
}

type Point = { x: number; y: number };

/** Makes a function that drags a real touch between two points, given as shares of the screen. */
async function finger(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize()!;
  const MOVES = 5;
  // The synthetic scroll gesture of DevTools moves nothing in a headless browser.
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return async (from: Point, to: Point) => {
    const pointAt = (share: number) => ({
      x: width * (from.x + (to.x - from.x) * share),
      y: height * (from.y + (to.y - from.y) * share),
    });
    await touch('touchStart', [pointAt(0)]);
    for (let move = 1; move <= MOVES; move++) await touch('touchMove', [pointAt(move / MOVES)]);
    await touch('touchEnd', []);
  };
}

/** Makes a function that flicks: up for the next card (1), or down (-1). */
export async function flicker(page: Page) {
  const drag = await finger(page);
  return (direction = 1) =>
    drag({ x: 0.5, y: 0.45 + direction * 0.28 }, { x: 0.5, y: 0.45 - direction * 0.28 });
}

export async function swipeSideways(page: Page) {
  const drag = await finger(page);
  await drag({ x: 0.9, y: 0.4 }, { x: 0.1, y: 0.4 });
}

/** The fields of one item for each layout, by the name of its picture. */
export function layouts(server: TestServer) {
  const club = (id: string) => clubRef(server.context.glossary().clubsById.get(id)!);
  const move = {
    ...{ kind: 'move', person: '홍길동', from: club('newcastle'), to: club('chelsea') },
    ...{ fee: { qualifier: null, figure: '6,000', unit: '만 파운드' } },
    ...{ loan: false, state: '합의', halted: false },
  };
  const told = (titleKo: string, summaryKo: string, highlight: object) => ({
    titleKo,
    summaryKo,
    highlight,
  });
  const transfer = { category: 'transfer', clubIds: ['chelsea', 'newcastle'] };
  return {
    move: {
      ...transfer,
      titleKo: '첼시, 홍길동 영입 합의… 메디컬 예정',
      summaryKo: '첼시가 뉴캐슬과 이적료 6,000만 파운드에 합의했다. 메디컬은 목요일로 잡혔다.',
      transferStage: 'medical',
      likeCount: 52,
      fireCount: 1280,
      highlight: move,
    },
    halted: {
      ...transfer,
      titleKo: '뉴캐슬, 첼시의 홍길동 영입 제안 거절',
      summaryKo: '뉴캐슬이 첼시의 6,000만 파운드 제안을 거절했다.',
      transferStage: 'offer',
      highlight: { ...move, state: '제안 거절', halted: true },
    },
    rumour: {
      category: 'transfer',
      clubIds: ['man-city'],
      titleKo: '맨시티, 성춘향 영입에 관심',
      summaryKo: '맨체스터 시티가 성춘향 영입에 관심을 보이고 있다.',
      highlight: {
        ...move,
        person: '성춘향',
        from: null,
        to: club('man-city'),
        fee: null,
        state: '관심',
      },
    },
    official: {
      category: 'transfer',
      clubIds: ['tottenham'],
      titleKo: '[오피셜] 토트넘, 이몽룡 영입',
      summaryKo: '토트넘이 이몽룡 영입을 발표했다. 계약 기간은 2031년까지다.',
      transferStage: 'official',
      announced: true,
      highlight: {
        kind: 'official',
        person: '이몽룡',
        club: club('tottenham'),
        action: '영입',
        terms: '2031년까지',
      },
    },
    quote: {
      clubIds: ['liverpool'],
      engine: 'model',
      titleKo: '리버풀, 겨울 이적시장 영입 없이 보낸다',
      summaryKo: '리버풀 감독이 기자회견에서 이번 이적시장에는 선수를 영입하지 않겠다고 밝혔다.',
      highlight: {
        kind: 'quote',
        text: '1월에는 누구도 영입하지 않는다',
        speaker: '임꺽정',
        club: club('liverpool'),
      },
    },
    injury: {
      category: 'player',
      titleKo: '아스날 홍길순, 햄스트링 부상으로 3주 결장',
      summaryKo: '아스날의 홍길순이 햄스트링 부상으로 3주 동안 결장한다.',
      highlight: {
        kind: 'injury',
        person: '홍길순',
        club: club('arsenal'),
        injury: '햄스트링 부상',
        timeOut: '3주',
      },
    },
    result: {
      clubIds: ['man-utd', 'everton'],
      titleKo: '맨유, 에버튼에 3-1 승리',
      summaryKo: '맨체스터 유나이티드가 에버튼을 3-1로 꺾었다.',
      highlight: {
        kind: 'result',
        first: club('man-utd'),
        second: club('everton'),
        firstScore: 3,
        secondScore: 1,
        note: null,
      },
    },
    shootOut: {
      clubIds: ['newcastle', 'brighton'],
      titleKo: '브라이튼, 승부차기 끝에 뉴캐슬 제압',
      summaryKo: '브라이튼이 뉴캐슬과 1-1로 비긴 뒤 승부차기에서 4-2로 이겼다.',
      highlight: {
        ...{ kind: 'result', first: club('newcastle'), second: club('brighton') },
        ...{ firstScore: 1, secondScore: 1, note: 'FA컵 4라운드' },
        shootOut: { winner: 'second', score: '4-2' },
      },
    },
    fitness: told('홍길순, 팀 훈련 복귀', '홍길순이 발목 부상을 털고 팀 훈련에 복귀했다.', {
      ...{ kind: 'fitness', person: '홍길순', club: club('leeds') },
      ...{ injury: '발목 부상', state: '훈련 복귀', recovering: true },
    }),
    departure: told('심청, 울버햄튼에 이적 요청', '심청이 울버햄튼에 이적을 요청했다.', {
      ...{ kind: 'departure', person: '심청', club: club('wolves') },
      ...{ state: '이적 요청', fee: null, halted: false },
    }),
    contract: told('연흥부, 빌라와 재계약 합의', '연흥부가 빌라와 2031년까지 재계약에 합의했다.', {
      ...{ kind: 'contract', person: '연흥부', club: club('aston-villa') },
      ...{ state: '재계약 합의', terms: '2031년까지', halted: false },
    }),
    manager: told('웨스트햄, 변학도 감독 경질', '웨스트햄이 변학도 감독을 경질했다.', {
      ...{ kind: 'manager', person: '변학도', club: club('west-ham') },
      ...{ state: '경질', leaving: true, halted: false },
    }),
    ban: told('연놀부, 3경기 출전 정지', '연놀부가 폭력 행위로 3경기 출전 정지 징계를 받았다.', {
      ...{ kind: 'ban', person: '연놀부', club: club('crystal-palace') },
      ...{ sanction: '출전 정지', extent: '3경기', reason: '폭력 행위' },
    }),
    draw: told('FA컵 4라운드 대진 확정', '리버풀은 풀럼을, 렉섬은 첼시를 만난다.', {
      kind: 'draw',
      round: 'FA컵 4라운드',
      ties: [
        { first: club('liverpool'), second: club('fulham') },
        { first: club('wrexham'), second: club('chelsea') },
      ],
    }),
    headline: {
      engine: 'model',
      titleKo: '분석: 아스날의 세트피스는 왜 막기 어려운가',
      summaryKo: '아스날은 이번 시즌 득점의 3분의 1을 코너킥과 프리킥에서 만들었다.',
    },
    clubless: {
      category: 'league',
      clubIds: [],
      titleKo: '프리미어리그, 다음 시즌 개막일 발표',
      summaryKo: '프리미어리그가 다음 시즌을 8월 셋째 주에 시작한다고 발표했다.',
    },
  };
}

/** As much as an item can hold: a long title, 120 characters of summary and long Latin names. */
export function longestItem(server: TestServer) {
  const { move } = layouts(server);
  const person = 'Maximilian Wolfeschlegel-Bergdorff';
  const author = { id: 'long', name: 'Alexandrina Featherstonehaugh-Cholmondeley', nameKo: null };
  return {
    ...move,
    titleKo: `첼시, ${person} 영입 원칙적 합의… 메디컬 예정`,
    summaryKo: `첼시가 뉴캐슬 유나이티드와 ${person} 영입에 옵션을 포함해 최대 1억 500만 파운드로 합의했다. 메디컬은 현지 시간으로 목요일 오전에 런던 훈련장에서 받기로 했다.`,
    highlight: {
      ...move.highlight,
      person,
      fee: { qualifier: '최대', figure: '1억 500', unit: '만 파운드' },
    },
    byline: { authors: [author, MARA], outlet: TOUCHLINE, cited: MARA },
    engine: 'model',
    hereWeGo: true,
    paywalled: true,
  };
}

/** Stores the items as stories of their own, the first as the newest. */
export async function storeStories(server: TestServer, stories: object[]) {
  const stored = [];
  for (const [at, fields] of stories.entries()) {
    const byline = { authors: [MARA], outlet: TOUCHLINE, cited: null };
    stored.push(await server.storeItem({ byline, postedAt: minutesAgo(12.2 + at), ...fields }));
  }
  return stored;
}

/**
 * Evaluate it in the page. From then on it notes each frame's length, the most cards mounted, and
 * the frames in which the top or the bottom of the pager had no page with a heading.
 */
export const WATCH_FRAMES = `(() => {
  const pager = document.querySelector('[data-testid="reels"]');
  const seen = { times: [], blank: 0, mostCards: 0 };
  const height = pager.clientHeight;
  const isDrawn = (y) => [...pager.children].some(
    (page) => page.style.top === Math.floor(y / height) * 100 + '%' && page.querySelector('h2'),
  );
  let last;
  requestAnimationFrame(function look(now) {
    if (last) seen.times.push(now - last);
    last = now;
    if (!isDrawn(pager.scrollTop + 1) || !isDrawn(pager.scrollTop + height - 1)) seen.blank += 1;
    seen.mostCards = Math.max(seen.mostCards, pager.querySelectorAll('article').length);
    if (!seen.stopped) requestAnimationFrame(look);
  });
  return seen;
})()`;
