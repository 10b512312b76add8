import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { errorWords } from '../lib/error-words';
import type { PagedList } from '../lib/queries';
import { unsteady } from './steadiness';

interface Props<Item> {
  list: PagedList<Item>;
  keyOf: (item: Item) => string;
  empty: string;
  children: (item: Item) => ReactNode;
}

/** A paged list with its loading, empty and failed states. */
export function Cards<Item>({ list, keyOf, empty, children }: Props<Item>): ReactNode {
  const items = list.data?.pages.flatMap((page) => page.items) ?? [];
  const order = items.map(keyOf).join();
  const lastOrder = useRef('');
  useLayoutEffect(() => {
    // Cards that join at the end move nothing.
    if (!order.startsWith(lastOrder.current)) unsteady();
    lastOrder.current = order;
  }, [order]);

  return (
    <div className="stack">
      {list.isPending && <p className="empty">불러오는 중이에요.</p>}
      {list.isSuccess && items.length === 0 && <p className="empty">{empty}</p>}
      {list.error && (
        <div className="card row spread">
          <p role="alert" className="fault">
            {errorWords(list.error)}
          </p>
          <button type="button" onClick={() => void list.refetch()}>
            다시 불러오기
          </button>
        </div>
      )}
      {items.map((item) => (
        <article key={keyOf(item)} className="card stack">
          {children(item)}
        </article>
      ))}
      {list.hasNextPage && (
        <button type="button" disabled={list.isFetching} onClick={() => void list.fetchNextPage()}>
          더 보기
        </button>
      )}
    </div>
  );
}
