import { daysBetween, type IstDay } from '@seedha/domain';

export interface UtrSources {
  date: IstDay;
  narration: string;
  utrs: string[];
  references: string[];
}

const RAIL = /(?<![A-Z])(?:NEFT|RTGS|UPI|IMPS)(?![A-Z])/;
/** UPI and IMPS. Digits that lead up to an `@` are a phone number in a UPI ID. */
const TWELVE_DIGITS = /(?<=^|[^A-Z\d]|IMPS|UPI|UTR|RRN)\d{12}(?![A-Z\d]|(?:-\d{1,2}|\.\w+)?@)/g;
/** NEFT and RTGS: the sending bank's letters, then digits, 16 or 22 in all. */
const BANK_ISSUED =
  /(?<![A-Z\d])(?!XX)(?=(?:[A-Z\d]{16}|[A-Z\d]{22})(?![A-Z\d@]))[A-Z][A-Z\d]{0,8}\d{9,}(?![A-Z\d])/g;
const ANY_SHAPE = String.raw`(?=[A-Z]*\d)[A-Z\d]{12,22}(?![A-Z\d@])`;
const WHOLE_CELL = new RegExp(`^${ANY_SHAPE}$`);
const LABELLED = new RegExp(String.raw`\b(?:UTR|RRN)(?: ?(?:NO|NUMBER))?\W{0,4}(${ANY_SHAPE})`);
const AFTER_RAIL = new RegExp(
  String.raw`(?:NEFT|RTGS|UPI|IMPS)(?:\W(?:CR|DR|IN|P2[AMP]))?\W{0,3}(${ANY_SHAPE})`,
);
const AFTER_IFSC = new RegExp(String.raw`\b[A-Z]{4}0[A-Z\d]{6}\W(${ANY_SHAPE})`);
const NOT_A_TRANSFER = /\b(?:INT|INTEREST|CASH|CHQ|CHEQUE|CLG|CLEARING)\b/;

/** Some banks pad twelve digits to sixteen. */
const unpadded = (cell: string): string => cell.toUpperCase().replace(/^0{4}(?=\d{12}$)/, '');

/** UPI and IMPS references start with the year's last digit and the day of the year. */
function wasIssuedAround(utr: string, date: IstDay): boolean {
  const dayOfYear = daysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
  return utr[0] === date[3] && Math.abs(Number(utr.slice(1, 4)) - dayOfYear) <= 3;
}

/** Account numbers and remarks can look like a UTR. Where no clue singles one out, none is taken. */
function choose(candidates: string[], clues: ((utr: string) => boolean)[]): string | undefined {
  if (candidates.length === 1) return candidates[0];
  return clues.map((clue) => candidates.filter(clue)).find((left) => left.length === 1)?.[0];
}

/** Only a cell that is nothing but a UTR counts: `UPI-633664252523` is the bank's own number. */
function fromReferences(references: string[], allowsDigits: boolean): string | undefined {
  return references.find(
    (cell) =>
      cell.match(BANK_ISSUED)?.[0] === cell || (allowsDigits && /^(?!000)\d{12}$/.test(cell)),
  );
}

export function findUtr(sources: UtrSources): string | null {
  const named = sources.utrs
    .map(unpadded)
    .find((cell) => WHOLE_CELL.test(cell) && /[1-9]/.test(cell));
  if (named) return named;

  const text = sources.narration.toUpperCase();
  const references = sources.references.map(unpadded);
  const rail = RAIL.exec(text)?.[0];
  const isInstant = rail === 'UPI' || rail === 'IMPS';
  const follows = (pattern: RegExp): string | undefined => pattern.exec(text)?.[1];

  const candidates = [...new Set(text.match(isInstant ? TWELVE_DIGITS : BANK_ISSUED))];
  const chosen = choose(candidates, [
    (utr): boolean => references.includes(utr),
    (utr): boolean => wasIssuedAround(utr, sources.date),
    ...[AFTER_RAIL, AFTER_IFSC, LABELLED].map(
      (place) =>
        (utr: string): boolean =>
          utr === follows(place),
    ),
  ]);
  return (
    chosen ??
    follows(LABELLED) ??
    fromReferences(references, rail ? isInstant : !NOT_A_TRANSFER.test(text)) ??
    (isInstant ? undefined : follows(AFTER_RAIL)) ??
    null
  );
}
