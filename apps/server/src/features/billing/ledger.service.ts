import { Injectable } from '@nestjs/common';
import { Clock, query, total, type Row, type Tx } from '../../platform';

type Entry = Row<'ledger'>;

/** Every way in which money moves: the event that it belongs to, the account debited, the account credited. */
const movements = {
  creatorEarned: ['invoice', 'receivable', 'payouts_due'],
  gstCharged: ['invoice', 'receivable', 'gst_payable'],
  moneyReceived: ['receipt', 'cash', 'unallocated'],
  invoiceSettled: ['settlement', 'unallocated', 'receivable'],
  refundOwed: ['refund_due', 'unallocated', 'refunds_due'],
  refundSent: ['refund', 'refunds_due', 'cash'],
  rewardGranted: ['reward', 'rewards_expense', 'payouts_due'],
  payoutSent: ['payout', 'payouts_due', 'cash'],
  payoutReturned: ['payout_reversal', 'cash', 'payouts_due'],
} satisfies Record<string, [Entry['event'], Entry['debit'], Entry['credit']]>;

/** `sourceId` is the row that caused it. The ledger takes each movement once per source. */
type Posting = Pick<Entry, 'sourceId' | 'amountPaise'> &
  Partial<Pick<Entry, 'dealId' | 'paymentId'>>;

const unallocatedOf = query((db, { paymentId }: { paymentId: string }) =>
  db
    .selectFrom('ledger')
    .select((eb) =>
      total(
        eb
          .case()
          .when('credit', '=', 'unallocated')
          .then(eb.ref('amountPaise'))
          .when('debit', '=', 'unallocated')
          .then(eb.neg('amountPaise'))
          .end(),
      ).as('paise'),
    )
    .where('paymentId', '=', paymentId),
);

@Injectable()
export class Ledger {
  constructor(private readonly clock: Clock) {}

  async post(tx: Tx, movement: keyof typeof movements, posting: Posting): Promise<void> {
    const [event, debit, credit] = movements[movement];
    await tx
      .insertInto('ledger')
      .values({ event, debit, credit, ...posting, at: this.clock.now() })
      .execute();
  }

  /** What a payment has brought in that has gone to neither an invoice nor a refund. */
  async unallocated(tx: Tx, paymentId: string): Promise<number> {
    return (await unallocatedOf.one(tx, { paymentId })).paise;
  }
}
