import type { ReactNode } from 'react';
import type { CommentTarget, PostKind, ReportReason } from '@/contract/kinds';
import type { CommentCase } from '@/contract/schemas/moderation';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { ActionButton } from '../ui/ActionButton';
import { MemberName, Sanction } from './Sanction';

const REASONS: Record<ReportReason, string> = {
  spam_ad: '스팸 또는 광고',
  abuse: '욕설 또는 비방',
  harassment_hate: '괴롭힘 또는 혐오 표현',
  sexual: '성적인 내용',
  other: '기타',
};
const TARGETS: Record<CommentTarget, string> = { news: '뉴스', poll: '투표', match: '경기' };
const KINDS: Record<PostKind, { path: string; name: string }> = {
  comment: { path: 'comments', name: '댓글' },
  chat: { path: 'chat', name: '채팅' },
};

function Verdicts({ id, kind, status, inReview }: CommentCase): ReactNode {
  const { path, name } = KINDS[kind];
  const button = (verb: string, label: string, done: string, tone?: 'main'): ReactNode => (
    <ActionButton
      key={verb}
      tone={tone}
      run={() => call('POST', `${API}/${path}/${id}/${verb}`)}
      done={done}>
      {label}
    </ActionButton>
  );
  if (inReview) {
    return [
      button('uphold', '신고 인정', `신고를 인정하고 ${name}을 숨겼어요.`, 'main'),
      button('dismiss', '신고 기각', '신고를 기각했어요.'),
    ];
  }
  return status === 'visible'
    ? button('hide', '숨기기', `${name}을 숨겼어요.`)
    : button('restore', '복구', `${name}을 복구했어요.`);
}

export function CommentCard({ comment }: { comment: CommentCase }): ReactNode {
  const { kind, author, status, targetType, targetId, inReview, openReports } = comment;
  return (
    <>
      <div className="row">
        {author ? <MemberName member={author} /> : <h2>탈퇴한 사용자</h2>}
        <span className="tag">{KINDS[kind].name}</span>
        {status === 'hidden_by_mod' && <span className="tag hot">숨김</span>}
        {status === 'deleted' && <span className="tag">작성자가 삭제함</span>}
        <small>{showTime(comment.createdAt)}</small>
        <a href={`/app/${targetType}/${targetId}`} target="_blank" rel="noreferrer">
          {TARGETS[targetType]} 보기
        </a>
      </div>
      <p className="typed">{comment.body}</p>
      {inReview && openReports.length === 0 && (
        <p className="inset">신고로 숨겨진 글이에요. 신고한 회원은 모두 탈퇴했어요.</p>
      )}
      {openReports.length > 0 && (
        <ul className="inset" aria-label="신고 사유">
          {openReports.map(({ reason, count, notes }) => (
            <li key={reason}>
              <strong>{`${REASONS[reason]} ${count}건`}</strong>
              {notes.map((note, position) => (
                <p key={position} className="typed">
                  {note}
                </p>
              ))}
            </li>
          ))}
        </ul>
      )}
      <div className="row spread">
        <div className="row">
          <Verdicts {...comment} />
        </div>
        {author && <Sanction member={author} />}
      </div>
    </>
  );
}
