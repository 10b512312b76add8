import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSkeletons } from '@/components/news/CardSkeletons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { FEED } from '@/constants/strings/news';
import { useOnline } from '@/hooks/useOnline';
import type { Paging } from '@/lib/api/paging';
import { SampleNote } from './SampleNote';
import { SavedBanner } from './SavedBanner';

type ListProps<Row> = Pick<FlashListProps<Row>, 'testID' | 'onScroll' | 'ListHeaderComponent'>;

interface Props<Row> extends ListProps<Row> {
  rows: Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  paging: Paging;
  /** Shown when the server has nothing. */
  empty: ReactElement;
  ref?: Ref<FlashListRef<Row>>;
}

function ListEnd({ paging }: { paging: Paging }): ReactElement {
  const { answered, error, more, loadMore } = paging;
  if (more === 'available' || more === 'busy' || (!answered && !error)) return <LoadingState />;
  const failed = more === 'failed';
  return (
    <View style={styles.end}>
      <AppText variant="caption" tone="secondary" centered>
        {failed ? FEED.moreFailed : answered ? FEED.end : FEED.savedEnd}
      </AppText>
      {failed && <Button label={COMMON.retry} kind="secondary" compact onPress={loadMore} />}
    </View>
  );
}

/** Cards that load page by page. The card in view holds its place when those above it change. */
export function PagedList<Row>(props: Props<Row>): ReactElement {
  const { rows, keyOf, renderRow, paging, empty, ...list } = props;
  const { answered, error, refreshing, refresh } = paging;

  // The list tells of its end once for each set of rows, and the next page may not be known by then.
  const [rowsAtEnd, setRowsAtEnd] = useState<Row[]>();
  const wantsMore = rowsAtEnd === rows && paging.more === 'available';
  const loadMore = useEffectEvent(paging.loadMore);
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore]);
  const online = useOnline();
  const retry = useEffectEvent(() => paging.more === 'failed' && paging.loadMore());
  useEffect(() => {
    if (online) retry();
  }, [online]);

  const unanswered = error ? <ErrorState error={error} onRetry={refresh} /> : <CardSkeletons />;
  return (
    <>
      {rows.length > 0 && <SavedBanner failed={error !== null} />}
      <FlashList
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
        onEndReached={() => setRowsAtEnd(rows)}
        onEndReachedThreshold={1.5}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={() => refresh()} />}
        ListHeaderComponent={SampleNote}
        ListEmptyComponent={<View style={styles.cell}>{answered ? empty : unanswered}</View>}
        ListFooterComponent={rows.length > 0 ? <ListEnd paging={paging} /> : null}
        contentContainerStyle={styles.content}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  cell: { paddingVertical: SPACE.xs },
  end: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
});
