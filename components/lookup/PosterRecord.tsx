import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { RECORD } from '@/constants/strings/lookup';
import type { PosterPage } from '@/contract/schemas/lookup';
import { RECORD_COUNTS, type RecordCount } from '@/contract/steps';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { postedDay } from '@/lib/time';

interface Props {
  record: PosterPage['record'];
  chosen: RecordCount;
  onChoose: (count: RecordCount) => void;
}

/** Counts from our own archive, and no grade. Choosing one lists the items behind it. */
export function PosterRecord({ record, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={RECORD.title} style={styles.counts}>
        {RECORD_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === chosen}
            aria-label={`${RECORD.counts[count]} ${record[count]}`}
            onPress={() => onChoose(count)}
            style={[styles.count, count === chosen && styles.chosen]}>
            <AppText variant="figure" tone={count === chosen ? 'action' : 'ink'}>
              {record[count]}
            </AppText>
            <AppText variant="tag" tone={count === chosen ? 'action' : 'secondary'} centered>
              {RECORD.counts[count]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.notes}>
        <AppText variant="caption">{RECORD.meanings[chosen]}</AppText>
        {record.since && (
          <AppText variant="small" tone="secondary">
            {RECORD.basis(postedDay({ postedAt: record.since, postedDateOnly: false }, now))}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.sm, padding: SPACE.sm },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center', paddingVertical: SPACE.sm, borderRadius: RADIUS.small },
  chosen: { backgroundColor: palette.actionTint },
  notes: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
}));
