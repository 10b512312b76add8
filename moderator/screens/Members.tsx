import { Activity, type ReactNode, useState } from 'react';
import type { MemberRecord } from '@/contract/schemas/moderation';
import { API } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { Cards } from '../ui/Cards';
import { Chips, Search } from '../ui/filters';
import { Posts } from './Comments';
import { MemberName, Sanction } from './Sanction';

const STATUSES = { '': '전체', suspended: '정지 중' };

function MemberList({ onOpen }: { onOpen: (member: MemberRecord) => void }): ReactNode {
  const [status, setStatus] = useState<keyof typeof STATUSES>('');
  const [q, setQ] = useState('');
  const list = useList<MemberRecord>(`${API}/members`, { status, q });
  return (
    <>
      <div className="row spread">
        <Chips label="회원 상태" choices={STATUSES} value={status} onChange={setStatus} />
        <Search label="닉네임으로 찾기" onSearch={setQ} />
      </div>
      <Cards list={list} keyOf={({ userId }) => userId} empty="해당하는 회원이 없어요.">
        {(member) => (
          <div className="row spread">
            <div className="row">
              <MemberName member={member} />
              <small>{showTime(member.createdAt)} 가입</small>
            </div>
            <div className="row">
              <button type="button" onClick={() => onOpen(member)}>
                쓴 글 보기
              </button>
              <Sanction member={member} />
            </div>
          </div>
        )}
      </Cards>
    </>
  );
}

export function Members(): ReactNode {
  const [opened, setOpened] = useState<MemberRecord | null>(null);
  return (
    <>
      <Activity mode={opened ? 'hidden' : 'visible'}>
        <MemberList onOpen={setOpened} />
      </Activity>
      {opened && (
        <>
          <div className="row spread">
            <h2>
              <bdi>{opened.nickname}</bdi>님의 댓글과 채팅
            </h2>
            <button type="button" onClick={() => setOpened(null)}>
              회원 목록으로
            </button>
          </div>
          <Posts authorId={opened.userId} />
        </>
      )}
    </>
  );
}
