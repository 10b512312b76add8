import type { PaletteName } from '@/constants/palettes';
import type { Provider } from '@/contract/kinds';
import { MINIMUM_AGE, NICKNAME_LENGTH } from '@/contract/limits';
import type { PageName } from '@/contract/schemas/notices';

const PROVIDER_NAMES: Record<Provider, string> = {
  kakao: '카카오',
  apple: 'Apple',
  google: 'Google',
};

export const SIGN_IN = {
  title: '로그인',
  reason: '댓글, 반응, 투표, 채팅은 로그인하고 참여할 수 있어요.',
  continueWith: (provider: Provider): string => `${PROVIDER_NAMES[provider]}로 계속하기`,
  sample: '샘플 모드예요. 실제 계정에 연결하지 않고 체험용 계정으로 로그인해요.',
  noProvider: '지금은 로그인할 수 없어요',
  noProviderHint: '뉴스는 로그인 없이도 모두 읽을 수 있어요.',
  providerFailed: '로그인 창을 열지 못했거나 중간에 끊겼어요. 다시 시도해 주세요.',
  consent: `만 ${MINIMUM_AGE}세 이상만 가입할 수 있어요. 계속하면 이용약관과 개인정보 처리방침에 동의하게 돼요.`,
} as const;

export const PROFILE = {
  onboarding: '프로필 만들기',
  onboardingReason: '댓글과 채팅에 보일 닉네임과 응원하는 팀을 정해 주세요. 나중에 바꿀 수 있어요.',
  start: '시작하기',
  edit: '프로필 수정',
  save: '저장',
  saved: '프로필을 저장했어요.',
  nickname: '닉네임',
  nicknameHint: `${NICKNAME_LENGTH.min}~${NICKNAME_LENGTH.max}자`,
  nicknameLength: `닉네임은 ${NICKNAME_LENGTH.min}~${NICKNAME_LENGTH.max}자로 정해 주세요.`,
  nicknameFree: '사용할 수 있는 닉네임이에요.',
  nicknameUnchecked: '쓸 수 있는 닉네임인지 확인하지 못했어요.',
  team: '응원하는 팀',
  teamHint: '고른 팀의 소식을 먼저 보여 드려요. 고르지 않아도 돼요.',
  noTeam: '응원하는 팀 없음',
  signedInWith: (provider: Provider): string => `${PROVIDER_NAMES[provider]} 계정`,
  suspended: '이용이 정지된 계정이에요',
  suspendedUntil: (time: string): string => `${time}까지 읽기만 할 수 있어요.`,
} as const;

export const ALERTS = {
  hidden: { comment: '내 댓글이 숨겨졌어요', chat: '내 채팅이 숨겨졌어요' },
  suspended: '이용이 정지됐어요',
  causes: {
    reported: '신고가 여러 건 들어와 운영진이 검토할 때까지 가려져요. 문제가 없으면 다시 보여요.',
    hidden:
      '커뮤니티 이용 규칙에 어긋나 운영진이 숨겼어요. 이의가 있으면 MY의 ‘문의하기’로 알려 주세요.',
    suspended: '커뮤니티 이용 규칙을 어겨 운영진이 정지했어요.',
  },
  termOver: '지금은 정지 기간이 끝났어요.',
  read: '확인',
} as const;

export const DELETION = {
  action: '회원 탈퇴',
  question: '정말 탈퇴할까요?',
  warning:
    '프로필, 댓글, 투표, 반응, 차단 목록, 신고 내역이 모두 지워지고 되돌릴 수 없어요. 채팅은 ‘탈퇴한 사용자’의 글로 남아요.',
  typeNickname: (nickname: string): string => `확인을 위해 닉네임 입력: ${nickname}`,
  signInFirst: '탈퇴하려면 가입할 때 쓴 계정으로 먼저 로그인해 주세요.',
  whose: (nickname: string): string => `지금 ${nickname}님으로 로그인돼 있어요.`,
  confirm: '탈퇴하기',
  unconfirmed: '연결이 끊겨 탈퇴됐는지 확인하지 못했어요. 연결되면 다시 눌러 주세요.',
  done: '탈퇴했어요. 그동안 함께해 주셔서 고마워요.',
  unlinkByHand: (provider: Provider): string =>
    `탈퇴했어요. ${PROVIDER_NAMES[provider]} 계정 설정에서 앱 연결도 해제해 주세요.`,
} as const;

export const MY = {
  accent: '내 정보와 설정',
  title: 'MY',
  guestTitle: '로그인하고 함께 응원해요',
  guestHint: '댓글과 투표에 참여하고, 내 팀 소식을 먼저 볼 수 있어요.',
  notifications: '알림 설정',
  palette: '화면 테마',
  palettes: { light: '밝게', night: '어둡게' } satisfies Record<PaletteName, string>,
  signOut: '로그아웃',
  signOutQuestion: '로그아웃할까요?',
  signedOut: '로그아웃했어요.',
} as const;

export const PAGE_TITLES: Record<PageName, string> = {
  terms: '이용약관',
  privacy: '개인정보 처리방침',
  contact: '문의하기',
};
