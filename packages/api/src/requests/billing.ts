import {
  accountNumberInput,
  codeInput,
  holderNameInput,
  ifscInput,
  orBlank,
  upiInput,
} from '@seedha/domain';
import { z } from 'zod';

const holder = {
  holderName: holderNameInput,
  code: orBlank(codeInput).describe('Needed to replace existing details.'),
};

export const payoutDetailsRequest = z.discriminatedUnion('method', [
  z.object({ method: z.literal('upi'), upiId: upiInput, ...holder }),
  z.object({
    method: z.literal('bank'),
    accountNumber: accountNumberInput,
    ifsc: ifscInput,
    ...holder,
  }),
]);

const dayInQuery = z.iso.date().regex(/^2/).optional();

export const invoiceFilters = z.object({
  scope: z
    .enum(['brand', 'organisation'])
    .default('brand')
    .describe('`organisation` adds the sister brands whose billing I may see.'),
  from: dayInQuery,
  to: dayInQuery.describe('Included.'),
});
