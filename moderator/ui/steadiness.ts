import { useSyncExternalStore } from 'react';

/** The longest gap within a double click, by the systems' defaults. */
const UNSTEADY_MS = 500;

const watchers = new Set<() => void>();
let timer: number | undefined;

function setTimer(next: number | undefined): void {
  window.clearTimeout(timer);
  timer = next;
  for (const watcher of watchers) watcher();
}

/**
 * Call it when buttons move, or are about to. The next click was probably aimed at what stood there
 * before, so for a moment no button acts.
 */
export function unsteady(): void {
  setTimer(window.setTimeout(() => setTimer(undefined), UNSTEADY_MS));
}

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export function useSteady(): boolean {
  return useSyncExternalStore(watch, () => timer === undefined);
}
