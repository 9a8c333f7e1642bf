import { Inject, Injectable } from '@nestjs/common';
import type { Period } from '@seedha/domain';
import { Clock, csvOf, Database, SETTINGS, type Settings } from '../../../platform';
import { longDay, reportPdf } from '../../../platform/pdf';
import { brandsInScope, type InvoiceFilters } from '../../billing';
import { buyerOf, requireBrandAccess } from '../../brands';
import { Exports, type Content, type Export, type Source } from '../exports/exports.service';
import { csvColumns, pdfColumns } from './statement-columns';
import { statementLines } from './statement-lines';

type Request = Omit<InvoiceFilters, 'userId'> & { format: 'pdf' | 'csv' };

function periodInWords({ from, to }: Partial<Period>): string {
  if (from) return to ? `${longDay(from)} to ${longDay(to)}` : `From ${longDay(from)}`;
  return to ? `Up to ${longDay(to)}` : 'All dates';
}

/** One bill across all the brands whose billing the reader may see. */
@Injectable()
export class BillingStatements {
  readonly file: Export<Request>;

  constructor(
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
    db: Database,
    exports: Exports,
  ) {
    this.file = exports.define('billing statement', {
      fileName: ({ from, to, format }) =>
        `statement-${from ? `${from}-` : ''}to-${to ?? clock.today()}.${format}`,
      requireAccess: (userId, { brandId }) =>
        requireBrandAccess(db, userId, brandId, 'viewBilling'),
      content: (request, source) => this.content(request, source),
    });
  }

  private async *content(request: Request, source: Source): Content {
    const { brandIds } = await brandsInScope(source.db, { ...request, userId: source.callerId });
    const rows = statementLines(source, brandIds, request);
    if (request.format === 'csv') {
      yield* csvOf(csvColumns, rows);
      return;
    }

    const buyer = await buyerOf(source.db, request.brandId);
    const today = longDay(this.clock.today());
    yield* reportPdf({
      title: `Statement as of ${today}`,
      heading: 'Statement',
      madeAt: this.clock.now(),
      layout: 'landscape',
      facts: [
        ['Billed to', `${buyer.legalName}\nGSTIN: ${buyer.gstin ?? 'Not registered'}`],
        ['From', `${this.settings.SUPPLIER_NAME}\nGSTIN: ${this.settings.SUPPLIER_GSTIN}`],
        ['Invoices dated', `${periodInWords(request)}\nPayments as of ${today}`],
      ],
      columns: pdfColumns,
      rows,
      isTotals: ({ kind }) => kind === 'Total',
      closingNote:
        'A credit note follows its invoice, whatever its own date. TDS, paid and due are after credit notes and their refunds. This is not a tax invoice.',
    });
  }
}
