import fc from 'fast-check';
import { aNewsItem, CHELSEA } from '@/components/testing/news';
import { PALETTES } from '@/constants/palettes';
import { contrastRatio } from '@/contract/colors';
import { countLines, fitWords } from './fit';
import { lighten } from './lighten';
import { lookOf } from './look';
import { createWheelStepper } from './wheel';

test.each(Object.entries(PALETTES))('any club colour gives readable text in %s', (_, palette) => {
  const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(anyColor, (color) => {
      const { wash, accent, fill, onFill } = lookOf(color, palette);
      const onWash = [palette.ink, palette.secondary, palette.actionText, accent];
      const pairs = [
        ...onWash.map((text) => [text, wash]),
        [accent, palette.ground],
        [palette.onFill, accent],
        [onFill, fill],
      ];
      return pairs.every(([text, behind]) => contrastRatio(text, behind) >= 4.5);
    }),
    { seed: 11, numRuns: 400 },
  );
});

describe('fitting words', () => {
  const short = { titleKo: '첼시, 홍길동 영입 합의', summaryKo: '첼시가 홍길동 영입에 합의했다.' };
  const long = {
    titleKo: '아주 길어진 제목 '.repeat(5),
    summaryKo: '꽤나 길어진 요약 문장 '.repeat(9),
  };

  test('lines break between words, and inside one that is wider than the line', () => {
    expect(countLines('가나다 라마바 사아자', 7)).toBe(2);
    expect(countLines('가'.repeat(25), 10)).toBe(3);
  });

  test('short words on a large phone are set large and leave a full picture', () => {
    const fit = fitWords(short, { width: 358, height: 550, fontScale: 1 });
    expect(fit).toMatchObject({ title: 'display', summary: 'reading' });
    expect(fit.spare).toBeGreaterThan(300);
  });

  test('long words on a small phone give up the picture before any word', () => {
    const fit = fitWords(long, { width: 288, height: 270, fontScale: 1 });
    expect(fit.limits).toBeUndefined();
    expect(fit.spare).toBeLessThan(180);
  });

  test('very large text cuts the summary first, at a whole line', () => {
    const { limits } = fitWords(long, { width: 358, height: 300, fontScale: 1.8 });
    expect(limits.title).toBe(countLines(long.titleKo, 358 / (17 * 1.8)));
    expect(limits.title * 25 * 1.8 + limits.summary * 19 * 1.8).toBeLessThanOrEqual(300);
    expect(limits.summary).toBeGreaterThan(0);
  });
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

test('items that are kept for long share their clubs and posters, and lose nothing a reel draws', () => {
  const highlight = { kind: 'quote', text: '이겼다', speaker: '홍길동', club: CHELSEA } as const;
  const sent = JSON.stringify(aNewsItem({ highlight }));
  const [one, other] = [sent, sent].map((text) => lighten(JSON.parse(text)));
  expect(one).toEqual({ ...JSON.parse(sent), detailKo: one.summaryKo });
  expect(one.byline).toBe(other.byline);
  expect(one.highlight.club).toBe(other.clubs[0]);
});
