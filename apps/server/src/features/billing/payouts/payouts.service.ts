import { Injectable } from '@nestjs/common';
import { later, MINUTE_MS } from '@seedha/domain';
import { anyOf, Clock, Database, Jobs, newId, type Job, type Tx } from '../../../platform';
import type { Deal } from '../../deals';
import { Notifier } from '../../notifications';
import { payoutNeedsDetails } from '../notices';
import { PayoutAttempts } from './payout-attempts.service';

const RETRY_MS = 5 * MINUTE_MS;
const CHECKS_PER_SWEEP = 1000;

/** What creators are owed, and when to look at it again. A payout with a `nextCheckAt` is never forgotten. */
@Injectable()
export class Payouts {
  private readonly advancing: Job<{ payoutId: string }>;
  private readonly resuming: Job<{ creatorId: string }>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifier: Notifier,
    attempts: PayoutAttempts,
    jobs: Jobs,
  ) {
    this.advancing = jobs.define(
      'payouts.advance',
      ({ payoutId }: { payoutId: string }) => attempts.advance(payoutId),
      { retryLimit: 3 },
    );
    this.resuming = jobs.define('payouts.resume', ({ creatorId }: { creatorId: string }) =>
      this.queueUnsent(creatorId),
    );
    jobs.every('minute', 'payouts.sweep', () => this.queueDue());
  }

  /** The whole amount of the deal. Nothing is ever deducted. */
  async owe(tx: Tx, { id: dealId, creatorId, amountPaise }: Deal): Promise<void> {
    const payoutId = newId();
    await tx
      .insertInto('payouts')
      .values({
        id: payoutId,
        dealId,
        creatorId,
        amountPaise,
        nextCheckAt: this.retryAt(),
        createdAt: this.clock.now(),
      })
      .execute();
    await this.advancing.enqueue(tx, { payoutId });

    const details = await tx
      .selectFrom('payoutDetails')
      .select('version')
      .where('creatorId', '=', creatorId)
      .executeTakeFirst();
    if (!details)
      await this.notifier.tell(tx, { userIds: [creatorId] }, payoutNeedsDetails, { amountPaise });
  }

  /** As a job, it looks after the new details commit, and so misses no payout made meanwhile. */
  resume(tx: Tx, creatorId: string): Promise<void> {
    return this.resuming.enqueue(tx, { creatorId });
  }

  private queueUnsent(creatorId: string): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      const unsent = tx
        .selectFrom('payouts')
        .select('id')
        .where('creatorId', '=', creatorId)
        .where('status', '!=', 'sent')
        .orderBy('id')
        .forNoKeyUpdate();
      await this.queue(tx, await unsent.execute());
    });
  }

  private queueDue(): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      const due = tx
        .selectFrom('payouts')
        .select('id')
        .where('nextCheckAt', '<=', this.clock.now())
        .orderBy('nextCheckAt')
        .limit(CHECKS_PER_SWEEP)
        .forNoKeyUpdate()
        .skipLocked();
      await this.queue(tx, await due.execute());
    });
  }

  private async queue(tx: Tx, payouts: { id: string }[]): Promise<void> {
    const ids = payouts.map((payout) => payout.id);
    await tx
      .updateTable('payouts')
      .set({ nextCheckAt: this.retryAt() })
      .where('id', '=', anyOf(ids))
      .execute();
    await this.advancing.enqueue(
      tx,
      ids.map((payoutId) => ({ payoutId })),
    );
  }

  private retryAt(): Date {
    return later(this.clock.now(), RETRY_MS);
  }
}
