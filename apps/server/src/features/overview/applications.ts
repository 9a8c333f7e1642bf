import type { DealStatus } from '@seedha/domain';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../platform';
import { offerColumns, type OfferRow } from '../campaigns';

export interface ApplicationRow
  extends OfferRow, Pick<Row<'applications'>, 'id' | 'status' | 'note' | 'createdAt'> {
  dealId: string | null;
  dealStatus: DealStatus | null;
  dueOn: string | null;
}

export type WithOptionalDeal = {
  [Table in keyof Tables]: Table extends 'deals' ? Nullable<Tables[Table]> : Tables[Table];
};

/** Applications, each with its current offer and the deal that came of it. */
export function applications(
  db: Db,
): SelectQueryBuilder<WithOptionalDeal, 'applications' | 'offers' | 'deals', ApplicationRow> {
  return db
    .selectFrom('applications')
    .innerJoin('offers', (join) =>
      join
        .onRef('offers.applicationId', '=', 'applications.id')
        .onRef('offers.version', '=', 'applications.offerVersion'),
    )
    .leftJoin('deals', 'deals.applicationId', 'applications.id')
    .select([
      'applications.id',
      'applications.status',
      'applications.note',
      'applications.createdAt',
      ...offerColumns,
    ])
    .select(['deals.id as dealId', 'deals.status as dealStatus', 'deals.dueOn']);
}
