import type { RecordCount } from '@/contract/steps';
import type { Member } from '../stories/members';
import type { Outline } from '../stories/outline';
import { reachOf, UNNAMED_LANE } from '../stories/threads/course';
import { timeOf } from '../stories/threads/turn';

export interface Credit {
  item: Member;
  posterId: string;
  count: RecordCount;
}

/** A relayed report counts for the reporter whom it cites, and gossip for no one. */
function creditedFor({ gossip, byline, posterIds }: Member): string[] {
  if (gossip) return [];
  return byline.cited ? [byline.cited.id] : posterIds;
}

function outcomeOf(claim: Member, posterId: string, lane: string, thread: Outline[]): RecordCount {
  const followed = ({ items }: Outline): Member[] =>
    items.filter((item) => !item.gossip && timeOf(item) > timeOf(claim));
  const isIndependent = (item: Member): boolean =>
    item.sourceKey !== claim.sourceKey &&
    ![...item.posterIds, ...creditedFor(item)].includes(posterId);
  const news = thread.filter(({ computed }) => !computed.late);
  const own = news.filter((outline) => outline.lane === lane);
  const done = own.findLast(({ computed }) => computed.step === 'done');
  const off = own.findLast(({ computed }) => computed.step === 'off');
  if (done && done.computed.turn > (off?.computed.turn ?? -1)) {
    if (followed(done).some(isIndependent)) return 'confirmed';
    // A club may lend out the player whom it has just signed.
    const elsewhere = news.findLast(
      ({ computed }) => computed.step === 'done' && !computed.facts?.loan,
    );
    return elsewhere && elsewhere.computed.turn > done.computed.turn ? 'contradicted' : 'open';
  }
  const against = news.filter((outline) => outline.computed.step === 'done' || outline === off);
  return against.some((outline) => followed(outline).length > 0) ? 'contradicted' : 'open';
}

/** Each move that a poster reported as agreed or further, by their first report that said so. */
function movesIn(thread: Outline[]): Credit[] {
  const claims = thread
    .filter(({ computed: { facts, step }, lane }) => {
      return (
        facts?.matter === 'move' && lane !== UNNAMED_LANE && reachOf(step!) >= reachOf('agreed')
      );
    })
    .flatMap(({ items, lane }) => items.map((item) => ({ item, lane })))
    .sort((a, b) => timeOf(a.item) - timeOf(b.item));
  const credits = new Map<string, Credit>();
  for (const { item, lane } of claims) {
    for (const posterId of creditedFor(item)) {
      const key = `${posterId}\n${lane}`;
      if (credits.has(key)) continue;
      credits.set(key, { item, posterId, count: outcomeOf(item, posterId, lane, thread) });
    }
  }
  return [...credits.values()];
}

/** What one thread adds to its posters' records. */
export function creditsIn(thread: Outline[]): Credit[] {
  const each = (item: Member, posterIds: string[], count: RecordCount): Credit[] =>
    posterIds.map((posterId) => ({ item, posterId, count }));
  const reported = thread.flatMap(({ items, computed }) =>
    items.flatMap((item) => [
      ...each(item, item.gossip ? [] : item.posterIds, 'reports'),
      ...each(item, item.id === computed.firstItemId ? creditedFor(item) : [], 'firsts'),
    ]),
  );
  return [...reported, ...movesIn(thread)];
}
