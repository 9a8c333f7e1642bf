import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import {
  anyOf,
  Clock,
  Database,
  Live,
  pagedBy,
  query,
  rowCount,
  toPage,
  type PageRequest,
  type Reply,
  type Tx,
} from '../../platform';
import { groupKeyOf, wordNotice, type Notice } from './notice';

/** The bell shows "99+" past this, so counting further would be wasted. */
const UNREAD_COUNTED = 100;

const notificationsOf = query((db, { userId, ...page }: { userId: string } & PageRequest) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select('language')
    .where('userId', '=', userId)
    .$call(pagedBy('sortId', page)),
);

const unreadCountOf = query((db, { userId }: { userId: string }) =>
  db
    .selectFrom(
      db
        .selectFrom('notifications')
        .select('userId')
        .where('userId', '=', userId)
        .where('readAt', 'is', null)
        .limit(UNREAD_COUNTED)
        .as('unread'),
    )
    .select(rowCount.as('count')),
);

@Injectable()
export class Inbox {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {}

  async list(userId: string, page: PageRequest): Reply<typeof api.notifications.listNotifications> {
    const rows = await notificationsOf.all(this.db, { userId, ...page });
    return toPage(
      rows,
      page,
      (row) => ({ ...row, ...wordNotice(row) }),
      (row) => row.sortId,
    );
  }

  async unreadCount(userId: string): Promise<number> {
    return (await unreadCountOf.one(this.db, { userId })).count;
  }

  /** The user's other devices hear of it, so that their bells agree. */
  markRead(userId: string, which: { id?: string } = {}): Promise<void> {
    return this.db.inTransaction((tx) => this.markReadIn(tx, [userId], which));
  }

  /** For when its subject has been seen some other way, as a chat's messages are. */
  markGroupRead(tx: Tx, userIds: string[], notice: Notice<never>, key: string): Promise<void> {
    return this.markReadIn(tx, userIds, { groupKey: groupKeyOf(notice, key) });
  }

  /** For news that the user has since acted on. */
  markActedOn(
    tx: Tx,
    userId: string,
    which: { targetPath: string } | { kind: string },
  ): Promise<void> {
    return this.markReadIn(tx, [userId], which);
  }

  /** For someone who has lost a role on these brands. With the rows go any pushes still queued. */
  async forget(tx: Tx, userId: string, brandIds: string[]): Promise<void> {
    await tx
      .deleteFrom('notifications')
      .where('userId', '=', userId)
      .where('brandId', '=', anyOf(brandIds))
      .execute();
  }

  private async markReadIn(
    tx: Tx,
    userIds: string[],
    which: { id?: string; groupKey?: string; targetPath?: string; kind?: string },
  ): Promise<void> {
    const read = await tx
      .updateTable('notifications')
      .set({ readAt: this.clock.now() })
      .where('userId', '=', anyOf(userIds))
      .where((eb) => eb.and(which))
      .where('readAt', 'is', null)
      .returning('userId')
      .execute();
    await this.live.publish(tx, [...new Set(read.map((row) => row.userId))], {
      type: 'notification',
    });
  }
}
