import { CATEGORY_NAMES, ISSUES, NEWS, STAGE_NAMES } from '@/constants/strings/news';
import type { TransferStage } from '@/contract/kinds';
import { creditedName, leadingPoster, shownName } from '@/contract/names';
import type { IssueCluster, NewsItem, Poster } from '@/contract/schemas/news';

export type Credited = Pick<NewsItem, 'byline' | 'sourceName' | 'via'>;

/** The name as its owner writes it, where `shownName` gives another. */
export function originalName(poster: Poster): string | null {
  return shownName(poster) === poster.name ? null : poster.name;
}

/** `디 애슬레틱 (The Athletic)` */
export function bothNames(poster: Poster): string {
  return originalName(poster) ? `${shownName(poster)} (${poster.name})` : poster.name;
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
  /** `텔레그램 채널 경유` */
  via: string | null;
}

export function creditOf(item: Credited): Credit {
  const { byline, via } = item;
  const [author, ...coAuthors] = byline.authors;
  const name = creditedName(item);
  return {
    poster: leadingPoster(item),
    name: coAuthors.length > 0 ? NEWS.andOthers(name, coAuthors.length) : name,
    outlet: author && byline.outlet ? shownName(byline.outlet) : null,
    cited: byline.cited && NEWS.cited(shownName(byline.cited)),
    via: via && NEWS.viaTelegram,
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

type Staged = Pick<NewsItem, 'transferStage' | 'hereWeGo' | 'announced'> &
  Partial<Pick<NewsItem, 'development'>>;

/** The step that an item reports, or else its stage. HERE WE GO has a mark of its own. */
export function stageLabel({
  transferStage,
  hereWeGo,
  announced,
  development,
}: Staged): string | null {
  if (development?.label)
    return hereWeGo && development.step === 'here_we_go' ? null : development.label;
  // An agreed fee is still the stage `offer`, but 제안 beside HERE WE GO would read as a mistake.
  const silent = transferStage === 'none' || (hereWeGo && transferStage === 'offer');
  return silent ? null : stageName(transferStage, announced);
}

/** `이적 · 메디컬` */
export function kindLabel(item: Staged & Pick<NewsItem, 'category'>): string {
  const stage = stageLabel(item);
  const kind = CATEGORY_NAMES[item.category];
  return stage?.startsWith(kind) ? stage : dotted(kind, stage);
}

/** Where an issue stands. When only some of its sources say so, it says how many. */
export function standingLabel({ deciding, sourceCount }: IssueCluster): string | null {
  const step = deciding.item.development.label ?? stageLabel(deciding.item);
  return deciding.sourceCount < sourceCount ? ISSUES.toldBy(step, deciding.sourceCount) : step;
}

/** `이적 · 첼시` */
export function topicLabel(item: Pick<NewsItem, 'category' | 'clubs'>): string {
  return dotted(CATEGORY_NAMES[item.category], item.clubs[0]?.shortKo);
}
