import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import type { LiveEvent } from '@seedha/api';
import { sql } from 'kysely';
import type { Tx } from './database/database';
import { query } from './database/query';
import type { Caller } from './http/access';
import { Jobs } from './jobs/jobs';

const CHANNEL = 'live';
/** Postgres takes 8,000 bytes in a notification. */
const USERS_PER_NOTICE = 150;

type Broadcast = { userIds: string[] } & ({ event: LiveEvent } | { endedSessionId: string });

export interface Listener {
  caller: Caller;
  send(event: LiveEvent): void;
  signedOut(): void;
}

const notify = query((db, { payload }: { payload: string }) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, ${payload})`.as('sent')),
);

/** Carries events to people's open sockets, on whichever server they are, when the transaction commits. */
@Injectable()
export class Live implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly listenersByUser = new Map<string, Set<Listener>>();
  private channel?: { close(): Promise<void> };

  constructor(private readonly jobs: Jobs) {}

  async publish(tx: Tx, userIds: string[], event: LiveEvent): Promise<void> {
    for (let start = 0; start < userIds.length; start += USERS_PER_NOTICE) {
      await this.broadcast(tx, { userIds: userIds.slice(start, start + USERS_PER_NOTICE), event });
    }
  }

  disconnect(tx: Tx, caller: Caller): Promise<void> {
    return this.broadcast(tx, { userIds: [caller.id], endedSessionId: caller.sessionId });
  }

  /** Gives the function that unsubscribes. */
  subscribe(listener: Listener): () => void {
    const userId = listener.caller.id;
    const listeners = this.listenersByUser.get(userId) ?? new Set();
    this.listenersByUser.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listenersByUser.delete(userId);
    };
  }

  listenerCount(userId: string): number {
    return this.listenersByUser.get(userId)?.size ?? 0;
  }

  async onApplicationBootstrap(): Promise<void> {
    this.channel = await this.jobs.listen(
      CHANNEL,
      (payload) => this.deliver(JSON.parse(payload) as Broadcast),
      // Whatever was published while the connection was down is gone.
      () => this.deliver({ userIds: [...this.listenersByUser.keys()], event: { type: 'sync' } }),
    );
  }

  async onModuleDestroy(): Promise<void> {
    await this.channel?.close();
  }

  private async broadcast(tx: Tx, broadcast: Broadcast): Promise<void> {
    await notify.all(tx, { payload: JSON.stringify(broadcast) });
  }

  private deliver(broadcast: Broadcast): void {
    for (const listener of broadcast.userIds.flatMap((userId) => [
      ...(this.listenersByUser.get(userId) ?? []),
    ])) {
      if ('event' in broadcast) listener.send(broadcast.event);
      else if (listener.caller.sessionId === broadcast.endedSessionId) listener.signedOut();
    }
  }
}
