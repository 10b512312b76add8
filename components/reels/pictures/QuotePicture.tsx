import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/constants/metrics';
import { CANVAS, PICTURE_TYPE, QUOTE_SIZES } from '@/constants/reelPicture';
import { countLines } from '@/lib/reels/fit';
import { Line, sized, type PictureProps } from './parts';

const MARK = 36;
const LEADING = 1.36;
const TEXT_HEIGHT = CANVAS.height - 2 * (MARK + SPACE.md);

export function QuotePicture({ fact, look }: PictureProps<'quote'>): ReactElement {
  const fits = (size: number): boolean =>
    countLines(fact.text, CANVAS.width / size) * size * LEADING <= TEXT_HEIGHT;
  const size = QUOTE_SIZES.find(fits) ?? PICTURE_TYPE.label;
  return (
    <View style={styles.quote}>
      <Icon name="quote-left" size={MARK} color={look.accent} />
      <AppText
        variant="hero"
        allowFontScaling={false}
        style={[sized(size, LEADING), { color: look.accent }]}>
        {fact.text}
      </AppText>
      <View style={styles.speaker}>
        {fact.club && <ClubBadge club={fact.club} size={MARK} decorative />}
        <Line width={CANVAS.width - MARK - SPACE.sm}>{fact.speaker}</Line>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { alignSelf: 'stretch', gap: SPACE.md },
  speaker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
