import type { Schemas } from '@seedha/api';
import { api, paged } from '@/api';
import type { PagedQuery } from '@/ui';

const whileSendingMs = 5_000;

export interface Earnings {
  payouts: PagedQuery<Schemas['EarningsRow']>;
  /** The totals and the payout details, which come with the first page. */
  summary: Schemas['Earnings'] | undefined;
}

export function useEarnings(): Earnings {
  const payouts = api.useInfiniteQuery(
    'get',
    '/me/earnings',
    {},
    {
      ...paged,
      refetchInterval: ({ state }) =>
        state.data?.pages[0]?.items.some((payout) => payout.waitingFor === 'bank')
          ? whileSendingMs
          : false,
    },
  );
  return { payouts, summary: payouts.data?.pages[0] };
}
