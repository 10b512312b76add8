import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import type { ReadableItem } from '@/hooks/useNewsDetail';
import { useOpen } from '@/hooks/useOpen';
import { ReportLine } from './ReportLine';
import { StorySoFar } from './StorySoFar';
import { WaitingReports } from './WaitingReports';

/** The comments come next, so the issue's page takes the rest. */
const MOST_LISTED = 2;

/** The story around an item: its developments, who else reported this one, and what waits. */
export function ItemStory({ item }: { item: ReadableItem }): ReactElement {
  const openIssue = useOpen('/clusters/[id]');
  const { developments = [], waiting = [], developmentId, clusterId, itemCount } = item;
  const reports = developments.find(({ id }) => id === developmentId)?.reports ?? [];
  const repeats = reports.filter(({ id }) => id !== item.id);
  const total = itemCount + waiting.length;
  return (
    <>
      <StorySoFar developments={developments} currentId={developmentId} />
      {repeats.length > 0 && (
        <Card role="region" aria-label={DETAIL.repeats} style={styles.repeats}>
          <AppText role="heading" aria-level={2} variant="accent" tone="action">
            {DETAIL.repeats}
          </AppText>
          <View role="list">
            {repeats.slice(0, MOST_LISTED).map((report) => (
              <ReportLine key={report.id} report={report} />
            ))}
          </View>
        </Card>
      )}
      <WaitingReports reports={waiting} most={MOST_LISTED} />
      {clusterId && total > 1 && (
        <Button
          label={DETAIL.wholeStory(total)}
          kind="secondary"
          compact
          onPress={() => openIssue(clusterId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ repeats: { gap: SPACE.md, paddingBottom: 0 } });
