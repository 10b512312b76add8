import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { DRAWN_AROUND, type PagerProps } from './pagerProps';

/** Full-screen pages, one a flick. The native view mounts every page, so far ones are left empty. */
export function Pager({ ref, count, index, onIndexChange, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const still = useReducedMotion();

  useImperativeHandle(ref, () => ({
    step(by) {
      const page = index + by;
      if (page < 0 || page >= count) return;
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
      style={styles.fill}>
      {Array.from({ length: count }, (_, page) => (
        <View key={page} collapsable={false} aria-hidden={page !== index}>
          {Math.abs(page - index) <= DRAWN_AROUND && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
