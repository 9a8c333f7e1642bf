import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api';
import { Button } from '@/ui';
import { useCheckout } from './useCheckout';

interface PayButtonProps {
  dealIds: string[];
  totalPaise: number;
  /** The last try, if there was one. */
  payment?: Schemas['Payment'] | null;
}

export function PayButton({ dealIds, totalPaise, payment }: PayButtonProps): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const checkout = useCheckout();
  const amount = formatRupees(totalPaise);
  return (
    <>
      <Button
        label={t(payment?.status === 'failed' ? 'retryPayment' : 'pay', { amount })}
        loading={checkout.isPaying(dealIds)}
        disabledReason={isOnline ? null : t('common:needsConnection')}
        onPress={() => checkout.start(dealIds)}
      />
      {checkout.page}
    </>
  );
}
