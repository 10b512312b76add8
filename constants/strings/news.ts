import type { Category, TransferStage } from '@/contract/kinds';

export const CATEGORY_NAMES: Record<Category, string> = {
  transfer: '이적',
  player: '선수',
  team: '팀',
  league: '리그',
};

export const STAGE_NAMES: Record<TransferStage, string> = {
  none: '보도',
  offer: '제안',
  personal_terms: '개인 합의',
  medical: '메디컬',
  official: '오피셜',
};

export const NEWS = {
  original: '원문',
  openOriginal: '원문 보기',
  openFailed: '원문을 열지 못했어요. 다시 시도해 주세요.',
  paywalled: '유료',
  machineTranslated: '기계 번역',
  completed: '이적 완료',
  hereWeGo: 'HERE WE GO',
  cited: (name: string): string => `${name} 인용`,
  andOthers: (name: string, others: number): string => `${name} 외 ${others}명`,
  otherSources: (count: number): string => `외 ${count}곳`,
  sources: (count: number): string => `출처 ${count}곳`,
  postsBy: (name: string): string => `${name}의 소식 보기`,
  stageIs: (stage: string): string => `이적 단계: ${stage}`,
  teamFilter: '팀 선택',
  allTeams: '전체',
  myTeam: (name: string): string => `${name}, 내 팀`,
  disclaimer: '요약은 원문과 표현이 다를 수 있고, 루머는 확인되지 않았을 수 있어요.',
} as const;

export const FEED = {
  categoryFilter: '종류 선택',
  allCategories: '모든 소식',
  newItems: (count: number): string => `새 소식 ${count > 99 ? '99+' : count}개`,
  empty: '아직 소식이 없어요',
  emptyHint: '새 소식이 올라오면 바로 알려 드릴게요.',
  emptyForTeam: '아직 이 팀의 소식이 없어요',
  emptyForCategory: '아직 이 종류의 소식이 없어요',
  showAll: '전체 소식 보기',
  end: '소식을 끝까지 봤어요',
  savedEnd: '저장된 소식은 여기까지예요',
  moreFailed: '다음 소식을 불러오지 못했어요',
  reactions: (count: number): string => `반응 ${count}개`,
  comments: (count: number): string => `댓글 ${count}개`,
  posterTitle: '이 출처의 소식',
} as const;

export const DETAIL = {
  share: '이 소식 보내기',
  showSentences: '원문 문장 보기',
  hideSentences: '원문 문장 접기',
  moreMachineTranslated: '둘째 문단에는 기계 번역이 들어 있어요.',
  image: (source: string): string => `${source}의 사진`,
  story: '이 이슈의 흐름',
  firstReport: '첫 보도',
  thisReport: '지금 보는 소식',
  wholeStory: (count: number): string => `보도 ${count}건 모두 보기`,
  withdrawn: '내려간 소식이에요',
  withdrawnHint: '원문이 삭제됐거나 더 이상 볼 수 없는 소식이에요.',
} as const;

export const ISSUES = {
  title: '핫이슈',
  all: '전체 이슈',
  more: '다음 순위 보기',
  reports: (count: number): string => `보도 ${count}건`,
  empty: '아직 이슈가 없어요',
  emptyForTeam: '아직 이 팀의 이슈가 없어요',
  emptyHint: '같은 소식을 다룬 보도를 하나로 묶어 보여 드려요.',
  gone: '더 이상 볼 수 없는 이슈예요',
  goneHint: '다른 이슈와 합쳐졌거나 보도가 내려갔어요.',
} as const;
