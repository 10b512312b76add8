import type { IssueCluster, NewsItem } from '@/contract/schemas/news';

/** Until the server sends it again, an item saved before developments is one of its own. */
function withDevelopment(item: NewsItem | null): NewsItem | null {
  if (!item) return null;
  const noEvent = { matter: null, step: null, label: null, track: null, firstItemId: null };
  return {
    ...item,
    ...{ gossip: false, people: [], via: null, correctedAt: null, rewriting: false },
    developmentId: item.id,
    development: { ...noEvent, sourceCount: 1, leadItemId: item.id },
  };
}

function withDeciding(issue: IssueCluster | null): unknown {
  const latest = issue && withDevelopment(issue.latest);
  const deciding = { item: latest, sourceCount: issue?.sourceCount };
  return { ...issue, latest, deciding, waitingCount: 0, newerWaiting: false };
}

/** The saved content of version 1. It is checked afterwards, so it may hold anything. */
export function upgradeContent(saved: Record<string, unknown>): Record<string, unknown> {
  const { items, issues } = saved;
  return {
    ...saved,
    items: Array.isArray(items) && items.map(withDevelopment),
    issues: Array.isArray(issues) && issues.map(withDeciding),
  };
}
