import { useEffect, useEffectEvent, type RefObject } from 'react';
import { createWheelStepper } from '@/lib/reels/wheel';

const KEY_STEPS: Record<string, number> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };
/** Firefox counts a mouse wheel in lines. */
const LINE_HEIGHT = 40;

function stepFor(event: KeyboardEvent): number | undefined {
  if (event.altKey || event.ctrlKey || event.metaKey) return undefined;
  if (document.querySelector('[aria-modal="true"]')) return undefined;
  if (event.key !== ' ') return KEY_STEPS[event.key];
  const pressesControl = (event.target as Element).closest('button, a, [role="tab"]');
  return pressesControl ? undefined : event.shiftKey ? -1 : 1;
}

/** In a browser: one page for each turn of the wheel or press of a key. */
export function useWheelAndKeys(
  scroller: RefObject<HTMLElement | null>,
  focused: boolean,
  onStep: (by: number) => void,
): void {
  const step = useEffectEvent(onStep);
  useEffect(() => {
    const element = scroller.current;
    if (!element || !focused) return;
    const wheelStep = createWheelStepper();

    function onWheel(event: WheelEvent): void {
      const zooms = event.ctrlKey;
      if (zooms || Math.abs(event.deltaX) > Math.abs(event.deltaY)) return;
      event.preventDefault();
      const by = wheelStep(event.deltaY * (event.deltaMode ? LINE_HEIGHT : 1), event.timeStamp);
      if (by) step(by);
    }
    function onKey(event: KeyboardEvent): void {
      const by = stepFor(event);
      if (!by) return;
      event.preventDefault();
      step(by);
    }

    const listening = new AbortController();
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    window.addEventListener('keydown', onKey, { signal: listening.signal });
    return () => listening.abort();
  }, [scroller, focused]);
}
