export const NOTIFICATIONS = {
  title: '알림 설정',
  myTeamNews: '마이팀 소식',
  myTeamNewsDetail: '같은 소식은 단계마다 한 번만 알려요',
  matchStart: '경기 시작',
  matchStartDetail: '마이팀 경기의 킥오프를 알려요',
  enableInSettings: '시스템 설정에서 켜 주세요',
  openSettings: '시스템 설정 열기',
  browserHint: '브라우저의 사이트 설정에서 알림을 허용해 주세요.',
  whileOpen: '알림은 앱이 열려 있는 동안에만 도착해요.',
  noTeam: '프로필에서 마이팀을 정하면 알림을 받을 수 있어요.',
  membersOnly: '로그인하면 마이팀 알림을 받을 수 있어요',
  signIn: '로그인',
  sendTest: '테스트 알림 보내기',
  testTitle: '테스트 알림',
  testBody: '알림이 잘 도착했어요.',
} as const;

export const TRACKING = {
  question: '광고 식별자 사용을 허용할까요?',
  reason: '광고 성과를 측정하는 데에만 쓰여요. 허용하지 않아도 모든 기능을 똑같이 쓸 수 있어요.',
  allow: '허용',
  refuse: '허용 안 함',
} as const;

export const CRASH = {
  title: '화면을 표시하지 못했어요',
  hint: '다시 시도해도 같다면 앱을 닫았다가 열어 주세요.',
} as const;
