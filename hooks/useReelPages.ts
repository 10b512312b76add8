import { useMemo, useState } from 'react';
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { inReadingOrder, stepsBefore, successorsIn, unseenIn } from '@/lib/reels/catchUp';
import { dealPages, END, OPENING, pageOf, reachedAt, type Page } from '@/lib/reels/deck';
import type { Reel, Story } from '@/lib/reels/reel';
import { useFollows } from './stores/follows';
import { useMyTeam } from './stores/session';
import type { Round } from './useCatchUp';
import { useOlderReels, type OlderReels } from './useOlderReels';
import { useTrueCopies } from './useTrueItems';

export interface ReelPages {
  pages: Page[];
  index: number;
  goTo: (index: number) => void;
  /** A card's item as it is now. Null when it is gone. */
  itemOf: (reel: Reel) => NewsItem | null;
  stepsBefore: (reel: Reel) => Reel['earlier'];
  /** What has become news since the round was planned. It waits behind the pill. */
  arrivals: Reel[];
  older: OlderReels;
  /** The reader has asked for older news. */
  continued: boolean;
  goOn: () => void;
}

/** Follows corrections to these cards' items. A card that is not among them is given as it is. */
function useItemOf(reels: Reel[]): ReelPages['itemOf'] {
  const items = useMemo(() => reels.map(({ item }) => item), [reels]);
  const copies = useTrueCopies(items);
  return useMemo(() => {
    const changed = new Map<string, NewsItem | null>();
    for (const [at, item] of items.entries())
      if (copies[at] !== item) changed.set(item.id, copies[at]!);
    return ({ item }) => (changed.has(item.id) ? changed.get(item.id)! : item);
  }, [items, copies]);
}

/** The pages of one round, and the reader's place in them. */
export function useReelPages(
  team: TeamId | undefined,
  round: Round,
  fresh: Story[] | undefined,
): ReelPages {
  const myTeam = useMyTeam();
  const follows = useFollows((saved) => saved.follows);
  const current = useMemo(() => successorsIn(fresh ?? []), [fresh]);
  const catchUp = useMemo(() => {
    const tastes = { asked: round.asked, myTeam, follows };
    const cards = inReadingOrder(round.planned, tastes).map((reel) => pageOf(reel, current(reel)));
    return round.opening ? [OPENING, ...cards] : cards;
  }, [round, current, myTeam, follows]);

  const [{ index, reached }, setPlace] = useState({ index: 0, reached: [catchUp[0] ?? END] });
  const [continued, setContinued] = useState(false);
  const older = useOlderReels(team, round, continued ? index - reached.indexOf(END) : -1);
  const olderPages = useMemo(
    () => (continued ? older.reels.map((reel) => pageOf(reel)) : null),
    [continued, older.reels],
  );

  const dealt = useMemo(
    () => dealPages(reached, { catchUp, older: olderPages }),
    [reached, catchUp, olderPages],
  );
  const itemOf = useItemOf(useMemo(() => dealt.flatMap(({ reel }) => reel ?? []), [dealt]));
  const pages = useMemo(
    () => dealt.filter(({ reel }, at) => at < reached.length || !reel || itemOf(reel)),
    [dealt, reached, itemOf],
  );

  const news = useMemo(() => {
    const known = round.source.items.flatMap(({ reels }) => reels.map(({ id }) => id));
    return unseenIn(fresh ?? [], new Set([...known, ...round.seenBefore]), round.start);
  }, [round, fresh]);
  const isDealt = ({ id }: Reel): boolean => dealt.some(({ reel }) => reel?.id === id);

  return {
    pages,
    index: Math.min(index, pages.length - 1),
    goTo: (page) =>
      setPlace((last) => ({ index: page, reached: reachedAt(page, pages, last.reached) })),
    itemOf,
    stepsBefore: (reel) => stepsBefore(reel, current(reel)),
    arrivals: news.flatMap((reels) => reels.find((reel) => !isDealt(reel)) ?? []),
    older,
    continued,
    goOn: () => setContinued(true),
  };
}
