import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { followChanges } from '@/contract/follow-changes';
import { changesAmongPosts } from '@/contract/threads';
import { serverAnswers } from './api/client';
import { queryClient } from './api/queryClient';
import { watchNetwork } from './device/network';
import { live, probeServer } from './live';
import { createSignal } from './signal';

const RECHECK_MS = 5000;

/** The device has a network, and our server answers on it. */
export const online = createSignal(true);

/** Opens the socket, and keeps it, `online` and the queries in step with the device. */
export function keepConnected(): () => void {
  /** Undefined until the device has said. */
  let network: string | null | undefined;
  let recheck: ReturnType<typeof setInterval> | undefined;

  function update(): void {
    online.set(network !== null && serverAnswers.get());
    onlineManager.setOnline(online.get());
    clearInterval(recheck);
    if (online.get()) return;
    // One lost call must not disable posting for good. A socket that is down probes by itself.
    recheck = setInterval(() => live.status.get() === 'open' && probeServer(), RECHECK_MS);
  }

  const follower = followChanges(queryClient);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && network !== null) live.start();
  });
  const stops = [
    serverAnswers.subscribe(() => {
      update();
      if (online.get()) live.start();
    }),
    live.status.subscribe(() => {
      if (live.status.get() !== 'open') return;
      serverAnswers.set(true);
      follower.missed();
    }),
    live.listen((message) => {
      if (message.type === 'changed') follower.changed(message.names);
      // What was read before the subscription began may have changed unheard.
      if (message.type === 'subscribed') follower.changed(changesAmongPosts(message));
    }),
    watchNetwork((next) => {
      // A socket from the last network is dead, and would take a minute of silence to show it.
      if (next === null || (network && next !== network)) live.stop();
      network = next;
      update();
      if (network) live.start();
    }),
    () => appState.remove(),
    () => clearInterval(recheck),
    live.stop,
  ];
  return () => stops.forEach((stop) => stop());
}
