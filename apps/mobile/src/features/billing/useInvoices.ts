import type { Schemas } from '@seedha/api';
import { api, paged } from '@/api';
import type { PagedQuery } from '@/ui';

export const invoiceTabs = ['all', 'unpaid', 'paid'] as const;
export type InvoiceTab = (typeof invoiceTabs)[number];

export interface Invoices {
  query: PagedQuery<Schemas['Invoice']>;
  /** Over all the brand's invoices, whichever tab is open. */
  unpaid: { unpaidPaise: number; unpaidCount: number } | undefined;
}

export function useInvoices(brandId: string, tab: InvoiceTab): Invoices {
  const params = { path: { brandId }, query: { status: tab === 'all' ? undefined : tab } };
  const query = api.useInfiniteQuery('get', '/brands/{brandId}/invoices', { params }, paged);
  return { query, unpaid: query.data?.pages[0] };
}
