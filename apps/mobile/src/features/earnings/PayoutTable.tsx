import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Touchable } from '@/ui';
import {
  PayoutAmount,
  PayoutSource,
  PayoutStatus,
  sourcePath,
  type PayoutProps,
} from './PayoutParts';
import type { Earnings } from './useEarnings';

function SourceCell({ payout }: PayoutProps): ReactNode {
  return (
    <Touchable href={sourcePath(payout)} style={{ alignSelf: 'stretch' }}>
      <PayoutSource payout={payout} />
    </Touchable>
  );
}

export function PayoutTable({
  payouts,
  empty,
}: Pick<Earnings, 'payouts'> & { empty: ReactNode }): ReactNode {
  const { t } = useTranslation('earnings');
  return (
    <DataTable
      label={t('payouts')}
      query={payouts}
      empty={empty}
      columns={[
        { title: t('table.deal'), render: (row) => <SourceCell payout={row} /> },
        { title: t('table.status'), render: (row) => <PayoutStatus payout={row} /> },
        {
          title: t('table.amount'),
          width: 124,
          align: 'right',
          render: (row) => <PayoutAmount payout={row} />,
        },
      ]}
    />
  );
}
