import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchButton } from '@/components/lookup/SearchButton';
import { CategoryChips } from '@/components/news/CategoryChips';
import { EmptyFeed } from '@/components/news/EmptyFeed';
import { FeedList } from '@/components/news/FeedList';
import { NewItemsPill } from '@/components/news/NewItemsPill';
import { TeamChips } from '@/components/news/TeamChips';
import { WaitingLink } from '@/components/news/WaitingLink';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { EdgeFade } from '@/components/ui/EdgeFade';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TABS } from '@/constants/strings/common';
import type { Category } from '@/contract/kinds';
import { useTeamChip } from '@/hooks/stores/teamChip';
import { useArrivals } from '@/hooks/useArrivals';
import { useFeed } from '@/hooks/useFeed';
import { useNow } from '@/hooks/useNow';
import { koreanDay } from '@/lib/time';

export default function FeedTab(): ReactElement {
  const [team, setTeam] = useTeamChip();
  const [category, setCategory] = useState<Category>();
  const filter = { team, category };
  const feed = useFeed(filter);
  const arrivals = useArrivals(filter, feed);

  function clearFilter(): void {
    setTeam(undefined);
    setCategory(undefined);
  }

  return (
    <Screen inTabs>
      <TabHeader
        accent={koreanDay(useNow())}
        title={TABS.feed}
        trailing={
          <>
            <SearchButton />
            {arrivals.length > 0 ? (
              <NewItemsPill
                count={arrivals.length}
                busy={feed.refreshing}
                onPress={() => feed.showArrivals(arrivals)}
              />
            ) : (
              <RefreshButton refreshing={feed.refreshing} onRefresh={feed.refresh} />
            )}
          </>
        }
      />
      <TeamChips value={team} onChange={setTeam} />
      <View style={styles.row}>
        <View style={styles.fill}>
          <CategoryChips value={category} onChange={setCategory} />
          <EdgeFade />
        </View>
        <WaitingLink team={team} />
      </View>
      <FeedList
        key={`${team}/${category}`}
        feed={feed}
        empty={<EmptyFeed filter={filter} onClear={clearFilter} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, fill: { flex: 1 } });
