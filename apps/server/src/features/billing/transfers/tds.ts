import type { tdsRequest } from '@seedha/api';
import { maxTds, type FieldProblem } from '@seedha/domain';
import { sql } from 'kysely';
import type { z } from 'zod';
import { AppError, type Tx } from '../../../platform';
import { paymentLines } from '../payments/lines';

export type Tds = z.output<typeof tdsRequest>;

/** Replaces a payment's declared TDS. `field` is where the lines sit in the request, for naming a fault. */
export async function declareTds(
  tx: Tx,
  paymentId: string,
  { tan, lines }: Tds,
  field: string,
): Promise<void> {
  const limitByDeal = new Map(
    (await paymentLines(tx, [paymentId])).map((line) => [line.dealId, maxTds(line.taxablePaise)]),
  );
  const fields = lines.flatMap(({ dealId, amount }, index): FieldProblem[] => {
    const limit = limitByDeal.get(dealId);
    // So that a deal named twice is refused like one that is not in the payment.
    limitByDeal.delete(dealId);
    if (limit === undefined) return [{ field: `${field}.${index}.dealId`, code: 'invalid' }];
    return amount > limit
      ? [{ field: `${field}.${index}.amount`, code: 'amount_too_large', limit }]
      : [];
  });
  if (fields.length > 0) throw new AppError('invalid_input', { fields });

  const [dealIds, amounts] = [lines.map((line) => line.dealId), lines.map((line) => line.amount)];
  await tx
    .updateTable('allocations')
    .set({
      tdsPaise: sql`coalesce((${amounts}::bigint[])[array_position(${dealIds}::uuid[], deal_id)], 0)`,
    })
    .where('paymentId', '=', paymentId)
    .execute();
  await tx
    .updateTable('payments')
    .set({ tan: lines.length > 0 ? tan : null })
    .where('id', '=', paymentId)
    .execute();
}
