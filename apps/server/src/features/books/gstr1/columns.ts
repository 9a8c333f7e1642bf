import { GST_PERCENT, istDay, states } from '@seedha/domain';
import dayjs from 'dayjs';
import type { CsvCell, CsvColumns } from '../../../platform';
import type { Amounts, TaxDocument } from './documents';

// Headings and values are spelt as the GST offline tool imports them, uneven capitals included.

const always = (value: CsvCell) => (): CsvCell => value;
const blank = always(null);
const rate = always(GST_PERCENT);
const noCess = always({ paise: 0 });

const net =
  (name: keyof Amounts) =>
  (row: Amounts): CsvCell => ({ paise: row[name] });

/** A credit note listed on its own is written as a positive amount. Its type says that it reduces. */
const size =
  (name: keyof Amounts) =>
  (row: Amounts): CsvCell => ({ paise: Math.abs(row[name]) });

const number = (row: TaxDocument): string => row.number;
const date = (row: TaxDocument): string => dayjs(istDay(row.issuedAt)).format('DD-MMM-YY');
const place = ({ placeOfSupply }: Pick<TaxDocument, 'placeOfSupply'>): string =>
  `${placeOfSupply}-${states[placeOfSupply].en}`;

type Columns = CsvColumns<TaxDocument>;

const recipient: Columns = {
  'GSTIN/UIN of Recipient': (row) => row.buyerGstin,
  'Receiver Name': (row) => row.buyerName,
};
const invoice: Columns = {
  'Invoice Number': number,
  'Invoice date': date,
  'Invoice Value': size('totalPaise'),
  'Place Of Supply': place,
};
const note: Columns = {
  'Note Number': number,
  'Note Date': date,
  'Note Type': always('C'),
  'Place Of Supply': place,
};
const rateShare: Columns = { 'Applicable % of Tax Rate': blank };
const tax: Columns = { Rate: rate, 'Taxable Value': size('taxablePaise'), 'Cess Amount': noCess };
const noteValue: Columns = { 'Note Value': size('totalPaise'), ...rateShare, ...tax };

/** The tables that list documents one by one. */
export const documentColumns = {
  b2b: {
    ...recipient,
    ...invoice,
    'Reverse Charge': always('N'),
    ...rateShare,
    'Invoice Type': always('Regular B2B'),
    'E-Commerce GSTIN': blank,
    ...tax,
  },
  b2cl: { ...invoice, ...rateShare, ...tax, 'E-Commerce GSTIN': blank },
  cdnr: {
    ...recipient,
    ...note,
    'Reverse Charge': always('N'),
    'Note Supply Type': always('Regular B2B'),
    ...noteValue,
  },
  cdnur: { 'UR Type': always('B2CL'), ...note, ...noteValue },
} satisfies Record<string, Columns>;

export const b2csColumns: CsvColumns<Amounts & Pick<TaxDocument, 'placeOfSupply'>> = {
  Type: always('OE'),
  'Place Of Supply': place,
  'Applicable % of Tax Rate': blank,
  Rate: rate,
  'Taxable Value': net('taxablePaise'),
  'Cess Amount': noCess,
  'E-Commerce GSTIN': blank,
};

export const sacColumns: CsvColumns<Amounts & Pick<TaxDocument, 'sac'>> = {
  HSN: (row) => row.sac,
  Description: always('Advertising services'),
  UQC: always('NA'),
  'Total Quantity': always(0),
  'Total Value': net('totalPaise'),
  Rate: rate,
  'Taxable Value': net('taxablePaise'),
  'Integrated Tax Amount': net('igstPaise'),
  'Central Tax Amount': net('cgstPaise'),
  'State/UT Tax Amount': net('sgstPaise'),
  'Cess Amount': noCess,
};

interface Series {
  isNote: boolean;
  first: string;
  last: string;
  documentCount: number;
}

export const seriesColumns: CsvColumns<Series> = {
  'Nature of Document': (row) => (row.isNote ? 'Credit Note' : 'Invoices for outward supply'),
  'Sr. No. From': (row) => row.first,
  'Sr. No. To': (row) => row.last,
  'Total Number': (row) => row.documentCount,
  Cancelled: always(0),
};
