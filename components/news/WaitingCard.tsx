import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Tag } from '@/components/ui/Tag';
import { WAITING } from '@/constants/strings/news';
import type { WaitingReport } from '@/contract/schemas/news';
import { Byline } from './Byline';
import { ClubBadges } from './ClubBadges';
import { REPORT_CARD } from './NewsCard';
import { NewsMarks } from './NewsMarks';

/** A report with no Korean yet. It has no page of ours, so its headline opens the original. */
export const WaitingCard = memo(function WaitingCard({
  report,
}: {
  report: WaitingReport;
}): ReactElement {
  return (
    <Card role="article" style={REPORT_CARD.card}>
      <Byline item={report} dense />
      <ExternalLink url={report.originalUrl} style={REPORT_CARD.story}>
        <AppText english>{report.originalTitle}</AppText>
        <View style={REPORT_CARD.tags}>
          <ClubBadges clubs={report.clubs} size={22} />
          <Tag label={WAITING.mark} icon="hourglass-half" />
          <NewsMarks item={report} />
        </View>
      </ExternalLink>
    </Card>
  );
});
