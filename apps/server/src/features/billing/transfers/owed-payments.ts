import type { Schemas } from '@seedha/api';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../../platform';
import { paymentLines, type PaymentLine } from '../payments/lines';

export type PayerRow = Pick<Row<'payments'>, 'tan' | 'heldPaise' | 'status'> & {
  paymentId: string;
  legalName: string;
  phone: string;
};
type OwedPayment = Omit<Schemas['ShortPayment'], 'id' | 'startedAt'>;

export function paymentsWithPayer(
  db: Db,
): SelectQueryBuilder<Tables, 'payments' | 'organisations' | 'users', PayerRow> {
  return db
    .selectFrom('payments')
    .innerJoin('organisations', 'organisations.id', 'payments.organisationId')
    .innerJoin('users', 'users.id', 'payments.payerId')
    .select([
      'payments.id as paymentId',
      'payments.status',
      'tan',
      'heldPaise',
      'legalName',
      'phone',
    ]);
}

/** The payer sends for every line, not knowing that one may have been paid another way meanwhile. */
function expectedPaise({ status, heldPaise }: PayerRow, lines: PaymentLine[]): number {
  if (status === 'succeeded') return 0;
  return Math.max(
    lines.reduce((sum, line) => sum + line.duePaise - line.tdsPaise, -heldPaise),
    0,
  );
}

/** What an admin needs in order to judge each payment's money. */
export async function withWhatIsOwed<T extends PayerRow>(
  db: Db,
  rows: T[],
): Promise<(T & OwedPayment)[]> {
  const linesByPayment = new Map(rows.map((row): [string, PaymentLine[]] => [row.paymentId, []]));
  for (const line of await paymentLines(db, [...linesByPayment.keys()]))
    linesByPayment.get(line.paymentId)?.push(line);
  return rows.map((row) => {
    const lines = linesByPayment.get(row.paymentId) ?? [];
    return { ...row, payer: row, lines, expectedPaise: expectedPaise(row, lines) };
  });
}
