import { appPaths } from '@seedha/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { HostedPage, returnTo } from '@/platform/HostedPage';
import { forgetPaymentStatus } from './usePayment';

export interface Checkout {
  start: (dealIds: string[]) => void;
  /** True from the tap until the gateway's page closes. */
  isPaying: boolean;
  /** The gateway's page. */
  page: ReactNode;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation('billing');
  const order = api.useMutation('post', '/payments', { meta: { refresh: false } });
  const started = order.data;

  // Someone who closes the page may have paid, so both ways out lead to the result.
  const showResult = (paymentId: string): void => {
    order.reset();
    forgetPaymentStatus();
    router.navigate(appPaths.payment(paymentId));
  };

  return {
    start: (dealIds) => order.mutate({ body: { dealIds, returnTo } }),
    isPaying: order.isPending || order.isSuccess,
    page: started && (
      <HostedPage
        title={t('payment.title')}
        url={started.checkoutUrl}
        returnUrl={started.returnUrl}
        onReturn={() => showResult(started.id)}
        onClose={() => showResult(started.id)}
      />
    ),
  };
}
