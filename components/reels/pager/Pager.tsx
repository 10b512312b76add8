import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { DRAWN_AROUND, type PagerProps } from './pagerProps';

/** iOS rebuilds the native view whenever its number of pages changes, so that never does. */
export const NATIVE_PAGES = 160;
/** At rest this near either end of them, the native pages are made to stand for another stretch. */
const MARGIN = 20;

/** Full-screen pages, one a flick. The native view mounts every page, so far ones are left empty. */
export function Pager({ ref, count, index, onIndexChange, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const still = useReducedMotion();
  /** The page that the first native one stands for. */
  const [first, setFirst] = useState(0);
  /** Where the native view is, which may be past the last page. */
  const place = useRef({ page: 0, first: 0 });

  function turnTo(page: number): void {
    if (still) pager.current?.setPageWithoutAnimation(page - first);
    else pager.current?.setPage(page - first);
  }

  useImperativeHandle(ref, () => ({
    step(by) {
      if (index + by >= 0 && index + by < count) turnTo(index + by);
    },
  }));

  useLayoutEffect(() => {
    if (place.current.first === first) return;
    place.current.first = first;
    pager.current?.setPageWithoutAnimation(place.current.page - first);
  }, [first]);

  function arrive(position: number): void {
    const page = first + position;
    place.current.page = page;
    // A flick past the last page springs back, as at the end of a list.
    if (page >= count) turnTo(count - 1);
    onIndexChange(Math.min(page, count - 1));
  }

  function rest(): void {
    const { page } = place.current;
    const nearStart = first > 0 && page - first < MARGIN;
    const nearEnd = page - first >= NATIVE_PAGES - MARGIN;
    if (page >= count) turnTo(count - 1);
    else if (nearStart || nearEnd) setFirst(Math.max(page - NATIVE_PAGES / 2, 0));
  }

  return (
    <PagerView
      ref={pager}
      testID="reels"
      orientation="vertical"
      offscreenPageLimit={1}
      overdrag
      onPageSelected={({ nativeEvent }) => arrive(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'idle') rest();
      }}
      style={styles.fill}>
      {Array.from({ length: NATIVE_PAGES }, (_, position) => {
        const page = first + position;
        return (
          <View key={position} collapsable={false} aria-hidden={page !== index}>
            {page < count && Math.abs(page - index) <= DRAWN_AROUND && renderPage(page)}
          </View>
        );
      })}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
