import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { CategoryChips } from '@/components/news/CategoryChips';
import { EmptyFeed } from '@/components/news/EmptyFeed';
import { FeedList, type FeedListHandle } from '@/components/news/FeedList';
import { NewItemsPill } from '@/components/news/NewItemsPill';
import { TeamChips } from '@/components/news/TeamChips';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TABS } from '@/constants/strings/common';
import type { NewsFilter } from '@/contract/schemas/news';
import { useFeed } from '@/hooks/useFeed';
import { useNewerCount } from '@/hooks/useNewerCount';
import { useNow } from '@/hooks/useNow';
import { koreanDay } from '@/lib/time';

export default function FeedTab(): ReactElement {
  const [filter, setFilter] = useState<NewsFilter>({});
  const feed = useFeed(filter);
  const newer = useNewerCount(filter, feed);
  const list = useRef<FeedListHandle>(null);
  useScrollToTop(list);

  function showNewest(): void {
    feed.refresh(() => list.current?.scrollToTop({ animated: false }));
  }

  return (
    <Screen inTabs>
      <TabHeader
        accent={koreanDay(useNow())}
        title={TABS.feed}
        trailing={
          newer > 0 ? (
            <NewItemsPill count={newer} busy={feed.refreshing} onPress={showNewest} />
          ) : (
            <RefreshButton refreshing={feed.refreshing} onRefresh={showNewest} />
          )
        }
      />
      <TeamChips value={filter.team} onChange={(team) => setFilter({ ...filter, team })} />
      <CategoryChips
        value={filter.category}
        onChange={(category) => setFilter({ ...filter, category })}
      />
      <FeedList
        key={`${filter.team}/${filter.category}`}
        ref={list}
        feed={feed}
        empty={<EmptyFeed filter={filter} onClear={() => setFilter({})} />}
      />
    </Screen>
  );
}
