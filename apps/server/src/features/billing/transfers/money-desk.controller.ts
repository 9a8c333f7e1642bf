import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../../platform';
import { CreditNotes } from '../invoices/credit-notes.service';
import { Confirmations } from './confirmations.service';
import { ManualRefunds } from './manual-refunds.service';
import { ShortPayments } from './short-payments.service';

const {
  listWaitingTransfers,
  confirmTransfer,
  rejectTransfer,
  listShortPayments,
  recordTds,
  refundShortPayment,
  listRefundsDue,
  recordRefund,
  issueCreditNote,
} = api.transfers;

@Controller()
export class MoneyDeskController {
  constructor(
    private readonly creditNotes: CreditNotes,
    private readonly confirmations: Confirmations,
    private readonly refunds: ManualRefunds,
    private readonly shortPayments: ShortPayments,
  ) {}

  @Handles(listWaitingTransfers)
  listTransfers({ query }: Call<typeof listWaitingTransfers>): Reply<typeof listWaitingTransfers> {
    return this.confirmations.list(query);
  }

  @Handles(confirmTransfer)
  confirm({ caller, params, body }: Call<typeof confirmTransfer>): Reply<typeof confirmTransfer> {
    return this.confirmations.confirm(caller.id, params.transferId, body);
  }

  @Handles(rejectTransfer)
  reject({ caller, params, body }: Call<typeof rejectTransfer>): Reply<typeof rejectTransfer> {
    return this.confirmations.reject(caller.id, params.transferId, body.reason);
  }

  @Handles(listShortPayments)
  listShort({ query }: Call<typeof listShortPayments>): Reply<typeof listShortPayments> {
    return this.shortPayments.list(query);
  }

  @Handles(recordTds)
  recordTds({ caller, params, body }: Call<typeof recordTds>): Reply<typeof recordTds> {
    return this.shortPayments.recordTds(caller.id, params.paymentId, body);
  }

  @Handles(refundShortPayment)
  refundShort({
    caller,
    params,
    body,
  }: Call<typeof refundShortPayment>): Reply<typeof refundShortPayment> {
    return this.shortPayments.refund(caller.id, params.paymentId, body.reason);
  }

  @Handles(listRefundsDue)
  listRefunds({ query }: Call<typeof listRefundsDue>): Reply<typeof listRefundsDue> {
    return this.refunds.list(query);
  }

  @Handles(recordRefund)
  recordRefund({ caller, params, body }: Call<typeof recordRefund>): Reply<typeof recordRefund> {
    return this.refunds.recordSent(caller.id, params.refundId, body.utr);
  }

  @Handles(issueCreditNote)
  issueCreditNote({
    caller,
    params,
    body,
  }: Call<typeof issueCreditNote>): Reply<typeof issueCreditNote> {
    return this.creditNotes.issue(caller.id, params.invoiceId, body);
  }
}
