import { financialYear, invoiceNumber, type Series } from '@seedha/domain';
import type { Clock, Tx } from '../../../platform';

/** A row and not a sequence: it stays locked until commit and rolls back, so numbers have no gaps. */
export async function takeNumber(
  tx: Tx,
  clock: Clock,
  series: Series,
): Promise<{ number: string; issuedAt: Date }> {
  const askedAt = clock.now();
  const { lastSerial } = await tx
    .insertInto('invoiceCounters')
    .values({ series, financialYear: financialYear(askedAt), lastSerial: 1 })
    .onConflict((row) =>
      row
        .columns(['series', 'financialYear'])
        .doUpdateSet((eb) => ({ lastSerial: eb('invoiceCounters.lastSerial', '+', 1) })),
    )
    .returning('lastSerial')
    .executeTakeFirstOrThrow();
  // Dated after the wait for the counter, so that dates follow numbers, unless the year turned meanwhile.
  const now = clock.now();
  const issuedAt = financialYear(now) === financialYear(askedAt) ? now : askedAt;
  return { number: invoiceNumber(issuedAt, lastSerial, series), issuedAt };
}
