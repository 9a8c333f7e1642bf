import { DAY_MS, financialYear } from '@seedha/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { bytesAt, csvAt, moveClockTo, pdfAt } from './support/books';
import { as } from './support/calls';
import { expectBooksToAgree, payoutOf } from './support/money';
import { gstinIn, UPI } from './support/people';
import { useServer } from './support/server';
import { desk } from './support/transfers';

const world = useServer();

const YEAR = financialYear(new Date()) + 1;
const PAN = 'ZZZPV1234Q';

async function payee(name, taxDetails) {
  const creator = await world.actors.creator({ name });
  await as(creator).savePayoutDetails(UPI);
  if (taxDetails) await as(creator).saveTaxDetails(taxDetails);
  return creator;
}

async function payOut(creator, budget, brand) {
  const deal = await world.actors.deal('paid', { creator, brand, campaign: { budget } });
  await expect.poll(async () => (await payoutOf(deal)).status).toBe('sent');
  return deal;
}

const registerCsv = async (year, by) =>
  csvAt(world, (await desk(world)).linkPayoutRegister({ year, by }));

test('tax details are optional, tidied, checked against each other and encrypted', async () => {
  const creator = as(await world.actors.creator());
  expect(await creator.getTaxRecord()).toEqual({
    legalName: null,
    pan: null,
    gstin: null,
    years: [],
  });
  await expect(creator.saveTaxDetails({ pan: 'ZZZPV1234' })).toBeRefused('invalid_input', {
    fields: [{ field: 'pan', code: 'pan_invalid' }],
  });
  await expect(creator.saveTaxDetails({ pan: PAN, gstin: gstinIn('08') })).toBeRefused(
    'invalid_input',
    {
      fields: [{ field: 'gstin', code: 'gstin_of_another_pan' }],
    },
  );

  await creator.saveTaxDetails({ gstin: gstinIn('08'), pan: '' });
  expect(await creator.getTaxRecord()).toMatchObject({ pan: 'ZZZFT1234Q' });
  await creator.saveTaxDetails({ legalName: 'आशा वर्मा', pan: ' zzzpv 1234 q' });
  expect(await creator.getTaxRecord()).toMatchObject({
    legalName: 'आशा वर्मा',
    pan: PAN,
    gstin: null,
  });
  const { sealed } = await world.db.selectFrom('taxDetails').selectAll().executeTakeFirstOrThrow();
  expect(sealed + Buffer.from(sealed, 'base64url').toString()).not.toContain(PAN);
});

test('the register totals each payee’s year, flags thresholds and leaves out returned payouts', async () => {
  moveClockTo(world, `${YEAR}-03-31T23:30:00`);
  const asha = await payee('आशा', { legalName: '@Asha Verma', pan: PAN });
  await payOut(asha, '7000');
  moveClockTo(world, `${YEAR}-04-01T00:00:00`);
  const { utr } = await payoutOf(await payOut(asha, '30000'));
  await payOut(asha, '20000.01');
  await payOut(await payee('Ravi'), '30000.01');
  const returned = await payOut(await payee('Meera'), '90000');
  await sql`update local_gateway.transfers set is_refused = true where amount_paise = 9000000`.execute(
    world.db,
  );
  world.moveClockBy(DAY_MS);
  await world.sweep('payouts.sweep');
  await expect.poll(async () => (await payoutOf(returned)).status).toBe('failed');

  const admin = await desk(world);
  const first = await admin.listPayees({ year: YEAR, limit: 1 });
  expect(first.items).toMatchObject([
    { name: 'आशा', pan: PAN, totalPaise: 50_000_01, payoutCount: 2, flags: ['year_over_50k'] },
  ]);
  expect(await admin.listPayees({ year: YEAR, limit: 1, cursor: first.nextCursor })).toMatchObject({
    items: [{ name: 'Ravi', pan: null, flags: ['no_pan', 'one_over_30k'] }],
    nextCursor: null,
  });
  expect((await as(asha).getTaxRecord()).years).toEqual([
    { year: YEAR, totalPaise: 50_000_01, payoutCount: 2 },
    { year: YEAR - 1, totalPaise: 7000_00, payoutCount: 1 },
  ]);

  const payouts = await registerCsv(YEAR, 'payout');
  expect(payouts.map((row) => row.Net)).toEqual(['30000.00', '20000.01', '30000.01']);
  expect(payouts[0]).toMatchObject({
    Date: `${YEAR}-04-01`,
    Payee: 'आशा',
    'Legal name': "'@Asha Verma",
    PAN,
    Gross: '30000.00',
    Withheld: '0.00',
    Reference: `UTR ${utr}`,
  });
  expect((await registerCsv(YEAR, 'payee')).map((row) => [row.Total, row.Flags])).toEqual([
    ['50000.01', 'Year above ₹50,000: TDS on fees may apply'],
    ['30000.01', expect.stringMatching(/^No PAN.*₹30,000/)],
  ]);
  await expectBooksToAgree(world);
});

test('the earnings statement has only one’s own payouts, and names brands and never an agency', async () => {
  const owner = await world.actors.agency({
    legalName: 'Backstage Media LLP',
    gstin: gstinIn('27'),
  });
  const creator = await payee('Asha', { legalName: 'आशा वर्मा', pan: PAN });
  await payOut(creator, '10000', await world.actors.brand({ owner, name: 'चाय घर' }));
  await payOut(creator, '2500.50');
  await payOut(await payee('Ravi'), '999');

  const link = await as(creator).linkEarningsStatement({ year: financialYear(world.clock.now()) });
  const { text } = await pdfAt(world, link);
  for (const part of ['आशा वर्मा', `PAN: ${PAN}`, 'चाय घर', 'Total ₹12,500.50'])
    expect(text).toContain(part);

  // Metadata is stored plain, or as UTF-16 with a NUL before each Latin letter.
  const raw = (await bytesAt(world, link)).toString('latin1').replaceAll('\0', '');
  expect(raw).toContain('Earnings statement');
  for (const secret of ['Backstage', gstinIn('27'), owner.phone.slice(3)])
    expect(text + raw + JSON.stringify(link)).not.toContain(secret);
});
