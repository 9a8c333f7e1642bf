import { limits, lineInput } from '@seedha/domain';
import { z } from 'zod';

export const lookUpRequest = z.object({
  text: lineInput(limits.noteChars).describe(
    'A phone number, the number of an invoice or credit note, or a UTR, as typed.',
  ),
});
