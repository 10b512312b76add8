import { type ReactNode, useState } from 'react';
import type { PostKind } from '@/contract/kinds';
import type { CommentCase } from '@/contract/schemas/moderation';
import { API } from '../lib/api';
import { useList } from '../lib/queries';
import { Cards } from '../ui/Cards';
import { Chips } from '../ui/filters';
import { CommentCard } from './CommentCard';

const STATUSES = { '': '전체', hidden_by_mod: '숨긴 글' };

/** New posts wait to be asked for: during a match they would never leave a card still. */
export function Posts(filters: { kind?: PostKind; authorId?: string }): ReactNode {
  const [status, setStatus] = useState<keyof typeof STATUSES>('');
  const list = useList<CommentCase>(`${API}/comments`, { ...filters, status });
  return (
    <>
      <div className="row spread">
        <Chips label="글 상태" choices={STATUSES} value={status} onChange={setStatus} />
        <button type="button" disabled={list.isFetching} onClick={() => void list.refetch()}>
          새로고침
        </button>
      </div>
      <Cards list={list} keyOf={({ id }) => id} empty="해당하는 글이 없어요.">
        {(comment) => <CommentCard comment={comment} />}
      </Cards>
    </>
  );
}

export function Comments(): ReactNode {
  return <Posts kind="comment" />;
}

export function Chat(): ReactNode {
  return <Posts kind="chat" />;
}
