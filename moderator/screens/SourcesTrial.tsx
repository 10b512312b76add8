import { type ReactNode, useState } from 'react';
import type { SourceDraft, SourceTrial } from '@/contract/schemas/sources';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';

const OUTCOMES = {
  published: '바로 게시',
  pending: '번역 대기',
  held: '확인 필요',
  skipped: '제외',
};

interface Trial {
  result: SourceTrial | null;
  run: (source: SourceDraft | { id: string }) => Promise<void>;
  clear: () => void;
}

export function useTrial(): Trial {
  const [result, setResult] = useState<SourceTrial | null>(null);
  return {
    result,
    run: (source) => call<SourceTrial>('POST', `${API}/sources/try`, source).then(setResult),
    clear: () => setResult(null),
  };
}

/** The server's own words for why, which are English. */
export function Reason(props: { text: string | null; className?: string }): ReactNode {
  const { text, className = 'reason' } = props;
  if (!text) return null;
  return (
    <p className={className}>
      사유: <span lang="en">{text}</span>
    </p>
  );
}

function TriedPost(post: SourceTrial['posts'][number]): ReactNode {
  const { originalUrl, poster, postedAt, opening, outcome, titleKo, reason } = post;
  return (
    <div className="inset">
      <div className="row">
        <span className={outcome === 'published' ? 'tag good' : 'tag'}>{OUTCOMES[outcome]}</span>
        <small>{`${poster} · ${postedAt ? showTime(postedAt) : '시각 미상'}`}</small>
      </div>
      {titleKo && (
        <p>
          <strong>{titleKo}</strong>
        </p>
      )}
      <p lang="en">
        <a href={originalUrl} target="_blank" rel="noreferrer">
          {opening}
        </a>
      </p>
      <Reason text={reason} className="hint" />
    </div>
  );
}

export function TrialResult({ trial: { result, clear } }: { trial: Trial }): ReactNode {
  if (!result) return null;
  const { error, postCount, posts } = result;
  const count =
    postCount > posts.length ? `${postCount}개 중 최근 ${posts.length}개` : `${postCount}개`;
  return (
    <section aria-label="미리 보기" className="stack">
      <div className="row spread">
        <strong>{error ? '읽을 수 없어요' : `글 ${count}`}</strong>
        <button type="button" onClick={clear}>
          접기
        </button>
      </div>
      <Reason text={error} />
      {posts.map((post) => (
        <TriedPost key={post.originalUrl} {...post} />
      ))}
    </section>
  );
}
