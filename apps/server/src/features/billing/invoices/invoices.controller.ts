import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Database, Handles, type Call, type Reply } from '../../../platform';
import { requireBrandAccess } from '../../brands';
import { InvoiceFiles } from './invoice-files.service';
import { invoicePage } from './invoice-lists';

const { listInvoices, linkInvoicePdf } = api.billing;

@Controller()
export class InvoicesController {
  constructor(
    private readonly db: Database,
    private readonly files: InvoiceFiles,
  ) {}

  @Handles(listInvoices)
  async list({ caller, params, query }: Call<typeof listInvoices>): Reply<typeof listInvoices> {
    await requireBrandAccess(this.db, caller.id, params.brandId, 'viewBilling');
    return invoicePage(this.db, { ...params, ...query, userId: caller.id });
  }

  @Handles(linkInvoicePdf)
  linkPdf({ caller, params }: Call<typeof linkInvoicePdf>): Reply<typeof linkInvoicePdf> {
    return this.files.link(caller, params.invoiceId);
  }
}
