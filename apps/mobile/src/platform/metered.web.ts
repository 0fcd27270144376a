const connection = () =>
  (navigator as { connection?: EventTarget & { type?: string; saveData?: boolean } }).connection;

export async function isMetered(): Promise<boolean> {
  const { type, saveData } = connection() ?? {};
  if (saveData) return true;
  // Safari and desktop browsers do not tell the kind of network: a touch screen is taken for a phone on mobile data.
  return type ? type !== 'wifi' && type !== 'ethernet' : matchMedia('(pointer: coarse)').matches;
}

export function onNetworkChange(listener: () => void): () => void {
  const listening = new AbortController();
  addEventListener('online', listener, { signal: listening.signal });
  connection()?.addEventListener('change', listener, { signal: listening.signal });
  return () => listening.abort();
}
