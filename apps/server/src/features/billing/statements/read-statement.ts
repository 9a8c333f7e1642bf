import type { Schemas } from '@seedha/api';
import { readDay, readTable, tableFault, tidy, type TableRow } from '../../../platform/tables';
import { isNoAmount, readAmount, readDirection, type Amount } from './amounts';
import { findStatementColumns, type StatementColumns } from './statement-columns';
import { findUtr } from './utr';

export type Credit = Schemas['StatementCredit'];

export interface Statement {
  credits: Credit[];
  /** On more than one row, counting debits, since a credit may have been sent back. */
  repeatedUtrs: Set<string>;
}

interface Movement extends Amount {
  /** Its direction comes from the amount's own cell, in a column that serves both ways. */
  isSigned?: boolean;
}
type Entry = Credit & Movement & Pick<TableRow, 'sheet'>;

const NARRATION_CHARS = 300;
const SUMMARY =
  /^\W*(?:(?:grand|sub|page|transactions?)\W?)?(?:totals?|(?:opening|closing) bal(?:ance)?|(?:balance )?(?:[bc]\/f|(?:brought|carried) forward)|कुल(?: योग)?|योग)(?: (?:amount|credits?|debits?|deposits?|withdrawals?|for .*|as o[nf] .*))?\W*$/i;
/** What a spreadsheet writes for a figure that it cannot show. */
const SPOILT = /^#/;
const ROUNDED = /^\d(?:[.,]\d+)?e\+\d\d$/i;

const cellAt = (row: TableRow, position?: number): string =>
  position === undefined ? '' : tidy(row.cells[position]);

const narrationOf = (row: TableRow, { narrations }: StatementColumns): string =>
  narrations
    .map((position) => cellAt(row, position))
    .join(' ')
    .trim()
    .slice(0, NARRATION_CHARS);

function amountAt(row: TableRow, position?: number): Amount | undefined {
  const text = cellAt(row, position);
  if (isNoAmount(text)) return undefined;
  const amount = readAmount(text);
  if (!amount) throw tableFault('amount_unreadable', row, text);
  return amount;
}

function movementOf(row: TableRow, columns: StatementColumns): Movement | undefined {
  const amount = amountAt(row, columns.amount);
  if (amount?.direction) return { ...amount, isSigned: true };
  if (amount) return { ...amount, direction: readDirection(cellAt(row, columns.direction)) };

  const [credit, debit] = [amountAt(row, columns.credit), amountAt(row, columns.debit)];
  if (credit?.paise && debit?.paise) throw tableFault('both_directions', row);
  if (credit?.paise) return { paise: credit.paise, direction: credit.direction ?? 'in' };
  if (debit?.paise) return { paise: debit.paise, direction: 'out' };
  // Without a debit column, a debit is a row with no amount at all.
  if (credit || (columns.credit !== undefined && columns.debit === undefined)) return undefined;
  throw tableFault('amount_missing', row);
}

/** A row without a date is a note or a total, unless it describes money as a transaction does. */
function checkUndated(row: TableRow, columns: StatementColumns): void {
  const hasAmount = [columns.credit, columns.debit, columns.amount]
    .map((position) => cellAt(row, position))
    .some((cell) => readAmount(cell) ?? SPOILT.test(cell));
  const date = cellAt(row, columns.date);
  const isDescribed =
    /\p{L}/u.test(narrationOf(row, columns)) ||
    columns.utrs.some((position) => cellAt(row, position)) ||
    /^\d+([-/.])\w+\1\d/.test(date);
  if (hasAmount && isDescribed && !row.cells.some((cell) => SUMMARY.test(tidy(cell))))
    throw date ? tableFault('date_unreadable', row, date) : tableFault('date_missing', row);
}

function readEntry(row: TableRow, columns: StatementColumns): Entry | undefined {
  const date = readDay(cellAt(row, columns.date));
  if (!date) {
    checkUndated(row, columns);
    return undefined;
  }
  const narration = narrationOf(row, columns);
  const movement = SUMMARY.test(narration) ? undefined : movementOf(row, columns);
  if (!movement?.paise) return undefined;
  // A download that broke off may have lost the amount's last digits.
  if (row.cells.length <= (columns.balance ?? 0)) throw tableFault('cut_short', row);

  const utrs = columns.utrs.map((position) => cellAt(row, position));
  const references = columns.references.map((position) => cellAt(row, position));
  const utr = findUtr({ date, narration, utrs, references });
  const rounded = [...utrs, ...references].find((cell) => ROUNDED.test(cell));
  if (!utr && rounded && movement.direction !== 'out')
    throw tableFault('reference_rounded', row, rounded);
  return { sheet: row.sheet, line: row.line, date, utr, narration, ...movement };
}

/** A bare amount is a credit only in a file that marks its debits and never its credits. */
function checkDirections(entries: Entry[]): void {
  const bare = entries.find((entry) => !entry.direction);
  const marksOnlyDebits =
    entries.some((entry) => entry.isSigned) && !entries.some((entry) => entry.direction === 'in');
  if (bare && !marksOnlyDebits) throw tableFault('direction_unknown', bare);
}

function repeatedUtrsOf(entries: Entry[]): Set<string> {
  const [seen, repeated] = [new Set<string>(), new Set<string>()];
  for (const { utr } of entries) if (utr) (seen.has(utr) ? repeated : seen).add(utr);
  return repeated;
}

/** The money that came in, in the file's order. It needs no database. */
export async function readStatement(bytes: Buffer): Promise<Statement> {
  const entries = await readTable(bytes, {
    findColumns: findStatementColumns,
    readRow: readEntry,
    withoutHeader: 'no_statement_header',
  });
  checkDirections(entries);
  return {
    credits: entries.filter((entry) => entry.direction !== 'out'),
    repeatedUtrs: repeatedUtrsOf(entries),
  };
}
