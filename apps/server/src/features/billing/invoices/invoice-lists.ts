import type { api } from '@seedha/api/contract';
import type { SelectQueryBuilder } from 'kysely';
import {
  pagedBy,
  query,
  rowCount,
  toPage,
  total,
  type Db,
  type PageRequest,
  type ReplyOf,
  type Row,
  type Tables,
} from '../../../platform';

type InvoicePage = ReplyOf<typeof api.billing.listInvoices>;
export type InvoiceSummary = InvoicePage['items'][number];
type InvoiceRow = Row<'invoices'> & { paidAt: Date | null };

function invoices(db: Db): SelectQueryBuilder<Tables, 'invoices', InvoiceRow> {
  return db
    .selectFrom('invoices')
    .selectAll('invoices')
    .select((eb) =>
      eb
        .selectFrom('settlements')
        .select('settledAt')
        .whereRef('invoiceId', '=', 'invoices.id')
        .as('paidAt'),
    );
}

/** Unpaid invoices are found through their deals, whose index holds only those still owing. */
function dealsOwing(db: Db, brandId: string): SelectQueryBuilder<Tables, 'deals', { id: string }> {
  return db
    .selectFrom('deals')
    .select('id')
    .where('brandId', '=', brandId)
    .where('status', '=', 'approved')
    .where('amountPaise', '>', 0);
}

const summaryOf = (row: InvoiceRow): InvoiceSummary => ({
  ...row,
  gstPaise: row.totalPaise - row.subtotalPaise,
});

type ListRequest = PageRequest & { brandId: string; status?: 'unpaid' | 'paid' };

const invoicesOfBrand = query(
  (db, { brandId, status, ...page }: ListRequest) =>
    invoices(db)
      .$if(status === 'unpaid', (rows) => rows.where('dealId', 'in', dealsOwing(db, brandId)))
      .$if(status !== 'unpaid', (rows) => rows.where('brandId', '=', brandId))
      .$if(status === 'paid', (rows) => rows.where('dealId', 'not in', dealsOwing(db, brandId)))
      .$call(pagedBy('id', page)),
  ['status'],
);

const unpaidOfBrand = query((db, { brandId }: { brandId: string }) =>
  db
    .selectFrom('invoices')
    .select((eb) => [rowCount.as('unpaidCount'), total(eb.ref('totalPaise')).as('unpaidPaise')])
    .where('dealId', 'in', dealsOwing(db, brandId)),
);

export async function invoicePage(db: Db, request: ListRequest): Promise<InvoicePage> {
  const [rows, unpaid] = await Promise.all([
    invoicesOfBrand.all(db, request),
    unpaidOfBrand.one(db, { brandId: request.brandId }),
  ]);
  return { ...toPage(rows, request, summaryOf), ...unpaid };
}

const invoiceByDeal = query((db, { dealId }: { dealId: string }) =>
  invoices(db).where('dealId', '=', dealId),
);

export async function invoiceOfDeal(db: Db, dealId: string): Promise<InvoiceSummary | null> {
  const row = await invoiceByDeal.first(db, { dealId });
  return row ? summaryOf(row) : null;
}
