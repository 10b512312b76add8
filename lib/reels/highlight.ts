import { PICTURE } from '@/constants/strings/reels';
import type { ClubRef } from '@/contract/schemas/common';
import type { Highlight } from '@/contract/schemas/highlight';
import type { NewsItem } from '@/contract/schemas/news';

export type Fact<Kind extends Highlight['kind']> = Extract<Highlight, { kind: Kind }>;

export function winnerOf(result: Fact<'result'>): 'first' | 'second' | null {
  if (result.shootOut) return result.shootOut.winner;
  if (result.firstScore === result.secondScore) return null;
  return result.firstScore > result.secondScore ? 'first' : 'second';
}

/** The club whose colour a reel takes. */
export function leadClub({ highlight, clubs }: NewsItem): ClubRef | undefined {
  switch (highlight?.kind) {
    case 'move':
      return highlight.to;
    case 'result':
      return highlight[winnerOf(highlight) ?? 'first'];
    case 'draw':
      return highlight.ties[0]?.first;
    default:
      return highlight?.club ?? clubs[0];
  }
}

export function isHalted({ highlight }: NewsItem): boolean {
  return highlight?.kind === 'move' && highlight.halted;
}

/** `3주 결장`. `시즌 아웃` says it already. */
export function timeOutLabel(timeOut: string): string {
  return timeOut.includes(PICTURE.ruledOut) ? timeOut : `${timeOut} ${PICTURE.out}`;
}
