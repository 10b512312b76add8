import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { LEADING, PICTURE, UNIT_SHARE } from '@/constants/reelPicture';
import type { Paint } from '@/contract/colors';
import { BANNER_PAINT, runsOf, type Picture } from '@/contract/picture';
import { textSize, type PictureFit } from '@/lib/reels/fitPicture';
import { PictureText } from './PictureText';

interface StampProps {
  children: string;
  size: number;
  paint: Pick<Paint, 'fill' | 'ink'>;
  condensed?: boolean;
}

function Stamp({ children, size, paint, condensed }: StampProps): ReactElement {
  const shape = {
    height: Math.round(size * LEADING.state),
    paddingHorizontal: size * 0.45,
    borderRadius: size / 4,
  };
  return (
    <View style={[styles.stamp, shape, { backgroundColor: paint.fill }]}>
      <PictureText
        variant={condensed ? 'figureHero' : 'hero'}
        size={condensed ? size * 1.15 : size}
        color={paint.ink}
        numberOfLines={1}>
        {children}
      </PictureText>
    </View>
  );
}

/** An amount or a span of time: its digits large and condensed, and the words around them small. */
function Figure({ text, size, ink }: { text: string; size: number; ink: string }): ReactElement {
  const runs = runsOf(text);
  const words = textSize(size * UNIT_SHARE * (runs.length === 1 ? 2 : 1));
  return (
    <View style={[styles.figure, { height: Math.round(size * LEADING.digits) }]}>
      {runs.map(
        (run, at) =>
          run !== '' && (
            <PictureText
              key={at}
              variant={at % 2 ? 'figureHero' : 'hero'}
              size={at % 2 ? size : words}
              leading={at % 2 ? LEADING.digits : undefined}
              color={ink}>
              {run}
            </PictureText>
          ),
      )}
    </View>
  );
}

interface Props {
  picture: Picture;
  fit: PictureFit;
  paint: Paint;
  /** The picture's words, where they hold links. */
  words?: ReactNode;
}

/** Who, what has happened, and for how much or how long. */
export function Caption({ picture, fit, paint, words = picture.words }: Props): ReactElement {
  const { topic, banner, state, figure, note } = picture;
  const { ink, fill } = paint;
  return (
    <View style={{ gap: PICTURE.gap * fit.scale }}>
      {topic && (
        <View style={styles.stamps}>
          <Stamp size={fit.state} paint={{ fill: ink, ink: fill }}>
            {topic}
          </Stamp>
        </View>
      )}
      {picture.words && (
        <PictureText size={fit.words} leading={LEADING.words} color={ink}>
          {words}
        </PictureText>
      )}
      {(banner ?? state) && (
        <View style={styles.stamps}>
          {banner && (
            <Stamp size={fit.state} paint={BANNER_PAINT} condensed>
              {banner}
            </Stamp>
          )}
          {state && (
            <Stamp size={fit.state} paint={{ fill: ink, ink: fill }}>
              {state}
            </Stamp>
          )}
        </View>
      )}
      {figure && <Figure text={figure} size={fit.digits} ink={ink} />}
      {note && (
        <PictureText variant="lead" size={fit.note} leading={LEADING.note} color={ink}>
          {note}
        </PictureText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamps: { flexDirection: 'row', gap: SPACE.xs + 2 },
  stamp: { flexShrink: 1, justifyContent: 'center' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
