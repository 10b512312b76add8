import type { DevelopmentSummary, NewsItem } from '@/contract/schemas/news';
import type { ReelIssue } from '@/contract/schemas/stories';

/** One development, as a card. */
export interface Reel {
  /** The development's id. */
  id: string;
  issueId: string;
  /** When it became news, in milliseconds. */
  at: number;
  /** Its lead item. */
  item: NewsItem;
  /** The club that he would join. */
  suitor: string | undefined;
  /** The steps before it in its thread, newest first. */
  earlier: DevelopmentSummary[];
}

/** An issue as the reels need it. */
export interface Story {
  movedAt: number;
  /** What is still news in it, heaviest first. The server decides both. */
  reels: Reel[];
}

export function storyOf(issue: ReelIssue): Story {
  const { issueId, issueTeamIds, movedAt, developments, ...deciding } = issue;
  const reels = developments.map(({ id, at, item, suitor, earlier }) => ({
    id,
    issueId,
    at: Date.parse(at),
    item: item ?? deciding,
    suitor: suitor?.name,
    earlier,
  }));
  return { movedAt: Date.parse(movedAt), reels };
}

/** The saved feed does not say where a story stands, so each issue is its newest development. */
export function savedStories(newestFirst: NewsItem[]): Story[] {
  const byIssue = new Map<string, Story>();
  const met = new Set<string>();
  for (const newest of newestFirst) {
    const { developmentId: id, development, clusterId } = newest;
    const issueId = clusterId ?? id;
    if (met.has(id) || byIssue.has(issueId)) continue;
    met.add(id);
    const item = newestFirst.find((saved) => saved.id === development.leadItemId) ?? newest;
    const at = Date.parse(newest.postedAt ?? newest.publishedAt);
    byIssue.set(issueId, {
      movedAt: at,
      reels: [{ id, issueId, at, item, suitor: undefined, earlier: [] }],
    });
  }
  return [...byIssue.values()];
}

export function uniqueBy<Value>(values: Value[], keyOf: (value: Value) => string): Value[] {
  const met = new Set<string>();
  return values.filter((value) => !met.has(keyOf(value)) && met.add(keyOf(value)));
}
