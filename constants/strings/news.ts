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
