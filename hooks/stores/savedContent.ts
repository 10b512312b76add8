import type { ServerInfo, Team } from '@/contract/schemas/common';
import type { IssueCluster, NewsItem, NewsPage } from '@/contract/schemas/news';
import type { Poll } from '@/contract/schemas/polls';
import { renewSavedFeed } from '@/lib/feed';
import { isClub, isIssue, isNewsItem, isPoll } from '@/lib/savedShapes';
import { upgradeContent } from '@/lib/savedUpgrades';
import { arrayOf, isText, orNull } from '@/lib/shape';
import { createSavedStore } from './savedStore';

interface SavedContent {
  /** The newest items of the feed, newest first. */
  items: NewsItem[];
  /** What had been announced when the top of `items` was read. */
  mark: string | null;
  teams: Team[];
  issues: IssueCluster[];
  poll: Poll | null;
  mode: ServerInfo['mode'] | null;
}

/** What the app shows before the server answers, and when it does not. */
export const useSavedContent = createSavedStore<SavedContent>(
  {
    name: 'content',
    version: 2,
    upgrades: { 1: upgradeContent },
    fields: {
      items: arrayOf(isNewsItem),
      mark: orNull(isText),
      teams: arrayOf(isClub),
      issues: arrayOf(isIssue),
      poll: orNull(isPoll),
      mode: orNull(isText),
    },
  },
  () => ({ items: [], mark: null, teams: [], issues: [], poll: null, mode: null }),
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
export function saveFeedTop(pages: NewsPage[]): void {
  useSavedContent.setState((saved) => ({
    items: renewSavedFeed(saved.items, pages),
    mark: pages[0]?.mark ?? null,
  }));
}

export function isSaved(id: string): boolean {
  const { items, issues } = useSavedContent.getState();
  const ofIssues = issues.flatMap(({ deciding, latest }) => [deciding.item, latest]);
  return [...items, ...ofIssues].some((item) => item.id === id);
}

/** Null is an item that is gone. An issue goes with the item that it shows. */
export function correctSavedItems(answer: ReadonlyMap<string, NewsItem | null>): void {
  if (![...answer.keys()].some(isSaved)) return;
  const now = (item: NewsItem): NewsItem | null =>
    answer.has(item.id) ? (answer.get(item.id) ?? null) : item;
  useSavedContent.setState(({ items, issues }) => ({
    items: items.flatMap((item) => now(item) ?? []),
    issues: issues.flatMap((issue) => {
      const item = now(issue.deciding.item);
      if (!item) return [];
      const deciding = { ...issue.deciding, item };
      return { ...issue, titleKo: item.titleKo, deciding, latest: now(issue.latest) ?? item };
    }),
  }));
}
