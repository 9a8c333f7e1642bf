import { addDays, MINUTE_MS } from '@seedha/domain';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { BatchReader } from '../src/platform';
import { bytesAt, credit, csvAt, invoiceOf, pdfAt } from './support/books';
import { as } from './support/calls';
import { gstinIn, leaveTeam } from './support/people';
import { useServer } from './support/server';
import { desk, reportTransfer } from './support/transfers';

const world = useServer();

const FORMULA = '=HYPERLINK("x"), 1';
let chai, formula, paid, unpaid, note;

const statement = (person, brand, filters) =>
  as(person).linkStatement({
    brandId: brand.brandId,
    scope: 'organisation',
    format: 'csv',
    ...filters,
  });

beforeAll(async () => {
  const owner = await world.actors.agency({ gstin: gstinIn('27') });
  chai = await world.actors.brand({ owner, name: 'चाय घर' });
  formula = await world.actors.brand({ owner, name: FORMULA });
  paid = await world.actors.deal('approved', { brand: chai });
  const tds = { tan: 'MUMZ12345A', lines: [{ dealId: paid.id, amount: '200' }] };
  const transfer = await reportTransfer(world, chai, [paid.id], { tds });
  await (await desk(world)).confirmTransfer({ transferId: transfer.id, received: '11600' });
  note = await credit(world, paid, '1000');
  unpaid = await world.actors.deal('approved', { brand: formula, campaign: { budget: '4500.50' } });
});

describe('the statement', () => {
  test('has every brand’s invoices and credit notes, and totals that add up', async () => {
    const rows = await csvAt(world, statement(chai, chai));
    expect(rows.map((row) => [row.Type, row.Total, row.TDS, row.Paid, row.Due])).toEqual([
      ['Invoice', '11800.00', '200.00', '10420.00', '0.00'],
      ['Credit note', '-1180.00', '', '', ''],
      ['Invoice', '5310.59', '0.00', '0.00', '5310.59'],
      ['Total', '15930.59', '200.00', '10420.00', '5310.59'],
    ]);
    expect(rows[1]).toMatchObject({ Number: note.number, 'Against invoice': rows[0].Number });

    const { text } = await pdfAt(world, statement(chai, chai, { format: 'pdf' }));
    expect(text).toContain(`Backstage Media LLP GSTIN: ${gstinIn('27')}`);
    expect(text).toContain('चाय घर · Asha Verma');
    expect(text).toContain('Total ₹13,500.50 ₹2,430.09 ₹15,930.59 ₹200.00 ₹10,420.00 ₹5,310.59');
  });

  test('opens in a spreadsheet with Hindi intact, formulas as text and amounts as numbers', async () => {
    const bytes = await bytesAt(world, statement(chai, chai));
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    for (const cell of [',चाय घर,', `,"'=HYPERLINK(""x""), 1",`, ',-1180.00,'])
      expect(bytes.toString()).toContain(cell);
  });

  test('keeps to the brand and the period asked for', async () => {
    const numbers = async (filters) =>
      (await csvAt(world, statement(chai, formula, filters))).map((row) => row.Number);
    const { number } = await invoiceOf(unpaid);
    expect(await numbers({ scope: 'brand', to: world.clock.today() })).toEqual([number, '']);
    expect(await numbers({ from: addDays(world.clock.today(), 1) })).toEqual(['']);
  });

  test('shows a member only their brands, and nothing once they are removed', async () => {
    const member = await world.actors.teammate(chai, [
      { brandId: formula.brandId, role: 'finance' },
    ]);
    const link = await statement(member, formula);
    expect((await csvAt(world, link)).map((row) => row.Brand)).toEqual([`'${FORMULA}`, '']);
    await expect(statement(member, chai)).toBeRefused('not_found');

    await leaveTeam(chai, member);
    expect((await fetch(world.url + link.url)).status).toBe(404);
  });

  test('has an address that cannot be altered, and ends with time or the session', async () => {
    const codeAt = async (url) => (await (await fetch(world.url + url)).json()).code;
    const brand = await world.actors.brand();
    const { url } = await statement(brand, brand);
    for (const altered of [url.slice(0, -4), url.split('?')[0]])
      expect(await codeAt(altered)).toBe('not_found');
    world.moveClockBy(16 * MINUTE_MS);
    expect(await codeAt(url)).toBe('file_link_expired');

    const fresh = await statement(brand, brand);
    await as(brand).signOut();
    expect(await codeAt(fresh.url)).toBe('not_found');
  });

  test('runs on to more pages, each with its headings, and loses no line', async () => {
    const deal = await world.actors.deal('approved');
    const notes = [];
    for (let count = 0; count < 24; count++) notes.push(await credit(world, deal, '10'));
    const { pages, lines, text } = await pdfAt(
      world,
      statement(deal.brand, deal.brand, { format: 'pdf' }),
    );
    expect(pages).toBeGreaterThan(1);
    expect(lines.filter((line) => line.text === 'Taxable value')).toHaveLength(pages);
    for (const { number } of notes) expect(text).toContain(number);
    expect(Math.min(...lines.map((line) => line.height))).toBeGreaterThan(20);
  });
});

test('a credit note cites its invoice, and only those who see billing open it', async () => {
  const link = (person) => as(person).linkCreditNotePdf({ creditNoteId: note.id });
  const { text } = await pdfAt(world, link(chai));
  expect(text).toContain(`Credit note number ${note.number}`);
  expect(text).toContain('Taxable value ₹1,000.00 IGST at 18% ₹180.00 Total ₹1,180.00');
  expect(text).toMatch(
    new RegExp(
      `Against invoice ${(await invoiceOf(paid)).number} of \\d+ \\w+ 2\\d{3} Reason: One story`,
    ),
  );
  await expect(link(paid.creator)).toBeRefused('not_found');
});

test('a long read sees one snapshot, while writes and other reads carry on', async () => {
  await sql`create table numbers as select generate_series(1, 1200) as n`.execute(world.db);
  const reader = new BatchReader(world.db);
  const numbersRead = (midway) =>
    reader.lend(async (read, db) => {
      const seen = [];
      for await (const { n } of read(db.selectFrom('numbers').select('n').orderBy('n'))) {
        if (n === 1) await midway?.();
        seen.push(n);
      }
      return seen;
    });
  const all = await numbersRead(async () => {
    await sql`delete from numbers where n > 600`.execute(world.db);
    const others = await Promise.all([1, 2, 3, 4].map(() => numbersRead()));
    expect(others.map((seen) => seen.length)).toEqual([600, 600, 600, 600]);
  });
  expect(all).toEqual(Array.from({ length: 1200 }, (_, index) => index + 1));
});
