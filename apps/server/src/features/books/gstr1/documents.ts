import { B2C_LARGE_PAISE, daysOfMonth, type Gstr1Table, type StateCode } from '@seedha/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { rowCount, total, type Db, type Tables } from '../../../platform';
import { isWithin } from '../period';

export interface Amounts {
  taxablePaise: number;
  igstPaise: number;
  cgstPaise: number;
  sgstPaise: number;
  totalPaise: number;
}

/** An invoice, or a credit note with its amounts negative. */
export interface TaxDocument extends Amounts {
  table: Gstr1Table;
  isNote: boolean;
  number: string;
  issuedAt: Date;
  buyerGstin: string | null;
  buyerName: string;
  placeOfSupply: StateCode;
  sac: string;
}

const amountNames = ['taxablePaise', 'igstPaise', 'cgstPaise', 'sgstPaise', 'totalPaise'] as const;

/** Sums over whatever the documents are grouped by. */
export const sums = [
  rowCount.as('documentCount'),
  ...amountNames.map((name) => total(sql.ref(name)).as(name)),
];

/**
 * A month's documents, each in its table. A credit note belongs to the month of its own date, and
 * goes where its invoice went: beside b2b in cdnr, beside b2cl in cdnur, or netted within b2cs.
 */
export function documentsOf(
  db: Db,
  month: string,
): SelectQueryBuilder<Tables & { documents: TaxDocument }, 'documents', object> {
  const inMonth = isWithin('issuedAt', daysOfMonth(month));
  const documents = sql<TaxDocument>`(
    select document.number, document.issued_at, sign < 0 as is_note,
      buyer_gstin, buyer_name, place_of_supply, sac,
      sign * document.subtotal_paise as taxable_paise, sign * document.total_paise as total_paise,
      sign * document.igst_paise as igst_paise,
      sign * document.cgst_paise as cgst_paise, sign * document.sgst_paise as sgst_paise,
      case
        when buyer_gstin is not null then case sign when 1 then 'b2b' else 'cdnr' end
        when place_of_supply <> left(supplier_gstin, 2)
          and invoices.total_paise > ${sql.lit(B2C_LARGE_PAISE)}
          then case sign when 1 then 'b2cl' else 'cdnur' end
        else 'b2cs'
      end as "table"
    from (
      select id as invoice_id, 1 as sign, number, issued_at,
        subtotal_paise, igst_paise, cgst_paise, sgst_paise, total_paise
      from invoices where ${inMonth}
      union all
      select invoice_id, -1, number, issued_at,
        subtotal_paise, igst_paise, cgst_paise, sgst_paise, total_paise
      from credit_notes where ${inMonth}
    ) document
    join invoices on invoices.id = invoice_id)`;
  return db.selectFrom(documents.as('documents'));
}
