import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { statusAfter } from '@seedha/domain';
import {
  anyOf,
  AppError,
  Clock,
  Database,
  newId,
  query,
  type Row,
  type Tx,
} from '../../../platform';
import { requireRole, roleOn } from '../../brands';
import { PaymentGateway } from '../payment-gateway';
import { OrderWatch } from './order-watch.service';

const billsForMember = query((db, { dealIds, userId }: { dealIds: string[]; userId: string }) =>
  db
    .selectFrom('deals')
    .leftJoin('invoices', 'invoices.dealId', 'deals.id')
    .select(['deals.id as dealId', 'status', 'amountPaise', 'organisationId', 'totalPaise'])
    .select((eb) => roleOn(eb.ref('deals.brandId'), userId).as('role'))
    .where('deals.id', '=', anyOf(dealIds))
    .orderBy('deals.id')
    .forNoKeyUpdate('deals'),
);

interface Bill {
  dealId: string;
  organisationId: string;
  totalPaise: number;
}

function gatewayUnavailable(cause: unknown): never {
  throw Object.assign(new AppError('provider_unavailable'), { cause });
}

/** Sets an online payment going: the intent is committed first, and only then is the gateway told. */
@Injectable()
export class Checkout {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly gateway: PaymentGateway,
    private readonly watch: OrderWatch,
  ) {}

  async start(payerId: string, dealIds: string[]): Promise<{ paymentId: string; orderId: string }> {
    const payment = await this.db.inTransaction(async (tx) =>
      this.open(tx, payerId, await this.lockBills(tx, payerId, dealIds)),
    );
    const paymentId = payment.id;
    const orderId = payment.orderId ?? (await this.createOrder(payment));
    // The last try may have gone through unnoticed, and its refusals must not count against this one.
    const refusalsBefore = payment.orderId
      ? (await this.watch.consult(paymentId, orderId).catch(gatewayUnavailable)).refusals
      : 0;

    await this.db.inTransaction(async (tx) => {
      await tx
        .updateTable('payments')
        .set({ orderId, refusalsBefore, status: 'pending' })
        .where('id', '=', paymentId)
        .where('status', '!=', 'succeeded')
        .execute();
      await this.watch.follow(tx, paymentId);
    });
    return { paymentId, orderId };
  }

  private async lockBills(tx: Tx, userId: string, dealIds: string[]): Promise<Bill[]> {
    const deals = await billsForMember.all(tx, { dealIds, userId });
    if (deals.length !== new Set(dealIds).size) throw new AppError('not_found');
    for (const deal of deals) requireRole(deal.role, 'pay');

    return deals.map(({ dealId, organisationId, totalPaise, ...deal }) => {
      if (!organisationId || !totalPaise || !statusAfter(deal, 'settle', 'system'))
        throw new AppError('nothing_to_pay');
      return { dealId, organisationId, totalPaise };
    });
  }

  /** The same deals get the same unfinished payment, and so the same order. */
  private async open(tx: Tx, payerId: string, bills: Bill[]): Promise<Row<'payments'>> {
    const [organisationId, ...others] = new Set(bills.map((bill) => bill.organisationId));
    if (!organisationId || others.length > 0) throw new AppError('mixed_organisations');

    const dealsDigest = createHash('sha256')
      .update(bills.map((bill) => bill.dealId).join())
      .digest('base64url');
    const unfinished = await tx
      .selectFrom('payments')
      .selectAll()
      .where((eb) => eb.and({ dealsDigest, method: 'online' }))
      .where('status', '!=', 'succeeded')
      .executeTakeFirst();
    if (unfinished) return unfinished;

    const payment = await tx
      .insertInto('payments')
      .values({
        id: newId(),
        organisationId,
        payerId,
        dealsDigest,
        method: 'online',
        status: 'pending',
        amountPaise: bills.reduce((sum, bill) => sum + bill.totalPaise, 0),
        createdAt: this.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await tx
      .insertInto('allocations')
      .values(
        bills.map((bill) => ({
          paymentId: payment.id,
          dealId: bill.dealId,
          amountPaise: bill.totalPaise,
        })),
      )
      .execute();
    return payment;
  }

  private async createOrder({ id, amountPaise, organisationId }: Row<'payments'>): Promise<string> {
    try {
      const order = { paymentId: id, amountPaise, customerId: organisationId };
      return (await this.gateway.createOrder(order)).orderId;
    } catch (error) {
      // Nothing polls a payment without an order, so it would read as pending for ever.
      await this.db
        .updateTable('payments')
        .set({ status: 'failed' })
        .where('id', '=', id)
        .where('orderId', 'is', null)
        .execute();
      return gatewayUnavailable(error);
    }
  }
}
