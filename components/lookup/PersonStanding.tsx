import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/metrics';
import { PERSON } from '@/constants/strings/lookup';
import type { PersonPage } from '@/contract/schemas/lookup';
import { newerWaitingCount, standingsOf } from '@/lib/saga';
import { StepRow } from './StepRow';

/** Each suitor with its furthest step and fee, the injury and its length, and any other matter. */
export function PersonStanding(
  person: Pick<PersonPage, 'threads' | 'waiting'>,
): ReactElement | null {
  const standings = standingsOf(person.threads);
  const newer = newerWaitingCount(person);
  if (standings.length === 0) return null;
  return (
    <Card flush role="region" aria-label={PERSON.standing}>
      <View style={styles.title}>
        <AppText role="heading" aria-level={2} variant="accent" tone="action">
          {PERSON.standing}
        </AppText>
      </View>
      {standings.map(({ matter, development }, index) => (
        <StepRow
          key={development.id}
          name={development.suitor?.name ?? PERSON.matters[matter]}
          club={development.suitor?.club}
          note={development.suitor && PERSON.matters[matter]}
          development={development}
          divided={index > 0}
        />
      ))}
      {newer > 0 && (
        <Notice icon="hourglass-half" title={PERSON.newerWaiting(newer)} style={styles.notice} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
  title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
