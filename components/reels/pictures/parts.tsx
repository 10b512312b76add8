import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { RADIUS, SPACE } from '@/constants/metrics';
import { CANVAS, PICTURE_TYPE } from '@/constants/reelPicture';
import type { ClubRef } from '@/contract/schemas/common';
import type { Highlight } from '@/contract/schemas/highlight';
import { usePalette } from '@/hooks/usePalette';
import { widthInEms } from '@/lib/reels/fit';
import type { ReelLook } from '@/lib/reels/look';

export interface PictureProps<Kind extends Highlight['kind']> {
  fact: Extract<Highlight, { kind: Kind }>;
  look: ReelLook;
}

/** A picture has a fixed size, and its facts are also in the words, which do grow with the setting. */
export const FIXED_TEXT = { allowFontScaling: false, centered: true } as const;

export function sized(fontSize: number, leading = 1.3): object {
  return { fontSize, lineHeight: Math.round(fontSize * leading), letterSpacing: fontSize * -0.02 };
}

interface LineProps {
  children: string;
  size?: keyof typeof PICTURE_TYPE;
  color?: string;
  width?: number;
  /** Latin capitals, in the condensed face. */
  banner?: boolean;
}

/** One line, which shrinks to fit its width. */
export function Line(props: LineProps): ReactElement {
  const { children, size = 'label', color, width = CANVAS.width, banner } = props;
  const fitted = banner ? Infinity : Math.floor(width / widthInEms(children));
  const fontSize = Math.max(Math.min(PICTURE_TYPE[size], fitted), PICTURE_TYPE.label);
  return (
    <AppText
      {...FIXED_TEXT}
      variant={banner ? 'figureHero' : size === 'label' ? 'strong' : 'hero'}
      numberOfLines={1}
      style={[
        sized(fontSize, banner ? 1.15 : undefined),
        { maxWidth: width },
        banner && styles.tracked,
        color !== undefined && { color },
      ]}>
      {children}
    </AppText>
  );
}

const DIGIT_WIDTH = 0.47;
const UNIT_SHARE = 0.3;

/** An amount or a span of time: its digits large and condensed, and the words around them small. */
export function Figure({ text, color }: { text: string; color: string }): ReactElement {
  const runs = text.split(/(\d(?:[\d,.~]*\d)?)/);
  if (runs.length === 1) {
    return (
      <Line size="banner" color={color}>
        {text}
      </Line>
    );
  }
  const ems = runs.reduce(
    (sum, run, at) => sum + (at % 2 ? run.length * DIGIT_WIDTH : widthInEms(run) * UNIT_SHARE),
    0,
  );
  const digits = Math.min(PICTURE_TYPE.figure, Math.floor((CANVAS.width - SPACE.xl) / ems));
  const words = Math.max(Math.floor(digits * UNIT_SHARE), PICTURE_TYPE.label);
  return (
    <View style={[styles.figure, { height: digits }]}>
      {runs.map(
        (run, at) =>
          run.trim() !== '' && (
            <AppText
              key={at}
              {...FIXED_TEXT}
              variant={at % 2 ? 'figureHero' : 'hero'}
              style={[at % 2 ? sized(digits, 1.1) : sized(words), { color }]}>
              {run.trim()}
            </AppText>
          ),
      )}
    </View>
  );
}

interface StampProps {
  label: string;
  fill: string;
  color: string;
}

/** The state of things, in a pill. */
export function Stamp({ label, fill, color }: StampProps): ReactElement {
  return (
    <View style={[styles.stamp, { backgroundColor: fill }]}>
      <Line color={color} width={CANVAS.width - 2 * SPACE.lg}>
        {label}
      </Line>
    </View>
  );
}

interface SideProps {
  club: ClubRef;
  size: number;
  width: number;
  faded?: boolean;
}

/** A club's badge over its name. */
export function Side({ club, size, width, faded }: SideProps): ReactElement {
  const { secondary } = usePalette();
  return (
    <View style={[styles.side, { width }]}>
      <View style={faded && styles.faded}>
        <ClubBadge club={club} size={size} decorative />
      </View>
      <Line width={width} color={faded ? secondary : undefined}>
        {club.shortKo}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  tracked: { letterSpacing: 1 },
  // The face leaves room above its digits and none below them.
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs, top: -SPACE.md },
  stamp: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs + 1, borderRadius: RADIUS.pill },
  side: { alignItems: 'center', gap: SPACE.xs },
  faded: { opacity: 0.4 },
});
