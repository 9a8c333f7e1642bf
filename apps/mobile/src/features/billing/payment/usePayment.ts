import type { Schemas } from '@seedha/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, queryClient } from '@/api';
import { standingOf, type PaymentStanding } from './standing';

const checkPath = '/payments/{paymentId}/check';

// A bank can still complete a payment that it seemed to refuse.
const pollMs: Record<PaymentStanding, number | false> = {
  pending: 3_000,
  awaiting: 30_000,
  short: 30_000,
  failed: 30_000,
  rejected: false,
  returned: false,
  succeeded: false,
};

/** Asks the server how a payment stands until it succeeds, and keeps the screens behind it current. */
export function usePayment(paymentId: string): UseQueryResult<Schemas['Payment'], unknown> {
  const payment = api.useQuery(
    'post',
    checkPath,
    { params: { path: { paymentId } } },
    {
      enabled: ({ state }) => state.data?.status !== 'succeeded',
      refetchInterval: ({ state }) => (state.data ? pollMs[standingOf(state.data)] : false),
    },
  );
  const status = payment.data?.status;
  useEffect(() => {
    if (status) void queryClient.invalidateQueries({ queryKey: ['get'] });
  }, [status]);
  return payment;
}

/** A retry is the same payment, and must not open on the last try's refusal. */
export function forgetPaymentStatus(): void {
  void queryClient.resetQueries({ queryKey: ['post', checkPath] });
}
