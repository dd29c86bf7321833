/** Calls back when the link is worth trying: the network changed, or the tab came to the front. */
export function onLinkHint(listener) {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', () => listener(), { signal });
  window.addEventListener('offline', () => listener(), { signal });
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  return () => listening.abort();
}
