import type { NewsItem } from '@/contract/schemas/news';

const MOST_SHARED = 1000;
const shared = new Map<string, unknown>();

/** One copy of a value that many items repeat. */
function share<Value>(value: Value): Value {
  const key = JSON.stringify(value);
  if (!shared.has(key)) {
    if (shared.size >= MOST_SHARED) shared.clear();
    shared.set(key, value);
  }
  return shared.get(key) as Value;
}

function withSharedClubs<Fact extends object>(fact: Fact): Fact {
  const copy = { ...fact };
  for (const field in copy) if (typeof copy[field] === 'object') copy[field] = share(copy[field]);
  return copy;
}

/** An item as a long run of reels keeps it: clubs and posters once, and no text that a reel omits. */
export function lighten(item: NewsItem): NewsItem {
  return {
    ...item,
    detailKo: item.summaryKo,
    clubs: item.clubs.map(share),
    byline: share(item.byline),
    highlight: item.highlight && withSharedClubs(item.highlight),
  };
}
