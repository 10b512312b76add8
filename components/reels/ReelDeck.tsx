import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/States';
import { DETAIL } from '@/constants/strings/news';
import { REELS } from '@/constants/strings/reels';
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { useMyTeam } from '@/hooks/stores/session';
import type { CatchUp, Round } from '@/hooks/useCatchUp';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useOpen } from '@/hooks/useOpen';
import { useReact } from '@/hooks/useReactions';
import { useReelInView } from '@/hooks/useReelInView';
import { useReelPages } from '@/hooks/useReelPages';
import { useSampleMode } from '@/hooks/useSampleMode';
import { online } from '@/lib/connection';
import { changeSince } from '@/lib/reels/catchUp';
import { END } from '@/lib/reels/deck';
import { CaughtUpCard } from './CaughtUpCard';
import { isNarrow, type Frame } from './frame';
import { ArrivalsPill, Progress, Stepper } from './headerParts';
import { LikeBurst, type LikeBurstHandle } from './LikeBurst';
import { OlderEnd } from './OlderEnd';
import { OpeningCard } from './OpeningCard';
import { Pager } from './pager/Pager';
import type { PagerHandle } from './pager/pagerProps';
import { ReelCard, type ReelAction } from './ReelCard';
import { ReelSheets, type SheetRequest } from './ReelSheets';
import { HEADER_HEIGHT, ReelsHeader } from './ReelsHeader';

interface Props {
  team: TeamId | undefined;
  round: Round;
  catchUp: CatchUp;
  screen: Omit<Frame, 'top'>;
  focused: boolean;
  filter: ReactNode;
}

/** One round: the night in one card, the catch-up, its end, and older news for who asks. */
export function ReelDeck({ team, round, catchUp, screen, focused, filter }: Props): ReactElement {
  const pager = useRef<PagerHandle>(null);
  const burst = useRef<LikeBurstHandle>(null);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const [top, measureHeader] = useMeasuredHeight(useSafeAreaInsets().top + HEADER_HEIGHT);
  const frame = useMemo(() => ({ ...screen, top }), [screen, top]);

  const deck = useReelPages(team, round, catchUp.fresh);
  const { pages, index, itemOf, arrivals, older, continued } = deck;
  useReelInView(deck, focused);
  const planned = pages.slice(0, pages.indexOf(END)).flatMap(({ reel }) => reel ?? []);
  const story = round.opening ? index : index + 1;
  const step = (by: number): void => pager.current?.step(by);

  useEffect(() => {
    if (!continued) return;
    // The pager has the new pages by the next frame.
    const nextFrame = requestAnimationFrame(() => pager.current?.step(1));
    return () => cancelAnimationFrame(nextFrame);
  }, [continued]);

  const myTeam = useMyTeam();
  const sample = useSampleMode();
  const react = useReact();
  const openNews = useRef(useOpen('/news/[id]'));
  const act = useCallback(
    (action: ReelAction, item: NewsItem) => {
      if (action === 'detail') openNews.current(item.id);
      else if (action !== 'like') setSheet({ kind: action, item, open: true });
      else if (online.get()) {
        burst.current?.show();
        react(item, 'like', true);
      }
    },
    [react],
  );

  function renderPage(at: number): ReactNode {
    const page = pages[at];
    switch (page?.kind) {
      case 'reel': {
        const item = itemOf(page.reel);
        if (!item)
          return <EmptyState icon="eye-slash" title={DETAIL.withdrawn} hint={REELS.goneHint} />;
        const card = { item, earlier: deck.stepsBefore(page.reel), seenBefore: round.seenBefore };
        return (
          <ReelCard
            {...card}
            change={changeSince(page.reel, round.seenBefore)}
            frame={frame}
            sample={sample}
            onAction={act}
          />
        );
      }
      case 'opening': {
        const reels = planned.map((reel) => ({ ...reel, item: itemOf(reel) ?? reel.item }));
        const night = { reels, team: team ?? myTeam, fixtures: catchUp.fixtures };
        return <OpeningCard {...night} frame={frame} onBegin={() => step(1)} />;
      }
      case 'end': {
        const anyOlder = older.reels.length > 0 || older.more !== 'none';
        const goOn = (): void => (continued ? step(1) : deck.goOn());
        const end = { team, round, catchUp, frame, read: planned };
        return <CaughtUpCard {...end} onContinue={anyOlder ? goOn : undefined} />;
      }
      default:
        return <OlderEnd older={older} />;
    }
  }

  return (
    <>
      <ReelsHeader
        onLayout={measureHeader}
        filter={filter}
        stepper={
          <Stepper
            {...{ index, story }}
            planned={planned.length}
            pages={pages.length}
            narrow={isNarrow(frame)}
            onStep={step}
          />
        }>
        <Progress done={story} total={planned.length} />
        {arrivals.length > 0 && (
          <ArrivalsPill count={arrivals.length} onPress={() => catchUp.showFirst(arrivals)} />
        )}
      </ReelsHeader>
      <Pager
        ref={pager}
        count={pages.length}
        index={index}
        onIndexChange={deck.goTo}
        renderPage={renderPage}
        focused={focused}
      />
      <LikeBurst ref={burst} />
      {sheet && (
        <ReelSheets
          request={sheet}
          focused={focused}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </>
  );
}
