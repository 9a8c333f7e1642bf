import { appPaths } from '@seedha/api';
import type { ReactNode } from 'react';
import { DetailsCard, DetailsScreen, useEarnings } from '@/features/earnings';
import { QueryState, Skeleton } from '@/ui';

/** Earnings is a creator's screen, and a brand's people earn rewards too. */
const detailsPath = `${appPaths.referrals}/payout-details`;

export function RewardDetailsCard(): ReactNode {
  const { payouts, summary } = useEarnings();
  return (
    <QueryState query={{ ...payouts, data: summary }} skeleton={<Skeleton height={96} />}>
      {(earnings) => <DetailsCard earnings={earnings} editPath={detailsPath} />}
    </QueryState>
  );
}

export function RewardDetailsScreen(): ReactNode {
  return <DetailsScreen back={appPaths.referrals} />;
}
