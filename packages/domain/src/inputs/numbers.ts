import { z } from 'zod';
import { limits } from '../limits';
import { maxTds } from '../money/transfers';
import { problem } from './problems';
import { orBlank, typedInput, type Input } from './typed';

const PLAIN = String.raw`\d+`;
const INDIAN = String.raw`\d{1,2}(?:,\d{2})*,\d{3}`;
const WESTERN = String.raw`\d{1,3}(?:,\d{3})+`;
const QUANTITY = new RegExp(String.raw`^(${PLAIN}|${INDIAN}|${WESTERN})(?:\.(\d+))? ?(\D*)$`);

const zerosByUnit = new Map(
  Object.entries({
    3: ['k', 'thousand', 'hazaar', 'hazar', 'hajar', 'हज़ार', 'हजार'],
    5: ['l', 'lac', 'lacs', 'lakh', 'lakhs', 'लाख'],
    6: ['m', 'million'],
    7: ['cr', 'crore', 'crores', 'करोड़', 'करोड'],
  }).flatMap(([zeros, units]) => units.map((unit) => [unit.normalize('NFKC'), Number(zeros)])),
);

/** Reads `1.5 lakh` as a whole number of 10^-decimals parts, by moving digits and never by floats. */
function readQuantity(text: string, decimals: number): number | undefined {
  const [, whole, fraction = '', unit] = QUANTITY.exec(text.toLowerCase()) ?? [];
  const zeros = unit ? zerosByUnit.get(unit) : 0;
  if (whole === undefined || zeros === undefined) return undefined;
  if (fraction.length > zeros + decimals) return undefined;
  const value = Number(whole.replaceAll(',', '') + fraction.padEnd(zeros + decimals, '0'));
  return Number.isSafeInteger(value) ? value : undefined;
}

const CURRENCY = String.raw`(?:₹|rupees?|rs\.?|inr|रुपये|रुपए|रुपया|रु\.?|रू\.?)`;
const BEFORE_AMOUNT = new RegExp(`^${CURRENCY} ?`, 'i');
const AFTER_AMOUNT = new RegExp(`(?: ?/-)?(?: ?${CURRENCY})?(?: ?/-)?(?: only| मात्र)?$`, 'i');

function readPaise(text: string): number | undefined {
  const paise = readQuantity(text.replace(BEFORE_AMOUNT, '').replace(AFTER_AMOUNT, ''), 2);
  return paise === 0 ? undefined : paise;
}

/** Rupees as people type them, to paise. */
export const rupeesInput: Input<number> = typedInput('rupees_invalid', readPaise);

/** The tax deducted from one invoice, or blank for none. */
export function tdsInput(taxablePaise: number): ReturnType<typeof orBlank<number>> {
  return orBlank(
    rupeesInput.pipe(z.number().max(maxTds(taxablePaise), problem('amount_too_large'))),
  );
}

export const dealAmountInput: Input<number> = rupeesInput.pipe(
  z
    .number()
    .min(limits.minDealPaise, problem('amount_too_small'))
    .max(limits.maxDealPaise, problem('amount_too_large')),
);

/** A whole number, typed as `10k` or `1,00,000`. */
export function typedCountInput(min: number, max: number): Input<number> {
  return typedInput('count_invalid', (text) => readQuantity(text, 0)).pipe(
    z.number().min(min).max(max),
  );
}

/** The same, or given as a number. */
export function countInput(min: number, max: number): z.ZodType<number, string | number> {
  return z.union([z.string(), z.number()]).transform(String).pipe(typedCountInput(min, max));
}

/** `3.5` or `3.5%`, from 0 to 100. */
export const percentInput: Input<number> = typedInput('percent_invalid', (text) => {
  const number = /^(\d{1,3}(?:\.\d{1,2})?) ?%?$/.exec(text)?.[1];
  return number !== undefined && Number(number) <= 100 ? Number(number) : undefined;
});
