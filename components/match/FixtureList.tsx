import { Fragment, type ReactElement } from 'react';
import { SampleNote } from '@/components/shell/SampleNote';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/Header';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenBody } from '@/components/ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { MATCHES } from '@/constants/strings/matches';
import type { Match } from '@/contract/schemas/matches';
import type { Loaded } from '@/hooks/useLoaded';
import { useNow } from '@/hooks/useNow';
import { groupMatches, type FixtureView } from '@/lib/matches';
import { LastKnown } from './LastKnown';
import { MatchRow } from './MatchRow';

interface Props {
  matches: Loaded<Match[]>;
  view: FixtureView;
}

export function FixtureList({ matches, view }: Props): ReactElement {
  const now = useNow();
  const { value, error, refreshing, refresh } = matches;
  if (!value) return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;

  const groups = groupMatches(value, view, now);
  return (
    <ScreenBody refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}>
      <SampleNote />
      <LastKnown matches={value} fetchFailed={error !== null} />
      {groups.length === 0 && (
        <EmptyState icon="futbol-o" title={MATCHES.empty} hint={MATCHES.emptyHint} />
      )}
      {groups.map((group) => (
        <Fragment key={group.title}>
          <SectionHeading title={group.title} />
          <Card flush>
            {group.matches.map((match, index) => (
              <MatchRow key={match.id} match={match} divided={index > 0} />
            ))}
          </Card>
        </Fragment>
      ))}
    </ScreenBody>
  );
}
