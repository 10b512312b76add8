import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { DURATION } from '@/constants/metrics';
import { useReducedMotion } from './useReducedMotion';

type Property = 'transform' | 'opacity' | 'width';

/** Each is made once, so that a browser gets a class and not an inline style at every render. */
const made: Record<string, ViewStyle> = {};

/** A style that eases changes of these properties on a `MotionView`, unless motion is reduced. */
export function useStyleTransition(
  properties: Property[],
  pace: keyof typeof DURATION = 'normal',
): ViewStyle | undefined {
  if (useReducedMotion()) return undefined;
  return (made[`${properties} ${pace}`] ??= StyleSheet.create({
    transition: {
      transitionProperty: Platform.OS === 'web' ? properties.join() : properties,
      transitionDuration: `${DURATION[pace]}ms`,
      transitionTimingFunction: 'ease-out',
    } as ViewStyle,
  }).transition);
}
