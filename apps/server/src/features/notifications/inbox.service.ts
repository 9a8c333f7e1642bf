import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import {
  Clock,
  Database,
  pagedBy,
  query,
  rowCount,
  toPage,
  type PageRequest,
  type Reply,
} from '../../platform';
import { wordNotice } from './notice';

/** The bell shows "99+" past this, so counting further would be wasted. */
const UNREAD_COUNTED = 100;

const notificationsOf = query((db, { userId, ...page }: { userId: string } & PageRequest) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select('language')
    .where('userId', '=', userId)
    .$call(pagedBy('notifications.id', page)),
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
  ) {}

  async list(userId: string, page: PageRequest): Reply<typeof api.notifications.listNotifications> {
    const rows = await notificationsOf.all(this.db, { userId, ...page });
    return toPage(rows, page, (row) => ({ ...row, ...wordNotice(row) }));
  }

  async unreadCount(userId: string): Promise<number> {
    return (await unreadCountOf.one(this.db, { userId })).count;
  }

  async markRead(which: { userId: string; id?: string }): Promise<void> {
    await this.db
      .updateTable('notifications')
      .set({ readAt: this.clock.now() })
      .where((eb) => eb.and(which))
      .where('readAt', 'is', null)
      .execute();
  }
}
