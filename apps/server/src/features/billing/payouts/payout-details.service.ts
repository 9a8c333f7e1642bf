import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DAY_MS, later, userRoles } from '@seedha/domain';
import { AppError, Clock, Database, Secrets, type Row, type Tx } from '../../../platform';

import { Codes, Users, type CodeSent } from '../../identity';
import { Inbox, Notifier } from '../../notifications';
import { payoutDetailsChanged, payoutNeedsDetails } from '../notices';
import type { PayoutDestination } from '../payment-gateway';
import { fingerprintOf, maskDestination, sealDestination, unsealDestination } from './destination';
import { Payouts } from './payouts.service';

/** Time for the owner to notice, should someone else have got into the account. */
const HOLD_AFTER_CHANGE_MS = DAY_MS;

type Stored = Pick<Row<'payoutDetails'>, 'sealedDestination' | 'maskedDestination' | 'fingerprint'>;

@Injectable()
export class PayoutDetails {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
    private readonly users: Users,

    private readonly codes: Codes,
    private readonly payouts: Payouts,
    private readonly notifier: Notifier,
    private readonly inbox: Inbox,
  ) {}

  async sendCode(payeeId: string): Promise<CodeSent> {
    return this.codes.send(await this.codeKey(payeeId));
  }

  async save(payeeId: string, destination: PayoutDestination, code: string | null): Promise<void> {
    const codeKey = await this.codeKey(payeeId);
    const stored = {
      sealedDestination: sealDestination(this.secrets, destination),
      maskedDestination: maskDestination(destination),
      fingerprint: fingerprintOf(this.secrets, destination),
    };
    if (await this.db.inTransaction((tx) => this.addFirst(tx, payeeId, stored))) return;

    const current = await this.db
      .selectFrom('payoutDetails')
      .select('sealedDestination')
      .where('payeeId', '=', payeeId)
      .executeTakeFirstOrThrow();
    if (isDeepStrictEqual(unsealDestination(this.secrets, current.sealedDestination), destination))
      return this.db.inTransaction((tx) => this.confirm(tx, payeeId));
    if (!code) throw new AppError('code_required');
    await this.codes.redeem(codeKey, code, (tx) => this.replace(tx, payeeId, stored));
  }

  private async addFirst(tx: Tx, payeeId: string, stored: Stored): Promise<boolean> {
    const added = await tx
      .insertInto('payoutDetails')
      .values({ payeeId, version: 1, ...stored })
      .onConflict((row) => row.doNothing())
      .returning('payeeId')
      .executeTakeFirst();
    if (!added) return false;
    await this.payouts.resume(tx, payeeId);
    await this.inbox.markActedOn(tx, payeeId, { kind: payoutNeedsDetails.kind });
    return true;
  }

  /** The details were right and the bank was at fault. A new version lets refused payouts try again. */
  private async confirm(tx: Tx, payeeId: string): Promise<void> {
    await tx
      .updateTable('payoutDetails')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('payeeId', '=', payeeId)
      .where((eb) =>
        eb.exists(
          eb
            .selectFrom('payouts')
            .select('id')
            .where('payouts.payeeId', '=', payeeId)
            .where('status', '=', 'failed'),
        ),
      )
      .execute();
    await this.payouts.resume(tx, payeeId);
  }

  private async replace(tx: Tx, payeeId: string, stored: Stored): Promise<void> {
    await tx
      .updateTable('payoutDetails')
      .set((eb) => ({
        ...stored,
        version: eb('version', '+', 1),
        heldUntil: later(this.clock.now(), HOLD_AFTER_CHANGE_MS),
      }))
      .where('payeeId', '=', payeeId)
      .execute();
    await this.payouts.resume(tx, payeeId);
    await this.notifier.tell(tx, { userIds: [payeeId] }, payoutDetailsChanged, {
      destination: stored.maskedDestination,
      isReward: (await this.users.get(tx, payeeId)).role !== 'creator',
    });
  }

  private async codeKey(payeeId: string): Promise<{ phone: string; purpose: 'payout_details' }> {
    await this.users.requireRole(this.db, payeeId, userRoles);
    return { phone: (await this.users.get(this.db, payeeId)).phone, purpose: 'payout_details' };
  }
}
