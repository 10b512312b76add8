import { create } from 'zustand';
import type { NewsItem } from '@/contract/schemas/news';
import { noteCounts } from './counts';

interface Copy {
  /** Null when the item is gone from every list. */
  item: NewsItem | null;
  /** When it was read because it had changed. Zero for one that came with a list. */
  rereadAt: number;
}

/** A list that arrives within this time of a change may have been read before it. */
const REPLY_LAG_MS = 12_000;
const MOST_UNSHOWN = 200;

/** The newest known copy of items that lists hold in an older one. */
export const useItemCopies = create<{ byId: ReadonlyMap<string, Copy> }>(() => ({
  byId: new Map(),
}));

/** For each id, how many mounted lists show it. */
const holders = new Map<string, number>();

export const isShown = (id: string): boolean => holders.has(id);

/** Every item that is shown, or that has a copy here. */
export const heldIds = (): string[] => [...holders.keys(), ...useItemCopies.getState().byId.keys()];

export function copyOf(id: string): NewsItem | null | undefined {
  return useItemCopies.getState().byId.get(id)?.item;
}

/** Counts the items as shown, until the returned function is called. */
export function holdItems(ids: string[]): () => void {
  for (const id of ids) holders.set(id, (holders.get(id) ?? 0) + 1);
  return () => {
    for (const id of ids) {
      const left = holders.get(id)! - 1;
      if (left > 0) holders.set(id, left);
      else holders.delete(id);
    }
  };
}

function put(copies: [string, Copy][]): void {
  if (copies.length === 0) return;
  const byId = new Map([...useItemCopies.getState().byId, ...copies]);
  const unshown = [...byId.keys()].filter((id) => !isShown(id));
  for (const id of unshown.slice(0, -MOST_UNSHOWN)) byId.delete(id);
  useItemCopies.setState({ byId });
}

/** Call it with items that the server has just sent, so that every screen shows them as they are. */
export function noteItems(items: NewsItem[]): void {
  noteCounts(items);
  const { byId } = useItemCopies.getState();
  const isNews = ({ id }: NewsItem): boolean => {
    const copy = byId.get(id);
    return copy ? Date.now() - copy.rereadAt > REPLY_LAG_MS : isShown(id);
  };
  put(items.filter(isNews).map((item) => [item.id, { item, rereadAt: 0 }]));
}

/** The server's answer for items that were asked for by id. Null is gone. */
export function noteReread(answer: ReadonlyMap<string, NewsItem | null>): void {
  noteCounts([...answer.values()].filter((item) => item !== null));
  put([...answer].map(([id, item]) => [id, { item, rereadAt: Date.now() }]));
}
