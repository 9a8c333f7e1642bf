export type Direction = 'in' | 'out';

export interface Amount {
  paise: number;
  /** Where the cell itself says so, by a sign, brackets, Cr or Dr. */
  direction?: Direction;
}

const LONGEST_AMOUNT = 40;
const CURRENCY = /₹|\b(?:inr|rs)(?![a-z])\.?|\/-$/g;
const MARKED =
  /^(?<before>[-+(]|[cd]r\.?)? ?(?<figure>[\d.](?:[\d,. ]*\d)?) ?(?<after>[-)]|\(?[cd]r\)?\.?)?$/;
const FIGURES = [
  /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3}|\d{1,3}(?: \d{2,3})* \d{3})(?:\.(\d{1,2})0*)?$/,
  // A decimal comma, from a spreadsheet that is set to another region.
  /^(\d+|\d{1,3}(?:[. ]\d{2,3})*[. ]\d{3}),(\d{1,2})$/,
];
/** `11.800` is 11,800 in some regions and 11.80 in others. */
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;

/** What banks put where there is no amount. */
export const isNoAmount = (text: string): boolean => /^(?:-*|nil|n\/?a|null)$/i.test(text);

export function readDirection(text: string): Direction | undefined {
  const word = text.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
  if (/^(?:c|cr|credit|deposit|in|जमा)$/.test(word)) return 'in';
  return /^(?:d|dr|db|debit|withdrawal|out|नामे|निकासी)$/.test(word) ? 'out' : undefined;
}

function readPaise(figure: string): number | undefined {
  if (AMBIGUOUS.test(figure)) return undefined;
  const [, whole, fraction = ''] = FIGURES.map((form) => form.exec(figure)).find(Boolean) ?? [];
  if (whole === undefined) return undefined;
  const paise = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : undefined;
}

/** Unlike rupees that a person types, these may be zero or negative, and `Cr` is never a crore. */
export function readAmount(text: string): Amount | undefined {
  if (text.length > LONGEST_AMOUNT) return undefined;
  const parts = MARKED.exec(text.toLowerCase().replace(CURRENCY, '').trim())?.groups ?? {};
  const { before = '', figure, after = '' } = parts;
  const paise = figure === undefined ? undefined : readPaise(figure);
  if (paise === undefined) return undefined;
  if (before === '-' || before === '(' || after === '-') return { paise, direction: 'out' };
  return { paise, direction: before === '+' ? 'in' : readDirection(before + after) };
}
