import { Image } from 'expo-image';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import { paintOfPicture } from '@/contract/picture';
import type { DevelopmentSummary, NewsItem } from '@/contract/schemas/news';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { usePalette } from '@/hooks/usePalette';
import { useServerImage } from '@/hooks/useServerImage';
import { bodyOf, fitCard } from '@/lib/reels/fitCard';
import { stopsOf } from '@/lib/reels/track';
import type { CardWords } from '@/lib/reels/words';
import { isNarrow, type Frame } from './frame';
import { LinkedNames } from './LinkedNames';
import { ReelPicture } from './pictures/ReelPicture';
import { ReelKicker } from './ReelKicker';
import { StepBefore } from './steps/StepBefore';

const DOUBLE_TAP_MS = 320;
/** The height that nearly every kicker has. A card whose own differs is fitted again. */
const USUAL_KICKER = 24;
const GAPS = { top: SPACE.xs, kicker: SPACE.sm, summary: SPACE.xs };

interface Props {
  item: NewsItem;
  words: CardWords;
  earlier: DevelopmentSummary[];
  /** What has changed since the reader last saw this story. */
  change: string | null;
  /** The room above the card's credit. */
  frame: Frame;
  sample: boolean;
  onLike: () => void;
  onMore: () => void;
  onSteps: () => void;
}

/** The story itself: its picture, which stands for the title, and its summary. */
export function ReelFace(props: Props): ReactElement {
  const { item, words, earlier, change, frame, sample, onLike, onMore, onSteps } = props;
  const [kickerHeight, measureKicker] = useMeasuredHeight(USUAL_KICKER);
  const photo = useServerImage(item.highlight ? null : item.imageUrl);
  const tappedAt = useRef(0);
  const palette = usePalette();

  const { picture } = words;
  const [before] = earlier;
  const has = {
    photo: photo.address !== null,
    reason: words.reason !== null,
    stepRow: before !== undefined,
    track: picture.kind !== 'official' && !picture.halted && stopsOf(item) !== null,
  };
  const fit = fitCard(words, has, {
    width: frame.width - 2 * SPACE.lg,
    height: frame.height - frame.top - kickerHeight - GAPS.top - GAPS.kicker - GAPS.summary,
    fontScale: frame.fontScale,
  });
  const body = bodyOf(words, fit.reason);

  const linked = (text: string, color: string): ReactNode =>
    item.people.length === 0 ? (
      text
    ) : (
      <LinkedNames people={item.people} color={color}>
        {text}
      </LinkedNames>
    );

  function tap(): void {
    const double = Date.now() - tappedAt.current < DOUBLE_TAP_MS;
    tappedAt.current = double ? 0 : Date.now();
    if (double) onLike();
  }

  return (
    <Pressable
      testID="reel-face"
      accessible={false}
      tabIndex={-1}
      onPress={tap}
      style={[styles.face, { paddingTop: frame.top + GAPS.top }]}>
      {fit.picture && (
        <ReelPicture
          item={item}
          picture={picture}
          fit={fit.picture}
          tracked={fit.track}
          words={picture.words && linked(picture.words, `${paintOfPicture(picture).ink}80`)}
          photo={
            fit.photo && (
              <Image
                testID="photo"
                source={photo.address}
                recyclingKey={item.id}
                accessible
                accessibilityLabel={DETAIL.image(item.sourceName)}
                onError={photo.onError}
                style={{ height: fit.photoHeight }}
              />
            )
          }
        />
      )}
      <View onLayout={measureKicker} style={styles.kicker}>
        <ReelKicker
          item={item}
          change={change}
          drawn={fit.picture !== null && picture.banner !== null}
          narrow={isNarrow(frame)}
          sample={sample}
          steps={before && !fit.stepRow ? { count: earlier.length + 1, onSteps } : undefined}
          onMore={onMore}
        />
      </View>
      {!fit.picture && (
        <AppText role="heading" aria-level={2} variant="heading" numberOfLines={fit.limits?.title}>
          {linked(words.title, palette.action)}
        </AppText>
      )}
      {body !== '' && fit.limits?.summary !== 0 && (
        <AppText variant={fit.summary} numberOfLines={fit.limits?.summary} style={styles.summary}>
          {linked(body, palette.action)}
        </AppText>
      )}
      {before && fit.stepRow && (
        <StepBefore step={before} count={earlier.length + 1} onPress={onSteps} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    userSelect: 'none',
    cursor: 'auto',
    outlineWidth: 0,
  },
  kicker: { marginTop: GAPS.kicker, zIndex: 1 },
  summary: { marginTop: GAPS.summary },
});
