import { payoutDetailsRequest } from '@seedha/api';
import { accountNumberInput, problem } from '@seedha/domain';
import { z } from 'zod';
import { client } from '@/api';

export const payoutMethods = ['upi', 'bank'] as const;

const typedDetails = z.object({
  method: z.enum(payoutMethods),
  upiId: z.string(),
  accountNumber: z.string(),
  accountNumberAgain: z.string(),
  ifsc: z.string(),
  holderName: z.string(),
});

export type TypedDetails = z.input<typeof typedDetails>;

const digitsOf = (typed: string): string | undefined => accountNumberInput.safeParse(typed).data;

/** An account number has no check digit, so typing it twice is the only guard against a slip. */
function numbersAgree({ method, accountNumber, accountNumberAgain }: TypedDetails): boolean {
  const digits = digitsOf(accountNumber);
  return method === 'upi' || !digits || digits === digitsOf(accountNumberAgain);
}

function requestOf(typed: TypedDetails, code?: string): z.input<typeof payoutDetailsRequest> {
  const { method, upiId, accountNumber, ifsc, holderName } = typed;
  return method === 'upi'
    ? { method, upiId, holderName, code }
    : { method, accountNumber, ifsc, holderName, code };
}

export const detailsForm = typedDetails
  .refine(numbersAgree, problem('account_numbers_differ', 'accountNumberAgain'))
  .transform((typed) => requestOf(typed))
  .pipe(payoutDetailsRequest);

export async function saveDetails(typed: TypedDetails, code?: string): Promise<void> {
  await client.PUT('/me/payout-details', { body: requestOf(typed, code) });
}
