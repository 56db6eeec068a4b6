// NetInfo listens only to `navigator.connection` where there is one, and misses these events.
export function watchNetwork(listener: () => void): () => void {
  const stop = new AbortController();
  addEventListener('online', listener, stop);
  addEventListener('offline', listener, stop);
  document.addEventListener('visibilitychange', () => !document.hidden && listener(), stop);
  return () => stop.abort();
}
