import { Injectable } from '@nestjs/common';
import { allocation } from '@seedha/domain';
import { Clock, found, newId, type Row, type Tx } from '../../../platform';
import { teamOf } from '../../brands';
import { DealLifecycle, type Deal } from '../../deals';
import { Notifier } from '../../notifications';
import { Ledger } from '../ledger.service';
import { invoicesPaid, paymentFellShort } from '../notices';
import { Payouts } from '../payouts/payouts.service';
import { paymentLines, sharesByBrand, type PaymentLine } from './lines';
import { payerOf } from './payer';
import { Refunds } from './refunds.service';

export type LockedPayment = Row<'payments'> & { deals: Map<string, Deal> };

@Injectable()
export class Settlement {
  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: DealLifecycle,
    private readonly ledger: Ledger,
    private readonly payouts: Payouts,
    private readonly refunds: Refunds,
    private readonly notifier: Notifier,
  ) {}

  /** Its deals first, then the payment. */
  async lock(tx: Tx, paymentId: string): Promise<LockedPayment> {
    const allocations = await tx
      .selectFrom('allocations')
      .select('dealId')
      .where('paymentId', '=', paymentId)
      .execute();
    const deals = await this.lifecycle.lockAll(
      tx,
      allocations.map(({ dealId }) => dealId),
    );
    const payment = found(
      await tx
        .selectFrom('payments')
        .selectAll()
        .where('id', '=', paymentId)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    );
    return { ...payment, deals: new Map(deals.map((deal) => [deal.id, deal])) };
  }

  /** The one door through which money comes in, however we heard of it. Each reference counts once. */
  async receive(
    tx: Tx,
    payment: LockedPayment,
    { reference, amountPaise }: { reference: string; amountPaise: number },
  ): Promise<void> {
    const paymentId = payment.id;
    const receipt = await tx
      .insertInto('receipts')
      .values({ id: newId(), paymentId, reference, amountPaise, receivedAt: this.clock.now() })
      .onConflict((row) => row.column('reference').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!receipt) return;
    await this.ledger.post(tx, 'moneyReceived', { sourceId: receipt.id, paymentId, amountPaise });
    await this.allocate(tx, { ...payment, heldPaise: payment.heldPaise + amountPaise });
  }

  /** Enough money settles every listed deal still owing, and the rest goes back. Too little settles none. */
  async allocate(tx: Tx, payment: LockedPayment): Promise<void> {
    const { id: paymentId, heldPaise } = payment;
    const { owing, sparePaise } = allocation(await paymentLines(tx, [paymentId]), heldPaise);
    const update = tx.updateTable('payments').where('id', '=', paymentId);
    if (sparePaise < 0) {
      await update.set({ heldPaise }).execute();
      await this.notifier.tell(tx, await payerOf(tx, payment), paymentFellShort, {
        paymentId,
        amountPaise: -sparePaise,
      });
      return;
    }

    for (const line of owing) await this.settle(tx, line, found(payment.deals.get(line.dealId)));
    for (const { brandId, ...share } of sharesByBrand(owing))
      await this.notifier.tell(tx, await teamOf(tx, brandId, 'pay'), invoicesPaid, share);
    if (sparePaise > 0) await this.refunds.owe(tx, payment, sparePaise);
    await update.set({ status: 'succeeded', heldPaise: 0 }).execute();
  }

  private async settle(
    tx: Tx,
    { invoiceId, dealId, paymentId, duePaise, tdsPaise }: PaymentLine,
    deal: Deal,
  ): Promise<void> {
    await tx
      .insertInto('settlements')
      .values({ invoiceId, paymentId, tdsPaise, settledAt: this.clock.now() })
      .execute();
    const posting = { sourceId: invoiceId, dealId, paymentId };
    await this.ledger.post(tx, 'invoiceSettled', { ...posting, amountPaise: duePaise - tdsPaise });
    await this.ledger.post(tx, 'tdsDeducted', { ...posting, amountPaise: tdsPaise });
    await this.lifecycle.move(tx, deal, 'settle', { actor: 'system', userId: null });
    await this.payouts.oweForDeal(tx, deal);
  }
}
