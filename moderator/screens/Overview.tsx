import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Problem } from '@/contract/kinds';
import type { OperatingStatus } from '@/contract/schemas/status';
import { API, call } from '../lib/api';
import { errorWords } from '../lib/error-words';
import { showTime } from '../lib/korean-time';
import { LISTS } from '../lib/queries';

interface Tile {
  title: string;
  problem: Problem;
  /** The screen on which it is dealt with. */
  hash: string;
  state: string;
  detail?: string | null;
}

const MODEL_STATES = {
  off: '쓰지 않음',
  untried: '아직 쓴 적 없음',
  working: '작동 중',
  unavailable: '멈춤',
} as const;

const counted = (count: number, unit: string): string => count.toLocaleString('ko-KR') + unit;

function tilesOf({
  lastPublishedAt,
  sources,
  desk,
  reports,
  tomorrowsPoll,
}: OperatingStatus): Tile[] {
  return [
    {
      ...{ title: '마지막 게시', problem: 'publishing', hash: '#items' },
      state: lastPublishedAt ? showTime(lastPublishedAt) : '아직 없음',
    },
    {
      ...{ title: '소스 수집', problem: 'sources', hash: '#sources' },
      state: `${counted(sources.active, '곳')} 중 ${counted(sources.failing, '곳')} 실패`,
      detail: sources.lastPolledAt && `마지막 수집 ${showTime(sources.lastPolledAt)}`,
    },
    {
      ...{ title: '번역 모델', problem: 'model', hash: '#items' },
      ...{ state: MODEL_STATES[desk.model.state], detail: desk.model.obstacle },
    },
    {
      ...{ title: '번역 대기', problem: 'waiting', hash: '#items' },
      state: counted(desk.pending, '건'),
      detail: `실패 ${desk.failed}건 · 보류 ${desk.held}건 · 오역 신고 ${desk.reported}건`,
    },
    {
      ...{ title: '처리할 신고', problem: 'reports', hash: '#reports' },
      state: counted(reports.open, '건'),
      detail: reports.oldestAt && `가장 오래된 신고 ${showTime(reports.oldestAt)}`,
    },
    { title: '내일 투표', problem: 'poll', hash: '#polls', state: tomorrowsPoll ?? '아직 없음' },
  ];
}

export function Overview(): ReactNode {
  const { data: status, error } = useQuery({
    queryKey: [...LISTS, 'status'],
    queryFn: () => call<OperatingStatus>('GET', `${API}/status`),
    meta: {
      follows: [
        'console:status',
        'console:log',
        'console:items',
        'console:sources',
        'console:reports',
        'news',
      ],
    },
  });
  return (
    <>
      {error && (
        <p role="alert" className="fault">
          {errorWords(error)}
        </p>
      )}
      {status?.problems.includes('database') && (
        <p role="alert" className="fault">
          데이터베이스에 쓸 수 없어요. 서버의 디스크 공간을 확인해 주세요.
        </p>
      )}
      <div className="columns">
        {status &&
          tilesOf(status).map(({ title, problem, hash, state, detail }) => (
            <section key={problem} aria-label={title} className="card stack">
              <div className="row spread">
                <a href={hash}>{title}</a>
                {status.problems.includes(problem) && <span className="tag bad">확인 필요</span>}
              </div>
              <h2>{state}</h2>
              {detail && <small>{detail}</small>}
            </section>
          ))}
      </div>
    </>
  );
}
