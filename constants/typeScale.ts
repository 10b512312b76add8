import { Platform, type TextStyle } from 'react-native';

export const FIGURE_FONT = 'BarlowCondensed';

const WEB_FONTS = '"Pretendard Variable", system-ui, sans-serif';
const textFamily = Platform.select({ web: WEB_FONTS });
const figureFamily = Platform.select({ web: `${FIGURE_FONT}, ${WEB_FONTS}`, default: FIGURE_FONT });

function text(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  const letterSpacing = fontSize * (fontSize > 20 ? -0.02 : -0.01);
  return { fontFamily: textFamily, fontSize, lineHeight, fontWeight, letterSpacing };
}

/** The face has one weight, bold, and no Hangul. */
function figure(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: figureFamily, fontSize, lineHeight };
}

export const TYPE_SCALE = {
  hero: text(32, 44, '800'),
  display: text(24, 33, '800'),
  title: text(21, 30, '800'),
  heading: text(17, 25, '700'),
  lead: text(17, 27, '600'),
  reading: text(16, 26, '400'),
  body: text(15, 23, '400'),
  strong: text(15, 23, '700'),
  label: text(14, 20, '600'),
  caption: text(13, 19, '400'),
  accent: text(13, 19, '700'),
  small: text(12, 17, '400'),
  tag: text(12, 17, '600'),
  figureSmall: figure(15, 18),
  figure: figure(22, 26),
  figureLarge: figure(44, 52),
  figureHero: figure(80, 92),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
