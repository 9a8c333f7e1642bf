import { appPaths } from '@seedha/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { HostedPage, returnTo } from '@/platform/HostedPage';
import { forgetPaymentStatus } from './usePayment';

export interface Checkout {
  start: (dealIds: string[]) => void;
  /** True from the tap until the gateway's page closes, if the payment is for just these deals. */
  isPaying: (dealIds: string[]) => boolean;
  /** The gateway's page. Mount it outside recycled rows. */
  page: ReactNode;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation('billing');
  const order = api.useMutation('post', '/payments', { meta: { refresh: false } });
  const started = order.data;
  const paying = order.isPending || started ? order.variables.body.dealIds : undefined;

  // Someone who closes the page may have paid, so both ways out lead to the result.
  const showResult = (paymentId: string): void => {
    order.reset();
    forgetPaymentStatus();
    router.navigate(appPaths.payment(paymentId));
  };

  return {
    start: (dealIds) => order.mutate({ body: { dealIds, returnTo } }),
    isPaying: (dealIds) => paying?.join() === dealIds.join(),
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
