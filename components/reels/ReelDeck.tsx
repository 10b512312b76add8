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
import type { NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import type { Round } from '@/hooks/useCatchUp';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useOlderReels } from '@/hooks/useOlderReels';
import { useOpen } from '@/hooks/useOpen';
import { useReact } from '@/hooks/useReactions';
import { useReadingOf } from '@/hooks/useReadingOf';
import { useSampleMode } from '@/hooks/useSampleMode';
import { online } from '@/lib/connection';
import { CaughtUpCard } from './CaughtUpCard';
import { isNarrow, type Frame } from './frame';
import { Progress, Stepper } from './headerParts';
import { LikeBurst, type LikeBurstHandle } from './LikeBurst';
import { OlderEnd } from './OlderEnd';
import { Pager } from './pager/Pager';
import type { PagerHandle } from './pager/pagerProps';
import { ReelCard, type ReelAction } from './ReelCard';
import { ReelSheets, type SheetRequest } from './ReelSheets';
import { HEADER_HEIGHT, ReelsHeader } from './ReelsHeader';

interface Props {
  team: TeamId | undefined;
  round: Round;
  screen: Omit<Frame, 'top'>;
  focused: boolean;
  filter: ReactNode;
  pill: ReactNode;
}

/** One round: the catch-up, its end, and then older news if the reader asks for it. */
export function ReelDeck({ team, round, screen, focused, filter, pill }: Props): ReactElement {
  const { planned } = round;
  const pager = useRef<PagerHandle>(null);
  const burst = useRef<LikeBurstHandle>(null);
  const [index, setIndex] = useState(0);
  const [continued, setContinued] = useState(false);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const [top, measureHeader] = useMeasuredHeight(useSafeAreaInsets().top + HEADER_HEIGHT);
  const frame = useMemo(() => ({ ...screen, top }), [screen, top]);

  const older = useOlderReels(team, round, continued ? Math.max(index - planned.length, 0) : -1);
  /** The pages without a reel are the end of the catch-up and the end of older news. */
  const pages = useMemo(
    () => [...planned, undefined, ...(continued ? [...older.reels, undefined] : [])],
    [planned, continued, older.reels],
  );
  useReadingOf(pages, index, focused);

  useEffect(() => {
    if (!continued) return;
    // The pager has the new pages by the next frame.
    const nextFrame = requestAnimationFrame(() => pager.current?.step(1));
    return () => cancelAnimationFrame(nextFrame);
  }, [continued]);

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

  function renderPage(page: number): ReactNode {
    const reel = pages[page];
    if (reel) return <ReelCard {...reel} frame={frame} sample={sample} onAction={act} />;
    if (page > planned.length) return <OlderEnd older={older} />;
    const anyOlder = older.reels.length > 0 || older.more !== 'none';
    const goOn = (): void => (continued ? pager.current?.step(1) : setContinued(true));
    return (
      <CaughtUpCard planned={planned} frame={frame} onContinue={anyOlder ? goOn : undefined} />
    );
  }

  return (
    <>
      <ReelsHeader
        onLayout={measureHeader}
        filter={filter}
        stepper={
          <Stepper
            index={index}
            planned={planned.length}
            pages={pages.length}
            narrow={isNarrow(frame)}
            onStep={(by) => pager.current?.step(by)}
          />
        }>
        <Progress done={index + 1} total={planned.length} />
        {pill}
      </ReelsHeader>
      <Pager
        ref={pager}
        count={pages.length}
        index={index}
        onIndexChange={setIndex}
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
