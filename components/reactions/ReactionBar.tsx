import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { REACTION_NAMES, REACTIONS, SHARE } from '@/constants/strings/reactions';
import { REACTION_KINDS } from '@/contract/kinds';
import { isChosen, shownCount, useTally, type Counted } from '@/hooks/stores/counts';
import { useOnline } from '@/hooks/useOnline';
import { useFollowedCounts, useReact } from '@/hooks/useReactions';
import { shortCount } from '@/lib/shortCount';
import { PillButton } from './PillButton';

const LOOKS = {
  like: { icon: 'thumbs-o-up', chosenIcon: 'thumbs-up', lit: 'action' },
  fire: { icon: 'fire', chosenIcon: 'fire', lit: 'hot' },
  doubt: { icon: 'question-circle-o', chosenIcon: 'question-circle', lit: 'secondary' },
} as const;

/** A toggle button's state: phones have no `aria-pressed`. */
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface BarProps {
  item: Counted;
  onComments: () => void;
  /** A screen with a share button of its own gives none, and the room goes to the buttons' names. */
  onShare?: () => void;
}

/** The bar alone, for a screen that follows the counts of whichever item is in view. */
export function ReactionButtons({ item, onComments, onShare }: BarProps): ReactElement {
  const tally = useTally(item);
  const online = useOnline();
  const react = useReact();
  return (
    <View role="group" aria-label={REACTIONS.bar} style={styles.bar}>
      {REACTION_KINDS.map((kind) => {
        const [chosen, count] = [isChosen(tally, kind), shownCount(tally, kind)];
        const look = LOOKS[kind];
        return (
          <PillButton
            key={kind}
            aria-label={REACTIONS.counted(REACTION_NAMES[kind], shortCount(count))}
            {...{ [CHOSEN]: chosen }}
            icon={chosen ? look.chosenIcon : look.icon}
            lit={chosen ? look.lit : undefined}
            name={onShare ? undefined : REACTION_NAMES[kind]}
            count={count}
            disabled={!online}
            onPress={() => react(item, kind, !chosen)}
          />
        );
      })}
      <PillButton
        aria-label={REACTIONS.counted(REACTIONS.comments, shortCount(tally.commentCount))}
        icon="comment-o"
        name={onShare ? undefined : REACTIONS.comments}
        count={tally.commentCount}
        disabled={!online}
        onPress={onComments}
      />
      {onShare && <PillButton aria-label={SHARE.share} icon="share-alt" onPress={onShare} />}
    </View>
  );
}

/** Like, fire, doubt and comments, with counts that follow other readers'. */
export function ReactionBar(props: BarProps): ReactElement {
  useFollowedCounts(props.item);
  return <ReactionButtons {...props} />;
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: SPACE.xs + 2 } });
