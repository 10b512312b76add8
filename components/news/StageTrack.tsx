import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { usePalette } from '@/hooks/usePalette';
import { widthInEms } from '@/lib/reels/measure';
import { stopsOf, type Tracked } from '@/lib/reels/track';

/** No stop is narrower than a name of this many ems. */
const LEAST_EMS = 3.4;
const LARGEST_TEXT = 1.15;

interface Props {
  item: Tracked;
  /** The colour of text on the picture that it lies on, if it does. */
  ink?: string;
}

/** How far a suitor has come. Draws nothing before an offer, or once the move is halted. */
export function StageTrack({ item, ink }: Props): ReactElement | null {
  const palette = usePalette();
  const stops = stopsOf(item);
  if (!stops) return null;
  const bars = { passed: ink ?? palette.action, ahead: ink ? `${ink}40` : palette.track };
  const label = NEWS.stageIs(stops.find(({ current }) => current)!.name);
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      {stops.map(({ name, passed, current }, at) => (
        <View key={at} style={[styles.stop, { flex: Math.max(widthInEms(name), LEAST_EMS) }]}>
          <View style={[styles.bar, { backgroundColor: passed ? bars.passed : bars.ahead }]} />
          <AppText
            variant={current ? 'tag' : 'small'}
            tone={current ? 'action' : 'secondary'}
            maxFontSizeMultiplier={ink ? 1 : LARGEST_TEXT}
            centered
            style={[current && styles.current, ink !== undefined && { color: ink }]}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 3 },
  stop: { gap: SPACE.xs },
  bar: { height: 5, borderRadius: RADIUS.pill },
  current: { fontWeight: '800' },
});
