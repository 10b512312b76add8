import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewsCard } from '@/components/news/NewsCard';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { BOOKMARKS } from '@/constants/strings/lookup';
import { doubtItems } from '@/hooks/rereadItems';
import { type Bookmark, removeBookmark, useBookmarks } from '@/hooks/stores/bookmarks';
import { useRestored } from '@/hooks/stores/savedStore';

function Row({ id, item }: Bookmark): ReactElement {
  if (item) return <NewsCard item={item} />;
  const remove = (
    <IconButton icon="times" label={BOOKMARKS.remove} onPress={() => removeBookmark(id)} />
  );
  return (
    <Card flush>
      <ListRow label={BOOKMARKS.down} tone="secondary" trailing={remove} />
    </Card>
  );
}

export function BookmarkList(): ReactElement {
  const { bookmarks } = useBookmarks();
  const restored = useRestored(useBookmarks);
  // They may have changed while the app was closed.
  useEffect(() => {
    if (restored) doubtItems(useBookmarks.getState().bookmarks.map(({ id }) => id));
  }, [restored]);
  return (
    <FlashList
      data={bookmarks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <Row {...item} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState icon="bookmark-o" title={BOOKMARKS.empty} hint={BOOKMARKS.emptyHint} />
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
