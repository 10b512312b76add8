import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { NewsItem } from '@/contract/schemas/news';
import { rereadDoubted } from './rereadItems';
import { holdItems, useItemCopies } from './stores/itemCopies';

/** Each pair is merged once, so that a card whose item did not change is not drawn again. */
const merged = new WeakMap<NewsItem, { copy: NewsItem; result: NewsItem }>();

function asCorrected<Item extends NewsItem>(item: Item, copy: NewsItem): Item {
  const last = merged.get(item);
  if (last?.copy === copy) return last.result as Item;
  const result = replaceEqualDeep(last?.result ?? item, { ...item, ...copy });
  merged.set(item, { copy, result });
  return result as Item;
}

/**
 * The items as they are now, each in its place: corrected, or null when it is gone. Pass a list
 * that keeps its identity between renders.
 */
export function useTrueCopies<Item extends NewsItem>(items: readonly Item[]): (Item | null)[] {
  useEffect(() => {
    const release = holdItems(items.map(({ id }) => id));
    rereadDoubted();
    return release;
  }, [items]);
  return useItemCopies(
    useShallow(({ byId }) =>
      items.map((item) => {
        const copy = byId.get(item.id);
        return copy ? copy.item && asCorrected(item, copy.item) : item;
      }),
    ),
  );
}

/** A list as it is now: in the same order, with corrections, and without what is gone. */
export function useTrueItems<Item extends NewsItem>(items: readonly Item[]): Item[] {
  const copies = useTrueCopies(items);
  return useMemo(() => copies.filter((item) => item !== null), [copies]);
}

/** Null when the item is gone. */
export function useTrueItem<Item extends NewsItem>(item: Item): Item | null {
  const alone = useMemo(() => [item], [item]);
  return useTrueCopies(alone)[0] ?? null;
}
