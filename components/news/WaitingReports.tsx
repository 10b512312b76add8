import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui/Header';
import { SPACE } from '@/constants/metrics';
import { WAITING } from '@/constants/strings/news';
import type { WaitingReport } from '@/contract/schemas/news';
import { WaitingCard } from './WaitingCard';

interface Props {
  reports: WaitingReport[];
  /** Lists only the newest so many. The heading counts them all. */
  most?: number;
  /** They are newer than all of the story's Korean. */
  newer?: boolean;
}

/** The waiting reports of one story, as a section of its page. */
export function WaitingReports({ reports, most, newer }: Props): ReactElement | null {
  if (reports.length === 0) return null;
  const title = (newer ? WAITING.newer : WAITING.counted)(reports.length);
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionHeading title={title} />
      {reports.slice(0, most).map((report) => (
        <WaitingCard key={report.id} report={report} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
