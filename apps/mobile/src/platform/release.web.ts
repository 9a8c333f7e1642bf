import { HOUR_MS } from '@seedha/domain';
import { createStore } from '@/lib/store';

export const pendingUpdate = createStore<(() => void) | null>(null);

// Offline, or where workers are forbidden, the app runs as an ordinary page.
const ignore = (): void => undefined;

/** Installs the service worker, and looks for releases. The page never reloads unasked. */
export function watchReleases(): (() => void) | undefined {
  if (__DEV__ || !('serviceWorker' in navigator)) return undefined;
  const { serviceWorker } = navigator;
  const listening = new AbortController();

  let current = serviceWorker.controller;
  const onTakeover = (): void => {
    // The first worker holds the very release that is running.
    if (current) pendingUpdate.set(() => window.location.reload());
    current = serviceWorker.controller;
  };
  serviceWorker.addEventListener('controllerchange', onTakeover, listening);
  serviceWorker.register('/sw.js').catch(ignore);

  // The browser looks on each page load, but an installed app can stay open for weeks.
  const look = (): void => {
    if (!document.hidden) serviceWorker.ready.then((worker) => worker.update()).catch(ignore);
  };
  const timer = setInterval(look, HOUR_MS);
  document.addEventListener('visibilitychange', look, listening);
  window.addEventListener('online', look, listening);

  return (): void => {
    clearInterval(timer);
    listening.abort();
  };
}
