import { sql, type RawBuilder } from 'kysely';

/** One of the amounts of the joined `invoices` row, less what its credit notes took off. */
function afterCredits(column: 'subtotal_paise' | 'total_paise'): RawBuilder<number> {
  const amount = sql.raw(column);
  return sql`(invoices.${amount} - (select coalesce(sum(note.${amount}), 0)::bigint from credit_notes note where note.invoice_id = invoices.id))`;
}

export const dueOnInvoice = afterCredits('total_paise');
export const taxableOnInvoice = afterCredits('subtotal_paise');
