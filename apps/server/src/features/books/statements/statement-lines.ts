import { istDay, type IstDay, type Period } from '@seedha/domain';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { anyOf, type Row } from '../../../platform';
import { dueOnInvoice } from '../../billing';
import type { Source } from '../exports/exports.service';
import { isWithin } from '../period';

const amountNames = ['taxable', 'cgst', 'sgst', 'igst', 'total', 'tds', 'paid', 'due'] as const;
export type AmountName = (typeof amountNames)[number];

/** A credit note's amounts are negative. Its invoice's line alone has TDS, paid and due. */
export interface StatementLine {
  kind: 'Invoice' | 'Credit note' | 'Total';
  number?: string;
  day?: IstDay;
  invoice?: Pick<Row<'invoices'>, 'number' | 'brandName' | 'campaignTitle' | 'creatorName'>;
  paidOn?: IstDay;
  paise: Partial<Record<AmountName, number>>;
}

type Charge = Pick<
  Row<'invoices'>,
  'subtotalPaise' | 'cgstPaise' | 'sgstPaise' | 'igstPaise' | 'totalPaise'
>;

function charged(document: Charge, sign: 1 | -1): StatementLine['paise'] {
  return {
    taxable: sign * document.subtotalPaise,
    cgst: sign * document.cgstPaise,
    sgst: sign * document.sgstPaise,
    igst: sign * document.igstPaise,
    total: sign * document.totalPaise,
  };
}

/** A later credit note gives back cash first, and then undoes the TDS. */
function standing(owedPaise: number, deductedPaise: number | null): StatementLine['paise'] {
  if (deductedPaise === null) return { tds: 0, paid: 0, due: owedPaise };
  const tds = Math.min(deductedPaise, owedPaise);
  return { tds, paid: owedPaise - tds, due: 0 };
}

async function* documents(
  { db, read }: Source,
  brandIds: string[],
  period: Partial<Period>,
): AsyncGenerator<StatementLine> {
  const invoices = db
    .selectFrom('invoices')
    .leftJoin('settlements', 'settlements.invoiceId', 'invoices.id')
    .selectAll('invoices')
    .select((eb) => [
      'settledAt',
      'tdsPaise',
      dueOnInvoice.as('owedPaise'),
      jsonArrayFrom(
        eb
          .selectFrom('creditNotes as note')
          .selectAll()
          .whereRef('note.invoiceId', '=', 'invoices.id')
          .orderBy('note.id'),
      ).as('notes'),
    ])
    .where('brandId', '=', anyOf(brandIds))
    .where(isWithin('issuedAt', period))
    .orderBy('issuedAt')
    .orderBy('number');

  for await (const invoice of read(invoices)) {
    yield {
      kind: 'Invoice',
      number: invoice.number,
      day: istDay(invoice.issuedAt),
      invoice,
      paidOn: invoice.settledAt ? istDay(invoice.settledAt) : undefined,
      paise: { ...charged(invoice, 1), ...standing(invoice.owedPaise, invoice.tdsPaise) },
    };
    for (const note of invoice.notes) {
      const day = istDay(new Date(note.issuedAt));
      yield { kind: 'Credit note', number: note.number, day, invoice, paise: charged(note, -1) };
    }
  }
}

/** The period's invoices, each followed by its credit notes, and last the totals. */
export async function* statementLines(
  source: Source,
  brandIds: string[],
  period: Partial<Period>,
): AsyncGenerator<StatementLine> {
  const totals: StatementLine['paise'] = Object.fromEntries(amountNames.map((name) => [name, 0]));
  for await (const line of documents(source, brandIds, period)) {
    for (const name of amountNames) totals[name] = (totals[name] ?? 0) + (line.paise[name] ?? 0);
    yield line;
  }
  yield { kind: 'Total', paise: totals };
}
