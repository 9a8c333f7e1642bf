import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import { cashFreed, creditedGst, creditLimit, stateOfGstin } from '@seedha/domain';
import {
  AppError,
  Clock,
  Database,
  found,
  newId,
  type Call,
  type Row,
  type Tx,
} from '../../../platform';
import { teamOf } from '../../brands';
import { DealLifecycle } from '../../deals';
import { Admins } from '../../identity';
import { Notifier } from '../../notifications';
import { Ledger } from '../ledger.service';
import { creditNoteIssued } from '../notices';
import { Refunds } from '../payments/refunds.service';
import { dueOnInvoice, taxableOnInvoice } from './amounts';
import { takeNumber } from './numbering';

type CreditInput = Call<typeof api.transfers.issueCreditNote>['body'];
type Settled = Row<'payments'> & { tdsPaise: number };

/** An invoice never changes, so this is how one is reduced. The platform bears it: the payout stays whole. */
@Injectable()
export class CreditNotes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly lifecycle: DealLifecycle,
    private readonly ledger: Ledger,
    private readonly refunds: Refunds,
    private readonly admins: Admins,
    private readonly notifier: Notifier,
  ) {}

  issue(
    adminId: string,
    invoiceId: string,
    { amount, reason, requestKey }: CreditInput,
  ): Promise<{ id: string; number: string }> {
    return this.db.inTransaction(async (tx) => {
      const invoice = found(
        await tx.selectFrom('invoices').selectAll().where('id', '=', invoiceId).executeTakeFirst(),
      );
      const { dealId } = invoice;
      await this.lifecycle.lockAll(tx, [dealId]);
      const repeated =
        requestKey &&
        (await tx
          .selectFrom('creditNotes')
          .selectAll()
          .where((eb) => eb.and({ invoiceId, requestKey }))
          .executeTakeFirst());
      if (repeated) return repeated;

      const settled = await this.lockPaymentThatSettled(tx, invoiceId);
      const left = await tx
        .selectFrom('invoices')
        .select([taxableOnInvoice.as('taxablePaise'), dueOnInvoice.as('duePaise')])
        .where('id', '=', invoiceId)
        .executeTakeFirstOrThrow();
      const limit = creditLimit(left.taxablePaise, settled !== undefined);
      if (amount > limit)
        throw new AppError('invalid_input', {
          fields: [{ field: 'amount', code: 'amount_too_large', limit }],
        });

      const { gstPaise, ...taxes } = creditedGst(
        amount,
        left.taxablePaise,
        stateOfGstin(invoice.supplierGstin),
        invoice.placeOfSupply,
      );
      const note = {
        id: newId(),
        invoiceId,
        requestKey,
        reason,
        subtotalPaise: amount,
        ...taxes,
        ...(await takeNumber(tx, this.clock, 'CRN')),
      };
      await tx.insertInto('creditNotes').values(note).execute();
      await this.ledger.post(tx, 'valueCredited', {
        sourceId: note.id,
        dealId,
        amountPaise: amount,
      });
      await this.ledger.post(tx, 'gstCredited', {
        sourceId: note.id,
        dealId,
        amountPaise: gstPaise,
      });

      if (settled) {
        const cashPaise = cashFreed(note.totalPaise, { ...left, tdsPaise: settled.tdsPaise });
        const posting = { sourceId: note.id, dealId, paymentId: settled.id };
        await this.ledger.post(tx, 'creditFreedCash', { ...posting, amountPaise: cashPaise });
        await this.ledger.post(tx, 'creditUndidTds', {
          ...posting,
          amountPaise: note.totalPaise - cashPaise,
        });
        if (cashPaise > 0) await this.refunds.owe(tx, settled, cashPaise);
      }
      await this.admins.logAction(tx, {
        adminId,
        action: 'credit_note_issued',
        subjectId: note.id,
        reason,
      });
      await this.notifier.tell(tx, await teamOf(tx, invoice.brandId, 'pay'), creditNoteIssued, {
        amountPaise: note.totalPaise,
        number: invoice.number,
      });
      return note;
    });
  }

  private lockPaymentThatSettled(tx: Tx, invoiceId: string): Promise<Settled | undefined> {
    return tx
      .selectFrom('settlements')
      .innerJoin('payments', 'payments.id', 'settlements.paymentId')
      .selectAll('payments')
      .select('tdsPaise')
      .where('invoiceId', '=', invoiceId)
      .forNoKeyUpdate('payments')
      .executeTakeFirst();
  }
}
