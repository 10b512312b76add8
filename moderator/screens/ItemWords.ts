import type { Category, Engine, TransferStage, TranslationFault } from '@/contract/kinds';

export const CATEGORY_WORDS: Record<Category, string> = {
  transfer: '이적',
  player: '선수',
  team: '팀',
  league: '리그',
};

export const STAGE_WORDS: Record<TransferStage, string> = {
  none: '단계 없음',
  offer: '제안',
  personal_terms: '개인 합의',
  medical: '메디컬',
  official: '이적 완료',
};

export const ENGINE_WORDS: Record<Engine, string> = {
  writer: '자동 작성',
  model: '기계 번역',
  moderator: '운영자 작성',
};

export const FAULT_WORDS: Record<TranslationFault, string> = {
  meaning: '뜻이 다름',
  name: '이름이 틀림',
  number: '금액·점수·날짜가 틀림',
  awkward: '문장이 어색함',
};

export const showCount = (count: number): string => count.toLocaleString('ko-KR');
