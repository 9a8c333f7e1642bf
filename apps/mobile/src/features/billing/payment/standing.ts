import type { Schemas } from '@seedha/api';
import { formatRupees } from '@seedha/domain';

export type Payment = Schemas['Payment'];

export interface PaymentProps {
  payment: Payment;
}

/** A payment's status as its payer tells it. `returned` fell short, and the money went back. */
export type PaymentStanding =
  'pending' | 'failed' | 'succeeded' | 'awaiting' | 'short' | 'rejected' | 'returned';

export function standingOf({ status, method, heldPaise, transfers }: Payment): PaymentStanding {
  if (status === 'awaiting_confirmation') return 'awaiting';
  if (heldPaise > 0) return 'short';
  if (status !== 'failed' || method === 'online') return status;
  return transfers[0]?.status === 'rejected' ? 'rejected' : 'returned';
}

/** What the sentences about a payment name. */
export function wordsOf(payment: Payment): Record<'held' | 'missing' | 'utr' | 'reason', string> {
  const { amountPaise, tdsPaise, heldPaise, transfers } = payment;
  return {
    held: formatRupees(heldPaise),
    missing: formatRupees(amountPaise - tdsPaise - heldPaise),
    // A member of only some of a payment's brands is told no UTR.
    utr: (transfers.find(({ status }) => status === 'waiting') ?? transfers[0])?.utr ?? '••••',
    reason: transfers[0]?.rejectReason ?? '',
  };
}
