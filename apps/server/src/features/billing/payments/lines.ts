import type { Schemas } from '@seedha/api';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf, query, type Db, type Row, type Tables } from '../../../platform';
import { dueOnInvoice, taxableOnInvoice } from '../invoices/amounts';

/** One invoice on a bill or in a payment. */
export type Line = Omit<Schemas['BillLine'], 'tdsPaise'> &
  Pick<Row<'invoices'>, 'brandId' | 'organisationId'>;

function lines(db: Db): SelectQueryBuilder<Tables, 'invoices', Line> {
  return db
    .selectFrom('invoices')
    .select([
      'invoices.id as invoiceId',
      'invoices.dealId',
      'invoices.brandId',
      'organisationId',
      'number',
      'brandName',
      'creatorName',
    ])
    .select([taxableOnInvoice.as('taxablePaise'), dueOnInvoice.as('duePaise')])
    .select(
      sql<boolean>`exists (select from settlements where invoice_id = invoices.id)`.as('isPaid'),
    )
    .orderBy('invoices.id');
}

export const linesOfDeals = query((db, { dealIds }: { dealIds: string[] }) =>
  lines(db).where('dealId', '=', anyOf(dealIds)),
);

interface Share {
  brandId: string;
  amountPaise: number;
  count: number;
  /** Of its first invoice. */
  number: string;
}

export function sharesByBrand(owed: Line[]): Share[] {
  const shares = new Map<string, Share>();
  for (const { brandId, duePaise, number } of owed) {
    const share = shares.get(brandId) ?? { brandId, number, amountPaise: 0, count: 0 };
    shares.set(brandId, {
      ...share,
      amountPaise: share.amountPaise + duePaise,
      count: share.count + 1,
    });
  }
  return [...shares.values()];
}

const linesOfPayments = query((db, { paymentIds }: { paymentIds: string[] }) =>
  lines(db)
    .innerJoin('allocations', 'allocations.dealId', 'invoices.dealId')
    .select(['paymentId', 'tdsPaise'])
    .where('paymentId', '=', anyOf(paymentIds)),
);

export type PaymentLine = Line & { paymentId: string; tdsPaise: number };

export function paymentLines(db: Db, paymentIds: string[]): Promise<PaymentLine[]> {
  return linesOfPayments.all(db, { paymentIds });
}
