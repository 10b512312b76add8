import { CATEGORY_NAMES, NEWS } from '@/constants/strings/news';
import { PICTURE, REELS } from '@/constants/strings/reels';
import { TRANSFER_STAGES, type TransferStage } from '@/contract/kinds';
import type { NewsItem } from '@/contract/schemas/news';
import { stageName } from '@/lib/byline';
import { isHalted, leadClub, timeOutLabel } from './highlight';

export const MOST_SEEN_STORIES = 500;
const MOST_FACTS = 16;

/** What the reader knows of one story. */
export interface SeenStory {
  story: string;
  itemId: string;
  position: string;
  /** The furthest that any report they saw had come. */
  stage: TransferStage;
  facts: string[];
}

interface Fact {
  key: string;
  /** How the story has moved, for a reader to whom this fact is new. */
  told: string;
}

export const storyOf = (item: NewsItem): string => item.clusterId ?? item.id;

const rankOf = (stage: TransferStage): number => TRANSFER_STAGES.indexOf(stage);
const clubFact = (clubId: string): string => `club ${clubId}`;
const fact = (told: string): Fact => ({ key: told, told });

function drawnFacts({ highlight: drawn, transferStage }: NewsItem, known: TransferStage): Fact[] {
  switch (drawn?.kind) {
    case 'move': {
      const step = fact(`${drawn.to.shortKo} ${drawn.state}`);
      // Rumours have many words for the same interest, and a slow outlet retells earlier steps.
      const current =
        transferStage !== 'none' && known !== 'official' && rankOf(transferStage) >= rankOf(known);
      return drawn.halted || current ? [step] : [{ ...step, key: clubFact(drawn.to.id) }];
    }
    case 'official':
      return [fact(`${drawn.action} ${stageName('official', true)}`)];
    case 'injury':
      return [fact(timeOutLabel(drawn.timeOut))];
    case 'result':
      return [{ key: [drawn.first.id, drawn.second.id].sort().join(), told: PICTURE.fullTime }];
    default:
      return [];
  }
}

/** The most telling first. */
function factsOf(item: NewsItem, known: TransferStage): Fact[] {
  return [
    ...(item.hereWeGo && known !== 'official' ? [fact(NEWS.hereWeGo)] : []),
    ...drawnFacts(item, known),
    { key: item.category, told: REELS.newKind(CATEGORY_NAMES[item.category]) },
  ];
}

/** A story gets another id when it is merged, so the item itself also identifies it. */
export function findSeen(stories: SeenStory[], item: NewsItem): SeenStory | undefined {
  return stories.find(({ story, itemId }) => story === storyOf(item) || itemId === item.id);
}

/** How the story has moved since it was seen. Null when the item only tells it again. */
export function movementSince(seen: SeenStory, item: NewsItem): string | null {
  if (item.position < seen.position) return null;
  if (!isHalted(item) && rankOf(item.transferStage) > rankOf(seen.stage)) {
    const reached = stageName(item.transferStage, item.announced);
    return seen.stage === 'none'
      ? REELS.reachedStage(reached)
      : `${stageName(seen.stage, false)} → ${reached}`;
  }
  return factsOf(item, seen.stage).find(({ key }) => !seen.facts.includes(key))?.told ?? null;
}

/** The stories with this item seen, most recent first. The oldest beyond the limit are forgotten. */
export function withSeen(stories: SeenStory[], item: NewsItem): SeenStory[] {
  const before = findSeen(stories, item);
  const known = before?.stage ?? 'none';
  const facts = [
    ...factsOf(item, known).map(({ key }) => key),
    ...[...item.clubs, leadClub(item)].flatMap((club) => (club ? clubFact(club.id) : [])),
    ...(before?.facts ?? []),
  ];
  const seen: SeenStory = {
    story: storyOf(item),
    itemId: item.id,
    position: before && before.position > item.position ? before.position : item.position,
    stage: rankOf(item.transferStage) > rankOf(known) ? item.transferStage : known,
    facts: [...new Set(facts)].slice(0, MOST_FACTS),
  };
  return [seen, ...stories.filter((other) => other !== before)].slice(0, MOST_SEEN_STORIES);
}
