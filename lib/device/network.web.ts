/** NetInfo's web build listens to `navigator.connection`, which misses going offline. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
