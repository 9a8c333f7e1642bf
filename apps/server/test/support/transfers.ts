import { as } from './calls';
import { newUtr } from './people';

export const desk = async (world) => as(await world.actors.admin());

/** Reports a transfer, and gives it as the admin's queue shows it. */
export async function reportTransfer(world, payer, dealIds, extra = {}) {
  const { utr = newUtr() } = extra;
  await as(payer).submitTransfer({ dealIds, utr, ...extra });
  const { items } = await (await desk(world)).listWaitingTransfers({ limit: 100 });
  const waiting = items.find((transfer) => transfer.utr === utr);
  return { ...waiting, transferId: waiting.id };
}

export async function refundsDueTo(world, payer) {
  const { items } = await (await desk(world)).listRefundsDue({ limit: 100 });
  return items.filter((refund) => refund.payer.phone === payer.phone);
}
