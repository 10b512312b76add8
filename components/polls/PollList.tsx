import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { POLLS } from '@/constants/strings/polls';
import { useOpen } from '@/hooks/useOpen';
import type { LoadedPolls } from '@/hooks/usePolls';
import { dotted } from '@/lib/byline';
import { totalVotes } from '@/lib/polls';
import { koreanDay } from '@/lib/time';
import { DiscussedPoll } from './DiscussedPoll';

/** The open polls to vote in, and the closed ones below them. */
export function PollList({ polls }: { polls: LoadedPolls }): ReactElement {
  const { value, current, error, refresh, loadMore } = polls;
  const open = useOpen('/poll/[id]');
  if (!value) return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
  const earlier = value.filter((poll) => !current.includes(poll));
  return (
    <>
      {current.map((poll) => (
        <DiscussedPoll key={poll.id} poll={poll} />
      ))}
      {current.length === 0 && (
        <Card>
          <EmptyState icon="bar-chart" title={POLLS.noneToday} hint={POLLS.noneTodayHint} />
        </Card>
      )}
      {earlier.length > 0 && (
        <>
          <SectionHeading title={POLLS.past} />
          <Card flush>
            {earlier.map((poll, index) => (
              <ListRow
                key={poll.id}
                label={poll.question}
                detail={dotted(koreanDay(poll.opensAt), POLLS.votes(totalVotes(poll)))}
                divided={index > 0}
                onPress={() => open(poll.id)}
              />
            ))}
          </Card>
        </>
      )}
      {loadMore && <Button label={POLLS.more} kind="secondary" compact onPress={loadMore} />}
    </>
  );
}
