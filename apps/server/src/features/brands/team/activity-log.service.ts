import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import type { Insertable } from 'kysely';
import {
  Clock,
  Database,
  newId,
  pagedBy,
  query,
  toPage,
  type PageRequest,
  type Reply,
  type Tables,
  type Tx,
} from '../../../platform';
import { requireBrandAccess } from '../access';

type Entry = Omit<Insertable<Tables['activity']>, 'id' | 'at'>;

const activityOf = query((db, { brandId, ...page }: PageRequest & { brandId: string }) =>
  db
    .selectFrom('activity')
    .innerJoin('users', 'users.id', 'activity.userId')
    .selectAll('activity')
    .select(['name', 'phone'])
    .where('brandId', '=', brandId)
    .$call(pagedBy('activity.id', page)),
);

@Injectable()
export class ActivityLog {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async record(tx: Tx, entries: Entry | Entry[]): Promise<void> {
    const rows = [entries].flat().map((entry) => ({ id: newId(), ...entry, at: this.clock.now() }));
    if (rows.length > 0) await tx.insertInto('activity').values(rows).execute();
  }

  async list(
    userId: string,
    brandId: string,
    page: PageRequest,
  ): Reply<typeof api.team.listActivity> {
    await requireBrandAccess(this.db, userId, brandId, 'view');
    return toPage(await activityOf.all(this.db, { brandId, ...page }), page, (row) => ({
      ...row,
      by: row,
    }));
  }
}
