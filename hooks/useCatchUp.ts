import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { List } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { matchesTags } from '@/lib/feed';
import { planCatchUp, startOfCatchUp, unseenIn, type Seen } from '@/lib/reels/catchUp';
import { fixturesOf, needsOpening, type Fixtures } from '@/lib/reels/night';
import { savedStories, type Reel, type Story } from '@/lib/reels/reel';
import { useFollows } from './stores/follows';
import { useSavedContent } from './stores/savedContent';
import { useRestored } from './stores/savedStore';
import { seenAmong, useSeenStories } from './stores/seenStories';
import { useMyTeam, useSession } from './stores/session';
import { matchesQuery } from './useMatches';
import { useOnline } from './useOnline';
import { useRecentStories } from './useRecentStories';
import { useSettled } from './useSettled';

/** After this long away it is a new visit, and nobody is in the middle of a card. */
const NEW_VISIT_MS = 30 * 60_000;
/** The first card needs a member's team and its fixtures, but not at the price of an empty screen. */
const READER_WAIT_MS = 2000;

/** One run through the reels, as it was planned. */
export interface Round {
  number: number;
  /** It covers what became news from this time on. */
  start: number;
  planned: Reel[];
  /** The ids of those that the reader asked for. */
  asked: ReadonlySet<string>;
  /** Whether it opens with the night in one card. */
  opening: boolean;
  seenBefore: Seen;
  /** The stories that it was planned from, and where older ones continue. */
  source: List<Story>;
}

export interface CatchUp {
  /** Null until there are stories, from the server or the saved feed. */
  round: Round | null;
  /** The stories as they stand now. Undefined while the server cannot say. */
  fresh: Story[] | undefined;
  /** Those of the chosen team, or else of the member's. */
  fixtures: Fixtures;
  error: Error | null;
  retry: () => void;
  /** Plans the rest of the visit again, with these cards first. */
  showFirst: (reels: Reel[]) => void;
}

function savedSource(items: NewsItem[], team: TeamId | undefined): List<Story> | undefined {
  const stories = savedStories(items.filter((item) => matchesTags(item, { team })));
  return items.length > 0 ? { items: stories, nextCursor: null } : undefined;
}

/** Calls back when the screen is looked at again after a long time. */
function useNewVisit(focused: boolean, onVisit: () => void): void {
  const leftAt = useRef<number>(undefined);
  const visit = useEffectEvent(onVisit);
  useEffect(() => {
    function note(present: boolean): void {
      if (present && leftAt.current && Date.now() - leftAt.current > NEW_VISIT_MS) visit();
      leftAt.current = present ? undefined : (leftAt.current ?? Date.now());
    }
    note(focused);
    const app = AppState.addEventListener('change', (state) => note(focused && state === 'active'));
    return () => app.remove();
  }, [focused]);
}

/** The catch-up for one filter. Mount it afresh for another. */
export function useCatchUp(team: TeamId | undefined, focused: boolean): CatchUp {
  const [round, setRound] = useState<Round | null>(null);
  const restored = [useRestored(useSeenStories), useRestored(useFollows)].every(Boolean);
  const recent = useRecentStories(team, { watched: focused && restored, backTo: round?.start });
  const { data: fresh, error, refetch } = recent;
  const unreachable = !useOnline() || error !== null;

  const myTeam = useMyTeam();
  const club = team ?? myTeam;
  const matches = useQuery({ ...matchesQuery, enabled: focused && club !== null });
  const fixtures = fixturesOf(club, matches.data ?? []);
  const profileDue = useSession(({ token, profile }) => token !== null && profile === null);
  const readerDue = !unreachable && (profileDue || (club !== null && matches.isPending));
  const waitedEnough = useSettled(readerDue, READER_WAIT_MS);

  function begin(source: List<Story>, askedFor: Reel[] = []): void {
    const seen = seenAmong(source.items);
    const sameVisit = round !== null && askedFor.length > 0;
    const start = sameVisit ? round.start : startOfCatchUp(source.items, seen);
    const planned = planCatchUp(unseenIn(source.items, seen, start), askedFor);
    setRound((last) => ({
      number: (last?.number ?? 0) + 1,
      ...{ start, planned, source, seenBefore: seen },
      asked: new Set(askedFor.map(({ id }) => id)),
      opening: !sameVisit && needsOpening(planned.length, fixtures),
    }));
  }

  const saved = useSavedContent(({ items }) => (unreachable && !round ? items : undefined));
  const source = fresh ?? (saved && savedSource(saved, team));
  const nothingToDisturb = !round || (round.source.items.length === 0 && round.source !== source);
  if (restored && (!readerDue || waitedEnough) && source && nothingToDisturb) begin(source);

  useNewVisit(focused, async () => {
    const { data, isError } = await refetch();
    if (data && !isError) begin(data);
  });

  return {
    round,
    fresh: unreachable ? undefined : fresh?.items,
    fixtures,
    error,
    retry: () => void refetch(),
    showFirst: (reels) => round && begin(fresh ?? round.source, reels),
  };
}
