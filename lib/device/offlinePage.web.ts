/** Browsers allow it only on https and localhost. Elsewhere the app needs a network to open. */
export function keepPageForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
    .catch(() => undefined);
}
