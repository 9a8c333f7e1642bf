import type { Schemas } from '@seedha/api';
import { formatPhone, istDay, taxFlagWords } from '@seedha/domain';
import type { CsvColumns } from '../../../platform';
import type { SentPayout } from './sent-payouts';

type Payee = Schemas['Payee'];
export type Person = Pick<Payee, 'name' | 'phone' | 'legalName' | 'pan' | 'gstin'>;

const personColumns: CsvColumns<Person> = {
  Payee: ({ name }) => name,
  'Legal name': ({ legalName }) => legalName,
  Mobile: ({ phone }) => formatPhone(phone).replace('+91 ', ''),
  PAN: ({ pan }) => pan,
  GSTIN: ({ gstin }) => gstin,
};

export const payeeColumns: CsvColumns<Payee> = {
  ...personColumns,
  Payouts: ({ payoutCount }) => payoutCount,
  Total: ({ totalPaise }) => ({ paise: totalPaise }),
  Flags: ({ flags }) => flags.map((flag) => taxFlagWords[flag]).join('. '),
};

export const payoutColumns: CsvColumns<SentPayout & Person> = {
  Date: ({ sentAt }) => istDay(sentAt),
  ...personColumns,
  For: ({ campaignTitle }) => campaignTitle ?? 'Referral reward',
  Brand: ({ brandName }) => brandName,
  Gross: ({ amountPaise }) => ({ paise: amountPaise }),
  Withheld: () => ({ paise: 0 }),
  Net: ({ amountPaise }) => ({ paise: amountPaise }),
  // Twelve digits alone would open as 4.12E+11, and lose any leading zero.
  Reference: ({ utr }) => utr && `UTR ${utr}`,
};
