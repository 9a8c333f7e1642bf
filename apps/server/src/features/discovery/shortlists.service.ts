import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import type { api } from '@seedha/api/contract';
import { limits, type BrandAction } from '@seedha/domain';
import { sql } from 'kysely';
import {
  AppError,
  Database,
  fieldError,
  found,
  isUniqueViolation,
  newId,
  pagedBy,
  query,
  toPage,
  type Db,
  type PageRequest,
  type Reply,
  type Row,
  type Tx,
} from '../../platform';
import { requireBrandAccess, requireRole, roleOn } from '../brands';
import { foundCreatorOf, foundCreators, noteOn, requireFindable } from './found-creator';

interface Item {
  shortlistId: string;
  creatorId: string;
}

const shortlistsOf = query((db, { brandId }: { brandId: string }) =>
  db.selectFrom('shortlists').selectAll().where('brandId', '=', brandId).orderBy('id'),
);

const shortlistForMember = query(
  (
    db,
    { shortlistId, userId, action }: { shortlistId: string; userId: string; action: BrandAction },
  ) =>
    db
      .selectFrom('shortlists')
      .selectAll()
      .select((eb) => roleOn(eb.ref('shortlists.brandId'), userId).as('role'))
      .where('id', '=', shortlistId)
      .$if(action !== 'view', (row) => row.forUpdate()),
  ['action'],
);

const creatorsOn = query(
  (db, { brandId, shortlistId, ...page }: PageRequest & { brandId: string; shortlistId: string }) =>
    foundCreators(db, brandId)
      .innerJoin('shortlistItems as item', 'item.creatorId', 'creators.id')
      .select(['item.id as itemId', noteOn(db, brandId).as('note')])
      .where('item.shortlistId', '=', shortlistId)
      .$call(pagedBy('item.id', page)),
);

async function shortlistFor(
  db: Db,
  userId: string,
  shortlistId: string,
  action: BrandAction,
): Promise<Row<'shortlists'>> {
  const shortlist = found(await shortlistForMember.first(db, { shortlistId, userId, action }));
  requireRole(shortlist.role, action);
  return shortlist;
}

@Injectable()
export class Shortlists {
  constructor(private readonly db: Database) {}

  async list(userId: string, brandId: string): Promise<Schemas['Shortlist'][]> {
    await requireBrandAccess(this.db, userId, brandId, 'view');
    return shortlistsOf.all(this.db, { brandId });
  }

  async page(
    userId: string,
    shortlistId: string,
    request: PageRequest,
  ): Reply<typeof api.discovery.getShortlist> {
    const shortlist = await shortlistFor(this.db, userId, shortlistId, 'view');
    const rows = await creatorsOn.all(this.db, {
      brandId: shortlist.brandId,
      shortlistId,
      ...request,
    });
    return {
      shortlist,
      ...toPage(
        rows,
        request,
        (row) => ({ ...foundCreatorOf(row), note: row.note }),
        (row) => row.itemId,
      ),
    };
  }

  create(userId: string, brandId: string, name: string): Promise<{ id: string }> {
    return this.db.inTransaction(async (tx) => {
      await requireBrandAccess(tx, userId, brandId, 'shortlist');
      const shortlist = await tx
        .insertInto('shortlists')
        .values({ id: newId(), brandId, name })
        .onConflict((row) => row.expression(sql`brand_id, lower(name)`).doUpdateSet({ brandId }))
        .returning('id')
        .executeTakeFirstOrThrow();
      const limit = limits.shortlistsPerBrand;
      if ((await shortlistsOf.all(tx, { brandId })).length > limit)
        throw new AppError('shortlist_limit_reached', { limit });
      return shortlist;
    });
  }

  rename(userId: string, shortlistId: string, name: string): Promise<void> {
    return this.change(userId, shortlistId, (tx) =>
      tx.updateTable('shortlists').set({ name }).where('id', '=', shortlistId).execute(),
    ).catch((error: unknown) => {
      throw isUniqueViolation(error) ? fieldError('name', 'name_taken') : error;
    });
  }

  delete(userId: string, shortlistId: string): Promise<void> {
    return this.change(userId, shortlistId, (tx) =>
      tx.deleteFrom('shortlists').where('id', '=', shortlistId).execute(),
    );
  }

  add(userId: string, item: Item): Promise<void> {
    return this.change(userId, item.shortlistId, async (tx, shortlist) => {
      await requireFindable(tx, item.creatorId);
      const added = await tx
        .insertInto('shortlistItems')
        .values({ id: newId(), brandId: shortlist.brandId, ...item })
        .onConflict((row) => row.doNothing())
        .returning('id')
        .execute();
      await this.recount(tx, shortlist, added.length);
    });
  }

  remove(userId: string, item: Item): Promise<void> {
    return this.change(userId, item.shortlistId, async (tx, shortlist) => {
      const removed = await tx
        .deleteFrom('shortlistItems')
        .where((eb) => eb.and({ brandId: shortlist.brandId, ...item }))
        .returning('id')
        .execute();
      await this.recount(tx, shortlist, -removed.length);
    });
  }

  private async recount(tx: Tx, { id, count }: Row<'shortlists'>, change: number): Promise<void> {
    await tx
      .updateTable('shortlists')
      .set({ count: count + change })
      .where('id', '=', id)
      .execute();
  }

  private change(
    userId: string,
    shortlistId: string,
    edit: (tx: Tx, locked: Row<'shortlists'>) => Promise<unknown>,
  ): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      await edit(tx, await shortlistFor(tx, userId, shortlistId, 'shortlist'));
    });
  }
}
