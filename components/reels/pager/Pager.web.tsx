import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { flushSync } from 'react-dom';
import { REELS } from '@/constants/strings/reels';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { DRAWN_AROUND, type PagerProps } from './pagerProps';
import { useWheelAndKeys } from './useWheelAndKeys';

/** A page takes over the elements of the one that it replaces, which costs less than new ones. */
const SLOTS = DRAWN_AROUND * 2 + 1;

/**
 * Scroll snapping over the few pages that are drawn. They are placed in percentages, so a
 * fractional height cannot add up to a drift, and a flick can only stop on a page that exists.
 */
export function Pager(props: PagerProps): ReactElement {
  const { ref, count, index, onIndexChange, renderPage, focused } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const still = useReducedMotion();
  const place = useRef({ page: 0, pageHeight: 0, heading: null as number | null });

  function arrive(page: number): void {
    if (page === place.current.page) return;
    place.current.page = page;
    onIndexChange(page);
  }

  function scrollToPage(page: number, behavior: ScrollBehavior): void {
    scroller.current?.scrollTo({ top: page * place.current.pageHeight, behavior });
  }

  function follow(element: HTMLDivElement): void {
    const { pageHeight, heading } = place.current;
    // A scroll that comes of being hidden or resized is not the reader's.
    if (pageHeight === 0 || Math.abs(element.clientHeight - pageHeight) > 1) return;
    const page = Math.round(element.scrollTop / pageHeight);
    if (page === heading) place.current.heading = null;
    arrive(Math.max(Math.min(page, count - 1), 0));
  }

  function step(by: number): void {
    const { heading } = place.current;
    if (heading !== null) {
      // Steps quicker than the slide finish the last one at once, so that none is lost.
      scrollToPage(heading, 'instant');
      flushSync(() => arrive(heading));
    }
    const page = place.current.page + by;
    place.current.heading = page >= 0 && page < count ? page : null;
    if (place.current.heading !== null) scrollToPage(page, still ? 'instant' : 'smooth');
  }

  useImperativeHandle(ref, () => ({ step }));
  useWheelAndKeys(scroller, focused, step);

  useEffect(() => {
    const element = scroller.current!;
    const sizes = new ResizeObserver(([entry]) => {
      place.current.pageHeight = entry!.contentRect.height;
      place.current.heading = null;
      element.scrollTop = place.current.page * place.current.pageHeight;
    });
    sizes.observe(element);
    return () => sizes.disconnect();
  }, []);

  // The far pages come and go between frames. Only the next one cannot wait.
  const centre = Math.min(Math.max(useDeferredValue(index), index - 1), index + 1);
  const pages = Array.from({ length: SLOTS }, (_, at) => centre - DRAWN_AROUND + at)
    .filter((page) => page >= 0 && page < count)
    // In the order of their slots, since an element that moves in the document is laid out afresh.
    .sort((a, b) => (a % SLOTS) - (b % SLOTS));

  return (
    <div
      ref={scroller}
      data-testid="reels"
      role="region"
      aria-label={REELS.title}
      tabIndex={0}
      onScroll={({ currentTarget }) => follow(currentTarget)}
      onTouchStart={() => (place.current.heading = null)}
      style={SCROLLER}>
      {pages.map((page) => (
        <div
          key={page % SLOTS}
          inert={page !== index}
          aria-hidden={page !== index}
          style={{ ...PAGE, top: `${page * 100}%` }}>
          {/* A browser follows the element that it snapped to, so this one is never reused. */}
          <div key={page} style={SNAP_AREA} />
          {renderPage(page)}
        </div>
      ))}
    </div>
  );
}

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowX: 'hidden',
  overflowY: 'scroll',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  scrollSnapType: 'y mandatory',
  scrollbarWidth: 'none',
  outlineOffset: -2,
  willChange: 'scroll-position',
};

const PAGE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  display: 'flex',
  contain: 'strict',
  // A layer for each page, so that drawing a new one does not paint its neighbours again.
  willChange: 'transform',
};

const SNAP_AREA: CSSProperties = {
  position: 'absolute',
  inset: 0,
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};
