import {
  GST_PERCENT,
  istDay,
  rupeesInWords,
  stateOfGstin,
  states,
  stateTaxName,
  type StateCode,
} from '@seedha/domain';
import type { Row } from '../../../platform';
import {
  drawRule,
  drawText,
  inks,
  longDay,
  page,
  renderPdf,
  rupees,
  textStyles,
  type Pdf,
  type TextBox,
} from '../../../platform/pdf';

type Invoice = Row<'invoices'>;

/** What is drawn. A credit note has its invoice's parties, and its own number, date and amounts. */
interface TaxDocument extends Invoice {
  kind: 'Tax invoice' | 'Credit note';
  correction?: { invoice: Invoice; reason: string };
}

const { title, heading, label, strong, body, note } = textStyles;

const HALF = 236;
const RIGHT_HALF = page.right - HALF;
const PADDING = 10;

const columns = {
  description: { x: page.left + PADDING, width: 290 },
  sac: { x: 370, width: 60 },
  amount: { x: page.right - PADDING - 105, width: 105, align: 'right' },
} satisfies Record<string, Omit<TextBox, 'y'>>;

const stateName = (code: StateCode): string => `${states[code].en} (${code})`;

export function renderInvoice(invoice: Invoice): Promise<Buffer> {
  return render({ ...invoice, kind: 'Tax invoice' });
}

export function renderCreditNote(credit: Row<'creditNotes'>, invoice: Invoice): Promise<Buffer> {
  const correction = { invoice, reason: credit.reason };
  return render({ ...invoice, ...credit, kind: 'Credit note', correction });
}

/** One page, whatever the names: each text that people typed has a height that it must fit in. */
function render(document: TaxDocument): Promise<Buffer> {
  const { kind, number, issuedAt } = document;
  return renderPdf({ title: `${kind} ${number}`, madeAt: issuedAt }, (pdf) => {
    const sections = [drawHeading, drawParties, drawSupply, drawTotals, drawCorrection];
    sections.reduce((y, draw) => draw(pdf, document, y), page.top);
    drawFooter(pdf, document);
  });
}

function drawHeading(pdf: Pdf, invoice: TaxDocument, top: number): number {
  const noun = invoice.correction ? 'Credit note' : 'Invoice';
  drawText(pdf, invoice.kind, { x: page.left, y: top, width: HALF }, title);
  const corner = { x: RIGHT_HALF, y: top + 17, width: HALF, align: 'right' } as const;
  drawText(pdf, 'ORIGINAL FOR RECIPIENT', corner, { ...label, color: inks.accent });

  const facts = [
    [`${noun} number`, invoice.number, 120],
    [`${noun} date`, longDay(istDay(invoice.issuedAt)), 143],
    ['Place of supply', stateName(invoice.placeOfSupply), 160],
    ['Reverse charge', 'No', 76],
  ] as const;
  let x = page.left;
  let bottom = top;
  for (const [name, value, width] of facts) {
    const y = drawText(pdf, name, { x, y: top + 52, width }, label);
    bottom = Math.max(bottom, drawText(pdf, value, { x, y, width: width - PADDING }, strong));
    x += width;
  }
  drawRule(pdf, bottom + 14);
  return bottom + 28;
}

interface Party {
  role: string;
  name: string;
  address: string;
  gstin: string | null;
  state: StateCode;
}

function drawParty(pdf: Pdf, party: Party, x: number, top: number): number {
  const address = party.address.replace(/[\s,]*\n[\s,]*/g, ', ');
  const box = { x, width: HALF };
  let y = drawText(pdf, party.role, { ...box, y: top }, label) + 2;
  y = drawText(pdf, party.name, { ...box, y, maxHeight: 68 }, heading) + 2;
  y = drawText(pdf, address, { ...box, y, maxHeight: 116 }, body);
  y = drawText(pdf, `State: ${stateName(party.state)}`, { ...box, y }, body) + 4;
  return drawText(pdf, `GSTIN: ${party.gstin ?? 'Not registered'}`, { ...box, y }, strong);
}

function drawParties(pdf: Pdf, invoice: Invoice, top: number): number {
  const supplier = {
    role: 'From',
    name: invoice.supplierName,
    address: invoice.supplierAddress,
    gstin: invoice.supplierGstin,
    state: stateOfGstin(invoice.supplierGstin),
  };
  const buyer = {
    role: 'Billed to',
    name: invoice.buyerName,
    address: invoice.buyerAddress,
    gstin: invoice.buyerGstin,
    state: invoice.placeOfSupply,
  };
  const bottoms = [
    drawParty(pdf, supplier, page.left, top),
    drawParty(pdf, buyer, RIGHT_HALF, top),
  ];
  return Math.max(...bottoms) + 22;
}

function drawSupply(pdf: Pdf, invoice: Invoice, top: number): number {
  pdf.roundedRect(page.left, top, page.width, 24, 4).fill(inks.tint);
  drawText(pdf, 'Description of service', { ...columns.description, y: top + 6 }, label);
  drawText(pdf, 'SAC', { ...columns.sac, y: top + 6 }, label);
  drawText(pdf, 'Amount', { ...columns.amount, y: top + 6 }, label);

  const row = top + 34;
  const details = [
    `Campaign: ${invoice.campaignTitle}`,
    `Brand: ${invoice.brandName}`,
    `Creator: ${invoice.creatorName}`,
  ].join('\n');
  const service = 'Advertising services: creator content';
  const y = drawText(pdf, service, { ...columns.description, y: row }, strong) + 2;
  const bottom = drawText(pdf, details, { ...columns.description, y, maxHeight: 116 }, body);
  drawText(pdf, invoice.sac, { ...columns.sac, y: row }, body);
  drawText(pdf, rupees(invoice.subtotalPaise), { ...columns.amount, y: row }, body);
  drawRule(pdf, bottom + 12);
  return bottom + 22;
}

function taxesOf(invoice: Invoice): [name: string, paise: number][] {
  if (invoice.placeOfSupply !== stateOfGstin(invoice.supplierGstin))
    return [[`IGST at ${GST_PERCENT}%`, invoice.igstPaise]];
  return [
    [`CGST at ${GST_PERCENT / 2}%`, invoice.cgstPaise],
    [`${stateTaxName(invoice.placeOfSupply)} at ${GST_PERCENT / 2}%`, invoice.sgstPaise],
  ];
}

function drawTotals(pdf: Pdf, invoice: Invoice, top: number): number {
  const names = { x: RIGHT_HALF + PADDING, width: 100 };
  let y = top;
  for (const [name, paise] of [
    ['Taxable value', invoice.subtotalPaise] as const,
    ...taxesOf(invoice),
  ]) {
    drawText(pdf, name, { ...names, y }, body);
    y = drawText(pdf, rupees(paise), { ...columns.amount, y }, body) + 4;
  }
  pdf.roundedRect(RIGHT_HALF, y + 4, HALF, 32, 4).fill(inks.accent);
  const onAccent = { ...heading, color: 'white' };
  drawText(pdf, 'Total', { ...names, y: y + 12 }, onAccent);
  drawText(pdf, rupees(invoice.totalPaise), { ...columns.amount, y: y + 12 }, onAccent);

  const words = { x: columns.description.x, width: HALF - PADDING };
  const below = drawText(pdf, 'Total in words', { ...words, y: top + 2 }, label);
  drawText(pdf, rupeesInWords(invoice.totalPaise), { ...words, y: below }, body);
  return y + 36;
}

/** Rule 53: a credit note cites the number and date of the invoice that it reduces. */
function drawCorrection(pdf: Pdf, { correction }: TaxDocument, top: number): number {
  if (!correction) return top;
  const { invoice, reason } = correction;
  const box = { x: columns.description.x, width: page.width - 2 * PADDING };
  const citation = `Against invoice ${invoice.number} of ${longDay(istDay(invoice.issuedAt))}`;
  const y = drawText(pdf, citation, { ...box, y: top + 12 }, strong);
  const maxHeight = Math.max(page.bottom - 40 - y, 15);
  return drawText(pdf, `Reason: ${reason.replace(/\s+/g, ' ')}`, { ...box, y, maxHeight }, body);
}

function drawFooter(pdf: Pdf, invoice: TaxDocument): void {
  const box = { x: page.left, width: page.width };
  drawRule(pdf, page.bottom - 36);
  const signer = { ...box, y: page.bottom - 28, maxHeight: 15 };
  const y = drawText(pdf, `For ${invoice.supplierName}`, signer, strong);
  const waiver = `This is an electronic ${invoice.correction ? 'credit note' : 'invoice'}, issued under the Information Technology Act, 2000. It needs no signature.`;
  drawText(pdf, waiver, { ...box, y }, note);
}
