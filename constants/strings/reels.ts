export const REELS = {
  title: '릴스',
  allTeams: '전체 소식',
  myTeamFirst: '내 팀 먼저',
  previous: '이전 소식',
  next: '다음 소식',
  left: (count: number): string => (count > 0 ? `${count}개 남음` : '마지막'),
  start: '시작',
  done: '완료',
  older: '지난 소식',
  sample: '샘플',
  more: '자세히',
  readWhole: '자세히 보기',
  sourcesTitle: '이 소식을 전한 보도',
  league: '프리미어리그',
  versus: 'VS',
  goneHint: '삭제됐거나 고쳐 쓰는 중이에요. 다음 소식으로 넘겨 주세요.',
} as const;

export const STEPS = {
  title: '지금까지의 흐름',
  before: '이전 단계',
  since: (change: string): string => `지난번 이후: ${change}`,
  again: (step: string): string => `다시 ${step}`,
  count: (count: number): string => `흐름 ${count}단계`,
  brief: (count: number): string => `흐름 ${count}`,
  show: '이전 단계 보기',
  back: '소식으로 돌아가기',
  seen: '읽음',
  all: '전체 보기',
  ofPerson: '현재 상황과 지난 소식 모두 보기',
} as const;

export const TRACK_NAMES = {
  bid: '제안',
  bid_accepted: '제안 수락',
  agreed: '구단 합의',
  personal_terms: '개인 합의',
  medical: '메디컬',
  done: '오피셜',
} as const;

export const OPENING = {
  title: (count: number): string => `새 소식 ${count}개`,
  lead: '새 소식',
  unit: '개',
  ofTeam: (team: string, count: number): string => `${team} 소식 ${count}개부터 보여 드려요`,
  lastResult: '지난 경기',
  inPlay: '경기 중',
  nextMatch: '다음 경기',
  begin: '위로 넘겨 시작하기',
} as const;

export const CAUGHT_UP = {
  title: '새 소식을 모두 봤어요',
  translatedOnly: '번역된 소식은 모두 봤어요',
  unseen: (count: number): string => `안 본 소식이 ${count}개 더 있어요`,
  showUnseen: '이어서 보기',
  span: (days: number): string => (days > 1 ? `최근 ${days}일` : '최근 24시간'),
  tally: (span: string, reports: number, stories: number): string =>
    reports > stories
      ? `${span}의 보도 ${reports}건을 소식 ${stories}개로 읽었어요.`
      : `${span}의 새 소식 ${stories}개를 읽었어요.`,
  nothingNew: '새 소식이 오면 바로 알려 드릴게요.',
  waitingHint: '영어 제목과 원문은 지금 볼 수 있어요',
  poll: '오늘의 투표',
  continue: '지난 소식 계속 보기',
} as const;

export const SHARE_PICTURE = {
  title: '소식 공유',
  issueTitle: '이슈 공유',
  picture: '이미지로 공유',
  link: '링크 공유',
  saved: '이미지를 저장했어요',
} as const;
