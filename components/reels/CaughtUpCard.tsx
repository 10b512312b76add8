import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { CAUGHT_UP } from '@/constants/strings/reels';
import type { TeamId } from '@/contract/teams';
import { useSeenStories } from '@/hooks/stores/seenStories';
import type { CatchUp, Round } from '@/hooks/useCatchUp';
import { themedStyles } from '@/hooks/usePalette';
import { useTodaysPoll } from '@/hooks/usePolls';
import { useWaitingCount } from '@/hooks/useWaiting';
import { unseenIn } from '@/lib/reels/catchUp';
import { endingOf } from '@/lib/reels/ending';
import type { Reel } from '@/lib/reels/reel';
import { PollRow, WaitingRow } from './endRows';
import type { Frame } from './frame';
import { ReelGround } from './ReelGround';

const RING = 120;
/** Heights, in points of text, below which the card leaves a part out. */
const NEEDS = { ring: 560, notes: 400, poll: 300 };

interface Props {
  team: TeamId | undefined;
  round: Round;
  catchUp: CatchUp;
  read: Reel[];
  frame: Frame;
  /** Undefined when there is nothing older. */
  onContinue: (() => void) | undefined;
}

/** The end of a catch-up. Older news lies behind a button, so that the reader can stop here. */
export function CaughtUpCard(props: Props): ReactElement {
  const { team, round, catchUp, read, frame, onContinue } = props;
  const styles = useStyles();
  const poll = useTodaysPoll();
  const waiting = useWaitingCount(team);
  const seen = useSeenStories(({ developments }) => developments);
  const stories = catchUp.fresh ?? round.source.items;
  const unseen = unseenIn(stories, new Set([...seen, ...round.seenBefore]), round.start).flat();
  const { title, note, complete } = endingOf({
    read,
    span: stories[0] ? stories[0].movedAt - round.start : 0,
    unseen: unseen.length,
    waiting,
    offline: !catchUp.fresh,
  });
  const room = (frame.height - frame.top) / frame.fontScale;
  const roomy = room >= NEEDS.notes;

  return (
    <View testID="caught-up" style={[styles.card, { paddingTop: frame.top }]}>
      <ReelGround />
      <View style={styles.message}>
        {room >= NEEDS.ring && (
          <View style={[styles.ring, complete && styles.filled]}>
            <Icon
              name={unseen.length > 0 ? 'inbox' : 'check'}
              size={RING * 0.44}
              tone={complete ? 'onFill' : 'action'}
            />
          </View>
        )}
        <AppText role="heading" aria-level={2} variant={roomy ? 'display' : 'heading'} centered>
          {title}
        </AppText>
        {room >= NEEDS.poll && (
          <AppText tone="secondary" centered>
            {note}
          </AppText>
        )}
      </View>
      {waiting ? <WaitingRow team={team} count={waiting} roomy={roomy} /> : null}
      {poll && room >= (waiting ? NEEDS.notes : NEEDS.poll) && <PollRow poll={poll} />}
      {unseen.length > 0 && (
        <Button
          label={CAUGHT_UP.showUnseen}
          compact={!roomy}
          onPress={() => catchUp.showFirst(unseen)}
        />
      )}
      {onContinue && (
        <Button
          label={CAUGHT_UP.continue}
          kind={unseen.length > 0 ? 'quiet' : 'primary'}
          compact={!roomy || unseen.length > 0}
          onPress={onContinue}
        />
      )}
      {roomy && (
        <AppText variant="small" tone="secondary" centered>
          {NEWS.disclaimer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: SPACE.sm,
    borderColor: palette.action,
  },
  filled: { backgroundColor: palette.action },
}));
