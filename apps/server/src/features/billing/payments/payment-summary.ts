import type { Schemas } from '@seedha/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { query, total, type Db, type Tables } from '../../../platform';

type Summary = Schemas['Payment'];

function summaries(db: Db): SelectQueryBuilder<Tables, 'payments', Summary> {
  return db
    .selectFrom('payments')
    .select(['id', 'status', 'method', 'amountPaise', 'heldPaise'])
    .select((eb) => [
      eb
        .selectFrom('allocations')
        .select((line) => total(line.ref('tdsPaise')).as('paise'))
        .whereRef('paymentId', '=', 'payments.id')
        .$asScalar()
        .$notNull()
        .as('tdsPaise'),
      jsonArrayFrom(
        eb
          .selectFrom('transfers')
          .select(['utr', 'transfers.status', 'rejectReason'])
          .whereRef('paymentId', '=', 'payments.id')
          .orderBy('transfers.id', 'desc'),
      ).as('transfers'),
    ])
    .select([
      sql<
        string[]
      >`array(select deal_id::text from allocations where payment_id = payments.id order by deal_id)`.as(
        'dealIds',
      ),
      sql<number>`(select coalesce(sum(refunded_paise), 0)::bigint from receipts where payment_id = payments.id)`.as(
        'refundPaise',
      ),
    ]);
}

const summaryById = query((db, { id }: { id: string }) => summaries(db).where('id', '=', id));

export function paymentSummary(db: Db, id: string): Promise<Summary> {
  return summaryById.one(db, { id });
}

const latestByDeal = query((db, { dealId }: { dealId: string }) =>
  summaries(db)
    .where(
      'id',
      'in',
      db.selectFrom('allocations').select('paymentId').where('dealId', '=', dealId),
    )
    .orderBy(
      sql`exists (select from settlements join invoices on invoices.id = invoice_id
        where payment_id = payments.id and deal_id = ${dealId})`,
      'desc',
    )
    .orderBy(sql`status = 'awaiting_confirmation' or held_paise > 0`, 'desc')
    .orderBy('id', 'desc')
    .limit(1),
);

/** The one that paid the deal, or else one with money on its way, or else the latest try. */
export async function paymentOfDeal(db: Db, dealId: string): Promise<Summary | null> {
  return (await latestByDeal.first(db, { dealId })) ?? null;
}
