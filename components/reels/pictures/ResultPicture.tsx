import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { CANVAS, PICTURE_TYPE } from '@/constants/reelPicture';
import { PICTURE } from '@/constants/strings/reels';
import { usePalette } from '@/hooks/usePalette';
import { widthInEms } from '@/lib/reels/fit';
import { Line, Side, Stamp, type PictureProps } from './parts';

const BADGE = 92;
const SIDE_WIDTH = 160;
const NOTE_EMS = (CANVAS.width - 2 * SPACE.lg) / PICTURE_TYPE.label;

export function ResultPicture({ fact, look }: PictureProps<'result'>): ReactElement {
  const palette = usePalette();
  const { first, second, firstScore, secondScore, note } = fact;
  const sides = [
    { club: first, score: firstScore, lost: firstScore < secondScore },
    { club: second, score: secondScore, lost: secondScore < firstScore },
  ];
  const drawn = firstScore === secondScore;
  // A note that would be cut short is left to the summary.
  const label = note && widthInEms(note) <= NOTE_EMS ? note : PICTURE.fullTime;
  return (
    <>
      <View style={styles.board}>
        {sides.map(({ club, score, lost }) => (
          <View key={club.id} style={styles.side}>
            <Side club={club} size={BADGE} width={SIDE_WIDTH} />
            <Line
              banner
              size="score"
              color={drawn ? palette.ink : lost ? palette.secondary : look.accent}>
              {String(score)}
            </Line>
          </View>
        ))}
        <View style={[styles.dash, { backgroundColor: palette.secondary }]} />
      </View>
      <Stamp label={label} fill={palette.card} color={palette.ink} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row' },
  side: { alignItems: 'center' },
  dash: {
    position: 'absolute',
    left: SIDE_WIDTH - SPACE.lg,
    bottom: PICTURE_TYPE.score / 2,
    width: SPACE.xxl,
    height: SPACE.sm,
  },
});
