import { create } from 'zustand';
import { REACTION_KINDS, type ReactionKind } from '@/contract/kinds';
import type { NewsItem, ReactionCounts } from '@/contract/schemas/news';

export type Counted = Pick<NewsItem, 'id' | 'reactionCounts' | 'commentCount'>;
export type Counts = Omit<Counted, 'id'>;

/** What the reader asked for and the count to show for it, until the server has answered. */
export interface Wish {
  active: boolean;
  count: number;
}

export interface Tally extends Counts {
  /** The member's own reactions, as far as the server has told them. */
  own: Partial<Record<ReactionKind, boolean>>;
  wishes: Partial<Record<ReactionKind, Wish>>;
  /** When a count last changed here, rather than in a fetched list. */
  changedAt: number;
}

const MOST_TALLIES = 500;
/** A list may have been cached, or on its way, since before a change this recent. */
const LIST_LAG_MS = 3000;

const useTallies = create<{ byId: ReadonlyMap<string, Tally> }>(() => ({ byId: new Map() }));

function freshTally({ reactionCounts, commentCount }: Counted): Tally {
  return { reactionCounts, commentCount, own: {}, wishes: {}, changedAt: 0 };
}

/** Those longest untouched go first; their items then show the counts that they came with. */
function put(tallies: [string, Tally][]): void {
  const byId = new Map(useTallies.getState().byId);
  for (const [id, tally] of tallies) {
    byId.delete(id);
    byId.set(id, tally);
  }
  for (const id of byId.keys()) if (byId.size > MOST_TALLIES) byId.delete(id);
  useTallies.setState({ byId });
}

export function tallyOf(item: Counted): Tally {
  return useTallies.getState().byId.get(item.id) ?? freshTally(item);
}

export function updateTallies<Item extends Counted>(
  items: Item[],
  change: (tally: Tally, item: Item) => Partial<Tally>,
): void {
  put(items.map((item) => [item.id, { ...tallyOf(item), ...change(tallyOf(item), item) }]));
}

/** Call it with items that the server has just sent, so that every screen shows their counts. */
export function noteCounts(items: Counted[]): void {
  updateTallies(items, ({ changedAt }, { reactionCounts, commentCount }) =>
    Date.now() - changedAt < LIST_LAG_MS ? {} : { reactionCounts, commentCount },
  );
}

export function setReactionCounts(item: Counted, reactionCounts: ReactionCounts): void {
  updateTallies([item], () => ({ reactionCounts, changedAt: Date.now() }));
}

/** The count as the server has just told it. An item that no list has noted has none to change. */
export function setCommentCount(newsItemId: string, commentCount: number): void {
  const tally = useTallies.getState().byId.get(newsItemId);
  if (!tally || tally.commentCount === commentCount) return;
  put([[newsItemId, { ...tally, commentCount, changedAt: Date.now() }]]);
}

export function forgetOwnReactions(): void {
  const { byId } = useTallies.getState();
  put([...byId].map(([id, tally]) => [id, { ...tally, own: {}, wishes: {} }]));
}

export function isChosen({ own, wishes }: Tally, kind: ReactionKind): boolean {
  return wishes[kind]?.active ?? own[kind] ?? false;
}

export function shownCount({ reactionCounts, wishes }: Tally, kind: ReactionKind): number {
  return wishes[kind]?.count ?? reactionCounts[kind];
}

export function useTally(item: Counted): Tally {
  return useTallies(({ byId }) => byId.get(item.id)) ?? freshTally(item);
}

/** An item's counts as every screen shows them, with the reader's unanswered taps. */
export function useCounts(item: Counted): Counts {
  const tally = useTally(item);
  const shown = REACTION_KINDS.map((kind) => [kind, shownCount(tally, kind)]);
  return {
    reactionCounts: Object.fromEntries(shown) as ReactionCounts,
    commentCount: tally.commentCount,
  };
}
