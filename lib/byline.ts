import { CATEGORY_NAMES, NEWS, STAGE_NAMES } from '@/constants/strings/news';
import type { TransferStage } from '@/contract/kinds';
import type { NewsItem, Poster } from '@/contract/schemas/news';

export type Credited = Pick<NewsItem, 'byline' | 'sourceName'>;

export function posterName(poster: Poster): string {
  return poster.nameKo ?? poster.name;
}

/** The name as its owner writes it, where `posterName` gives another. */
export function originalName(poster: Poster): string | null {
  return posterName(poster) === poster.name ? null : poster.name;
}

/** `디 애슬레틱 (The Athletic)` */
export function bothNames(poster: Poster): string {
  return originalName(poster) ? `${posterName(poster)} (${poster.name})` : poster.name;
}

export interface Credit {
  /** Whose items a tap on the byline lists. */
  poster: Poster | null;
  /** The journalist, or else the outlet. */
  name: string;
  /** The outlet, when a journalist leads. */
  outlet: string | null;
  /** `데이비드 온스테인 인용` */
  cited: string | null;
}

export function creditOf({ byline, sourceName }: Credited): Credit {
  const [author, ...coAuthors] = byline.authors;
  const poster = author ?? byline.outlet;
  const name = poster ? posterName(poster) : sourceName;
  return {
    poster,
    name: coAuthors.length > 0 ? NEWS.andOthers(name, coAuthors.length) : name,
    outlet: author && byline.outlet ? posterName(byline.outlet) : null,
    cited: byline.cited && NEWS.cited(posterName(byline.cited)),
  };
}

/** The parts that are there, with a dot between them. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** 오피셜 is kept for a club's or the league's own announcement, not a reporter's word. */
export function stageName(stage: TransferStage, announced: boolean): string {
  return stage === 'official' && !announced ? NEWS.completed : STAGE_NAMES[stage];
}

type Staged = Pick<NewsItem, 'transferStage' | 'hereWeGo' | 'announced'>;

/** An agreed fee is still the stage `offer`, but 제안 beside HERE WE GO would read as a mistake. */
export function stageLabel({ transferStage, hereWeGo, announced }: Staged): string | null {
  const silent = transferStage === 'none' || (hereWeGo && transferStage === 'offer');
  return silent ? null : stageName(transferStage, announced);
}

/** `이적 · 메디컬` */
export function kindLabel(item: Staged & Pick<NewsItem, 'category'>): string {
  const stage = stageLabel(item);
  return stage === NEWS.completed ? stage : dotted(CATEGORY_NAMES[item.category], stage);
}

/** `이적 · 첼시` */
export function topicLabel(item: Pick<NewsItem, 'category' | 'clubs'>): string {
  return dotted(CATEGORY_NAMES[item.category], item.clubs[0]?.shortKo);
}
