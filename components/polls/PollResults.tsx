import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MotionView } from '@/components/ui/Motion';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { POLLS } from '@/constants/strings/polls';
import type { Poll } from '@/contract/schemas/polls';
import { themedStyles } from '@/hooks/usePalette';
import { useStyleTransition } from '@/hooks/useStyleTransition';
import { dotted } from '@/lib/byline';
import { percentages } from '@/lib/polls';

/** The ballot's rows are the same, so that nothing jumps when they turn into results. */
export const OPTION_ROW = {
  minHeight: SIZE.touch + SPACE.xs,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.sm,
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.sm,
} as const;

/** A bar for each option. Nothing here can be tapped. */
export function PollResults({
  poll,
  chosenId,
}: {
  poll: Poll;
  chosenId: string | null;
}): ReactElement {
  const styles = useStyles();
  const growing = useStyleTransition(['width'], 'slow');
  const shares = percentages(poll);
  const most = Math.max(1, ...poll.options.map((option) => option.votes));
  return (
    <View style={styles.results}>
      {poll.options.map(({ id, label, votes }, index) => {
        const share = shares[index] ?? 0;
        const [mine, leads] = [id === chosenId, votes === most];
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={dotted(POLLS.share(label, share), mine && POLLS.myChoice)}
            style={[styles.result, mine && styles.mine]}>
            <MotionView
              style={[styles.bar, leads && styles.leading, growing, { width: `${share}%` }]}
            />
            <View style={styles.words}>
              {mine && <Icon name="check-circle" tone="action" />}
              <AppText variant={leads ? 'strong' : 'body'} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="figure" tone={leads ? 'action' : 'secondary'}>
                {share}%
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  results: { gap: SPACE.sm },
  result: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  mine: { borderColor: palette.action },
  bar: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.sunken },
  leading: { backgroundColor: palette.actionTint },
  words: OPTION_ROW,
  label: { flex: 1 },
}));
