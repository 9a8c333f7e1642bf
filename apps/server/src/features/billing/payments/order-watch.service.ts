import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@seedha/domain';
import { Database, found, Jobs, type Job, type Tx } from '../../../platform';
import { PaymentGateway, type OrderStatus } from '../payment-gateway';
import { Settlement } from './settlement.service';

const FIRST_POLL_SECONDS = 3;
const SLOWEST_POLL_SECONDS = 3600;
/** A bank can complete a payment up to three days after it seemed to fail. */
const POLL_FOR_SECONDS = (3 * DAY_MS) / 1000 + SLOWEST_POLL_SECONDS;

interface Poll {
  paymentId: string;
  waitedSeconds: number;
}

/** Learns how a payment stands from the gateway alone. What a browser or a callback claims is only a cue to ask. */
@Injectable()
export class OrderWatch {
  private readonly polling: Job<Poll>;

  constructor(
    private readonly db: Database,
    private readonly gateway: PaymentGateway,
    private readonly settlement: Settlement,
    jobs: Jobs,
  ) {
    this.polling = jobs.define('payments.poll', (poll: Poll) => this.poll(poll), {
      retryLimit: 500,
    });
  }

  /** Keeps asking, ever more slowly, so that a payment ends in paid even if the payer has left. */
  follow(tx: Tx, paymentId: string, waitedSeconds = 0): Promise<void> {
    const afterSeconds = Math.min(
      FIRST_POLL_SECONDS + Math.floor(waitedSeconds / 4),
      SLOWEST_POLL_SECONDS,
    );
    return this.polling.enqueue(
      tx,
      { paymentId, waitedSeconds: waitedSeconds + afterSeconds },
      { afterSeconds },
    );
  }

  /** Answers whether the gateway has taken money for it. */
  async check(paymentId: string): Promise<boolean> {
    const { orderId } = found(
      await this.db
        .selectFrom('payments')
        .select('orderId')
        .where('id', '=', paymentId)
        .executeTakeFirst(),
    );
    if (!orderId) return false;
    const { captures, refusals } = await this.consult(paymentId, orderId);
    await this.db
      .updateTable('payments')
      .set({ status: 'failed' })
      .where('id', '=', paymentId)
      .where('status', '=', 'pending')
      .where('refusalsBefore', '<', refusals)
      .execute();
    return captures.length > 0;
  }

  async consult(paymentId: string, orderId: string): Promise<OrderStatus> {
    const status = await this.gateway.getStatus(orderId);
    for (const capture of status.captures)
      await this.db.inTransaction(async (tx) =>
        this.settlement.receive(tx, await this.settlement.lock(tx, paymentId), capture),
      );
    return status;
  }

  private async poll({ paymentId, waitedSeconds }: Poll): Promise<void> {
    const isPaid = await this.check(paymentId);
    if (waitedSeconds >= POLL_FOR_SECONDS) return;
    await this.db.inTransaction((tx) =>
      isPaid
        ? this.lookLast(tx, paymentId, waitedSeconds)
        : this.follow(tx, paymentId, waitedSeconds),
    );
  }

  /** An earlier try at a paid order can still go through, and that money must go back. */
  private lookLast(tx: Tx, paymentId: string, waitedSeconds: number): Promise<void> {
    return this.polling.enqueue(
      tx,
      { paymentId, waitedSeconds: POLL_FOR_SECONDS },
      { afterSeconds: POLL_FOR_SECONDS - waitedSeconds },
    );
  }
}
