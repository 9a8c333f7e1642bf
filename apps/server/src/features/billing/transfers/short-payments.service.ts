import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import type { api } from '@seedha/api/contract';
import {
  AppError,
  Database,
  pagedBy,
  query,
  toPage,
  type PageRequest,
  type Reply,
} from '../../../platform';
import { Admins } from '../../identity';
import { paymentSummary } from '../payments/payment-summary';
import { Refunds } from '../payments/refunds.service';
import { Settlement } from '../payments/settlement.service';
import { paymentsWithPayer, withWhatIsOwed } from './owed-payments';
import { refreshStatus } from './payment-status';
import { declareTds, type Tds } from './tds';

const holdingMoney = query((db, page: PageRequest) =>
  paymentsWithPayer(db)
    .select(['payments.id', 'payments.createdAt as startedAt'])
    .where('heldPaise', '>', 0)
    .$call(pagedBy('payments.id', page, 'asc')),
);

/** Money that fell short stays in this queue until the payer tops it up, TDS explains it, or it goes back. */
@Injectable()
export class ShortPayments {
  constructor(
    private readonly db: Database,
    private readonly settlement: Settlement,
    private readonly refunds: Refunds,
    private readonly admins: Admins,
  ) {}

  async list(page: PageRequest): Reply<typeof api.transfers.listShortPayments> {
    return toPage(
      await withWhatIsOwed(this.db, await holdingMoney.all(this.db, page)),
      page,
      (row) => row,
    );
  }

  recordTds(adminId: string, paymentId: string, tds: Tds): Promise<Schemas['Payment']> {
    return this.db.inTransaction(async (tx) => {
      const payment = await this.settlement.lock(tx, paymentId);
      if (payment.heldPaise === 0) throw new AppError('already_decided');
      await declareTds(tx, paymentId, tds, 'lines');
      await this.settlement.allocate(tx, payment);
      await this.admins.logAction(tx, {
        adminId,
        action: 'tds_recorded',
        subjectId: paymentId,
        reason: null,
      });
      return paymentSummary(tx, paymentId);
    });
  }

  refund(adminId: string, paymentId: string, reason: string): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      const payment = await this.settlement.lock(tx, paymentId);
      if (payment.heldPaise === 0) throw new AppError('already_decided');
      await this.refunds.owe(tx, payment, payment.heldPaise);
      await tx.updateTable('payments').set({ heldPaise: 0 }).where('id', '=', paymentId).execute();
      await refreshStatus(tx, paymentId);
      await this.admins.logAction(tx, {
        adminId,
        action: 'short_payment_refunded',
        subjectId: paymentId,
        reason,
      });
    });
  }
}
