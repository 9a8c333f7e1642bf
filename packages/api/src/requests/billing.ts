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
