import { Injectable } from '@nestjs/common';
import { statusAfter } from '@seedha/domain';
import { anyOf, Clock, newId, type Tx } from '../../../platform';
import { teamOf } from '../../brands';
import { DealLifecycle, type Deal } from '../../deals';
import { Notifier } from '../../notifications';
import { Ledger } from '../ledger.service';
import { invoicePaid } from '../notices';
import { Payouts } from '../payouts/payouts.service';
import { Refunds } from './refunds.service';

interface Owing {
  deal: Deal;
  invoiceId: string;
  number: string;
  totalPaise: number;
}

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

  /**
   * The one door through which money comes in, however we heard of it. Each reference counts once.
   * Enough money settles every listed deal still owing, and the rest goes back. Too little settles none.
   */
  async receive(
    tx: Tx,
    paymentId: string,
    money: { reference: string; amountPaise: number },
  ): Promise<void> {
    const allocations = await tx
      .selectFrom('allocations')
      .select('dealId')
      .where('paymentId', '=', paymentId)
      .execute();
    const deals = await this.lifecycle.lockAll(
      tx,
      allocations.map((allocation) => allocation.dealId),
    );
    const { payerId } = await tx
      .selectFrom('payments')
      .select('payerId')
      .where('id', '=', paymentId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();

    const receipt = await tx
      .insertInto('receipts')
      .values({
        id: newId(),
        paymentId,
        reference: money.reference,
        amountPaise: money.amountPaise,
        receivedAt: this.clock.now(),
      })
      .onConflict((row) => row.column('reference').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!receipt) return;
    await this.ledger.post(tx, 'moneyReceived', {
      sourceId: receipt.id,
      paymentId,
      amountPaise: money.amountPaise,
    });

    const owing = await this.stillOwing(tx, deals);
    const sparePaise = owing.reduce(
      (left, bill) => left - bill.totalPaise,
      await this.ledger.unallocated(tx, paymentId),
    );
    if (sparePaise < 0) return;

    for (const bill of owing) await this.settle(tx, paymentId, bill);
    if (sparePaise > 0) await this.refunds.owe(tx, { paymentId, payerId }, sparePaise);
    await tx
      .updateTable('payments')
      .set({ status: 'succeeded' })
      .where('id', '=', paymentId)
      .execute();
  }

  private async stillOwing(tx: Tx, deals: Deal[]): Promise<Owing[]> {
    const payable = new Map(
      deals.filter((deal) => statusAfter(deal, 'settle', 'system')).map((deal) => [deal.id, deal]),
    );
    const invoices = await tx
      .selectFrom('invoices')
      .select(['id as invoiceId', 'dealId', 'number', 'totalPaise'])
      .where('dealId', '=', anyOf([...payable.keys()]))
      .execute();
    return invoices.flatMap((invoice) => {
      const deal = payable.get(invoice.dealId);
      return deal ? [{ ...invoice, deal }] : [];
    });
  }

  private async settle(
    tx: Tx,
    paymentId: string,
    { deal, invoiceId, number, totalPaise }: Owing,
  ): Promise<void> {
    await tx
      .insertInto('settlements')
      .values({ invoiceId, paymentId, settledAt: this.clock.now() })
      .execute();
    await this.ledger.post(tx, 'invoiceSettled', {
      sourceId: invoiceId,
      dealId: deal.id,
      paymentId,
      amountPaise: totalPaise,
    });
    await this.lifecycle.move(tx, deal, 'settle', { actor: 'system', userId: null });
    await this.payouts.oweForDeal(tx, deal);
    await this.notifier.tell(tx, await teamOf(tx, deal.brandId, 'pay'), invoicePaid, {
      number,
      amountPaise: totalPaise,
      creator: deal.creatorName,
    });
  }
}
