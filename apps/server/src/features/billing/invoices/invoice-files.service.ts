import { Injectable } from '@nestjs/common';
import { roleAllows } from '@seedha/domain';
import { Database, found, query, type Caller } from '../../../platform';
import { requireRole, roleOn } from '../../brands';
import { FileLinks, Files } from '../../files';
import { renderInvoice } from './invoice-pdf';

const invoiceForMember = query((db, { invoiceId, userId }: { invoiceId: string; userId: string }) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .select((eb) => roleOn(eb.ref('invoices.brandId'), userId).as('role'))
    .where('id', '=', invoiceId),
);

/** An invoice's PDF is drawn once, from its frozen row, and kept as a file under the invoice's own id. */
@Injectable()
export class InvoiceFiles {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly links: FileLinks,
  ) {
    links.allow('invoice', async (userId, invoiceId) => {
      const { role } = await invoiceForMember.one(db, { invoiceId, userId });
      return role !== null && roleAllows(role, 'viewBilling');
    });
  }

  async link(caller: Caller, invoiceId: string): Promise<{ url: string; fileName: string }> {
    const invoice = found(await invoiceForMember.first(this.db, { invoiceId, userId: caller.id }));
    requireRole(invoice.role, 'viewBilling');

    const file = {
      id: invoiceId,
      purpose: 'invoice',
      downloadName: `${invoice.number.replaceAll('/', '-')}.pdf`,
    } as const;
    if (!(await this.files.find(invoiceId))) {
      const pdf = await renderInvoice(invoice);
      await this.files.add(pdf, {
        ...file,
        contentType: 'application/pdf',
        bytes: pdf.length,
        unusedSince: null,
      });
    }
    return { url: this.links.urlOf(file, caller), fileName: file.downloadName };
  }
}
