import { limits } from '@seedha/domain';
import { api, paged } from '@/api';
import type { PagedQuery } from '@/ui';
import type { Invoice } from '../InvoiceParts';
import type { Filters } from './useFilters';

export interface Invoices {
  query: PagedQuery<Invoice>;
  /** Over all of the chosen brands' invoices, whatever the tab and period. */
  unpaid: { unpaidPaise: number; unpaidCount: number } | undefined;
}

export function useInvoices({ brandId, scope, tab, days }: Filters): Invoices {
  const params = {
    path: { brandId },
    query: {
      scope,
      ...days,
      status: tab === 'all' ? undefined : tab,
      // Only what is listed can be ticked.
      limit: tab === 'unpaid' ? limits.pageRows : undefined,
    },
  };
  const query = api.useInfiniteQuery('get', '/brands/{brandId}/invoices', { params }, paged);
  return { query, unpaid: query.data?.pages[0] };
}
