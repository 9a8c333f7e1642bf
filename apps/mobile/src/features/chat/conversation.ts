import type { Schemas } from '@seedha/api';
import { limits, MINUTE_MS } from '@seedha/domain';
import type { QueryKey } from '@tanstack/react-query';
import { client, queryClient, replyOf } from '@/api';

export type Message = Schemas['Message'];

/** What the cache holds of one thread. */
export interface Conversation {
  thread: Schemas['Thread'];
  /** Oldest first. One just sent from here can run ahead of others not yet fetched. */
  messages: Message[];
  /** Nothing is missing between the first message held and this one. */
  caughtUpSeq: number;
  /** When the images' addresses were last all fetched. */
  renewedAt: number;
}

const pageRows = 40;

/** An image's address lasts at least 15 minutes. */
export const renewAfterMs = 7 * MINUTE_MS;

export const conversationKey = (threadId: string): QueryKey => [
  'get',
  '/threads/{threadId}/messages',
  { params: { path: { threadId } } },
];

const held = (threadId: string): Conversation | undefined =>
  queryClient.getQueryData(conversationKey(threadId));

function update(threadId: string, change: (now: Conversation) => Conversation): void {
  const key = conversationKey(threadId);
  // Nothing here asks the server for news, so it must not make the thread look fresh.
  const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
  queryClient.setQueryData<Conversation>(key, (now) => now && change(now), { updatedAt });
}

function merge(older: Message[], newer: Message[]): Message[] {
  const bySeq = new Map([...older, ...newer].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

function readPage(
  threadId: string,
  query: { cursor?: number; after?: number; limit: number },
): Promise<{ thread: Schemas['Thread']; items: Message[]; nextCursor: string | null }> {
  const params = { path: { threadId }, query };
  return replyOf(client.GET('/threads/{threadId}/messages', { params }));
}

async function readLatest(threadId: string): Promise<Conversation> {
  const { thread, items } = await readPage(threadId, { limit: pageRows });
  const caughtUpSeq = items[0]?.seq ?? 0;
  return { thread, messages: merge([], items), caughtUpSeq, renewedAt: Date.now() };
}

async function catchUp(threadId: string, from: Conversation): Promise<Conversation> {
  const mustRenew = Date.now() - from.renewedAt >= renewAfterMs;
  const renewedAt = mustRenew ? Date.now() : from.renewedAt;
  const firstImage = mustRenew ? from.messages.find(({ image }) => image) : undefined;
  let after = Math.min(from.caughtUpSeq, (firstImage?.seq ?? Infinity) - 1);
  const fetched: Message[] = [];
  for (;;) {
    const page = await readPage(threadId, { after, limit: limits.pageRows });
    fetched.push(...page.items);
    after = page.items.at(-1)?.seq ?? after;
    if (page.nextCursor) continue;
    // Messages may have been sent or paged in meanwhile.
    const messages = merge((held(threadId) ?? from).messages, fetched);
    return { thread: page.thread, messages, caughtUpSeq: after, renewedAt };
  }
}

/** The latest page at first. After that, only what is new. */
export function fetchConversation(threadId: string): Promise<Conversation> {
  const known = held(threadId);
  return known ? catchUp(threadId, known) : readLatest(threadId);
}

export const hasEarlier = ({ messages }: Conversation): boolean => (messages[0]?.seq ?? 1) > 1;

export async function fetchEarlier(threadId: string): Promise<void> {
  const cursor = held(threadId)?.messages[0]?.seq;
  const { items } = await readPage(threadId, { cursor, limit: pageRows });
  update(threadId, (now) =>
    now.messages[0]?.seq === cursor ? { ...now, messages: merge(items, now.messages) } : now,
  );
}

export function addSent(threadId: string, message: Message): void {
  update(threadId, (now) => ({ ...now, messages: merge(now.messages, [message]) }));
}

/** Keeps a closed thread small, on disk and when it next opens. */
export function forgetEarlier(threadId: string): void {
  update(threadId, (now) => ({
    ...now,
    messages: now.messages.filter(({ seq }) => seq > now.caughtUpSeq - pageRows),
  }));
}
