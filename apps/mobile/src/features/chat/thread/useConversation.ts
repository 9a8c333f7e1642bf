import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { client, useIsInForeground, useIsOnline } from '@/api';
import { refreshFor } from '@/live';
import {
  conversationKey,
  fetchConversation,
  fetchEarlier,
  forgetEarlier,
  hasEarlier,
  renewAfterMs,
  type Conversation,
} from '../conversation';

export function useConversation(threadId: string): UseQueryResult<Conversation> {
  useEffect(() => (): void => forgetEarlier(threadId), [threadId]);
  return useQuery({
    queryKey: conversationKey(threadId),
    queryFn: () => fetchConversation(threadId),
    // Catching up costs little, and an event may have come while the thread was closed.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !!state.data?.messages.some(({ image }) => image) && renewAfterMs,
  });
}

/** Marks the thread read only while someone can see its latest message. */
export function useMarkRead({ thread, caughtUpSeq }: Conversation, isAtEnd: boolean): void {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const threadId = thread.id;
  const isSeen = isAtEnd && isFocused && isInForeground;
  const isDue = isSeen && isOnline && thread.canSend && thread.unread > 0;
  useEffect(() => {
    if (!isDue) return;
    const request = { params: { path: { threadId } }, body: { seq: caughtUpSeq } };
    client.POST('/threads/{threadId}/read', request).then(
      () => refreshFor({ type: 'thread', threadId }),
      // It stays unread until the next message or visit, which loses nothing.
      () => undefined,
    );
  }, [isDue, threadId, caughtUpSeq]);
}

export interface Earlier {
  state: 'none' | 'idle' | 'loading' | 'failed';
  load: () => void;
}

export function useEarlier(conversation: Conversation): Earlier {
  const [progress, setProgress] = useState<Earlier['state']>('idle');
  const state = hasEarlier(conversation) ? progress : 'none';
  const load = (): void => {
    if (state === 'none' || state === 'loading') return;
    setProgress('loading');
    fetchEarlier(conversation.thread.id).then(
      () => setProgress('idle'),
      () => setProgress('failed'),
    );
  };
  return { state, load };
}
