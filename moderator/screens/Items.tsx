import { type ReactNode, useState } from 'react';
import type { ItemStatus } from '@/contract/kinds';
import type { ItemRecord } from '@/contract/schemas/moderation';
import { API, call } from '../lib/api';
import { useList } from '../lib/queries';
import { ActionButton } from '../ui/ActionButton';
import { Cards } from '../ui/Cards';
import { Chips, Search } from '../ui/filters';
import { isStuck, ItemCard } from './ItemCard';

const STATUSES: Record<ItemStatus, string> = {
  published: '게시됨',
  pending: '대기',
  failed: '실패',
  held: '보류',
  hidden: '숨김',
};

export function Items(): ReactNode {
  const [status, setStatus] = useState<ItemStatus>('published');
  const [q, setQ] = useState('');
  // New items could push a half-corrected one off the page while its original is being read.
  const list = useList<ItemRecord>(`${API}/items`, { status, q }, { refetchOnWindowFocus: false });
  return (
    <>
      <div className="row spread">
        <Chips label="뉴스 상태" choices={STATUSES} value={status} onChange={setStatus} />
        <Search label="제목으로 찾기" onSearch={setQ} />
      </div>
      {isStuck(status) && (
        <div className="row">
          <ActionButton
            tone="main"
            run={() => call('POST', `${API}/items/retry`)}
            done="대기와 실패 뉴스를 모두 번역 대기열에 넣었어요.">
            대기·실패 모두 다시 시도
          </ActionButton>
        </div>
      )}
      <Cards list={list} keyOf={({ id }) => id} empty="해당하는 뉴스가 없어요.">
        {(item) => <ItemCard item={item} />}
      </Cards>
    </>
  );
}
