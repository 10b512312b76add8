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
}

/** The waiting reports of one story, as a section of its page. */
export function WaitingReports({ reports, most }: Props): ReactElement | null {
  if (reports.length === 0) return null;
  return (
    <View role="region" aria-label={WAITING.mark} style={styles.section}>
      <SectionHeading title={WAITING.counted(reports.length)} />
      {reports.slice(0, most).map((report) => (
        <WaitingCard key={report.id} report={report} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
