import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { SPACE } from '@/constants/metrics';

type Reveal = Pick<ScrollViewProps, 'onLayout' | 'innerViewRef'>;

/**
 * Props that scroll the focused field into view when the keyboard shrinks a scroll view. Android
 * and browsers do this by themselves.
 */
export function useKeyboardReveal(scroller: RefObject<ScrollView | null>): Reveal {
  const content = useRef<View>(null);
  const lastHeight = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    innerViewRef: content as RefObject<View>,
    onLayout({ nativeEvent: { layout } }) {
      const shrank = layout.height < lastHeight.current;
      lastHeight.current = layout.height;
      if (!shrank || !content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _width, height) =>
          scroller.current?.scrollTo({ y: Math.max(0, top + height + SPACE.huge - layout.height) }),
        // The field is in a sheet, which looks after itself.
        () => undefined,
      );
    },
  };
}
