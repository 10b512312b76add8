import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { List } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { matchesTags } from '@/lib/feed';
import { arrivalsSince, oncePerStory, planCatchUp, type Reel } from '@/lib/reels/catchUp';
import { useSavedContent } from './stores/savedContent';
import { useRestored } from './stores/savedStore';
import { useSeenStories } from './stores/seenStories';
import { useMyTeam, useSession } from './stores/session';
import { useOnline } from './useOnline';
import { useRecentStories } from './useRecentStories';
import { useSettled } from './useSettled';

/** After this long away it is a new visit, and nobody is in the middle of a card. */
const NEW_VISIT_MS = 30 * 60_000;
/** The order needs a member's team, but not at the price of an empty screen. */
const PROFILE_WAIT_MS = 2000;

/** One run through the reels. It never changes, so nothing moves under the reader. */
export interface Round {
  number: number;
  planned: Reel[];
  /** The stories that it was planned from, and where older ones continue. */
  source: List<NewsItem>;
}

export interface CatchUp {
  /** Null until there are stories, from the server or the saved feed. */
  round: Round | null;
  error: Error | null;
  retry: () => void;
  /** Stories that have arrived or moved since the round was planned. */
  waiting: number;
  showWaiting: () => void;
}

function savedStories(items: NewsItem[], team: TeamId | undefined): List<NewsItem> | undefined {
  const stories = oncePerStory(items.filter((item) => matchesTags(item, { team })));
  return items.length > 0 ? { items: stories, nextCursor: items.at(-1)!.position } : undefined;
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
  const { data: fresh, error, refetch } = useRecentStories(team, focused);
  const myTeam = useMyTeam();
  const profileDue = useSession(({ token, profile }) => token !== null && profile === null);
  const waitedEnough = useSettled(profileDue, PROFILE_WAIT_MS);
  const knowsReader = useRestored(useSeenStories) && (!profileDue || waitedEnough);
  const unreachable = !useOnline() || error !== null;
  const [round, setRound] = useState<Round | null>(null);

  function begin(source: List<NewsItem>, askedFor?: Reel[]): void {
    const seen = useSeenStories.getState().stories;
    const planned = planCatchUp(source.items, { seen, myTeam, askedFor });
    setRound((last) => ({ number: (last?.number ?? 0) + 1, planned, source }));
  }

  const saved = useSavedContent(({ items }) => (unreachable && !round ? items : undefined));
  const source = fresh ?? (saved && savedStories(saved, team));
  const nothingToDisturb = !round || (round.source.items.length === 0 && round.source !== source);
  if (knowsReader && source && nothingToDisturb) begin(source);

  useNewVisit(focused, async () => {
    const { data, isError } = await refetch();
    if (data && !isError) begin(data);
  });

  const waiting = useMemo(
    () =>
      round && fresh
        ? arrivalsSince(round.planned, fresh.items, useSeenStories.getState().stories)
        : [],
    [round, fresh],
  );

  return {
    round,
    error,
    retry: () => void refetch(),
    waiting: waiting.length,
    showWaiting: () => fresh && begin(fresh, waiting),
  };
}
