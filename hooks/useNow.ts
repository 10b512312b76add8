import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createSignal } from '@/lib/signal';

const TICK_MS = 20_000;

const now = createSignal(Date.now());
const tick = (): void => now.set(Date.now());
let readers = 0;
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  tick();
  const timer = setInterval(tick, TICK_MS);
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

function subscribe(listener: () => void): () => void {
  const unsubscribe = now.subscribe(listener);
  if (++readers === 1) stopTicking = startTicking();
  return () => {
    unsubscribe();
    if (--readers === 0) stopTicking?.();
  };
}

/** The time in milliseconds, from one timer that all readers share. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, now.get);
}
