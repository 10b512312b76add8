import { aNewsItem, ARSENAL, CHELSEA } from '@/components/testing/news';
import {
  arrivalsSince,
  coversCatchUp,
  MOST_CATCH_UP_STORIES,
  olderReels,
  oncePerStory,
  planCatchUp,
} from './catchUp';
import { MOST_SEEN_STORIES, withSeen } from './seen';

const MORNING = Date.parse('2027-01-06T22:00:00Z');

/** A report of the story named by the letters of its id: `a1` and `a2` are one story. */
function report(id: string, hoursAgo: number, changes = {}) {
  const postedAt = new Date(MORNING - hoursAgo * 3_600_000).toISOString();
  const clusterId = id.replace(/\d$/, '');
  return aNewsItem({ id, clusterId, postedAt, position: postedAt, ...changes });
}

const move = (state: string, changes = {}) => ({
  ...{ kind: 'move', person: '홍길동', from: null, to: CHELSEA, fee: null },
  ...{ loan: false, halted: false, state, ...changes },
});
const seenOf = (...items) => items.reduce(withSeen, []);
const idsOf = (reels) => reels.map(({ item }) => item.id);
const plan = (stories, reader = {}) => planCatchUp(stories, { seen: [], myTeam: null, ...reader });

describe('the order', () => {
  const stories = [
    report('a1', 1),
    report('b1', 2, { teamIds: ['arsenal'] }),
    report('c1', 3, { sourceCount: 4 }),
    report('d1', 4),
  ];

  test('more sources come first, then the newer', () => {
    expect(idsOf(plan(stories))).toEqual(['c1', 'a1', 'b1', 'd1']);
  });

  test('my team leads, after what the pill was tapped for', () => {
    expect(idsOf(plan(stories, { myTeam: 'arsenal' }))).toEqual(['b1', 'c1', 'a1', 'd1']);
    const askedFor = [{ item: stories[3], moved: null }];
    expect(idsOf(plan(stories, { myTeam: 'arsenal', askedFor }))).toEqual(['d1', 'b1', 'c1', 'a1']);
  });

  test('a seen story waits among the older news', () => {
    const planned = plan(stories, { seen: seenOf(stories[0], stories[2]) });
    expect(idsOf(planned)).toEqual(['b1', 'd1']);
    expect(idsOf(olderReels(planned, stories))).toEqual(['a1', 'c1']);
  });

  test('a later page adds only stories that have no card yet', () => {
    const nextPage = [report('d0', 30), report('e1', 31)];
    expect(idsOf(olderReels(plan(stories), [...stories, ...nextPage]))).toEqual(['e1']);
  });
});

describe('the extent', () => {
  test('is the day before the newest story, however old that is', () => {
    const stories = [report('a1', 100), report('b1', 124), report('c1', 124.1)];
    expect(idsOf(plan(stories))).toEqual(['a1', 'b1']);
    expect(coversCatchUp(stories)).toBe(true);
    expect(coversCatchUp(stories.slice(0, 2))).toBe(false);
  });

  test('is bounded on a busy day', () => {
    const stories = Array.from({ length: 130 }, (_, at) => report(`s${at}-1`, at / 60));
    expect(plan(stories)).toHaveLength(MOST_CATCH_UP_STORIES);
    expect(coversCatchUp(stories)).toBe(true);
  });

  test('takes an item with no time, and no items at all', () => {
    expect(plan([report('a1', 1, { postedAt: null })])).toHaveLength(1);
    expect(plan([])).toEqual([]);
  });

  test('the saved feed gives each story its newest item', () => {
    const alone = report('x', 3, { clusterId: null });
    const feed = [report('a2', 1), report('a1', 2), alone];
    expect(oncePerStory(feed).map(({ id }) => id)).toEqual(['a2', 'x']);
  });
});

describe('a story that was seen', () => {
  const rumour = { transferStage: 'none', highlight: move('관심') };
  const bid = { transferStage: 'offer', highlight: move('제안') };
  const terms = { transferStage: 'personal_terms', highlight: move('개인 합의') };
  const signed = { transferStage: 'official', highlight: null };
  const out = (timeOut: string) => ({
    ...{ category: 'player', transferStage: 'none' },
    highlight: { kind: 'injury', person: '홍길동', club: CHELSEA, injury: null, timeOut },
  });
  const after = (before, now) =>
    plan([report('a2', 1, now)], { seen: seenOf(report('a1', 5, before)) });

  test.each([
    [terms, { transferStage: 'medical' }, '개인 합의 → 메디컬'],
    [rumour, bid, '제안 단계로'],
    [terms, signed, '개인 합의 → 이적 완료'],
    [terms, { ...signed, announced: true }, '개인 합의 → 오피셜'],
    [bid, { ...bid, highlight: move('합의') }, '첼시 합의'],
    [bid, { ...bid, hereWeGo: true }, 'HERE WE GO'],
    [terms, { ...rumour, highlight: move('무산', { halted: true }) }, '첼시 무산'],
    [rumour, { ...bid, highlight: move('제안 거절', { halted: true }) }, '첼시 제안 거절'],
    [rumour, { ...rumour, highlight: move('관심', { to: ARSENAL }) }, '아스날 관심'],
    [out('3주'), out('시즌 아웃'), '시즌 아웃'],
    [rumour, { category: 'player', transferStage: 'none' }, '새 선수 소식'],
  ])('returns when it has moved, and says how (%#)', (before, now, how) => {
    expect(after(before, now)).toMatchObject([{ moved: how }]);
  });

  test.each([
    ['another source says the same', bid, { ...bid, sourceCount: 2 }],
    ['a rumour is put in other words', rumour, { ...rumour, highlight: move('주시') }],
    ['a slow outlet tells an earlier step', terms, bid],
    ['a signing is told again', signed, { ...signed, hereWeGo: true, highlight: move('이적') }],
    ['the time out is the same', out('3주'), out('3주')],
  ])('stays away when %s', (_, before, now) => {
    expect(after(before, now)).toEqual([]);
  });

  test('stays away when its newest item is withdrawn, or it is merged into another', () => {
    const seen = seenOf(report('a2', 1, terms));
    expect(plan([report('a1', 5, out('3주'))], { seen })).toEqual([]);
    expect(plan([report('a2', 1, { ...terms, clusterId: 'merged' })], { seen })).toEqual([]);
  });

  test('keeps its furthest stage when an earlier step is seen afterwards', () => {
    const seen = seenOf(report('a1', 5, terms), report('a2', 3, bid));
    expect(plan([report('a3', 1, terms)], { seen })).toEqual([]);
  });

  test('is forgotten, oldest first, beyond the limit', () => {
    const many = Array.from({ length: MOST_SEEN_STORIES + 1 }, (_, at) => report(`s${at}-1`, 1));
    const seen = seenOf(...many);
    expect(seen).toHaveLength(MOST_SEEN_STORIES);
    expect(idsOf(plan(many.slice(0, 3), { seen }))).toEqual(['s0-1']);
  });
});

test('the pill counts new stories and moved ones, and no retelling of a card ahead', () => {
  const planned = plan([report('a1', 3), report('b1', 4), report('c1', 5)]);
  const now = [
    report('n1', 0),
    report('a2', 1, { transferStage: 'official' }),
    report('b2', 2),
    report('c1', 5),
  ];
  expect(idsOf(arrivalsSince(planned, now, []))).toEqual(['n1', 'a2']);
});
