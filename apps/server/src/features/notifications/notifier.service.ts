import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock, Live, newId, query, type Tx } from '../../platform';
import { groupKeyOf, type Notice } from './notice';
import { Pushes } from './pushes.service';

export interface Recipients {
  userIds: string[];
  /** Set when they are told as a brand's team, so that the app opens that workspace. */
  brandId?: string;
}

interface NewRows {
  ids: string[];
  userIds: string[];
  brandId: string | null;
  kind: string;
  facts: object;
  targetPath: string;
  groupKey: string | null;
  now: Date;
}

const upsertNotifications = query((db, rows: NewRows) =>
  db
    .insertInto('notifications')
    .columns([
      'id',
      'sortId',
      'userId',
      'brandId',
      'kind',
      'facts',
      'targetPath',
      'groupKey',
      'createdAt',
    ])
    .expression(
      sql`select id, id, user_id, ${rows.brandId}::uuid, ${rows.kind}, ${rows.facts}::jsonb,
        ${rows.targetPath}, ${rows.groupKey}, ${rows.now}::timestamptz
      from unnest(${rows.ids}::uuid[], ${rows.userIds}::uuid[]) as recipient (id, user_id) order by user_id`,
    )
    .onConflict((row) =>
      row
        .columns(['userId', 'groupKey'])
        .where('groupKey', 'is not', null)
        .doUpdateSet((eb) => ({
          sortId: eb.ref('excluded.sortId'),
          facts: eb.ref('excluded.facts'),
          createdAt: eb.ref('excluded.createdAt'),
          events: sql`case when notifications.read_at is null then notifications.events + 1 else 1 end`,
          unpushed: eb('notifications.unpushed', '+', 1),
          readAt: null,
        })),
    )
    .returning(['id', 'unpushed', 'pushedAt']),
);

@Injectable()
export class Notifier {
  constructor(
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly pushes: Pushes,
  ) {}

  /** Joins the transaction of its cause, so a move that is rolled back tells nobody. */
  async tell<Facts extends object>(
    tx: Tx,
    { userIds, brandId }: Recipients,
    notice: Notice<Facts>,
    facts: Facts,
  ): Promise<void> {
    if (userIds.length === 0) return;
    const rows = await upsertNotifications.all(tx, {
      ids: userIds.map(newId),
      userIds,
      brandId: brandId ?? null,
      kind: notice.kind,
      facts,
      targetPath: notice.targetPath(facts),
      groupKey: notice.group ? groupKeyOf(notice, notice.group.key(facts)) : null,
      now: this.clock.now(),
    });
    await this.live.publish(tx, userIds, { type: 'notification' });
    // Where earlier events are still unpushed, their push is on its way and will carry this one too.
    await this.pushes.queue(
      tx,
      rows.filter((row) => row.unpushed === 1),
      notice.group?.pushEveryMs,
    );
  }
}
