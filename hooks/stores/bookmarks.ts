import { BOOKMARKS } from '@/constants/strings/lookup';
import type { NewsItem } from '@/contract/schemas/news';
import { isNewsItem } from '@/lib/savedShapes';
import { arrayOf, isText, objectWith, orNull } from '@/lib/shape';
import { createSavedStore } from './savedStore';
import { showToast } from './toast';

const MOST_BOOKMARKS = 300;

export interface Bookmark {
  id: string;
  /** Null while the item is down. The mark stays, since a rewritten or restored item returns. */
  item: NewsItem | null;
}

/** The items that the reader has saved, the latest first. They belong to the device. */
export const useBookmarks = createSavedStore<{ bookmarks: Bookmark[] }>(
  {
    name: 'bookmarks',
    version: 1,
    fields: { bookmarks: arrayOf(objectWith({ id: isText, item: orNull(isNewsItem) })) },
  },
  () => ({ bookmarks: [] }),
);

export function bookmarkOf(id: string): Bookmark | undefined {
  return useBookmarks.getState().bookmarks.find((bookmark) => bookmark.id === id);
}

export function addBookmark(item: NewsItem): void {
  const { bookmarks } = useBookmarks.getState();
  if (bookmarks.length >= MOST_BOOKMARKS) return showToast(BOOKMARKS.full(MOST_BOOKMARKS));
  // A page's story so far is other items' words, which nothing here would keep true.
  const alone = { ...item, developments: undefined, waiting: undefined };
  useBookmarks.setState({ bookmarks: [{ id: item.id, item: alone }, ...bookmarks] });
  showToast(BOOKMARKS.saved);
}

export function removeBookmark(id: string): void {
  useBookmarks.setState(({ bookmarks }) => ({
    bookmarks: bookmarks.filter((each) => each.id !== id),
  }));
}

/** Takes the server's answer for items that were read again. Null is one that is down. */
export function correctBookmarks(answer: ReadonlyMap<string, NewsItem | null>): void {
  if (![...answer.keys()].some(bookmarkOf)) return;
  useBookmarks.setState(({ bookmarks }) => ({
    bookmarks: bookmarks.map((each) =>
      answer.has(each.id) ? { id: each.id, item: answer.get(each.id) ?? null } : each,
    ),
  }));
}
