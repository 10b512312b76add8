import type { ReactElement, ReactNode } from 'react';
import { CardSkeletons } from '@/components/news/CardSkeletons';
import { SampleNote } from '@/components/shell/SampleNote';
import { SavedBanner } from '@/components/shell/SavedBanner';
import { Card } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenBody } from '@/components/ui/Screen';
import { EmptyState, ErrorState } from '@/components/ui/States';
import { ISSUES } from '@/constants/strings/news';
import type { IssueCluster } from '@/contract/schemas/news';
import type { Loaded } from '@/hooks/useLoaded';
import { IssueRow } from './IssueRow';
import { LeadIssue } from './LeadIssue';

interface Props {
  issues: Loaded<IssueCluster[]>;
  limit: number;
  filtered: boolean;
  /** Follows the ranking, when there is one. */
  children?: ReactNode;
}

function Ranks({ issues, limit, filtered, children }: Props): ReactElement {
  const { value, error, refresh } = issues;
  if (!value) return error ? <ErrorState error={error} onRetry={refresh} /> : <CardSkeletons />;
  const [lead, ...rest] = value.slice(0, limit);
  if (!lead) {
    const title = filtered ? ISSUES.emptyForTeam : ISSUES.empty;
    return <EmptyState icon="fire" title={title} hint={ISSUES.emptyHint} />;
  }
  return (
    <>
      <LeadIssue issue={lead} />
      {rest.length > 0 && (
        <Card flush>
          {rest.map((issue, index) => (
            <IssueRow key={issue.id} issue={issue} rank={index + 2} divided={index > 0} />
          ))}
        </Card>
      )}
      {children}
    </>
  );
}

/** The scrolling part of Home and of "All issues". */
export function IssueRanking(props: Props): ReactElement {
  const { value, error, refreshing, refresh } = props.issues;
  return (
    <>
      {value && <SavedBanner failed={error !== null} />}
      <ScreenBody refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}>
        <SampleNote />
        <Ranks {...props} />
      </ScreenBody>
    </>
  );
}
