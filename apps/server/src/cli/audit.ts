import { formatRupees } from '@seedha/domain';
import { auditBooks, type Audit } from '../features/books';
import { OperatorError } from '../platform/operator-error';
import { withDatabase } from './with-database';

const UNDEFINED_TABLE = '42P01';

function printBalances({ balances }: Audit): void {
  const line = (account: string, ...amounts: string[]): void =>
    console.log(account.padEnd(26) + amounts.map((amount) => amount.padStart(22)).join(''));
  const rupees = (paise: number): string => formatRupees(paise, { alwaysPaise: true });
  line('Account (debits positive)', 'Ledger', 'Records');
  for (const { account, ledgerPaise, recordsPaise } of balances)
    line(account, rupees(ledgerPaise), rupees(recordsPaise));
  console.log();
}

/** It never migrates: a mistyped address must not pass as a new, empty set of books. */
export function runAudit(): Promise<void> {
  return withDatabase(async ({ db }) => {
    const audit = await auditBooks(db).catch((error: unknown) => {
      if ((error as { code?: string }).code !== UNDEFINED_TABLE) throw error;
      throw new OperatorError(
        'This database has no books to check. Check DATABASE_URL or DATA_DIR, or run "seedha migrate".',
      );
    });
    printBalances(audit);
    for (const difference of audit.differences) console.log(difference);
    const count = audit.differences.length;
    if (count > 0)
      throw new OperatorError(
        `The books do not agree: ${count} difference${count > 1 ? 's' : ''}.`,
      );
    console.log('The books agree.');
  });
}
