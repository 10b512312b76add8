import type { Story } from './reel';
import { reasonOf } from './words';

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

function withSharedParts<Whole extends object>(whole: Whole): Whole {
  const copy = { ...whole };
  for (const field in copy) if (typeof copy[field] === 'object') copy[field] = share(copy[field]);
  return copy;
}

/** A story as a long run of older reels keeps it: its one card, with clubs and posters held once. */
export function lighten({ movedAt, reels }: Story): Story {
  const lightened = reels.slice(0, 1).map(({ item, earlier, ...reel }) => ({
    ...reel,
    earlier: earlier.length > 0 ? earlier : share(earlier),
    item: {
      ...item,
      detailKo: reasonOf(item) ? item.detailKo : item.summaryKo,
      clubs: share(item.clubs.map(share)),
      clubIds: share(item.clubIds),
      teamIds: share(item.teamIds),
      people: share(item.people),
      byline: share(item.byline),
      highlight: item.highlight && withSharedParts(item.highlight),
    },
  }));
  return { movedAt, reels: lightened };
}
