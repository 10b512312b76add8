import type { ReactNode } from 'react';
import { REPORTS_TO_HIDE } from '@/contract/limits';
import type { CommentCase } from '@/contract/schemas/moderation';
import { API } from '../lib/api';
import { useList } from '../lib/queries';
import { Cards } from '../ui/Cards';
import { CommentCard } from './CommentCard';

export function Reports(): ReactNode {
  const list = useList<CommentCase>(`${API}/reports`, {}, { follows: ['console:reports'] });
  return (
    <>
      <p className="hint">
        인정하면 댓글이나 채팅을 숨겨요. 기각하면 신고 {REPORTS_TO_HIDE}건으로 자동으로 숨겨진 글이
        다시 보여요.
      </p>
      <Cards list={list} keyOf={({ id }) => id} empty="검토할 신고가 없어요.">
        {(comment) => <CommentCard comment={comment} />}
      </Cards>
    </>
  );
}
