import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';

type Side = 'main' | 'aside';
const SCROLL_EVENT_MS = 16;

export interface SidewaysHandle {
  show: (side: Side) => void;
}

interface Props {
  ref: Ref<SidewaysHandle>;
  width: number;
  children: ReactNode;
  /** A swipe to the left away. It is drawn only while some of it is in view. */
  aside: ReactNode;
}

/** Two pages side by side, inside one page of the vertical pager. */
export function Sideways({ ref, width, children, aside }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [peeking, setPeeking] = useState(false);
  useImperativeHandle(ref, () => ({
    show: (side) => scroller.current?.scrollTo({ x: side === 'aside' ? width : 0, animated }),
  }));
  return (
    <ScrollView
      ref={scroller}
      testID="sideways"
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_MS}
      onScroll={({ nativeEvent }) => setPeeking(nativeEvent.contentOffset.x > 1)}
      style={styles.fill}>
      <View style={[styles.page, { width }]}>{children}</View>
      <View style={[styles.page, { width }]}>{peeking && aside}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, page: { height: '100%' } });
