import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import type { StateCode } from '@seedha/domain';
import { sql } from 'kysely';
import { Database, newId, query, type Db, type Row } from '../../platform';
import { Users } from '../identity';

type Details = Pick<Row<'organisations'>, 'legalName' | 'address' | 'state'> & {
  gstin?: string | null;
};

/** Who is billed for a brand's deals. */
export interface Buyer {
  organisationId: string;
  legalName: string;
  address: string;
  state: StateCode;
  gstin: string | null;
}

const buyerByBrand = query((db, { brandId }: { brandId: string }) =>
  db
    .selectFrom('brands')
    .innerJoin('organisations', 'organisations.id', 'brands.organisationId')
    .select(['organisationId', 'legalName', 'address', 'state'])
    .select(
      sql<
        string | null
      >`case organisations.type when 'agency' then organisations.gstin else brands.gstin end`.as(
        'gstin',
      ),
    )
    .where('brands.id', '=', brandId),
);

export function buyerOf(db: Db, brandId: string): Promise<Buyer> {
  return buyerByBrand.one(db, { brandId });
}

const agencyByOwner = query((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom('organisations')
    .select(['legalName', 'address', 'state', 'gstin'])
    .where('ownerId', '=', ownerId)
    .where('type', '=', 'agency'),
);

@Injectable()
export class Organisations {
  constructor(
    private readonly db: Database,
    private readonly users: Users,
  ) {}

  agencyOf(ownerId: string): Promise<Schemas['Agency'] | undefined> {
    return agencyByOwner.first(this.db, { ownerId });
  }

  async saveAgency(ownerId: string, details: Details): Promise<void> {
    await this.save(
      this.db,
      ownerId,
      await this.users.requireRole(this.db, ownerId, ['agency']),
      details,
    );
  }

  async save(
    db: Db,
    ownerId: string,
    type: Row<'organisations'>['type'],
    details: Details,
  ): Promise<void> {
    await db
      .insertInto('organisations')
      .values({ id: newId(), ownerId, type, ...details })
      .onConflict((row) => row.column('ownerId').doUpdateSet(details))
      .execute();
  }
}
