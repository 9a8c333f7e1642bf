import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Row } from '../../../platform';

export function renderInvoice(invoice: Row<'invoices'>): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4' });
  pdf.text(`Tax invoice ${invoice.number}`).end();
  return buffer(pdf);
}
