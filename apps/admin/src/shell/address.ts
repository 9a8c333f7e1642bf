import { useSyncExternalStore } from 'react';

/** Addresses read `#/QUEUE` or `#/QUEUE/ITEM`, so plain links and the back button just work. */
export function addressOf(queueId: string, itemId?: string): string {
  return itemId ? `#/${queueId}/${itemId}` : `#/${queueId}`;
}

function subscribe(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

export function useAddress(): { queueId: string | undefined; itemId: string | undefined } {
  const [, queueId, itemId] = useSyncExternalStore(subscribe, () => window.location.hash).split(
    '/',
  );
  return { queueId, itemId };
}
