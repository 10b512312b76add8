/** Chromium's alone, and it tells `type` only on phones. */
type Connection = EventTarget & { type?: string };

/** NetInfo's web build listens only to `navigator.connection`, which misses going offline. */
export function watchNetwork(listener: (network: string | null) => void): () => void {
  const { connection } = navigator as { connection?: Connection };
  const report = (): void => listener(navigator.onLine ? (connection?.type ?? 'unknown') : null);
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  connection?.addEventListener('change', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
