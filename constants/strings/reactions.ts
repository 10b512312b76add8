import type { ReactionKind } from '@/contract/kinds';

export const REACTION_NAMES: Record<ReactionKind, string> = {
  like: '좋아요',
  fire: '대박',
  doubt: '글쎄요',
};

export const REACTIONS = {
  bar: '반응',
  comments: '댓글',
  /** Voice control needs the count as the button shows it, as a word of its own. */
  counted: (name: string, shown: string): string => `${name} ${shown === '0' ? '0개' : shown}`,
  failed: (reason: string): string => `반응을 저장하지 못했어요. ${reason}`,
} as const;

export const SHARE = {
  share: '공유',
  copied: '링크를 복사했어요',
  failed: '공유하지 못했어요. 다시 시도해 주세요.',
} as const;
