import type { NewsItem } from '@/contract/schemas/news';
import type { ReelIssue } from '@/contract/schemas/stories';

type Earlier = ReelIssue['developments'][number]['earlier'];

/** An item's development, as the server sums it up. */
export function aStep(item: NewsItem): Earlier[number] {
  const { matter, step, label, sourceCount } = item.development;
  const told = { matter, step, label, sourceCount, threadId: null, suitor: null, fact: null };
  const at = item.postedAt ?? item.publishedAt;
  return { ...told, id: item.developmentId, at, lead: { ...item, first: false } };
}

/** A row of `GET /reels`. `items` lead its developments, heaviest first. */
export function aReelIssue(items: [NewsItem, ...NewsItem[]], earlier: NewsItem[] = []): ReelIssue {
  const [deciding] = items;
  const developments = items.map((item, at) => ({
    ...aStep(item),
    item: at === 0 ? null : item,
    earlier: at === 0 ? earlier.map(aStep) : [],
  }));
  return {
    ...deciding,
    issueId: deciding.clusterId ?? deciding.developmentId,
    issueTeamIds: deciding.teamIds,
    movedAt: developments
      .map(({ at }) => at)
      .sort()
      .at(-1)!,
    developments,
  };
}
