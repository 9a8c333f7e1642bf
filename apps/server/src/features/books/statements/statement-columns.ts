import type { CsvCell, CsvColumns } from '../../../platform';
import { longDay, rupees, type ReportColumn } from '../../../platform/pdf';
import type { AmountName, StatementLine } from './statement-lines';

const amount =
  (name: AmountName) =>
  ({ paise }: StatementLine): CsvCell =>
    paise[name] === undefined ? null : { paise: paise[name] };

export const csvColumns: CsvColumns<StatementLine> = {
  Type: ({ kind }) => kind,
  Number: ({ number }) => number ?? null,
  Date: ({ day }) => day ?? null,
  'Against invoice': ({ kind, invoice }) => (invoice && kind !== 'Invoice' ? invoice.number : null),
  Brand: ({ invoice }) => invoice?.brandName ?? null,
  Campaign: ({ invoice }) => invoice?.campaignTitle ?? null,
  Creator: ({ invoice }) => invoice?.creatorName ?? null,
  'Taxable value': amount('taxable'),
  CGST: amount('cgst'),
  'SGST/UTGST': amount('sgst'),
  IGST: amount('igst'),
  Total: amount('total'),
  TDS: amount('tds'),
  Paid: amount('paid'),
  Due: amount('due'),
  'Paid on': ({ paidOn }) => paidOn ?? null,
};

function amountColumn(
  heading: string,
  width: number,
  names: [AmountName, ...AmountName[]],
): ReportColumn<StatementLine> {
  const cell = ({ paise }: StatementLine): string =>
    names[0] in paise ? rupees(names.reduce((sum, name) => sum + (paise[name] ?? 0), 0)) : '';
  return { heading, width, isAmount: true, cell };
}

function details({ kind, invoice }: StatementLine): string {
  if (!invoice) return '';
  return kind === 'Invoice'
    ? `${invoice.brandName} · ${invoice.creatorName}\n${invoice.campaignTitle}`
    : `${invoice.brandName}\nCredit note against ${invoice.number}`;
}

export const pdfColumns: ReportColumn<StatementLine>[] = [
  {
    heading: 'Number and date',
    width: 98,
    cell: ({ kind, number, day }) => (number && day ? `${number}\n${longDay(day)}` : kind),
  },
  { heading: 'Brand, creator and campaign', width: 202, cell: details },
  amountColumn('Taxable value', 78, ['taxable']),
  amountColumn('GST', 70, ['cgst', 'sgst', 'igst']),
  amountColumn('Total', 78, ['total']),
  amountColumn('TDS', 64, ['tds']),
  amountColumn('Paid', 78, ['paid']),
  amountColumn('Due', 78, ['due']),
];
