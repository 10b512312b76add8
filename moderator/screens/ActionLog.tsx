import type { ReactNode } from 'react';
import type { ModerationAction } from '@/contract/kinds';
import type { LogEntry } from '@/contract/schemas/moderation';
import { API } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { Cards } from '../ui/Cards';

const ACTIONS: Record<ModerationAction, string> = {
  reports_upheld: '신고 인정',
  reports_dismissed: '신고 기각',
  comment_hidden: '댓글 숨김',
  comment_restored: '댓글 복구',
  chat_hidden: '채팅 숨김',
  chat_restored: '채팅 복구',
  member_suspended: '회원 이용 정지',
  member_reinstated: '회원 정지 해제',
  poll_written: '투표 등록',
  poll_closed: '투표 마감',
  won_rate_set: '환율 입력',
  poll_removed: '투표 삭제',
  notice_posted: '공지 게시',
  notice_removed: '공지 삭제',
  source_polled: '소스 수집 요청',
  source_tried: '소스 미리 보기',
  source_added: '소스 추가',
  source_paused: '소스 일시 중지',
  source_resumed: '소스 수집 재개',
  source_removed: '소스 삭제',
  item_retried: '뉴스 다시 시도',
  items_retried: '뉴스 모두 다시 시도',
  item_corrected: '뉴스 수정',
  item_hidden: '뉴스 숨김',
  item_restored: '뉴스 복구',
  item_written: '뉴스 작성',
  item_added: '글 추가',
  item_dismissed: '뉴스 제외',
  item_released: '보류 해제',
  translation_kept: '번역 신고 기각',
  name_added: '이름 추가',
  moderator_added: '운영자 추가',
  moderator_reset: '운영자 비밀번호 재발급',
  moderator_removed: '운영자 삭제',
};
const UNITS: Partial<Record<ModerationAction, string>> = {
  member_suspended: '일',
  items_retried: '건',
};

function particulars({ action, detail, nickname, commentBody }: LogEntry): string {
  const concernsMember = /^(reports|comment|chat|member)_/.test(action);
  return [
    concernsMember && (nickname ?? '탈퇴한 사용자'),
    commentBody,
    detail && detail + (UNITS[action] ?? ''),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ActionLog(): ReactNode {
  const list = useList<LogEntry>(`${API}/log`);
  return (
    <Cards list={list} keyOf={({ id }) => id} empty="아직 기록이 없어요.">
      {(entry) => (
        <div>
          <div className="row spread">
            <h2>{ACTIONS[entry.action]}</h2>
            <small>{`${entry.moderator ?? '명령줄'} · ${showTime(entry.at)}`}</small>
          </div>
          <p>{particulars(entry)}</p>
        </div>
      )}
    </Cards>
  );
}
