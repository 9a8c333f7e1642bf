import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { as, noticesOf } from './support/calls';
import { expectBooksToAgree, payoutOf } from './support/money';
import { newUtr } from './support/people';
import { useServer } from './support/server';
import { desk, refundsDueTo, reportTransfer } from './support/transfers';

const world = useServer();
afterEach(() => expectBooksToAgree(world));

const TAN = 'MUMZ12345A';
const screenOf = ({ id, brand }) => as(brand).getDeal({ dealId: id });
const tdsOf = (deal, amount) => ({ tan: TAN, lines: [{ dealId: deal.id, amount }] });
const confirm = async ({ transferId }, received, tds) =>
  (await desk(world)).confirmTransfer({ transferId, received, tds });
const shortPaymentsOf = async ({ brand }) =>
  (await (await desk(world)).listShortPayments()).items.filter(
    (payment) => payment.payer.phone === brand.phone,
  );

async function transferFor(extra = () => ({})) {
  const deal = await world.actors.deal('approved');
  return { deal, transfer: await reportTransfer(world, deal.brand, [deal.id], extra(deal)) };
}

test('a transfer awaits confirmation until the admin confirms it', async () => {
  const { deal, transfer } = await transferFor();
  expect(transfer.expectedPaise).toBe(11_800_00);
  expect(await screenOf(deal)).toMatchObject({
    status: 'approved',
    payment: { status: 'awaiting_confirmation' },
    invoice: { isAwaitingConfirmation: true, transferPaymentId: transfer.paymentId },
  });
  await confirm(transfer, '11,800');
  expect(await screenOf(deal)).toMatchObject({ status: 'paid', payment: { status: 'succeeded' } });
  await expect(confirm(transfer, '11,000')).toBeRefused('already_decided');
});

test('a UTR is refused while in use, and is free again once rejected', async () => {
  const { deal, transfer } = await transferFor();
  const other = await world.actors.deal('approved');
  const reuse = () => as(other.brand).submitTransfer({ dealIds: [other.id], utr: transfer.utr });
  expect(
    (await as(deal.brand).submitTransfer({ dealIds: [deal.id], utr: transfer.utr })).transfers,
  ).toHaveLength(1);
  await expect(reuse()).toBeRefused('utr_used');

  await (
    await desk(world)
  ).rejectTransfer({ transferId: transfer.id, reason: 'Not on the statement' });
  expect((await screenOf(deal)).payment).toMatchObject({
    status: 'failed',
    transfers: [{ rejectReason: 'Not on the statement' }],
  });
  await expect(confirm(transfer, '11800')).toBeRefused('already_decided');

  await confirm(
    await reportTransfer(world, other.brand, [other.id], { utr: transfer.utr }),
    '11800',
  );
  await expect(
    as(deal.brand).submitTransfer({ dealIds: [deal.id], utr: transfer.utr }),
  ).toBeRefused('utr_used');
});

test('only the ways whose caps fit are offered, and a payment over the cap cannot be made online', async () => {
  const { id, brand } = await world.actors.deal('approved', { campaign: { budget: '5 lakh' } });
  expect(await as(brand).getBill({ dealIds: [id] })).toMatchObject({
    totalPaise: 5_90_000_00,
    ways: ['bank'],
  });
  await expect(as(brand).startPayment({ dealIds: [id] })).toBeRefused('amount_over_cap');
});

test('one UTR settles 30 invoices of 5 brands, and the share of one paid meanwhile becomes a refund due', async () => {
  const [owner, creator] = [await world.actors.agency(), await world.actors.creator()];
  const dealIds = [];
  for (let brands = 0; brands < 5; brands++) {
    const brand = await world.actors.brand({ owner });
    for (let deals = 0; deals < 6; deals++)
      dealIds.push((await world.actors.deal('approved', { brand, creator })).id);
  }
  const transfer = await reportTransfer(world, owner, dealIds);
  await world.actors.pay(owner, [dealIds[7]]);
  expect(await confirm(transfer, '3,54,000')).toMatchObject({
    status: 'succeeded',
    refundPaise: 11_800_00,
  });

  const { items } = await as(creator).getEarnings({ limit: 100 });
  expect(items.map((payout) => payout.dealId).sort()).toEqual(dealIds.toSorted());
  const [refund] = await refundsDueTo(world, owner);
  expect(refund).toMatchObject({ amountPaise: 11_800_00, reference: transfer.utr });
  await (await desk(world)).recordRefund({ refundId: refund.id, utr: newUtr() });
  expect(await refundsDueTo(world, owner)).toEqual([]);
});

describe('TDS', () => {
  test('received plus TDS settles the invoice, and the creator still gets everything', async () => {
    const { deal, transfer } = await transferFor((owed) => ({ tds: tdsOf(owed, '200') }));
    expect(transfer).toMatchObject({ expectedPaise: 11_600_00, tan: TAN });
    await confirm(transfer, '11600');
    expect(await screenOf(deal)).toMatchObject({ status: 'paid', invoice: { tdsPaise: 200_00 } });
    expect((await payoutOf(deal)).amountPaise).toBe(10_000_00);
  });

  test('needs a TAN, and is at most 10% of the taxable value', async () => {
    const { deal, transfer } = await transferFor();
    await expect(confirm(transfer, '10800', { ...tdsOf(deal, '1000'), tan: '' })).toBeRefused(
      'invalid_input',
    );
    await expect(confirm(transfer, '10799', tdsOf(deal, '1001'))).toBeRefused('invalid_input', {
      fields: [{ field: 'tds.lines.0.amount', code: 'amount_too_large', limit: 1000_00 }],
    });
    expect((await confirm(transfer, '10800', tdsOf(deal, '1000'))).status).toBe('succeeded');
  });
});

describe('a short amount settles nothing, and stays visible until', () => {
  async function fallShort() {
    const { deal, transfer } = await transferFor();
    await confirm(transfer, '11700');
    expect(await screenOf(deal)).toMatchObject({
      status: 'approved',
      payment: { status: 'pending', heldPaise: 11_700_00 },
    });
    expect(await shortPaymentsOf(deal)).toMatchObject([{ expectedPaise: 100_00 }]);
    expect(await noticesOf(deal.brand, 'payment_fell_short')).toMatchObject([
      { title: 'Your payment is ₹100 short' },
    ]);
    return { deal, paymentId: transfer.paymentId };
  }

  test('it is topped up, and an excess goes back', async () => {
    const { deal } = await fallShort();
    await confirm(await reportTransfer(world, deal.brand, [deal.id]), '150');
    expect([(await screenOf(deal)).status, await shortPaymentsOf(deal)]).toEqual(['paid', []]);
    expect(await refundsDueTo(world, deal.brand)).toMatchObject([{ amountPaise: 50_00 }]);
  });

  test('TDS explains it', async () => {
    const { deal, paymentId } = await fallShort();
    await (await desk(world)).recordTds({ paymentId, ...tdsOf(deal, '100') });
    expect([(await screenOf(deal)).status, await shortPaymentsOf(deal)]).toEqual(['paid', []]);
  });

  test('it is refunded', async () => {
    const { deal, paymentId } = await fallShort();
    await (await desk(world)).refundShortPayment({ paymentId, reason: 'They will pay online' });
    expect([(await screenOf(deal)).status, await shortPaymentsOf(deal)]).toEqual(['approved', []]);
    expect(await refundsDueTo(world, deal.brand)).toMatchObject([{ amountPaise: 11_700_00 }]);
  });
});

describe('credit notes', () => {
  const credit = async (deal, amount, requestKey) =>
    (await desk(world)).issueCreditNote({
      invoiceId: (await screenOf(deal)).invoice.id,
      amount,
      reason: 'Goodwill',
      requestKey,
    });

  test('lower what an unpaid invoice asks for, once however often repeated, and never the payout', async () => {
    const deal = await world.actors.deal('approved');
    const requestKey = randomUUID();
    const note = await credit(deal, '1000', requestKey);
    expect(note.number).toMatch(/^CRN\/\d\d-\d\d\/000001$/);
    expect(await credit(deal, '1000', requestKey)).toEqual(note);
    await expect(credit(deal, '9000')).toBeRefused('invalid_input');

    await world.actors.pay(deal.brand, [deal.id]);
    expect(await screenOf(deal)).toMatchObject({
      invoice: { totalPaise: 11_800_00, duePaise: 10_620_00 },
      payment: { amountPaise: 10_620_00 },
    });
    expect((await payoutOf(deal)).amountPaise).toBe(10_000_00);
  });

  test('on a paid invoice refund no more cash than came in', async () => {
    const { deal, transfer } = await transferFor((owed) => ({ tds: tdsOf(owed, '1000') }));
    await confirm(transfer, '10800');
    for (const amount of ['3333.33', '3333.33', '3333.34']) await credit(deal, amount);
    expect((await screenOf(deal)).invoice.duePaise).toBe(0);
    expect(
      (await refundsDueTo(world, deal.brand)).reduce((sum, refund) => sum + refund.amountPaise, 0),
    ).toBe(10_800_00);
    await expect(credit(deal, '0.01')).toBeRefused('invalid_input');
  });
});
