import { sql } from 'kysely';
import type { Tx } from '../../../platform';

/** Until it succeeds, a payment by transfer stands as its transfers and its held money do. */
export async function refreshStatus(tx: Tx, paymentId: string): Promise<void> {
  await tx
    .updateTable('payments')
    .set({
      status: sql`case
        when exists (select from transfers where payment_id = payments.id and transfers.status = 'waiting') then 'awaiting_confirmation'
        when held_paise > 0 then 'pending'
        else 'failed'
      end::payment_status`,
    })
    .where('id', '=', paymentId)
    .where('status', '!=', 'succeeded')
    .execute();
}
