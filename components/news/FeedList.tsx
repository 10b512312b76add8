import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SampleNote } from '@/components/shell/SampleNote';
import { SavedBanner } from '@/components/shell/SavedBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { FEED } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import type { Feed } from '@/hooks/useFeed';
import { CardSkeletons } from './CardSkeletons';
import { NewsCard } from './NewsCard';

export type FeedListHandle = FlashListRef<NewsItem>;

interface Props {
  feed: Feed;
  /** Shown when the server has nothing under this filter. */
  empty: ReactElement;
  ref?: Ref<FeedListHandle>;
}

// New items come only with a refresh, which should show them, not hold the old ones in place.
const FOLLOW_THE_TOP = { disabled: true };

const keyOf = (item: NewsItem): string => item.id;

const renderCard: ListRenderItem<NewsItem> = ({ item }) => (
  <View style={styles.cell}>
    <NewsCard item={item} />
  </View>
);

function ListEnd({ feed }: { feed: Feed }): ReactElement {
  const saved = feed.origin === 'saved';
  if (feed.more === 'available' || (saved && !feed.error)) return <LoadingState />;
  const failed = feed.more === 'failed';
  return (
    <View style={styles.end}>
      <AppText variant="caption" tone="secondary" centered>
        {failed ? FEED.moreFailed : saved ? FEED.savedEnd : FEED.end}
      </AppText>
      {failed && <Button label={COMMON.retry} kind="secondary" compact onPress={feed.loadMore} />}
    </View>
  );
}

export function FeedList({ feed, empty, ref }: Props): ReactElement {
  const { items, origin, error, refreshing, refresh } = feed;
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <CardSkeletons />;
  return (
    <>
      {items.length > 0 && <SavedBanner failed={error !== null} />}
      <FlashList
        ref={ref}
        testID="feed"
        data={items}
        keyExtractor={keyOf}
        renderItem={renderCard}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={1.5}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={() => refresh()} />}
        ListHeaderComponent={SampleNote}
        ListEmptyComponent={
          <View style={styles.cell}>{origin === 'server' ? empty : waiting}</View>
        }
        ListFooterComponent={items.length > 0 ? <ListEnd feed={feed} /> : null}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  cell: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  end: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
});
