import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { client, isRefusal, replyOf } from '@/api';
import { backoffMs } from '@/lib/backoff';
import { createStore } from '@/lib/store';
import { refreshFor } from '@/live';
import { addSent } from '../conversation';
import { OutboxDisk, type Draft, type Unsent } from './disk';

/** Refusals that pass with time, or that say nothing about the message. */
const passing = ['rate_limited', 'not_signed_in'];

/** Sends each thread's messages in order. Ids are made here, so sending twice delivers once. */
export class Outbox {
  /** Oldest first. */
  readonly unsent = createStore<Unsent[]>([]);
  private readonly disk: OutboxDisk;
  private readonly seenIds = new Set<string>();
  private sending = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isDiscarded = false;

  constructor(accountId: string) {
    this.disk = new OutboxDisk(accountId);
  }

  add(threadId: string, draft: Draft): Promise<void> {
    // Always after the one before, even within a millisecond or when the clock is put back.
    const queuedAt = Math.max(Date.now(), (this.unsent.get().at(-1)?.queuedAt ?? 0) + 1);
    return this.queue({ ...draft, id: randomUUID(), threadId, queuedAt });
  }

  async retry(id: string): Promise<void> {
    const message = this.unsent.get().find((other) => other.id === id);
    if (message) await this.queue({ ...message, refusal: undefined });
  }

  remove(id: string): Promise<void> {
    this.unsent.set(this.unsent.get().filter((message) => message.id !== id));
    return this.disk.remove(id);
  }

  /** Sends what waits, including what an earlier run or another tab left on disk. */
  flush(): Promise<void> {
    this.sending = this.sending.then(async () => {
      clearTimeout(this.retryTimer);
      const saved = await this.disk.read();
      if (this.isDiscarded) return;
      saved.filter(({ id }) => !this.seenIds.has(id)).forEach((message) => this.show(message));
      if (onlineManager.isOnline()) await this.sendAll();
    });
    return this.sending;
  }

  /** Stops for good. Signing out clears the disk, with the rest of the account's keys. */
  discard(): void {
    this.isDiscarded = true;
    clearTimeout(this.retryTimer);
    this.unsent.set([]);
  }

  private async queue(message: Unsent): Promise<void> {
    this.show(message);
    await this.disk.write(message);
    await this.flush();
  }

  private show(message: Unsent): void {
    this.seenIds.add(message.id);
    const others = this.unsent.get().filter(({ id }) => id !== message.id);
    this.unsent.set([...others, message].sort((a, b) => a.queuedAt - b.queuedAt));
  }

  private async sendAll(): Promise<void> {
    const heldUp = new Set<string>();
    for (const message of this.unsent.get()) {
      if (message.refusal || heldUp.has(message.threadId)) continue;
      if (!(await this.settle(message))) heldUp.add(message.threadId);
      if (this.isDiscarded) return;
    }
    if (heldUp.size === 0) this.failures = 0;
    else this.retryTimer = setTimeout(() => void this.flush(), backoffMs(this.failures++));
  }

  /** False when it must be tried again. */
  private async settle(message: Unsent): Promise<boolean> {
    const { id, threadId, text, image, deal } = message;
    try {
      const sent = await replyOf(
        client.POST('/threads/{threadId}/messages', {
          params: { path: { threadId } },
          body: { id, text, imageId: image?.id, dealId: deal?.id },
        }),
      );
      addSent(threadId, sent);
      refreshFor({ type: 'thread', threadId });
      await this.remove(id);
    } catch (error) {
      if (this.isDiscarded || !isRefusal(error) || passing.includes(error.problem.code))
        return false;
      const refused = { ...message, refusal: error.problem };
      this.show(refused);
      await this.disk.write(refused);
    }
    return true;
  }
}
