import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { anyOf, Clock, Database, Jobs, newId, query, type Job, type Tx } from '../../platform';
import { wordNotice, type Notice } from './notice';
import { PushSender } from './push-sender';

export interface Recipients {
  userIds: string[];
  /** Set when they are told as a brand's team, so that the app opens that workspace. */
  brandId?: string;
}

const PUSHES_PER_JOB = 100;

interface NewRows {
  ids: string[];
  userIds: string[];
  brandId: string | null;
  kind: string;
  facts: object;
  targetPath: string;
  now: Date;
}

const insertNotifications = query((db, rows: NewRows) =>
  db
    .insertInto('notifications')
    .columns(['id', 'userId', 'brandId', 'kind', 'facts', 'targetPath', 'createdAt'])
    .expression(
      sql`select unnest(${rows.ids}::uuid[]), unnest(${rows.userIds}::uuid[]), ${rows.brandId}::uuid,
        ${rows.kind}, ${rows.facts}::jsonb, ${rows.targetPath}, ${rows.now}::timestamptz`,
    ),
);

const unreadAmong = query((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['userId', 'kind', 'facts', 'targetPath', 'language'])
    .where('notifications.id', '=', anyOf(ids))
    .where('readAt', 'is', null),
);

@Injectable()
export class Notifier {
  private readonly pushing: Job<{ ids: string[] }>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sender: PushSender,
    jobs: Jobs,
  ) {
    this.pushing = jobs.define(
      'notifications.push',
      ({ ids }: { ids: string[] }) => this.push(ids),
      { retryLimit: 3 },
    );
  }

  /** Joins the transaction of its cause, so a move that is rolled back tells nobody. */
  async tell<Facts extends object>(
    tx: Tx,
    { userIds, brandId }: Recipients,
    notice: Notice<Facts>,
    facts: Facts,
  ): Promise<void> {
    if (userIds.length === 0) return;
    const ids = userIds.map(newId);
    await insertNotifications.all(tx, {
      ids,
      userIds,
      brandId: brandId ?? null,
      kind: notice.kind,
      facts,
      targetPath: notice.targetPath(facts),
      now: this.clock.now(),
    });
    const batches = Array.from({ length: Math.ceil(ids.length / PUSHES_PER_JOB) }, (_, index) => ({
      ids: ids.slice(index * PUSHES_PER_JOB, (index + 1) * PUSHES_PER_JOB),
    }));
    await this.pushing.enqueue(tx, batches);
  }

  private async push(ids: string[]): Promise<void> {
    for (const row of await unreadAmong.all(this.db, { ids })) {
      const { title, body } = wordNotice(row);
      await this.sender.send(row.userId, {
        kind: row.kind,
        targetPath: row.targetPath,
        title,
        body,
      });
    }
  }
}
