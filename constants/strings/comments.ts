import type { PostKind, ReportReason } from '@/contract/kinds';

export const COMPOSER = {
  offline: '오프라인에서는 쓸 수 없어요',
  suspended: '이용 정지 중에는 쓸 수 없어요',
  length: (length: number, most: number): string => `${length}/${most}자`,
  tooLong: (length: number, most: number): string =>
    `${most}자까지 쓸 수 있어요. 지금은 ${length}자예요.`,
} as const;

export const COMMENTS = {
  title: '댓글',
  composer: {
    label: '댓글 입력',
    placeholder: '댓글을 남겨 보세요',
    guestLabel: '로그인하고 댓글 쓰기',
    sendLabel: '댓글 등록',
  },
  empty: '아직 댓글이 없어요. 첫 댓글을 남겨 보세요.',
  more: '이전 댓글 더 보기',
  mine: '내 댓글',
  retry: '댓글 불러오기 다시 시도',
  onlyBlocked: '차단한 사용자의 댓글만 있어요.',
  unfold: '더 보기',
  delete: '삭제',
  deleteQuestion: '댓글을 삭제할까요?',
  deleteWarning: '삭제한 댓글은 되돌릴 수 없어요.',
  deleted: '댓글을 삭제했어요.',
  deleteUnconfirmed: '연결이 끊겨 삭제됐는지 확인하지 못했어요.',
} as const;

const POST_NAMES: Record<PostKind, string> = { comment: '댓글', chat: '채팅' };

export const POSTS = {
  by: (kind: PostKind, nickname: string): string => `${nickname}님의 ${POST_NAMES[kind]}`,
  menuFor: (kind: PostKind, nickname: string): string => `${POSTS.by(kind, nickname)} 메뉴`,
} as const;

export const REPORTS = {
  action: '신고',
  title: (kind: PostKind): string => `${POST_NAMES[kind]} 신고`,
  reason: '신고 사유',
  note: '자세한 내용 (선택)',
  send: '신고하기',
  sent: '신고를 접수했어요. 운영진이 검토할게요.',
  reasons: {
    spam_ad: '스팸 또는 광고',
    abuse: '욕설 또는 비방',
    harassment_hate: '괴롭힘 또는 혐오 표현',
    sexual: '성적인 내용',
    other: '기타',
  } satisfies Record<ReportReason, string>,
} as const;

export const BLOCKS = {
  title: '차단 목록',
  action: '차단',
  question: (nickname: string): string => `${nickname}님을 차단할까요?`,
  effect: '이 사용자의 댓글과 채팅이 보이지 않아요. MY의 차단 목록에서 해제할 수 있어요.',
  blocked: (nickname: string): string => `${nickname}님을 차단했어요.`,
  unblock: '차단 해제',
  unblockUser: (nickname: string): string => `${nickname} 차단 해제`,
  unblocked: (nickname: string): string => `${nickname}님의 차단을 해제했어요.`,
  empty: '차단한 사용자가 없어요',
  emptyHint: '댓글이나 채팅의 메뉴에서 사용자를 차단할 수 있어요.',
} as const;
