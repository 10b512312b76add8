import type { ReactNode } from 'react';
import type { Poll } from '@/contract/schemas/polls';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { ActionButton } from '../ui/ActionButton';
import { Cards } from '../ui/Cards';
import { PollForm } from './PollForm';

const STATUS_TAGS: Record<Poll['status'], ReactNode> = {
  scheduled: <span className="tag hot">예약됨</span>,
  open: <span className="tag good">진행 중</span>,
  closed: <span className="tag">마감</span>,
};

export function Polls(): ReactNode {
  const list = useList<Poll>(`${API}/polls`, {}, { follows: ['polls'] });
  return (
    <>
      <div className="card">
        <PollForm />
      </div>
      <Cards list={list} keyOf={({ id }) => id} empty="아직 투표가 없어요.">
        {({ id, question, status, options, opensAt, closesAt, clusterId }) => (
          <>
            <div className="row">
              {STATUS_TAGS[status]}
              {clusterId && <span className="tag">이슈 투표</span>}
              <small>{`${showTime(opensAt)} ~ ${showTime(closesAt)}`}</small>
            </div>
            <h2>{question}</h2>
            <ul className="inset">
              {options.map((option) => (
                <li key={option.id} className="row spread">
                  {option.label}
                  <small>{option.votes.toLocaleString('ko-KR')}표</small>
                </li>
              ))}
            </ul>
            {status === 'open' && (
              <div className="row">
                <ActionButton
                  tone="danger"
                  question="이 투표를 지금 마감할까요? 다시 열 수 없어요."
                  run={() => call('POST', `${API}/polls/${id}/close`)}
                  done="투표를 마감했어요.">
                  지금 마감
                </ActionButton>
              </div>
            )}
            {status === 'scheduled' && (
              <div className="row">
                <ActionButton
                  tone="danger"
                  question="이 투표를 삭제할까요?"
                  run={() => call('DELETE', `${API}/polls/${id}`)}
                  done="투표를 삭제했어요.">
                  삭제
                </ActionButton>
              </div>
            )}
          </>
        )}
      </Cards>
    </>
  );
}
