import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MotionView } from '@/components/ui/Motion';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { FEED } from '@/constants/strings/news';
import { REELS } from '@/constants/strings/reels';
import { themedStyles } from '@/hooks/usePalette';
import { useStyleTransition } from '@/hooks/useStyleTransition';

const BAR_HEIGHT = 3;
const HEADER_TEXT = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 } as const;

interface PlaceProps {
  /** The reader's story, from 1. The opening card is 0. */
  story: number;
  /** Stories in the catch-up. The page after them is its end, and older news follows. */
  planned: number;
  /** No room for more than the figures. */
  narrow: boolean;
}

function Place({ story, planned, narrow }: PlaceProps): ReactElement {
  const styles = useStyles();
  if (story === 0 || story > planned) {
    return (
      <AppText {...HEADER_TEXT} variant="tag" tone="secondary" aria-live="polite">
        {story === 0 ? REELS.start : story > planned + 1 ? REELS.older : REELS.done}
      </AppText>
    );
  }
  return (
    <View accessible aria-live="polite" testID="reel-place" style={styles.place}>
      <AppText {...HEADER_TEXT} variant={narrow ? 'figureSmall' : 'figure'}>
        {`${story} / ${planned}`}
      </AppText>
      {!narrow && (
        <AppText {...HEADER_TEXT} variant="small" tone="secondary" style={styles.left}>
          {REELS.left(planned - story)}
        </AppText>
      )}
    </View>
  );
}

interface StepperProps extends PlaceProps {
  index: number;
  pages: number;
  onStep: (by: number) => void;
}

/** Where the reader is, between buttons for anyone who cannot swipe. */
export function Stepper({ index, pages, onStep, ...place }: StepperProps): ReactElement {
  const styles = useStyles();
  const size = place.narrow && styles.slim;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="angle-up"
        label={REELS.previous}
        disabled={index === 0}
        onPress={() => onStep(-1)}
        style={size}
      />
      <Place {...place} />
      <IconButton
        icon="angle-down"
        label={REELS.next}
        disabled={index >= pages - 1}
        onPress={() => onStep(1)}
        style={size}
      />
    </View>
  );
}

export function Progress({ done, total }: { done: number; total: number }): ReactElement {
  const styles = useStyles();
  const transition = useStyleTransition(['transform']);
  const share = total === 0 ? 1 : Math.min(done / total, 1);
  return (
    <View aria-hidden style={styles.track}>
      <MotionView style={[styles.bar, transition, { transform: [{ scaleX: share }] }]} />
    </View>
  );
}

/** It sits across the progress bar, so that it covers no words and moves nothing. */
export function ArrivalsPill({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.pillTarget}>
      <View style={styles.pill}>
        <Icon name="arrow-up" size="small" tone="onFill" />
        <AppText {...HEADER_TEXT} variant="accent" tone="onFill">
          {FEED.newItems(count)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  slim: { width: SPACE.xxl },
  place: { alignItems: 'center' },
  left: { marginTop: -2 },
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: `${palette.ink}22`,
  },
  bar: { flex: 1, backgroundColor: palette.ink, transformOrigin: 'left' },
  pillTarget: {
    position: 'absolute',
    alignSelf: 'center',
    top: -SPACE.md,
    minHeight: SIZE.touch,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.action,
  },
}));
