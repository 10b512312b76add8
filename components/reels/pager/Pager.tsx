import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { DRAWN_AROUND, type PagerProps } from './pagerProps';

/** Full-screen pages, one a flick. The native view mounts every page, so far ones are left empty. */
export function Pager({ ref, count, index, onIndexChange, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const still = useReducedMotion();
  // iOS rebuilds the native view when the number of pages changes, so new pages wait out a swipe.
  const [countAtSwipe, setCountAtSwipe] = useState<number>();
  const mounted = countAtSwipe ?? count;

  useImperativeHandle(ref, () => ({
    step(by) {
      const page = index + by;
      if (page < 0 || page >= mounted) return;
      if (still) pager.current?.setPageWithoutAnimation(page);
      else pager.current?.setPage(page);
    },
  }));

  return (
    <PagerView
      ref={pager}
      testID="reels"
      orientation="vertical"
      offscreenPageLimit={1}
      overdrag
      onPageSelected={({ nativeEvent }) => onIndexChange(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) =>
        setCountAtSwipe(nativeEvent.pageScrollState === 'idle' ? undefined : mounted)
      }
      style={styles.fill}>
      {Array.from({ length: mounted }, (_, page) => (
        <View key={page} collapsable={false} aria-hidden={page !== index}>
          {Math.abs(page - index) <= DRAWN_AROUND && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
