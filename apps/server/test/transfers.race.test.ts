import { afterEach, expect, test } from 'vitest';
import { as, tally, times } from './support/calls';
import { callBack, expectBooksToAgree, payAtGateway, sentByGateway } from './support/money';
import { newUtr, UPI } from './support/people';
import { useServer } from './support/server';
import { desk, reportTransfer } from './support/transfers';

const world = useServer();
afterEach(() => expectBooksToAgree(world));

test('admins confirming at once settle once', async () => {
  const { id, brand } = await world.actors.deal('approved');
  const { transferId, paymentId } = await reportTransfer(world, brand, [id]);
  const admin = await desk(world);
  const replies = await times(10, () => admin.confirmTransfer({ transferId, received: '11800' }));
  expect(new Set(replies.map(({ status, refundPaise }) => `${status} ${refundPaise}`))).toEqual(
    new Set(['succeeded 0']),
  );
  expect(
    await world.db.selectFrom('receipts').select('id').where('paymentId', '=', paymentId).execute(),
  ).toHaveLength(1);
});

test('of those who report one UTR at once, one is heard', async () => {
  const deals = await times(8, () => world.actors.deal('approved'));
  const utr = newUtr();
  expect(
    await tally(deals.map(({ id, brand }) => as(brand).submitTransfer({ dealIds: [id], utr }))),
  ).toEqual({ done: 1, utr_used: 7 });
});

test('paying online as a transfer is confirmed never pays the creator twice', async () => {
  const admin = await desk(world);
  await times(8, async () => {
    const { id, brand, creator } = await world.actors.deal('approved');
    await as(creator).savePayoutDetails(UPI);
    const { transferId } = await reportTransfer(world, brand, [id]);
    const online = await as(brand).startPayment({ dealIds: [id] });
    await payAtGateway(world, online);

    const [byTransfer] = await Promise.all([
      admin.confirmTransfer({ transferId, received: '11800' }),
      callBack(world, online),
    ]);
    expect(
      byTransfer.refundPaise + (await as(brand).checkPayment({ paymentId: online.id })).refundPaise,
    ).toBe(11_800_00);
    await expect.poll(() => sentByGateway(world, id)).toEqual([10_000_00]);
  });
  await world.jobsDone();
});
