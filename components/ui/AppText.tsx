import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { TONES, type Tone } from '@/constants/palettes';
import { NEWS } from '@/constants/strings/news';
import { TYPE_SCALE, type TextVariant } from '@/constants/typeScale';
import { themedStyles } from '@/hooks/usePalette';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** A post's own words, which a screen reader should not speak as Korean. */
  english?: boolean;
}

export const LARGEST_TEXT_SCALE = 1.8;

const IN_ENGLISH = Platform.OS === 'web' ? { lang: 'en' } : { accessibilityLanguage: 'en' };
const UNBROKEN_HERE_WE_GO = NEWS.hereWeGo.replaceAll(' ', '\u00A0');

/** All text in the app. Korean breaks between words, never inside one. */
export function AppText({
  variant = 'body',
  tone = 'ink',
  centered,
  english,
  style,
  children,
  ...text
}: AppTextProps): ReactElement {
  const tones = useToneStyles();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...(english && IN_ENGLISH)}
      {...text}
      style={[
        styles.wholeWords,
        variants[variant],
        tones[tone],
        centered && styles.centered,
        style,
      ]}>
      {typeof children === 'string' && text.numberOfLines !== 1
        ? children.replace(NEWS.hereWeGo, UNBROKEN_HERE_WE_GO)
        : children}
    </Text>
  );
}

const useToneStyles = themedStyles(
  (palette) =>
    Object.fromEntries(
      Object.entries(TONES).map(([tone, token]) => [tone, { color: palette[token] }]),
    ) as Record<Tone, TextStyle>,
);

const variants = StyleSheet.create(TYPE_SCALE);

const styles = StyleSheet.create({
  wholeWords: Platform.select({ web: { wordBreak: 'keep-all' } as TextStyle, default: {} }),
  centered: { textAlign: 'center' },
});
