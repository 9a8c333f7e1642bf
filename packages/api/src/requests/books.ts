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
