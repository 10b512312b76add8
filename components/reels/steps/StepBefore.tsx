import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { STEPS } from '@/constants/strings/reels';
import type { DevelopmentSummary } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { dotted } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

interface Props {
  step: DevelopmentSummary;
  /** The steps of the story, this card's among them. */
  count: number;
  onPress: () => void;
}

/** The step before this card's, and the way to the others. */
export function StepBefore({ step: { lead }, count, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={STEPS.show} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <AppText variant="small" tone="secondary" numberOfLines={1}>
          {dotted(STEPS.before, postedAgo(lead, useNow()))}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {lead.titleKo}
        </AppText>
      </View>
      <AppText variant="tag" tone="action">
        {STEPS.count(count)}
      </AppText>
      <Icon name="angle-right" tone="action" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: SIZE.touch + SPACE.xs,
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    borderRadius: RADIUS.card,
    backgroundColor: palette.sunken,
  },
  words: { flex: 1 },
}));
