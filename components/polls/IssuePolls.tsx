import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui/Header';
import { POLLS } from '@/constants/strings/polls';
import { useIssuePolls } from '@/hooks/usePolls';
import { DiscussedPoll } from './DiscussedPoll';

/** The polls that moderators started from an issue, if there are any. */
export function IssuePolls({ clusterId }: { clusterId: string }): ReactElement {
  const polls = useIssuePolls(clusterId);
  return (
    <>
      {polls.length > 0 && <SectionHeading title={POLLS.ofIssue} />}
      {polls.map((poll) => (
        <DiscussedPoll key={poll.id} poll={poll} />
      ))}
    </>
  );
}
