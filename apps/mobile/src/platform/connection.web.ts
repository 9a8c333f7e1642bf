export function watchConnection(report: (isConnected: boolean) => void): () => void {
  const listening = new AbortController();
  const update = (): void => report(navigator.onLine);
  window.addEventListener('online', update, listening);
  window.addEventListener('offline', update, listening);
  update();
  return (): void => listening.abort();
}
