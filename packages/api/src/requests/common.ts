import { limits, lineInput, orBlank, textInput } from '@seedha/domain';
import { z } from 'zod';

export const id = z.uuid().toLowerCase();
export const version = z.int().min(1).max(1_000_000);

/** Made up by the client, once per intent, so that a repeated request makes nothing twice. */
export const requestKey = id.optional();

export const name = lineInput(limits.nameChars);
export const reason = textInput(limits.noteChars).min(1);
export const optionalNote = orBlank(textInput(limits.noteChars));

export function setOf<const T extends string>(
  values: readonly T[],
  max: number,
): z.ZodType<T[], T[]> {
  return z
    .array(z.enum(values))
    .overwrite((chosen) => [...new Set(chosen)])
    .min(1)
    .max(max);
}
