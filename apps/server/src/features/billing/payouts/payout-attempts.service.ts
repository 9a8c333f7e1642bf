import { Injectable } from '@nestjs/common';
import { DAY_MS, later, MINUTE_MS } from '@seedha/domain';
import type { Updateable } from 'kysely';
import {
  AppError,
  Clock,
  Database,
  found,
  newId,
  Secrets,
  type Row,
  type Tables,
  type Tx,
} from '../../../platform';
import { Notifier } from '../../notifications';
import { Ledger } from '../ledger.service';
import { payoutFailed, payoutSent } from '../notices';
import { PaymentGateway, type PayoutState } from '../payment-gateway';
import { unsealDestination } from './destination';

/** A bank can send a payout back for some days, so a sent one is looked at daily until then. */
const REVERSIBLE_MS = 7 * DAY_MS;

type Payout = Row<'payouts'>;
type Attempt = Row<'payoutAttempts'>;

/** An attempt freezes its destination and key before the gateway hears of it, so repeating it cannot pay twice. */
@Injectable()
export class PayoutAttempts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
    private readonly gateway: PaymentGateway,
    private readonly ledger: Ledger,
    private readonly notifier: Notifier,
  ) {}

  async advance(payoutId: string): Promise<void> {
    const { payout, attempt } = await this.db.inTransaction(async (tx) => {
      const locked = await lockPayout(tx, payoutId);
      return { payout: locked, attempt: await this.attemptToFollow(tx, locked) };
    });
    if (!attempt) return;

    const state = attempt.gatewayId
      ? await this.gateway.getPayout(attempt.gatewayId)
      : await this.gateway.sendPayout({
          key: attempt.id,
          amountPaise: payout.amountPaise,
          destination: unsealDestination(this.secrets, attempt.sealedDestination),
        });
    await this.db.inTransaction(async (tx) =>
      this.record(tx, await lockPayout(tx, payoutId), attempt.id, state),
    );
  }

  /** Tries details that have failed before, for when the bank was at fault. A hold still applies. */
  async startAgain(tx: Tx, payoutId: string): Promise<void> {
    const payout = await lockPayout(tx, payoutId);
    // A payout stands as failed only while every attempt at it has.
    if (payout.status !== 'failed') throw new AppError('already_decided');
    await this.attemptToFollow(tx, payout, { despiteFailure: true });
  }

  private async attemptToFollow(
    tx: Tx,
    payout: Payout,
    { despiteFailure = false } = {},
  ): Promise<Attempt | undefined> {
    const attempts = await tx
      .selectFrom('payoutAttempts')
      .selectAll()
      .where('payoutId', '=', payout.id)
      .execute();
    const standing = attempts.find((attempt) => attempt.status !== 'failed');
    if (standing) return standing;

    const details = await tx
      .selectFrom('payoutDetails')
      .selectAll()
      .where('payeeId', '=', payout.payeeId)
      .executeTakeFirst();
    const haveFailed = attempts.some((failed) => failed.detailsVersion === details?.version);
    if (!details || (haveFailed && !despiteFailure)) {
      await updatePayout(tx, payout, { nextCheckAt: null });
      return undefined;
    }
    if (details.heldUntil && details.heldUntil > this.clock.now()) {
      await updatePayout(tx, payout, { status: 'queued', nextCheckAt: details.heldUntil });
      return undefined;
    }

    const { version: detailsVersion, sealedDestination, maskedDestination } = details;
    await updatePayout(tx, payout, { status: 'queued', nextCheckAt: this.fromNow(MINUTE_MS) });
    return tx
      .insertInto('payoutAttempts')
      .values({
        id: newId(),
        payoutId: payout.id,
        detailsVersion,
        sealedDestination,
        maskedDestination,
        createdAt: this.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Answers can come twice and out of order. An attempt only moves forward: live, sent, failed. */
  private async record(
    tx: Tx,
    payout: Payout,
    attemptId: string,
    { gatewayId, status, utr }: PayoutState,
  ): Promise<void> {
    const attempt = await tx
      .selectFrom('payoutAttempts')
      .selectAll()
      .where('id', '=', attemptId)
      .executeTakeFirstOrThrow();
    if (attempt.status === 'failed') return;

    const update = (changes: Partial<Attempt>): Promise<unknown> =>
      tx
        .updateTable('payoutAttempts')
        .set({ gatewayId, utr: utr ?? attempt.utr, ...changes })
        .where('id', '=', attemptId)
        .execute();
    const { amountPaise, dealId, payeeId } = payout;
    const posting = { sourceId: attemptId, dealId, amountPaise };
    const facts = {
      amountPaise,
      destination: attempt.maskedDestination,
      isReward: dealId === null,
    };

    if (status === 'failed') {
      await update({ status: 'failed' });
      if (attempt.status === 'sent') await this.ledger.post(tx, 'payoutReturned', posting);
      // Looked at once more, since the details may have been corrected while this attempt was out.
      await updatePayout(tx, payout, { status: 'failed', nextCheckAt: this.clock.now() });
      await this.notifier.tell(tx, { userIds: [payeeId] }, payoutFailed, facts);
    } else if (attempt.sentAt) {
      const isFinal = later(attempt.sentAt, REVERSIBLE_MS) <= this.clock.now();
      await update({});
      await updatePayout(tx, payout, { nextCheckAt: isFinal ? null : this.fromNow(DAY_MS) });
    } else if (status === 'sent') {
      await update({ status: 'sent', sentAt: this.clock.now() });
      await this.ledger.post(tx, 'payoutSent', posting);
      await updatePayout(tx, payout, { status: 'sent', nextCheckAt: this.fromNow(DAY_MS) });
      await this.notifier.tell(tx, { userIds: [payeeId] }, payoutSent, facts);
    } else {
      await update({});
    }
  }

  private fromNow(ms: number): Date {
    return later(this.clock.now(), ms);
  }
}

async function lockPayout(tx: Tx, id: string): Promise<Payout> {
  return found(
    await tx
      .selectFrom('payouts')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

async function updatePayout(
  tx: Tx,
  { id }: Payout,
  changes: Updateable<Tables['payouts']>,
): Promise<void> {
  await tx.updateTable('payouts').set(changes).where('id', '=', id).execute();
}
