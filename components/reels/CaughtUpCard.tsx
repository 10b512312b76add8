import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { CAUGHT_UP } from '@/constants/strings/reels';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { useTodaysPoll } from '@/hooks/usePolls';
import { useReelLook } from '@/hooks/useReelLook';
import type { Reel } from '@/lib/reels/catchUp';
import type { Frame } from './frame';
import { ReelGround } from './ReelGround';

const RING = 128;
/** Heights, in points of text, below which the card leaves a part out. */
const NEEDS = { ring: 440, notes: 320 };

interface Props {
  planned: Reel[];
  frame: Frame;
  /** Undefined when there is nothing older. */
  onContinue: (() => void) | undefined;
}

/** The end of a catch-up. Older news lies behind a button, so that the reader can stop here. */
export function CaughtUpCard({ planned, frame, onContinue }: Props): ReactElement {
  const styles = useStyles();
  const poll = useTodaysPoll();
  const openPoll = useOpen('/poll/[id]');
  const reports = planned.reduce((sum, { item }) => sum + item.itemCount, 0);
  const room = (frame.height - frame.top) / frame.fontScale;

  return (
    <View testID="caught-up" style={[styles.card, { paddingTop: frame.top }]}>
      <ReelGround look={useReelLook()} />
      <View style={styles.message}>
        {room >= NEEDS.ring && (
          <View style={styles.ring}>
            <Icon name="check" size={RING * 0.44} tone="action" />
          </View>
        )}
        <AppText
          role="heading"
          aria-level={2}
          variant={room >= NEEDS.notes ? 'display' : 'heading'}
          centered>
          {CAUGHT_UP.title}
        </AppText>
        <AppText tone="secondary" centered>
          {planned.length > 0 ? CAUGHT_UP.tally(reports, planned.length) : CAUGHT_UP.nothingNew}
        </AppText>
      </View>
      {poll && (
        <Card onPress={() => openPoll(poll.id)} style={styles.poll}>
          <View style={styles.question}>
            <AppText variant="accent" tone="action">
              {CAUGHT_UP.poll}
            </AppText>
            <AppText variant="heading" numberOfLines={room >= NEEDS.notes ? 3 : 2}>
              {poll.question}
            </AppText>
          </View>
          <Icon name="angle-right" size="large" tone="secondary" />
        </Card>
      )}
      {onContinue && <Button label={CAUGHT_UP.continue} onPress={onContinue} />}
      {room >= NEEDS.notes && (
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
  poll: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  question: { flex: 1, gap: SPACE.xs },
}));
