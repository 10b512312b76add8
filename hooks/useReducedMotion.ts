import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createSignal } from '@/lib/signal';

const reduced = createSignal(false);
void AccessibilityInfo.isReduceMotionEnabled().then((on) => reduced.set(on === true));
AccessibilityInfo.addEventListener('reduceMotionChanged', reduced.set);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(reduced.subscribe, reduced.get);
}
