import { contrastRatio } from '@/contract/colors';
import { PALETTES, TONES } from './palettes';

const GROUNDS = ['ground', 'card', 'sunken', 'actionTint', 'hotTint', 'dangerTint'] as const;
const FILLS = ['ink', 'action', 'hot', 'danger'] as const;

const pairs = Object.values(TONES).flatMap((text) =>
  (text === 'onFill' ? FILLS : GROUNDS).map((ground) => [text, ground] as const),
);

test('contrast is measured as WCAG defines it', () => {
  expect(contrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))('every text reaches 4.5:1 in the %s palette', (_, palette) => {
  const weak = pairs.filter(
    ([text, ground]) => contrastRatio(palette[text], palette[ground]) < 4.5,
  );
  expect(weak).toEqual([]);
});
