/** Caches the page's own files, and asks the browser not to evict them or the user's data. */
export function keepPageOffline(): void {
  if (__DEV__) return;
  navigator.serviceWorker?.register('/sw.js').catch((error) => console.warn('The page is not cached', error));
  void navigator.storage?.persist();
}
