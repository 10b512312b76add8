import { memo, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { StageTrack } from '@/components/news/StageTrack';
import { ReactionButtons } from '@/components/reactions/ReactionBar';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
import { LEAST_PICTURE_HEIGHT } from '@/constants/reelPicture';
import type { NewsItem } from '@/contract/schemas/news';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useReelLook } from '@/hooks/useReelLook';
import type { Reel } from '@/lib/reels/catchUp';
import { fitWords } from '@/lib/reels/fit';
import { isHalted } from '@/lib/reels/highlight';
import { isNarrow, type Frame } from './frame';
import { ReelPicture } from './pictures/ReelPicture';
import { ReelCredit } from './ReelCredit';
import { ReelGround } from './ReelGround';
import { ReelKicker } from './ReelKicker';

const DOUBLE_TAP_MS = 320;
const TRACK_HEIGHT = 44;
/** The heights that nearly every card has. One that differs is fitted again once it is laid out. */
const USUAL = { kicker: 24, foot: 126 };

export type ReelAction = 'like' | 'comments' | 'share' | 'sources' | 'detail';

interface Props {
  item: NewsItem;
  moved: Reel['moved'];
  frame: Frame;
  /** The server's news is a sample, and the card must say so. */
  sample: boolean;
  onAction: (action: ReelAction, item: NewsItem) => void;
}

/** One story on one screen. Poster, time and link are in the same place on every card. */
export const ReelCard = memo(function ReelCard(props: Props): ReactElement {
  const { item, moved, frame, sample, onAction } = props;
  const look = useReelLook(item);
  const { fontScale } = frame;
  const [kickerHeight, measureKicker] = useMeasuredHeight(USUAL.kicker);
  const [footHeight, measureFoot] = useMeasuredHeight(USUAL.foot);
  const tappedAt = useRef(0);

  const width = frame.width - 2 * SPACE.lg;
  const height = frame.height - frame.top - kickerHeight - footHeight - 2 * SPACE.xs - SPACE.sm;
  const { title, summary, limits, spare } = fitWords(item, { width, height, fontScale });

  const trackHeight = TRACK_HEIGHT * fontScale;
  const besidePicture = spare >= LEAST_PICTURE_HEIGHT ? spare - LEAST_PICTURE_HEIGHT : spare;
  const roomForTrack = besidePicture >= trackHeight;
  // A filled track would say that a halted move is still under way.
  const tracked = item.transferStage !== 'none' && !isHalted(item) && roomForTrack;

  function tap(): void {
    const double = Date.now() - tappedAt.current < DOUBLE_TAP_MS;
    tappedAt.current = double ? 0 : Date.now();
    if (double) onAction('like', item);
  }

  return (
    <View role="article" aria-label={item.titleKo} testID="reel" style={styles.card}>
      <ReelGround look={look} />
      <Pressable
        testID="reel-face"
        accessible={false}
        tabIndex={-1}
        onPress={tap}
        style={[styles.face, { paddingTop: frame.top }]}>
        <View style={styles.picture}>
          <ReelPicture
            key={item.id}
            item={item}
            look={look}
            width={width}
            height={spare - (tracked ? trackHeight : 0)}
          />
        </View>
        {tracked && (
          <View style={styles.track}>
            <StageTrack stage={item.transferStage} announced={item.announced} />
          </View>
        )}
        <View onLayout={measureKicker} style={styles.kicker}>
          <ReelKicker
            reel={{ item, moved }}
            narrow={isNarrow(frame)}
            sample={sample}
            onMore={() => onAction(item.sourceCount > 1 ? 'sources' : 'detail', item)}
          />
        </View>
        <AppText role="heading" aria-level={2} variant={title} numberOfLines={limits?.title}>
          {item.titleKo}
        </AppText>
        {limits?.summary !== 0 && (
          <AppText
            variant={summary}
            tone="secondary"
            numberOfLines={limits?.summary}
            style={styles.summary}>
            {item.summaryKo}
          </AppText>
        )}
      </Pressable>
      <View onLayout={measureFoot} style={styles.foot}>
        <ReelCredit item={item} narrow={isNarrow(frame)} />
        <ReactionButtons
          item={item}
          onComments={() => onAction('comments', item)}
          onShare={() => onAction('share', item)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
  face: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    userSelect: 'none',
    cursor: 'auto',
    outlineWidth: 0,
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  track: { marginVertical: SPACE.sm },
  kicker: { marginBottom: SPACE.xs, zIndex: 1 },
  summary: { marginTop: SPACE.xs },
  foot: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
