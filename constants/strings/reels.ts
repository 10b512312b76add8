import type { Category } from '@/contract/kinds';

export const REELS = {
  title: '릴스',
  allTeams: '전체 소식',
  myTeamFirst: '내 팀 먼저',
  previous: '이전 소식',
  next: '다음 소식',
  left: (count: number): string => (count > 0 ? `${count}개 남음` : '마지막'),
  done: '완료',
  older: '지난 소식',
  sample: '샘플',
  more: '자세히',
  readWhole: '자세히 보기',
  sourcesTitle: '이 소식을 전한 보도',
  since: (change: string): string => `지난번 이후: ${change}`,
  newKind: (category: string): string => `새 ${category} 소식`,
  reachedStage: (stage: string): string => `${stage} 단계로`,
} as const;

export const CAUGHT_UP = {
  title: '새 소식을 모두 봤어요',
  tally: (reports: number, stories: number): string =>
    reports > stories
      ? `보도 ${reports}건을 이슈 ${stories}개로 읽었어요.`
      : `새 소식 ${stories}개를 읽었어요.`,
  nothingNew: '새 소식이 오면 바로 알려 드릴게요.',
  poll: '오늘의 투표',
  continue: '지난 소식 계속 보기',
} as const;

export const PICTURE = {
  official: 'OFFICIAL',
  loan: '임대',
  out: '결장',
  ruledOut: '아웃',
  fullTime: '경기 결과',
  league: '프리미어리그',
} as const;

/** Set in the condensed face, which has no Hangul. */
export const CATEGORY_BANNERS: Record<Category, string> = {
  transfer: 'TRANSFER NEWS',
  player: 'PLAYER NEWS',
  team: 'TEAM NEWS',
  league: 'LEAGUE NEWS',
};

export const SHARE_PICTURE = {
  title: '릴스 공유',
  picture: '이미지로 공유',
  link: '링크 공유',
  saved: '이미지를 저장했어요',
} as const;
