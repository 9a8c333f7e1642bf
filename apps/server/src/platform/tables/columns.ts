import { tableFault, tidy, type TableRow } from './row';

/** Patterns for one column's name, best first. They see only its letters, in lower case. */
export type ColumnNames = readonly RegExp[];

const LONGEST_NAME = 80;
const CURRENCY = /\b(?:in )?(?:inr|rs|rupees)\b/g;

/** `Deposit Amt. (INR )` → `depositamt` */
function lettersOf(name: string): string {
  if (name.length > LONGEST_NAME) return '';
  return name
    .toLowerCase()
    .replaceAll('_', ' ')
    .replace(CURRENCY, '')
    .replace(/[^\p{L}\p{M}]/gu, '');
}

/** The positions of the columns that the best fitting pattern names. */
export function columnsNamed(header: TableRow, names: ColumnNames): number[] {
  const letters = header.cells.map((cell) => lettersOf(tidy(cell)));
  const best = names.find((pattern) => letters.some((name) => pattern.test(name)));
  return best ? letters.flatMap((name, position) => (best.test(name) ? [position] : [])) : [];
}

/** Choosing between two columns that fit equally well would be a guess, so that is refused. */
export function onlyColumn(header: TableRow, [first, second]: number[]): number | undefined {
  if (second !== undefined) throw tableFault('column_repeated', header, tidy(header.cells[second]));
  return first;
}
