import { type ReactNode, useState } from 'react';
import type { CommentCase } from '@/contract/schemas/moderation';
import { API } from '../lib/api';
import { useList } from '../lib/queries';
import { Cards } from '../ui/Cards';
import { Chips } from '../ui/filters';
import { CommentCard } from './CommentCard';

const STATUSES = { '': '전체', hidden_by_mod: '숨긴 댓글' };

export function Comments({ authorId = '' }: { authorId?: string }): ReactNode {
  const [status, setStatus] = useState<keyof typeof STATUSES>('');
  const list = useList<CommentCase>(`${API}/comments`, { status, authorId });
  return (
    <>
      <Chips label="댓글 상태" choices={STATUSES} value={status} onChange={setStatus} />
      <Cards list={list} keyOf={({ id }) => id} empty="해당하는 댓글이 없어요.">
        {(comment) => <CommentCard comment={comment} />}
      </Cards>
    </>
  );
}
