import type { Category, TransferStage, TranslationFault } from '@/contract/kinds';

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
  gossip: '가십',
  corrected: '수정됨',
  viaTelegram: '텔레그램 채널 경유',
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
  arrived: 'NEW',
  repeats: (count: number): string => `같은 소식 ${count}건 더`,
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
} as const;

export const DETAIL = {
  correctedAt: (time: string): string => `${time} 수정됨`,
  cameThrough: (channel: string): string => `텔레그램 채널을 거쳐 받은 글이에요 (${channel})`,
  rewriting: '원문이 바뀌어 다시 번역하고 있어요',
  rewritingHint: '이전 요약은 내렸어요. 댓글과 반응은 그대로 남아 있어요.',
  showSentences: '원문 문장 보기',
  hideSentences: '원문 문장 접기',
  moreMachineTranslated: '둘째 문단에는 기계 번역이 들어 있어요.',
  image: (source: string): string => `${source}의 사진`,
  story: '이 이슈의 흐름',
  firstReport: '첫 보도',
  firstBy: (name: string): string => `${name} 첫 보도`,
  standing: '현재 상황',
  late: '늦은 보도',
  moreSteps: (count: number): string => `지난 흐름 ${count}개 더 보기`,
  repeats: '같은 소식을 전한 보도',
  thisReport: '지금 보는 소식',
  wholeStory: (count: number): string => `이 이슈의 보도 ${count}건 모두 보기`,
  withdrawn: '내려간 소식이에요',
  withdrawnHint: '원문이 삭제됐거나 더 이상 볼 수 없는 소식이에요.',
} as const;

export const ISSUES = {
  title: '핫이슈',
  all: '전체 이슈',
  more: '다음 순위 보기',
  reports: (count: number): string => `보도 ${count}건`,
  toldBy: (step: string | null, sources: number): string =>
    `${step ?? '이 소식'} 보도 ${sources}곳`,
  latest: (time: string): string => `최근 보도 ${time}`,
  newerWaiting: '새 보도 번역 대기',
  unsaved: (count: number): string =>
    `나머지 보도 ${count}건은 저장되지 않아, 연결되면 볼 수 있어요.`,
  empty: '아직 이슈가 없어요',
  emptyForTeam: '아직 이 팀의 이슈가 없어요',
  emptyHint: '같은 소식을 다룬 보도를 하나로 묶어 보여 드려요.',
  gone: '더 이상 볼 수 없는 이슈예요',
  goneHint: '다른 이슈와 합쳐졌거나 보도가 내려갔어요.',
} as const;

export const WAITING = {
  mark: '번역 대기',
  counted: (count: number): string => `번역 대기 ${count}건`,
  newer: (count: number): string => `번역 대기 중인 새 보도 ${count}건`,
  link: (count: number): string => `번역 대기 ${count > 999 ? '999+' : count}`,
  explanation: '아직 한국어로 옮기지 못한 보도예요. 누르면 원문이 열려요.',
  empty: '번역을 기다리는 보도가 없어요',
  emptyHint: '들어온 보도는 모두 피드에서 볼 수 있어요.',
} as const;

export const TRANSLATION_REPORT = {
  title: '번역 오류 신고',
  reason: '잘못된 부분',
  reasons: {
    meaning: '뜻이 원문과 달라요',
    name: '선수나 구단 이름이 틀렸어요',
    number: '금액, 점수나 날짜가 틀렸어요',
    awkward: '문장이 어색해요',
  } satisfies Record<TranslationFault, string>,
  note: '어떻게 고치면 좋을까요? (선택)',
  send: '신고하기',
  sent: '알려 주셔서 고마워요. 운영자가 확인할게요.',
} as const;
