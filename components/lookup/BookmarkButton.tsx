import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { BOOKMARKS } from '@/constants/strings/lookup';
import type { NewsItem } from '@/contract/schemas/news';
import { addBookmark, removeBookmark, useBookmarks } from '@/hooks/stores/bookmarks';

export function BookmarkButton({ item }: { item: NewsItem }): ReactElement {
  const isSaved = useBookmarks(({ bookmarks }) => bookmarks.some(({ id }) => id === item.id));
  return isSaved ? (
    <IconButton
      icon="bookmark"
      tone="action"
      label={BOOKMARKS.remove}
      onPress={() => removeBookmark(item.id)}
    />
  ) : (
    <IconButton icon="bookmark-o" label={BOOKMARKS.save} onPress={() => addBookmark(item)} />
  );
}
