import {
  gstinInput,
  limits,
  lineInput,
  orBlank,
  panInput,
  panOfGstin,
  problem,
} from '@seedha/domain';
import { z } from 'zod';

export const taxMonth = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/)
  .describe('YYYY-MM, in India.');

export const taxYear = z.coerce
  .number()
  .int()
  .min(2000)
  .max(2999)
  .describe('The year in which the April-to-March year began.');

export const taxDetailsRequest = z
  .object({
    legalName: orBlank(lineInput(limits.titleChars)),
    pan: orBlank(panInput),
    gstin: orBlank(gstinInput),
  })
  .refine(
    ({ pan, gstin }) => !pan || !gstin || panOfGstin(gstin) === pan,
    problem('gstin_of_another_pan', 'gstin'),
  );
