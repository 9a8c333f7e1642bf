import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Ledger } from '../src/features/billing/ledger.service';
import { tally, times } from './support/calls';
import { expectHomeToMatchLedger, failedPayout } from './support/desk';
import { sentByGateway } from './support/money';
import { useServer } from './support/server';
import { desk } from './support/transfers';

const world = useServer();

test('a ledger row that commits after later ones is not lost to the roll-up', async () => {
  const slow = await world.db.startTransaction().execute();
  await world
    .get(Ledger)
    .post(slow, 'moneyReceived', { sourceId: randomUUID(), amountPaise: 7_00 });
  await world.actors.deal('approved');
  await world.sweep('ledger.sweep');
  await slow.commit().execute();

  expect((await (await desk(world)).getDeskHome()).money.inPaise).toBe(7_00);
  await world.sweep('ledger.sweep');
  await expectHomeToMatchLedger(world);
});

test('sweeps that overlap each other and payments count every row once', async () => {
  await times(8, async () => {
    await world.actors.deal('paid');
    await times(3, () => world.sweep('ledger.sweep'));
  });
  await world.jobsDone();
  await expectHomeToMatchLedger(world);
});

test('admins retrying at once make one attempt', async () => {
  const { deal, payoutId } = await failedPayout(world);
  const admin = await desk(world);
  const retry = () => admin.retryPayout({ payoutId, reason: 'The bank was down.' });
  expect(await tally(Array.from({ length: 8 }, retry))).toEqual({ done: 1, already_decided: 7 });
  await world.jobsDone();
  expect(await sentByGateway(world, deal.id)).toEqual([10_000_00]);
});
