import { type ReactNode, useState } from 'react';
import type { ItemRecord } from '@/contract/schemas/desk';
import { API, call } from '../lib/api';
import { type PagedList, useList } from '../lib/queries';
import { ActionButton } from '../ui/ActionButton';
import { Cards } from '../ui/Cards';
import { ItemButtons, ItemCard } from './ItemCard';
import { ItemEditor } from './ItemEditor';
import { type Filters, ItemFilters, queryOf } from './ItemFilters';
import { ItemPostForm } from './ItemPostForm';
import { DESK_CHANGES, useReply } from './ItemQueries';

const EMPTY: Partial<Record<Filters['list'], string>> = {
  reported: '들어온 번역 신고가 없어요.',
  held: '리그 뉴스인지 확인할 글이 없어요.',
};

/** An item that is being written stays at the top if it leaves the list, so no typing is lost. */
function withOpenItems(list: PagedList<ItemRecord>, open: ItemRecord[]): PagedList<ItemRecord> {
  const pages = list.data?.pages ?? [];
  const listed = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  const items = open.filter(({ id }) => !listed.has(id));
  const data = { pages: [{ items, nextCursor: null }, ...pages], pageParams: [] };
  return { ...list, data } as PagedList<ItemRecord>;
}

function OpenItem({ item, onClose }: { item: ItemRecord; onClose: () => void }): ReactNode {
  const latest = useReply<ItemRecord>(`/items/${item.id}`) ?? item;
  return (
    <>
      <ItemCard item={latest} isEditing />
      <ItemEditor item={latest} onClose={onClose} />
    </>
  );
}

export function Items(): ReactNode {
  const [filters, setFilters] = useState<Filters>({
    list: 'published',
    source: '',
    engine: '',
    q: '',
  });
  const [open, setOpen] = useState<ItemRecord[]>([]);
  const [isAdding, setAdding] = useState(false);
  const list = useList<ItemRecord>(`${API}/items`, queryOf(filters), { follows: DESK_CHANGES });
  const edit = (item: ItemRecord): void => setOpen((others) => [item, ...others]);
  const close = (id: string): void => setOpen((all) => all.filter((item) => item.id !== id));

  function showAdded(item: ItemRecord): void {
    setAdding(false);
    edit(item);
  }

  return (
    <>
      <ItemFilters filters={filters} onChange={setFilters}>
        {!isAdding && (
          <button type="button" onClick={() => setAdding(true)}>
            글 추가
          </button>
        )}
        {(filters.list === 'pending' || filters.list === 'failed') && (
          <ActionButton
            run={() => call('POST', `${API}/items/retry`)}
            done="대기와 실패 뉴스를 모두 번역 대기열에 넣었어요.">
            대기·실패 모두 다시 시도
          </ActionButton>
        )}
      </ItemFilters>
      {isAdding && <ItemPostForm onAdded={showAdded} onClose={() => setAdding(false)} />}
      <Cards
        list={withOpenItems(list, open)}
        keyOf={({ id }) => id}
        empty={EMPTY[filters.list] ?? '해당하는 뉴스가 없어요.'}>
        {(item) =>
          open.some(({ id }) => id === item.id) ? (
            <OpenItem item={item} onClose={() => close(item.id)} />
          ) : (
            <>
              <ItemCard item={item} isEditing={false} />
              <ItemButtons item={item} onEdit={() => edit(item)} />
            </>
          )
        }
      </Cards>
    </>
  );
}
