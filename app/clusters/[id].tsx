import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueFacts } from '@/components/issues/IssueFacts';
import { NewsCard } from '@/components/news/NewsCard';
import { NewsHeading } from '@/components/news/NewsHeading';
import { StageTrack } from '@/components/news/StageTrack';
import { DetailPage } from '@/components/shell/DetailPage';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/Header';
import { ISSUES, NEWS } from '@/constants/strings/news';
import { useIssue } from '@/hooks/useIssues';

export default function IssuePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailPage subject={useIssue(id)} gone={{ title: ISSUES.gone, hint: ISSUES.goneHint }}>
      {(issue) => (
        <>
          <NewsHeading title={issue.titleKo} item={issue.latest}>
            <IssueFacts issue={issue} />
          </NewsHeading>
          <StageTrack stage={issue.latest.transferStage} announced={issue.latest.announced} />
          {issue.summaryKo.split('\n').map((paragraph, index) => (
            <AppText key={index} variant={index === 0 ? 'lead' : 'body'} selectable>
              {paragraph}
            </AppText>
          ))}
          <AppText variant="small" tone="secondary">
            {NEWS.disclaimer}
          </AppText>
          <SectionHeading title={ISSUES.reports(issue.itemIds.length)} />
          {issue.items.map((item) => (
            <NewsCard key={item.id} item={item} brief />
          ))}
        </>
      )}
    </DetailPage>
  );
}
