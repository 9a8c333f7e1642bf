import { Injectable } from '@nestjs/common';
import { Clock, Database, Jobs, newId, type Job, type Tx } from '../../../platform';
import { Notifier } from '../../notifications';
import { Ledger } from '../ledger.service';
import { refundStarted } from '../notices';
import { PaymentGateway } from '../payment-gateway';

@Injectable()
export class Refunds {
  private readonly sending: Job<{ refundId: string }>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: PaymentGateway,
    private readonly ledger: Ledger,
    private readonly notifier: Notifier,
    jobs: Jobs,
  ) {
    this.sending = jobs.define(
      'refunds.send',
      ({ refundId }: { refundId: string }) => this.send(refundId),
      { retryLimit: 1000 },
    );
  }

  /** Money goes back the way that it came, newest first, and never more than a receipt brought. */
  async owe(
    tx: Tx,
    { paymentId, payerId }: { paymentId: string; payerId: string },
    owedPaise: number,
  ): Promise<void> {
    const receipts = await tx
      .selectFrom('receipts')
      .selectAll()
      .where('paymentId', '=', paymentId)
      .orderBy('id', 'desc')
      .execute();
    let leftPaise = owedPaise;
    for (const receipt of receipts) {
      const amountPaise = Math.min(leftPaise, receipt.amountPaise - receipt.refundedPaise);
      if (amountPaise === 0) continue;
      leftPaise -= amountPaise;

      const refundId = newId();
      await tx
        .insertInto('refunds')
        .values({ id: refundId, receiptId: receipt.id, amountPaise, createdAt: this.clock.now() })
        .execute();
      await tx
        .updateTable('receipts')
        .set({ refundedPaise: receipt.refundedPaise + amountPaise })
        .where('id', '=', receipt.id)
        .execute();
      await this.ledger.post(tx, 'refundOwed', { sourceId: refundId, paymentId, amountPaise });
      await this.sending.enqueue(tx, { refundId });
    }
    await this.notifier.tell(tx, { userIds: [payerId] }, refundStarted, { amountPaise: owedPaise });
  }

  private async send(refundId: string): Promise<void> {
    const { reference, paymentId, amountPaise } = await this.db
      .selectFrom('refunds')
      .innerJoin('receipts', 'receipts.id', 'refunds.receiptId')
      .select(['reference', 'paymentId', 'refunds.amountPaise'])
      .where('refunds.id', '=', refundId)
      .executeTakeFirstOrThrow();
    await this.gateway.refund({ key: refundId, reference, amountPaise });

    await this.db.inTransaction(async (tx) => {
      const { numUpdatedRows } = await tx
        .updateTable('refunds')
        .set({ sentAt: this.clock.now() })
        .where('id', '=', refundId)
        .where('sentAt', 'is', null)
        .executeTakeFirst();
      if (numUpdatedRows > 0)
        await this.ledger.post(tx, 'refundSent', { sourceId: refundId, paymentId, amountPaise });
    });
  }
}
