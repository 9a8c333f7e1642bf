import { Injectable } from '@nestjs/common';
import { roleAllows } from '@seedha/domain';
import { Database, found, query, type Caller, type Row } from '../../../platform';
import { requireRole, roleOn } from '../../brands';
import { FileLinks, Files } from '../../files';
import { renderCreditNote, renderInvoice } from './invoice-pdf';

const invoiceForMember = query((db, { invoiceId, userId }: { invoiceId: string; userId: string }) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .select((eb) => roleOn(eb.ref('invoices.brandId'), userId).as('role'))
    .where('id', '=', invoiceId),
);

const creditNoteById = query((db, { id }: { id: string }) =>
  db.selectFrom('creditNotes').selectAll().where('id', '=', id),
);

interface Link {
  url: string;
  fileName: string;
}

/** An invoice or credit note is drawn once, from its frozen row, and kept as a file under its own id. */
@Injectable()
export class InvoiceFiles {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly links: FileLinks,
  ) {
    links.allow('invoice', async (userId, id) => {
      const invoiceId = (await creditNoteById.first(db, { id }))?.invoiceId ?? id;
      const { role } = await invoiceForMember.one(db, { invoiceId, userId });
      return role !== null && roleAllows(role, 'viewBilling');
    });
  }

  async link(caller: Caller, invoiceId: string): Promise<Link> {
    const invoice = await this.invoiceFor(caller, invoiceId);
    return this.linkTo(caller, invoice, () => renderInvoice(invoice));
  }

  async linkCreditNote(caller: Caller, id: string): Promise<Link> {
    const note = found(await creditNoteById.first(this.db, { id }));
    const invoice = await this.invoiceFor(caller, note.invoiceId);
    return this.linkTo(caller, note, () => renderCreditNote(note, invoice));
  }

  private async invoiceFor(caller: Caller, invoiceId: string): Promise<Row<'invoices'>> {
    const invoice = found(await invoiceForMember.first(this.db, { invoiceId, userId: caller.id }));
    requireRole(invoice.role, 'viewBilling');
    return invoice;
  }

  private async linkTo(
    caller: Caller,
    { id, number }: { id: string; number: string },
    draw: () => Promise<Buffer>,
  ): Promise<Link> {
    const file = {
      id,
      purpose: 'invoice',
      downloadName: `${number.replaceAll('/', '-')}.pdf`,
    } as const;
    if (!(await this.files.find(id))) {
      const pdf = await draw();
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
