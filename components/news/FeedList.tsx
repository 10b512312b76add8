import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { PagedList } from '@/components/shell/PagedList';
import type { Feed } from '@/hooks/useFeed';
import { foldRepeats, type FeedRow } from '@/lib/feed';
import { FoldedCard } from './FoldedCard';

interface Props {
  feed: Feed;
  /** Shown when the server has nothing under this filter. */
  empty: ReactElement;
  /** Scrolls with the list, above its first card. */
  header?: ReactElement;
}

/** This many rows are in view at the top of the smallest phone. */
const ROWS_AT_TOP = 2;

export function FeedList({ feed, empty, header }: Props): ReactElement {
  const { items, round, arrivals } = feed;
  const rows = useMemo(() => foldRepeats(items), [items]);
  const list = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(list);

  const showNewest = useEffectEvent(() => {
    const index = rows.findIndex(({ item, repeats }) =>
      [item, ...repeats].some(({ id }) => arrivals.has(id)),
    );
    if (index < ROWS_AT_TOP) list.current?.scrollToTop({ animated: false });
    else void list.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => {
    if (round > 0) showNewest();
  }, [round]);

  return (
    <PagedList
      ref={list}
      testID="feed"
      rows={rows}
      // After a refresh no row is the one that was in view, so the list does not hold on to it.
      keyOf={({ key }) => `${round}/${key}`}
      renderRow={(row) => <FoldedCard row={row} arrivals={arrivals} />}
      paging={feed}
      empty={empty}
      onScroll={({ nativeEvent }) => feed.noteScroll(nativeEvent.contentOffset.y)}
      {...(header && { ListHeaderComponent: header })}
    />
  );
}
