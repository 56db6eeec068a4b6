const channel = new BroadcastChannel('machine-maintenance');

export const tellOtherTabs = (topic: string): void => channel.postMessage(topic);

export function watchOtherTabs(topic: string, listener: () => void): () => void {
  const stop = new AbortController();
  channel.addEventListener('message', ({data}) => data === topic && listener(), stop);
  return () => stop.abort();
}
