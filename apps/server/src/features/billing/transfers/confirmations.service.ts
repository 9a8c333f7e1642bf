import { Injectable } from '@nestjs/common';
import type { Schemas } from '@seedha/api';
import type { api } from '@seedha/api/contract';
import {
  AppError,
  Database,
  found,
  pagedBy,
  query,
  toPage,
  type PageRequest,
  type Reply,
  type Row,
  type Tx,
} from '../../../platform';
import { Admins } from '../../identity';
import { Notifier } from '../../notifications';
import { transferRejected } from '../notices';
import { payerOf } from '../payments/payer';
import { paymentSummary } from '../payments/payment-summary';
import { Settlement, type LockedPayment } from '../payments/settlement.service';
import { paymentsWithPayer, withWhatIsOwed } from './owed-payments';
import { refreshStatus } from './payment-status';
import { declareTds, type Tds } from './tds';

const waitingTransfers = query((db, page: PageRequest) =>
  paymentsWithPayer(db)
    .innerJoin('transfers', 'transfers.paymentId', 'payments.id')
    .select(['transfers.id', 'utr', 'submittedAt'])
    .where('transfers.status', '=', 'waiting')
    .$call(pagedBy('transfers.id', page, 'asc')),
);

/** The admin's side: did the money that a payer reported arrive? */
@Injectable()
export class Confirmations {
  constructor(
    private readonly db: Database,
    private readonly settlement: Settlement,
    private readonly admins: Admins,
    private readonly notifier: Notifier,
  ) {}

  async list(page: PageRequest): Reply<typeof api.transfers.listWaitingTransfers> {
    return toPage(
      await withWhatIsOwed(this.db, await waitingTransfers.all(this.db, page)),
      page,
      (row) => row,
    );
  }

  confirm(
    adminId: string,
    transferId: string,
    { received, tds }: { received: number; tds?: Tds },
  ): Promise<Schemas['Payment']> {
    return this.db.inTransaction(async (tx) => {
      const { transfer, payment } = await this.lock(tx, transferId);
      if (transfer.status === 'waiting') {
        if (tds && payment.status !== 'succeeded')
          await declareTds(tx, payment.id, tds, 'tds.lines');
        await tx
          .updateTable('transfers')
          .set({ status: 'confirmed' })
          .where('id', '=', transferId)
          .execute();
        await this.settlement.receive(tx, payment, {
          reference: transfer.utr,
          amountPaise: received,
        });
        await refreshStatus(tx, payment.id);
        await this.admins.logAction(tx, {
          adminId,
          action: 'transfer_confirmed',
          subjectId: transferId,
          reason: null,
        });
      }
      // A second admin who saw the same amount has nothing to add. One who saw another must look again.
      const receipt = await tx
        .selectFrom('receipts')
        .select('amountPaise')
        .where((eb) => eb.and({ reference: transfer.utr, paymentId: payment.id }))
        .executeTakeFirst();
      if (transfer.status === 'rejected' || receipt?.amountPaise !== received)
        throw new AppError('already_decided');
      return paymentSummary(tx, payment.id);
    });
  }

  reject(adminId: string, transferId: string, reason: string): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      const { transfer, payment } = await this.lock(tx, transferId);
      if (transfer.status === 'rejected') return;
      if (transfer.status === 'confirmed') throw new AppError('already_decided');

      await tx
        .updateTable('transfers')
        .set({ status: 'rejected', rejectReason: reason })
        .where('id', '=', transferId)
        .execute();
      await refreshStatus(tx, payment.id);
      await this.admins.logAction(tx, {
        adminId,
        action: 'transfer_rejected',
        subjectId: transferId,
        reason,
      });
      await this.notifier.tell(tx, await payerOf(tx, payment), transferRejected, {
        paymentId: payment.id,
        utr: transfer.utr,
        reason,
      });
    });
  }

  /** A transfer is guarded by its payment's lock, so it is read again once that is held. */
  private async lock(
    tx: Tx,
    transferId: string,
  ): Promise<{ transfer: Row<'transfers'>; payment: LockedPayment }> {
    const byId = tx.selectFrom('transfers').selectAll().where('id', '=', transferId);
    const payment = await this.settlement.lock(tx, found(await byId.executeTakeFirst()).paymentId);
    return { payment, transfer: await byId.executeTakeFirstOrThrow() };
  }
}
