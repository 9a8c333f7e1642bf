import { limits, rupeesInput, tanInput, utrInput } from '@seedha/domain';
import { z } from 'zod';
import { id, reason, requestKey } from './common';

export const dealIds = z.array(id).min(1).max(limits.bulkRows);

export const tdsRequest = z
  .object({
    tan: tanInput,
    lines: z
      .array(z.object({ dealId: id, amount: rupeesInput.describe('Rupees, as typed.') }))
      .max(limits.bulkRows),
  })
  .describe('Tax that the payer deducted, by invoice. It replaces what was recorded before.');

export const transferRequest = z.object({ dealIds, utr: utrInput, tds: tdsRequest.optional() });

export const confirmTransferRequest = z.object({
  received: rupeesInput.describe('Rupees, as the bank statement shows them.'),
  tds: tdsRequest.optional(),
});

export const refundSentRequest = z.object({ utr: utrInput });

export const creditNoteRequest = z.object({
  amount: rupeesInput.describe('Rupees off the taxable value. GST on them is credited too.'),
  reason,
  requestKey,
});
