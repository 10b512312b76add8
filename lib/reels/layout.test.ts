import fc from 'fast-check';
import { aReelIssue } from '@/components/reels/testing';
import { aNewsItem, CHELSEA } from '@/components/testing/news';
import { PALETTES } from '@/constants/palettes';
import { contrastRatio, paintOf } from '@/contract/colors';
import { pictureOf } from '@/contract/picture';
import { fitCard } from './fitCard';
import { lighten } from './lighten';
import { washOf } from './look';
import { countLines } from './measure';
import { storyOf } from './reel';
import { stopsOf } from './track';
import { createWheelStepper } from './wheel';
import { wordsOf } from './words';

test.each(Object.entries(PALETTES))('any club colour gives readable text in %s', (_, palette) => {
  const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(anyColor, (color) => {
      const { fill, ink } = paintOf(color);
      const onWash = [palette.ink, palette.secondary, palette.actionText];
      const pairs = [...onWash.map((text) => [text, washOf(fill, palette)]), [ink, fill]];
      return pairs.every(([text, behind]) => contrastRatio(text, behind) >= 4.5);
    }),
    { seed: 11, numRuns: 400 },
  );
});

describe('saying it once', () => {
  test.each([
    ['첼시가 마라 퀼런을 두고 협상 중이다.', '첼시가 마라 퀼런을 두고 협상 중이다', null],
    [
      '첼시는 퀼런을 두고 협상 중이다. 금액은 미정이다.',
      '첼시는 퀼런을 두고 협상 중이다',
      '금액은 미정이다.',
    ],
    ['첼시는 중원 보강을 원한다.', '첼시, 퀼런을 두고 협상 중이다', '첼시는 중원 보강을 원한다.'],
  ])('the summary %s is on the card whole, and once', (summaryKo, words, summary) => {
    const item = aNewsItem({ titleKo: '첼시, 퀼런을 두고 협상 중이다', summaryKo });
    expect(wordsOf(item)).toMatchObject({ picture: { words }, summary });
  });

  test("the detail's next sentence is the reason, unless a machine's would go unmarked", () => {
    expect(wordsOf(aNewsItem()).reason).toBe('메디컬은 목요일로 잡혔다.');
    expect(wordsOf(aNewsItem({ detailEngine: 'model' })).reason).toBeNull();
  });

  test.each([
    ['분석: 첼시의 중원', '분석', '첼시의 중원'],
    ['[오피셜] 첼시, 개막전 연기', '오피셜', '첼시, 개막전 연기'],
    ['첼시전 킥오프는 20:30', null, '첼시전 킥오프는 20:30'],
    ['“우리는 간다: 끝까지”', null, '“우리는 간다: 끝까지”'],
  ])('the title %s is set under its topic', (titleKo, topic, words) => {
    expect(pictureOf(aNewsItem({ titleKo }))).toMatchObject({ topic, words });
  });

  test("1.0.0's shoot-out is not called a draw", () => {
    const level = {
      kind: 'result',
      first: CHELSEA,
      second: CHELSEA,
      firstScore: 1,
      secondScore: 1,
    } as const;
    const stateOf = (note) => pictureOf(aNewsItem({ highlight: { ...level, note } })).state;
    expect([stateOf(null), stateOf('승부차기 첼시 4-2 승')]).toEqual(['무승부', null]);
  });
});

describe('fitting a card', () => {
  const ALL = { photo: true, reason: true, stepRow: true, track: true };
  const long = {
    titleKo: '아주 길어진 제목 '.repeat(5),
    summaryKo: '꽤나 길어진 요약 문장 '.repeat(9),
  };
  const fit = (changes, width: number, height: number, fontScale = 1) => {
    const item = aNewsItem(changes);
    return fitCard(wordsOf(item), ALL, { width, height, fontScale });
  };

  test('lines break between words, and inside one that is wider than the line', () => {
    expect(countLines('가나다 라마바 사아자', 7)).toBe(2);
    expect(countLines('가'.repeat(25), 10)).toBe(3);
  });

  test('short words on a large phone leave room for everything', () => {
    expect(fit({}, 358, 550)).toMatchObject({ ...ALL, summary: 'reading' });
  });

  test('long words on a small phone give up every extra before any word', () => {
    const { limits, photo, stepRow } = fit(long, 288, 270);
    expect([limits, photo, stepRow]).toEqual([undefined, false, false]);
  });

  test('very large text gives up the picture, and cuts the summary at a whole line', () => {
    const { limits, picture } = fit(long, 358, 250, 1.8);
    expect(picture).toBeNull();
    expect(limits.title).toBe(countLines(long.titleKo, 358 / (17 * 1.8)));
    expect(limits.title * 25 * 1.8 + limits.summary * 19 * 1.8).toBeLessThanOrEqual(250);
    expect(limits.summary).toBeGreaterThan(0);
  });
});

test.each([
  [['interest', 'talks'], null],
  [['bid', 'agreed'], '제안 [구단 합의]'],
  [['bid_accepted'], '제안 [제안 수락]'],
  [['personal_terms'], '[개인 합의]'],
  [['agreed', 'personal_terms'], '제안 구단 합의 [개인 합의]'],
  [['personal_terms', 'here_we_go'], '제안 구단 합의 [HERE WE GO]'],
  [['done'], '제안 구단 합의 개인 합의 메디컬 [이적 완료]'],
])('after %s the track has passed %s', (reached, passed) => {
  const track = { furthest: reached.at(-1), reached, halted: false };
  const stops = (changes) =>
    stopsOf(
      aNewsItem({ development: { ...aNewsItem().development, track: { ...track, ...changes } } }),
    );
  const names = stops({})
    ?.filter((stop) => stop.passed)
    .map(({ name, current }) => (current ? `[${name}]` : name));
  expect(names?.join(' ') ?? null).toBe(passed);
  expect(stops({ halted: true })).toBeNull();
});

test('an item in no thread is tracked by its stage, unless that could be a bid or a deal', () => {
  const currentOf = (changes) => stopsOf(aNewsItem(changes))?.find(({ current }) => current).name;
  expect(currentOf({ transferStage: 'medical' })).toBe('메디컬');
  expect(currentOf({ transferStage: 'offer', hereWeGo: true })).toBe('HERE WE GO');
  expect(currentOf({ transferStage: 'offer' })).toBeUndefined();
});

describe('the wheel', () => {
  const steps = (deltas: number[], everyMs: number) => {
    const step = createWheelStepper();
    return deltas.map((delta, at) => step(delta, at * everyMs)).filter(Boolean);
  };
  const swipe = [2, 9, 30, ...Array.from({ length: 70 }, (_, at) => Math.ceil(90 * 0.94 ** at))];

  test('a trackpad swipe with its long tail is one page, and a second swipe another', () => {
    expect(steps(swipe, 16)).toEqual([1]);
    expect(steps([...swipe, ...swipe], 16)).toEqual([1, 1]);
  });

  test('each separate notch is a page, either way', () => {
    expect(steps([100, 100, -100], 200)).toEqual([1, 1, -1]);
  });

  test('a wheel that keeps spinning keeps turning pages, and a brush turns none', () => {
    expect(steps(Array(20).fill(100), 50)).toEqual([1, 1]);
    expect(steps([2, 3, 1], 16)).toEqual([]);
  });
});

test('stories that are kept for long share their clubs and posters, and lose nothing a reel draws', () => {
  const highlight = { kind: 'quote', text: '이겼다', speaker: '홍길동', club: CHELSEA } as const;
  const sent = JSON.stringify(storyOf(aReelIssue([aNewsItem({ highlight })])));
  const [one, other] = [sent, sent].map((text) => lighten(JSON.parse(text)));
  expect(one).toEqual(JSON.parse(sent));
  expect(one.reels[0].item.byline).toBe(other.reels[0].item.byline);
  expect(one.reels[0].item.highlight.club).toBe(other.reels[0].item.clubs[0]);
});
