import {
  categories,
  gstinInput,
  limits,
  lineInput,
  linkInput,
  orBlank,
  problem,
  stateCodes,
  stateOfGstin,
  textInput,
} from '@seedha/domain';
import { z } from 'zod';
import { id, name, requestKey } from './common';

const billing = z.object({
  legalName: lineInput(limits.titleChars),
  address: textInput(limits.addressChars).min(1),
  state: z.enum(stateCodes),
});

const agree = (gstin: string | null, state: string | undefined): boolean =>
  !gstin || !state || stateOfGstin(gstin) === state;

export const brandRequest = z
  .object({
    name,
    logoId: id.nullish(),
    website: linkInput,
    gstin: orBlank(gstinInput),
    category: z.enum(categories),
    billing: billing
      .optional()
      .describe("Needed for a direct brand. An agency's own details apply to its brands."),
    requestKey,
  })
  .refine((brand) => agree(brand.gstin, brand.billing?.state), {
    ...problem('state_differs_from_gstin'),
    path: ['billing', 'state'],
  });

export const agencyRequest = billing
  .extend({ gstin: orBlank(gstinInput) })
  .refine(
    (agency) => agree(agency.gstin, agency.state),
    problem('state_differs_from_gstin', 'state'),
  );
