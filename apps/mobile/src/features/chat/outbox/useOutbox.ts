import { useEffect } from 'react';
import { useIsInForeground, useIsOnline } from '@/api';
import { session } from '@/api/session';
import { useStore } from '@/lib/store';
import { useMe } from '@/session';
import type { Unsent } from './disk';
import { Outbox } from './outbox';

const outboxes = new Map<string, Outbox>();

session.subscribe(() => {
  for (const [accountId, outbox] of outboxes) {
    if (accountId === session.get()?.accountId) continue;
    outboxes.delete(accountId);
    outbox.discard();
  }
});

function outboxOf(accountId: string): Outbox {
  const outbox = outboxes.get(accountId) ?? new Outbox(accountId);
  outboxes.set(accountId, outbox);
  return outbox;
}

export function useOutbox(): Outbox {
  return outboxOf(useMe().account.id);
}

export function useUnsent(threadId: string): Unsent[] {
  return useStore(useOutbox().unsent).filter((message) => message.threadId === threadId);
}

/** Sends waiting messages from any screen. Mounted once, by the shell. */
export function useOutboxDelivery(): void {
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => void outbox.flush(), [outbox, isOnline, isInForeground]);
}
