import type { ReactElement } from 'react';
import { PollList } from '@/components/polls/PollList';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { SampleNote } from '@/components/shell/SampleNote';
import { SavedBanner } from '@/components/shell/SavedBanner';
import { TabHeader } from '@/components/ui/Header';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { POLLS } from '@/constants/strings/polls';
import { useNow } from '@/hooks/useNow';
import { usePolls } from '@/hooks/usePolls';
import { koreanDay } from '@/lib/time';

export default function PollsTab(): ReactElement {
  const polls = usePolls();
  const refreshing = { refreshing: polls.refreshing, onRefresh: polls.refresh };
  return (
    <Screen inTabs>
      <TabHeader
        accent={koreanDay(useNow())}
        title={POLLS.today}
        trailing={<RefreshButton {...refreshing} />}
      />
      {polls.value && <SavedBanner failed={polls.error !== null} />}
      <ScreenBody refreshControl={<PullToRefresh {...refreshing} />}>
        <SampleNote />
        <PollList polls={polls} />
      </ScreenBody>
    </Screen>
  );
}
