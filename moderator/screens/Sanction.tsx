import { type ReactNode, useState } from 'react';
import { LONGEST_SUSPENSION_DAYS } from '@/contract/limits';
import type { MemberRecord } from '@/contract/schemas/moderation';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { ActionButton } from '../ui/ActionButton';

const TERMS = [
  [1, '1일'],
  [3, '3일'],
  [7, '7일'],
  [30, '30일'],
  [365, '1년'],
  [LONGEST_SUSPENSION_DAYS, '10년'],
] as const;

export function MemberName({ member }: { member: MemberRecord }): ReactNode {
  return (
    <>
      <h2>
        <bdi>{member.nickname}</bdi>
      </h2>
      {member.suspendedUntil && (
        <span className="tag danger">{showTime(member.suspendedUntil)}까지 정지</span>
      )}
    </>
  );
}

/** Suspends a member for a term, or reinstates one who is suspended. */
export function Sanction({ member }: { member: MemberRecord }): ReactNode {
  const [days, setDays] = useState(7);
  const url = `${API}/members/${member.userId}/suspension`;
  if (member.suspendedUntil) {
    return (
      <ActionButton key="reinstate" run={() => call('DELETE', url)} done="정지를 해제했어요.">
        정지 해제
      </ActionButton>
    );
  }
  return (
    <div className="row">
      <select
        aria-label="정지 기간"
        value={days}
        onChange={({ target }) => setDays(Number(target.value))}>
        {TERMS.map(([term, label]) => (
          <option key={term} value={term}>
            {label}
          </option>
        ))}
      </select>
      <ActionButton tone="danger" run={() => call('PUT', url, { days })} done="이용을 정지했어요.">
        이용 정지
      </ActionButton>
    </div>
  );
}
