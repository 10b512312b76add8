import type { ReactNode } from 'react';
import type { SourceState } from '@/contract/schemas/moderation';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { ActionButton } from '../ui/ActionButton';
import { Cards } from '../ui/Cards';

function HealthTag({ nextPollAt, failures, polledAt }: SourceState): ReactNode {
  if (nextPollAt === null) return <span className="tag danger">수집 중단</span>;
  if (failures > 0) return <span className="tag danger">{failures}회 연속 실패</span>;
  return polledAt ? <span className="tag good">정상</span> : <span className="tag">수집 전</span>;
}

function history({ succeededAt, postCount, nextPollAt }: SourceState): string {
  return [
    succeededAt && `마지막 성공 ${showTime(succeededAt)}`,
    postCount !== null && `글 ${postCount}개`,
    nextPollAt && `다음 수집 ${showTime(nextPollAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function Sources(): ReactNode {
  const list = useList<SourceState>(`${API}/sources`);
  return (
    <Cards list={list} keyOf={({ id }) => id} empty="등록된 소스가 없어요.">
      {(source) => (
        <div className="row spread">
          <div className="grow">
            <div className="row">
              <h2>{source.name}</h2>
              <HealthTag {...source} />
            </div>
            <p className="hint">{source.address}</p>
            <p className="hint">{history(source)}</p>
            {source.error && (
              <p className="reason">
                사유: <span lang="en">{source.error}</span>
              </p>
            )}
          </div>
          <ActionButton
            run={() => call('POST', `${API}/sources/poll`, { id: source.id })}
            done="곧 다시 수집해요.">
            지금 수집
          </ActionButton>
        </div>
      )}
    </Cards>
  );
}
