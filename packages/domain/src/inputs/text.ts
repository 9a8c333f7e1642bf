import { z } from 'zod';
import { limits } from '../limits';
import { typedInput, type Input } from './typed';

// Postgres stores neither NUL nor half a surrogate pair. Joiners stay: Hindi and emoji need them.
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Typed text as it is stored and counted. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize().trim();
}

/** Prose that may be empty and may span lines. */
export function textInput(maxChars: number): z.ZodString {
  return z.string().overwrite(cleanText).max(maxChars);
}

/** A name or title: one line, with something in it to read. */
export function lineInput(maxChars: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => {
      const line = text.replace(/\s+/g, ' ').replace(UNSTORABLE, '').normalize().trim();
      return /[^\p{Cf}\s]/u.test(line) ? line : '';
    })
    .min(1)
    .max(maxChars);
}

const publicHttpsUrl = z.url({ protocol: /^https$/, hostname: z.regexes.domain, normalize: true });

function readLink(text: string): string | undefined {
  const withScheme = /^[a-z][a-z0-9+-]*:/i.test(text) ? text : `https://${text}`;
  // A name before an @ would let `https://bank.example@evil.example` pass for the bank.
  if (/\s|^https:\/*[^/?#]*@/i.test(withScheme)) return undefined;
  return publicHttpsUrl.safeParse(withScheme).data;
}

/** An https address. The scheme may be left out. */
export const linkInput: Input<string> = typedInput('link_invalid', readLink, limits.linkChars);
