import { millisecondsInDay } from 'date-fns/constants';
import { STEPS } from '@/constants/strings/reels';
import type { TeamId } from '@/contract/teams';
import { isFollowedItem, type Follow } from '@/lib/follows';
import { uniqueBy, type Reel, type Story } from './reel';

/** A catch-up covers a day, and for a reader who has been away longer, up to three. */
export const SPAN_MS = { least: millisecondsInDay, most: 3 * millisecondsInDay };

/** The ids of the developments whose cards have been on the screen. */
export type Seen = ReadonlySet<string>;

/**
 * Where the catch-up begins. It is counted back from the newest story, so that a quiet day or a
 * wrong device clock still leaves some. `stories` are newest first.
 */
export function startOfCatchUp(stories: Story[], seen: Seen): number {
  const newest = stories[0]?.movedAt ?? 0;
  if (seen.size === 0) return newest - SPAN_MS.least;
  const lastSeen = stories
    .flatMap(({ reels }) => reels)
    .flatMap(({ id, at, earlier }) => [
      { id, at },
      ...earlier.map((step) => ({ id: step.id, at: Date.parse(step.at) })),
    ])
    .reduce((last, { id, at }) => (seen.has(id) ? Math.max(last, at) : last), -Infinity);
  return Math.min(Math.max(lastSeen, newest - SPAN_MS.most), newest - SPAN_MS.least);
}

/** For each story that has any, its unseen developments since `start`, heaviest first. */
export function unseenIn(stories: Story[], seen: Seen, start: number): Reel[][] {
  return stories
    .map(({ reels }) => reels.filter(({ id, at }) => at >= start && !seen.has(id)))
    .filter((reels) => reels.length > 0);
}

/** One card for each story, on its heaviest unseen development, unless another was asked for. */
export function planCatchUp(unseen: Reel[][], askedFor: Reel[] = []): Reel[] {
  const asked = new Set(askedFor.map(({ id }) => id));
  const cards = unseen.flatMap((reels) => {
    const wanted = reels.filter(({ id }) => asked.has(id));
    return wanted.length > 0 ? wanted : reels.slice(0, 1);
  });
  // A story can move from one page of the server's list to another while they are fetched.
  return uniqueBy(cards, ({ id }) => id);
}

export interface Tastes {
  /** The developments that the reader asked for, by the pill or on the end card. */
  asked: ReadonlySet<string>;
  myTeam: TeamId | null;
  follows: Follow[];
}

/** Something that happened, then interest and talks, and then gossip and items with no event. */
function firmnessOf({ development: { step }, gossip }: Reel['item']): number {
  if (!step || gossip) return 0;
  return step === 'interest' || step === 'talks' ? 1 : 2;
}

/** What was asked for, my team, what I follow, the firmer, more sources, and then the newer. */
export function inReadingOrder(reels: Reel[], { asked, myTeam, follows }: Tastes): Reel[] {
  const claims = ({ id, item, at }: Reel): number[] => [
    Number(asked.has(id)),
    Number(myTeam !== null && item.teamIds.includes(myTeam)),
    Number(isFollowedItem(follows, item)),
    firmnessOf(item),
    item.sourceCount,
    at,
  ];
  return reels
    .map((reel) => ({ reel, claims: claims(reel) }))
    .sort((a, b) => b.claims.map((claim, at) => claim - a.claims[at]!).find(Boolean) ?? 0)
    .map(({ reel }) => reel);
}

/** Finds what a card that was planned earlier should show now: itself, or what overtook it. */
export function successorsIn(stories: Story[]): (reel: Reel) => Reel {
  const reels = stories.flatMap((story) => story.reels);
  const byId = new Map([
    ...reels.flatMap((reel) => reel.earlier.map(({ id }) => [id, reel] as const)).reverse(),
    ...reels.map((reel) => [reel.id, reel] as const),
  ]);
  return (reel) => byId.get(reel.id) ?? reel;
}

/** A card that has been read keeps its item, but its earlier steps follow corrections. */
export function stepsBefore(reel: Reel, successor: Reel): Reel['earlier'] {
  if (successor.id === reel.id) return successor.earlier;
  return successor.earlier.slice(successor.earlier.findIndex(({ id }) => id === reel.id) + 1);
}

/** What has changed since the last step that the reader saw. One club's step follows no other's. */
export function changeSince({ item, suitor, earlier }: Reel, seen: Seen): string | null {
  const { label } = item.development;
  const known = earlier.filter(({ id }) => seen.has(id));
  if (!label || known.length === 0) return null;
  const was = known.find((step) => !suitor || step.suitor?.name === suitor)?.label;
  if (!was) return STEPS.since(suitor ? `${suitor} ${label}` : label);
  return STEPS.since(was === label ? STEPS.again(label) : `${was} → ${label}`);
}

/** Every other story, where it stands, newest first. More `stories` only add to its end. */
export function olderReels(planned: Reel[], stories: Story[]): Reel[] {
  const shown = new Set(planned.flatMap(({ id, issueId }) => [id, issueId]));
  const standings = stories.flatMap(({ reels }) => reels.slice(0, 1));
  return standings.filter(({ id, issueId }) => !shown.has(id) && !shown.has(issueId));
}
