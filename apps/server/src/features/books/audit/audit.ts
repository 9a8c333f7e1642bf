import { formatRupees } from '@seedha/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform';
import { amountChecks, balances, factChecks } from './checks';

interface Balance {
  account: string;
  recordsPaise: number;
  ledgerPaise: number;
}

export interface Audit {
  balances: Balance[];
  /** A sentence each. */
  differences: string[];
}

interface Mismatch {
  subject: string;
  what: string;
  expected: number;
  found: number;
}

function inWords({ subject, what, expected, found }: Mismatch): string {
  return `${subject}: ${what} is ${formatRupees(found)}, and should be ${formatRupees(expected)}`;
}

async function wrongAmounts(db: Db, check: string): Promise<string[]> {
  const { rows } = await sql<Mismatch>`
    select subject, what, coalesce(expected, 0)::bigint as expected, coalesce(found, 0)::bigint as found
    from (${sql.raw(check)}) compared (subject, what, expected, found)
    where coalesce(expected, 0) <> coalesce(found, 0) order by subject, what`.execute(db);
  return rows.map(inWords);
}

async function wrongFacts(db: Db, check: string): Promise<string[]> {
  const { rows } = await sql<{ fault: string }>`
    select fault from (${sql.raw(check)}) faults (fault) order by fault`.execute(db);
  return rows.map((row) => row.fault);
}

function wrongBalances(accounts: Balance[]): string[] {
  return accounts
    .filter(({ recordsPaise, ledgerPaise }) => recordsPaise !== ledgerPaise)
    .map(({ account, recordsPaise: expected, ledgerPaise: found }) =>
      inWords({ subject: `Account ${account}`, what: 'its balance', expected, found }),
    );
}

async function compare(tx: Db): Promise<Audit> {
  const { rows } = await sql.raw<Balance>(balances).execute(tx);
  const differences = [wrongBalances(rows)];
  for (const check of amountChecks) differences.push(await wrongAmounts(tx, check));
  for (const check of factChecks) differences.push(await wrongFacts(tx, check));
  return { balances: rows, differences: differences.flat() };
}

/** Reads one snapshot and locks nothing, so it can run while money moves. */
export function auditBooks(db: Db): Promise<Audit> {
  if (db.isTransaction) return compare(db);
  return db.transaction().execute(async (tx) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(tx);
    return compare(tx);
  });
}
