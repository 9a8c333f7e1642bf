import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DAY_MS, later } from '@seedha/domain';
import { AppError, Clock, Database, Secrets, type Row, type Tx } from '../../../platform';
import { Creators } from '../../creators';
import { Codes, Users, type CodeSent } from '../../identity';
import { Notifier } from '../../notifications';
import { payoutDetailsChanged } from '../notices';
import type { PayoutDestination } from '../payment-gateway';
import { maskDestination, sealDestination, unsealDestination } from './destination';
import { Payouts } from './payouts.service';

/** Time for the owner to notice, should someone else have got into the account. */
const HOLD_AFTER_CHANGE_MS = DAY_MS;

type Stored = Pick<Row<'payoutDetails'>, 'sealedDestination' | 'maskedDestination'>;

@Injectable()
export class PayoutDetails {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
    private readonly users: Users,
    private readonly creators: Creators,
    private readonly codes: Codes,
    private readonly payouts: Payouts,
    private readonly notifier: Notifier,
  ) {}

  async sendCode(creatorId: string): Promise<CodeSent> {
    return this.codes.send(await this.codeKey(creatorId));
  }

  async save(
    creatorId: string,
    destination: PayoutDestination,
    code: string | null,
  ): Promise<void> {
    const codeKey = await this.codeKey(creatorId);
    const stored = {
      sealedDestination: sealDestination(this.secrets, destination),
      maskedDestination: maskDestination(destination),
    };
    if (await this.db.inTransaction((tx) => this.addFirst(tx, creatorId, stored))) return;

    const current = await this.db
      .selectFrom('payoutDetails')
      .select('sealedDestination')
      .where('creatorId', '=', creatorId)
      .executeTakeFirstOrThrow();
    if (isDeepStrictEqual(unsealDestination(this.secrets, current.sealedDestination), destination))
      return;
    if (!code) throw new AppError('code_required');
    await this.codes.redeem(codeKey, code, (tx) => this.replace(tx, creatorId, stored));
  }

  private async addFirst(tx: Tx, creatorId: string, stored: Stored): Promise<boolean> {
    const added = await tx
      .insertInto('payoutDetails')
      .values({ creatorId, version: 1, ...stored })
      .onConflict((row) => row.doNothing())
      .returning('creatorId')
      .executeTakeFirst();
    if (added) await this.payouts.resume(tx, creatorId);
    return added !== undefined;
  }

  private async replace(tx: Tx, creatorId: string, stored: Stored): Promise<void> {
    await tx
      .updateTable('payoutDetails')
      .set((eb) => ({
        ...stored,
        version: eb('version', '+', 1),
        heldUntil: later(this.clock.now(), HOLD_AFTER_CHANGE_MS),
      }))
      .where('creatorId', '=', creatorId)
      .execute();
    await this.payouts.resume(tx, creatorId);
    await this.notifier.tell(tx, { userIds: [creatorId] }, payoutDetailsChanged, {
      destination: stored.maskedDestination,
    });
  }

  private async codeKey(creatorId: string): Promise<{ phone: string; purpose: 'payout_details' }> {
    await this.creators.require(this.db, creatorId);
    return { phone: (await this.users.get(this.db, creatorId)).phone, purpose: 'payout_details' };
  }
}
