import type { ReactElement } from 'react';
import { SubjectLinks } from '@/components/lookup/SubjectLinks';
import { NewsCard } from '@/components/news/NewsCard';
import { NewsHeading } from '@/components/news/NewsHeading';
import { StageTrack } from '@/components/news/StageTrack';
import { StorySoFar } from '@/components/news/StorySoFar';
import { WaitingReports } from '@/components/news/WaitingReports';
import { IssuePolls } from '@/components/polls/IssuePolls';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/Header';
import { ISSUES, NEWS } from '@/constants/strings/news';
import type { ClusterDetail } from '@/contract/schemas/news';
import { IssueFacts } from './IssueFacts';

interface Props {
  issue: ClusterDetail;
  /** The server cannot be reached, so `issue` is as much of it as the device has saved. */
  saved: boolean;
}

/** An issue to read: where it stands, how it came there, and every report of it. */
export function IssueStory({ issue, saved }: Props): ReactElement {
  const { item } = issue.deciding;
  const unsaved =
    issue.itemIds.length + issue.waitingCount - issue.items.length - issue.waiting.length;
  // One that is newer than the Korean may overturn it, so it comes before the story so far.
  const newer = issue.waiting.filter(({ position }) => position > issue.latest.position);
  return (
    <>
      <NewsHeading title={issue.titleKo} item={item}>
        <IssueFacts issue={issue} />
      </NewsHeading>
      {issue.summaryKo.split('\n').map((paragraph, index) => (
        <AppText key={index} variant={index === 0 ? 'lead' : 'body'} selectable>
          {paragraph}
        </AppText>
      ))}
      <StageTrack item={item} />
      <SubjectLinks {...item} />
      <AppText variant="small" tone="secondary">
        {NEWS.disclaimer}
      </AppText>
      <WaitingReports reports={newer} newer />
      <StorySoFar developments={issue.developments} />
      <IssuePolls clusterId={issue.id} />
      <SectionHeading title={ISSUES.reports(issue.itemIds.length)} />
      {issue.items.map((report) => (
        <NewsCard key={report.id} item={report} brief />
      ))}
      {saved && unsaved > 0 && (
        <AppText variant="caption" tone="secondary" centered>
          {ISSUES.unsaved(unsaved)}
        </AppText>
      )}
      <WaitingReports reports={issue.waiting.slice(newer.length)} />
    </>
  );
}
