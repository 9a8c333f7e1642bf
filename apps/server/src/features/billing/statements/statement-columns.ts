import {
  columnsNamed,
  onlyColumn,
  type ColumnNames,
  type TableRow,
} from '../../../platform/tables';

export interface StatementColumns {
  date: number;
  narrations: number[];
  /** Named for the UTR, and so believed. */
  utrs: number[];
  /** May hold the UTR, or the bank's own look-alike. */
  references: number[];
  credit?: number;
  debit?: number;
  /** Where money in and out share a column. */
  amount?: number;
  direction?: number;
  balance?: number;
}

const TRANSACTION = '(?:transaction|trans|tran|txn|trxn|trn|tx)';
const AMOUNT = '(?:amount|amt|राशि|रकम)';
const whole = (...patterns: string[]): ColumnNames =>
  patterns.map((pattern) => new RegExp(`^(?:${pattern})$`));
const moneyColumn = (words: string): string =>
  `${TRANSACTION}?${AMOUNT}?(?:${words})${AMOUNT}?(?:${words})?`;

const names = {
  date: whole(
    `${TRANSACTION}(?:date|dt).*|dateof${TRANSACTION}|लेनदेन(?:की)?(?:तिथि|तारीख|दिनांक)`,
    '(?:date|dt)(?:and)?(?:time)?|दिनांक|तारीख|तिथि',
    '(?:date(?:dd|of).*|(?!val|ch|instr|upd).*(?:date|dt))(?:time)?',
    'val(?:ue)?(?:date?|dt)',
  ),
  narration: whole(
    '.*(?:narration|narrative|description|particulars?|remarks?|details?|memo|विवरण|ब्यौरा).*',
    `${TRANSACTION}?(?:desc|info|text)`,
  ),
  utr: whole('.*(?:utr|rrn)(?:no|num|number|id|ref.*)?|(?:utr|rrn).*|यूटीआर.*'),
  reference: whole('.*(?:ref(?!und)|संदर्भ).*'),
  credit: whole(
    moneyColumn('credit(?:s|ed)?|cr|deposit(?:s|ed)?|(?:money|paid)in|inflows?|जमा|क्रेडिट'),
    moneyColumn('receipts?|received|inward|in'),
  ),
  debit: whole(
    moneyColumn(
      'debit(?:s|ed)?|dr|withdraw(?:als?|ls?|n)?|(?:money|paid)out|outflows?|निकासी|नामे|आहरण|डेबिट',
    ),
    moneyColumn('payments?|paid|outward|out'),
  ),
  amount: whole(`${TRANSACTION}?${AMOUNT}(?:drcr|crdr)?`, 'withdrawals?(?:dr)?deposits?(?:cr)?'),
  direction: whole(
    '(?:dr(?:or)?cr|cr(?:or)?dr|debit(?:or)?credit|credit(?:or)?debit|dc|cd)(?:indicator|flag|type)?',
    `${TRANSACTION}?(?:type|direction)`,
  ),
  balance: whole('.*(?:balance|शेष).*|(?:closing|running)?bal'),
};

/** A second Dr/Cr describes the balance. The amount's own is the nearest on its side of the balance. */
function directionOf(amount: number, candidates: number[], balance = -1): number | undefined {
  const distance = (position: number): number => Math.abs(position - amount - 0.25);
  return candidates
    .filter((position) => position < balance === amount < balance)
    .sort((a, b) => distance(a) - distance(b))[0];
}

export function findStatementColumns(header: TableRow): StatementColumns | undefined {
  const named = (column: keyof typeof names): number[] => columnsNamed(header, names[column]);
  const dates = named('date');
  if (dates.length === 0) return undefined;
  const [narrations, utrs, credits] = [named('narration'), named('utr'), named('credit')];
  const amounts = credits.length > 0 ? credits : named('amount');
  if (narrations.length + utrs.length === 0 || amounts.length === 0) return undefined;

  const [balance] = named('balance');
  const [date, money] = [onlyColumn(header, dates), onlyColumn(header, amounts)];
  if (date === undefined || money === undefined) return undefined;
  const shared = { date, narrations, utrs, references: named('reference'), balance };
  return credits.length > 0
    ? { ...shared, credit: money, debit: onlyColumn(header, named('debit')) }
    : { ...shared, amount: money, direction: directionOf(money, named('direction'), balance) };
}
