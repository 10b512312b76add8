import { type ReactNode, useState } from 'react';
import type { SourceState } from '@/contract/schemas/sources';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { ActionButton } from '../ui/ActionButton';
import { Cards } from '../ui/Cards';
import { SourcesForm } from './SourcesForm';
import { Reason, TrialResult, useTrial } from './SourcesTrial';

function HealthTag({ paused, nextPollAt, failures, polledAt }: SourceState): ReactNode {
  if (paused) return <span className="tag">일시 중지</span>;
  if (nextPollAt === null) return <span className="tag danger">수집 중단</span>;
  if (failures > 0) return <span className="tag danger">{failures}회 연속 실패</span>;
  return polledAt ? <span className="tag good">정상</span> : <span className="tag">수집 전</span>;
}

function history({ succeededAt, postCount, nextPollAt, paused }: SourceState): string {
  return [
    succeededAt && `마지막 성공 ${showTime(succeededAt)}`,
    postCount !== null && `글 ${postCount}개`,
    nextPollAt && !paused && `다음 수집 ${showTime(nextPollAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function SourceCard({ source }: { source: SourceState }): ReactNode {
  const { id, name, address, error, paused, added } = source;
  const trial = useTrial();
  const post = (verb: string, more = {}) => call('POST', `${API}/sources/${verb}`, { id, ...more });
  return (
    <>
      <div>
        <div className="row">
          <h2>{name}</h2>
          <HealthTag {...source} />
        </div>
        <p className="hint">{address}</p>
        <p className="hint">{history(source)}</p>
        <Reason text={error} />
      </div>
      <div className="row">
        {!paused && (
          <ActionButton run={() => post('poll')} done="곧 다시 수집해요.">
            지금 수집
          </ActionButton>
        )}
        <ActionButton run={() => trial.run({ id })} done="미리 보기를 불러왔어요.">
          미리 보기
        </ActionButton>
        <ActionButton
          run={() => post('pause', { paused: !paused })}
          done={paused ? '수집을 다시 시작했어요.' : '수집을 멈췄어요.'}>
          {paused ? '수집 재개' : '일시 중지'}
        </ActionButton>
        {added && (
          <ActionButton
            tone="danger"
            question="이 소스를 삭제할까요? 이미 올라간 소식은 그대로 남아요."
            run={() => post('remove')}
            done="소스를 삭제했어요.">
            삭제
          </ActionButton>
        )}
      </div>
      <TrialResult trial={trial} />
    </>
  );
}

export function Sources(): ReactNode {
  const list = useList<SourceState>(`${API}/sources`, {}, { follows: ['console:sources'] });
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      {isAdding ? (
        <SourcesForm onClose={() => setAdding(false)} />
      ) : (
        <div className="row">
          <button type="button" className="main" onClick={() => setAdding(true)}>
            소스 추가
          </button>
        </div>
      )}
      <Cards list={list} keyOf={({ id }) => id} empty="등록된 소스가 없어요.">
        {(source) => <SourceCard source={source} />}
      </Cards>
    </>
  );
}
