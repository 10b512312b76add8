import { PICTURE } from '@/constants/strings/reels';
import type { ClubRef } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';

/** The club whose colour a reel takes. */
export function leadClub({ highlight, clubs }: NewsItem): ClubRef | undefined {
  switch (highlight?.kind) {
    case 'move':
      return highlight.to;
    case 'result':
      return highlight.secondScore > highlight.firstScore ? highlight.second : highlight.first;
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
