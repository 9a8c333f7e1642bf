import { Inject, Injectable } from '@nestjs/common';
import { daysOfFinancialYear, financialYearName, formatPhone, istDay } from '@seedha/domain';
import { Clock, SETTINGS, type Settings } from '../../../platform';
import { longDay, reportPdf, rupees, type ReportColumn } from '../../../platform/pdf';
import { Exports, type Content, type Export, type Source } from '../exports/exports.service';
import { sentPayouts } from '../register/sent-payouts';
import { TaxRecords } from '../register/tax-records.service';

interface Line {
  date: string;
  details: string;
  reference: string;
  paise: number;
  isTotals?: true;
}

const columns: ReportColumn<Line>[] = [
  { heading: 'Paid on', width: 96, cell: ({ date }) => date },
  { heading: 'Brand and campaign', width: 193, cell: ({ details }) => details },
  { heading: 'Bank reference', width: 125, cell: ({ reference }) => reference },
  { heading: 'Amount', width: 85, isAmount: true, cell: ({ paise }) => rupees(paise) },
];

async function* lines({ db, read, callerId }: Source, year: number): AsyncGenerator<Line> {
  let totalPaise = 0;
  for await (const payout of read(sentPayouts(db, year, callerId))) {
    const { brandName, campaignTitle, amountPaise: paise } = payout;
    totalPaise += paise;
    yield {
      date: longDay(istDay(payout.sentAt)),
      details: brandName && campaignTitle ? `${brandName}\n${campaignTitle}` : 'Referral reward',
      reference: payout.utr ?? '',
      paise,
    };
  }
  yield { date: 'Total', details: '', reference: '', paise: totalPaise, isTotals: true };
}

/** A creator reads this, so it names each brand and never the buyer, which may be an agency. */
@Injectable()
export class EarningsStatements {
  readonly file: Export<{ year: number }>;

  constructor(
    private readonly clock: Clock,
    private readonly taxRecords: TaxRecords,
    @Inject(SETTINGS) private readonly settings: Settings,
    exports: Exports,
  ) {
    this.file = exports.define('earnings statement', {
      fileName: ({ year }) => `earnings-${financialYearName(year)}.pdf`,
      content: ({ year }, source) => this.content(year, source),
    });
  }

  private async *content(year: number, source: Source): Content {
    const { from, to } = daysOfFinancialYear(year);
    const heading = `Earnings statement ${financialYearName(year)}`;
    yield* reportPdf({
      title: `${heading}, as of ${longDay(this.clock.today())}`,
      heading,
      madeAt: this.clock.now(),
      facts: [
        ['Paid to', await this.payee(source)],
        ['Paid by', `${this.settings.SUPPLIER_NAME}\nGSTIN: ${this.settings.SUPPLIER_GSTIN}`],
        ['Period', `${longDay(from)} to\n${longDay(to)}`],
      ],
      columns,
      rows: lines(source, year),
      isTotals: (line) => line.isTotals === true,
      closingNote:
        'No fee or tax was deducted from these payouts. Money still on its way, payouts that the bank sent back and barter deals are not included. This is not a TDS certificate.',
    });
  }

  private async payee({ db, callerId }: Source): Promise<string> {
    const { legalName, pan, gstin } = await this.taxRecords.detailsOf(db, callerId);
    const { name, phone } = await db
      .selectFrom('users')
      .leftJoin('creators', 'creators.id', 'users.id')
      .select(['creators.name', 'phone'])
      .where('users.id', '=', callerId)
      .executeTakeFirstOrThrow();
    return [legalName ?? name, formatPhone(phone), pan && `PAN: ${pan}`, gstin && `GSTIN: ${gstin}`]
      .filter(Boolean)
      .join('\n');
  }
}
