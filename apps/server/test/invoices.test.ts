import { financialYear, limits } from '@seedha/domain';
import { describe, expect, test } from 'vitest';
import { renderInvoice } from '../src/features/billing/invoices/invoice-pdf';
import { as } from './support/calls';
import { readPdf } from './support/pdf';
import { billingIn, brandFields, gstinIn } from './support/people';
import { useServer } from './support/server';

const world = useServer();

async function invoiceFor(brand, given = {}) {
  const { id: dealId } = await world.actors.deal('approved', { brand, ...given });
  return (await as(brand).getDeal({ dealId })).invoice;
}

async function pdfOf(brand, { id: invoiceId }) {
  const { url } = await as(brand).linkInvoicePdf({ invoiceId });
  return readPdf(Buffer.from(await (await fetch(world.url + url)).arrayBuffer()));
}

describe('GST', () => {
  test.each([
    ['with a GSTIN', gstinIn('29')],
    ['without one', null],
  ])('₹1,000.05 within the state, %s, gives CGST and SGST of ₹90.00 each', async (_, gstin) => {
    const brand = await world.actors.brand({ gstin, billing: billingIn('29') });
    expect(await invoiceFor(brand, { campaign: { budget: '1,000.05' } })).toMatchObject({
      cgstPaise: 90_00,
      sgstPaise: 90_00,
      igstPaise: 0,
      totalPaise: 1180_05,
      paidAt: null,
    });
  });

  test('an agency is the buyer, its state decides, and the line names the brand', async () => {
    const owner = await world.actors.user('agency');
    await as(owner).saveAgency({ ...billingIn('07', 'Dilli Media LLP'), gstin: gstinIn('07') });
    const brand = await world.actors.brand({ owner, gstin: gstinIn('29'), billing: undefined });
    const { text } = await pdfOf(brand, await invoiceFor(brand, { campaign: { budget: '5 cr' } }));
    expect(text).toContain(
      `Dilli Media LLP 4 Market Road State: Delhi (07) GSTIN: ${gstinIn('07')}`,
    );
    expect(text).toContain('Brand: Masala Mill');
    expect(text).toContain('IGST at 18% ₹90,00,000.00 Total ₹5,90,00,000.00');
    expect(text).not.toContain('CGST');
  });
});

describe('the PDF', () => {
  test('carries every field of Rule 46, as it was at approval', async () => {
    const billing = { legalName: 'श्री फ़ूड्स LLP', address: 'दुकान 4,\nJayanagar', state: '29' };
    const brand = await world.actors.brand({ name: 'Brand-क्षत्रिय', gstin: gstinIn('29'), billing });
    const invoice = await invoiceFor(brand, { campaign: { budget: '4500.50' } });
    await as(brand).updateBrand({
      brandId: brand.brandId,
      ...brandFields({ billing: billingIn('27') }),
    });
    await world.actors.review(brand.brandId);

    const { text, lines } = await pdfOf(brand, invoice);
    for (const field of [
      'Tax invoice ORIGINAL FOR RECIPIENT',
      `Invoice number ${invoice.number}`,
      'Place of supply Karnataka (29) Reverse charge No',
      'Seedha Marketplace LLP (made up) 12 Sample Road, Indiranagar, Bengaluru 560038',
      'GSTIN: 29ZZZFT7305Q1ZT',
      `श्री फ़ूड्स LLP दुकान 4, Jayanagar State: Karnataka (29) GSTIN: ${gstinIn('29')}`,
      'Advertising services',
      'Brand: Brand-क्षत्रिय Creator: Asha Verma 998361',
      'Taxable value ₹4,500.50 CGST at 9% ₹405.05 SGST at 9% ₹405.05 Total ₹5,310.60',
      'Rupees Five Thousand Three Hundred Ten and Sixty Paise Only',
      'It needs no signature',
    ])
      expect(text).toContain(field);

    expect(lines.filter(({ glyphs, boxes }) => boxes > 0 || glyphs.includes('0000'))).toEqual([]);
    // Unshaped, the eight code points of क्षत्रिय would be eight glyphs, not क्ष, ि, त्र and य.
    const mixed = lines.find((line) => line.text === 'Brand: Brand-क्षत्रिय');
    expect(mixed.glyphs).toHaveLength('Brand: Brand-'.length + 4);
  });

  async function drawnWith(changes) {
    const { id } = await invoiceFor(await world.actors.brand({ billing: billingIn('29') }));
    const row = await world.db
      .selectFrom('invoices')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return readPdf(await renderInvoice({ ...row, ...changes }));
  }

  test('says UTGST in a territory without a legislature', async () => {
    const { text } = await drawnWith({ supplierGstin: gstinIn('04'), placeOfSupply: '04' });
    expect(text).toContain('CGST at 9% ₹900.00 UTGST at 9% ₹900.00');
  });

  test('shows one box for each character that its fonts lack', async () => {
    const { lines } = await drawnWith({ creatorName: 'Meera மீரா 👩‍🍳' });
    const creator = lines.find((line) => line.text.startsWith('Creator'));
    expect(creator).toMatchObject({ text: 'Creator: Meera மீரா 👩‍🍳', boxes: 3 });
    expect(creator.glyphs).not.toContain('0000');
  });

  test.each(['W', '⸻', 'झ\n'])('keeps the longest texts of %j whole, on one page', async (unit) => {
    const longest = (chars) => unit.repeat(chars / unit.length);
    const line = (chars) => longest(chars).replaceAll('\n', ' ');
    const texts = {
      buyerName: line(limits.titleChars),
      buyerAddress: longest(limits.addressChars),
      campaignTitle: line(limits.titleChars),
      brandName: line(limits.nameChars),
      creatorName: line(limits.nameChars),
    };
    const { pages, text, lines } = await drawnWith({ ...texts, placeOfSupply: '26' });
    const count = (whole) => whole.split(unit[0]).length;
    expect(count(text)).toBe(count(Object.values(texts).join()));
    expect(pages).toBe(1);
    const heightOf = (start) => lines.find((drawn) => drawn.text.startsWith(start)).height;
    expect(heightOf('₹11,800.00')).toBeGreaterThan(heightOf('For Seedha') + 30);
  });
});

test('numbers and dates turn at midnight IST on 1 April', async () => {
  const year = financialYear(world.clock.now()) + 1;
  const short = (offset) => String(year + offset).slice(2);
  world.clock.moveTo(new Date(`${year}-03-31T23:00:00+05:30`));
  world.actors.signAdminOut();
  const brand = await world.actors.brand();
  expect((await invoiceFor(brand)).number).toContain(`INV/${short(-1)}-${short(0)}/`);

  world.clock.moveTo(new Date(`${year}-04-01T00:00:00+05:30`));
  const { text } = await pdfOf(brand, await invoiceFor(brand));
  expect(text).toContain(`INV/${short(0)}-${short(1)}/000001 Invoice date 1 April ${year}`);
});
