import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReactionButtons } from '@/components/reactions/ReactionBar';
import { SPACE } from '@/constants/metrics';
import { paintOfPicture } from '@/contract/picture';
import type { DevelopmentSummary, NewsItem } from '@/contract/schemas/news';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import type { Seen } from '@/lib/reels/catchUp';
import { wordsOf } from '@/lib/reels/words';
import { isNarrow, type Frame } from './frame';
import { ReelCredit } from './ReelCredit';
import { ReelFace } from './ReelFace';
import { ReelGround } from './ReelGround';
import { Sideways, type SidewaysHandle } from './steps/Sideways';
import { StepsPage } from './steps/StepsPage';

/** The height that nearly every card's foot has. One that differs is fitted again. */
const USUAL_FOOT = 126;

export type ReelAction = 'like' | 'comments' | 'share' | 'sources' | 'detail';

interface Props {
  item: NewsItem;
  earlier: DevelopmentSummary[];
  seenBefore: Seen;
  change: string | null;
  frame: Frame;
  /** The server's news is a sample, and the card must say so. */
  sample: boolean;
  onAction: (action: ReelAction, item: NewsItem) => void;
}

/** One development on one screen. Poster, time and link are in the same place on every card. */
export const ReelCard = memo(function ReelCard(props: Props): ReactElement {
  const { item, earlier, seenBefore, change, frame, sample, onAction } = props;
  const [footHeight, measureFoot] = useMeasuredHeight(USUAL_FOOT);
  const sideways = useRef<SidewaysHandle>(null);
  const words = wordsOf(item);
  const { picture } = words;
  const story = { item, earlier, frame: { ...frame, height: frame.height - footHeight } };

  const face = (
    <ReelFace
      {...story}
      words={words}
      change={change}
      sample={sample}
      onLike={() => onAction('like', item)}
      onMore={() => onAction(item.development.sourceCount > 1 ? 'sources' : 'detail', item)}
      onSteps={() => sideways.current?.show('aside')}
    />
  );
  return (
    <View role="article" aria-label={item.titleKo} testID="reel" style={styles.card}>
      <ReelGround color={paintOfPicture(picture).fill} />
      {earlier.length === 0 ? (
        face
      ) : (
        <Sideways
          key={item.id}
          ref={sideways}
          width={frame.width}
          aside={
            <StepsPage
              {...story}
              picture={picture}
              seenBefore={seenBefore}
              onBack={() => sideways.current?.show('main')}
            />
          }>
          {face}
        </Sideways>
      )}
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
  foot: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
