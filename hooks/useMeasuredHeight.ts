import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height and its `onLayout`. A right guess spares the second render. */
export function useMeasuredHeight(guess: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(guess);
  const measure = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab is laid out with no height.
    if (layout.height > 0) setHeight(Math.round(layout.height));
  }, []);
  return [height, measure];
}
