import type { List, ServerInfo, Team } from '@/contract/schemas/common';
import type { IssueCluster, NewsItem } from '@/contract/schemas/news';
import type { Poll } from '@/contract/schemas/polls';
import { renewSavedFeed } from '@/lib/feed';
import { isClub, isIssue, isNewsItem, isPoll } from '@/lib/savedShapes';
import { arrayOf, isText, orNull } from '@/lib/shape';
import { createSavedStore } from './savedStore';

interface SavedContent {
  /** The newest items of the feed, newest first. */
  items: NewsItem[];
  teams: Team[];
  issues: IssueCluster[];
  poll: Poll | null;
  mode: ServerInfo['mode'] | null;
}

/** What the app shows before the server answers, and when it does not. */
export const useSavedContent = createSavedStore<SavedContent>(
  {
    name: 'content',
    version: 1,
    fields: {
      items: arrayOf(isNewsItem),
      teams: arrayOf(isClub),
      issues: arrayOf(isIssue),
      poll: orNull(isPoll),
      mode: orNull(isText),
    },
  },
  () => ({ items: [], teams: [], issues: [], poll: null, mode: null }),
);

/** Saves one field and passes its value on, to end a query's fetch with. */
export function saving<Field extends keyof SavedContent>(
  field: Field,
): <Value extends SavedContent[Field]>(value: Value) => Value {
  return (value) => {
    useSavedContent.setState({ [field]: value });
    return value;
  };
}

/** `pages` are consecutive pages of the unfiltered feed, from its top. */
export function saveFeedTop(pages: List<NewsItem>[]): void {
  useSavedContent.setState((saved) => ({ items: renewSavedFeed(saved.items, pages) }));
}

export function isSaved(id: string): boolean {
  const { items, issues } = useSavedContent.getState();
  return items.some((item) => item.id === id) || issues.some(({ latest }) => latest.id === id);
}

/** Null is an item that is gone. An issue goes with the item that it shows. */
export function correctSavedItems(answer: ReadonlyMap<string, NewsItem | null>): void {
  if (![...answer.keys()].some(isSaved)) return;
  const now = (item: NewsItem): NewsItem | null =>
    answer.has(item.id) ? (answer.get(item.id) ?? null) : item;
  useSavedContent.setState(({ items, issues }) => ({
    items: items.flatMap((item) => now(item) ?? []),
    issues: issues.flatMap((issue) => {
      const latest = now(issue.latest);
      return latest ? { ...issue, latest } : [];
    }),
  }));
}
