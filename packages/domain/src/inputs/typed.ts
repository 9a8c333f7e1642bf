import { z } from 'zod';
import type { InputProblem } from './problems';

export type Input<T> = z.ZodType<T, string>;

const MAX_TYPED_CHARS = 200;
const DEVANAGARI_ZERO = 0x966;

/** Undoes what keyboards and pasting add: look-alike forms, invisible marks, Hindi digits. */
function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cf}\p{Cc}\p{Cs}]/gu, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/\p{Pd}/gu, '-')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** A short field that `read` turns into its one stored form, or refuses with `undefined`. */
export function typedInput<T>(
  refusal: InputProblem,
  read: (text: string) => T | undefined,
  maxChars: number = MAX_TYPED_CHARS,
): Input<T> {
  return z
    .string()
    .max(maxChars)
    .transform((typed, context) => {
      const text = tidy(typed);
      const value = text ? read(text) : undefined;
      if (value === undefined)
        context.addIssue({ code: 'custom', message: text ? refusal : 'required' });
      // Zod throws the value away once there is an issue.
      return value as T;
    });
}

export function matching(text: string, pattern: RegExp): string | undefined {
  return pattern.test(text) ? text : undefined;
}

/** Lets a field be left out, null or blank; all three read as null. */
export function orBlank<T>(input: Input<T>): z.ZodType<T | null, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(input.nullable());
}
