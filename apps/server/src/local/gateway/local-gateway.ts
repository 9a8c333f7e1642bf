import type { Insertable, Kysely, Selectable } from 'kysely';
import {
  PaymentGateway,
  type OrderRequest,
  type OrderStatus,
  type PayoutDestination,
  type PayoutState,
} from '../../features/billing';
import { found } from '../../platform';
import type { GatewayTables } from './books';

export const ORDERS_PATH = '/local/gateway/orders';

/** Payouts to this UPI ID are refused, to show what a creator then sees. */
export const REFUSED_UPI_ID = 'refused@local';

export class LocalGateway extends PaymentGateway {
  constructor(private readonly books: Kysely<GatewayTables>) {
    super();
  }

  async createOrder({ paymentId, amountPaise }: OrderRequest): Promise<{ orderId: string }> {
    const orderId = `order_${paymentId}`;
    await this.books
      .insertInto('orders')
      .values({ id: orderId, amountPaise })
      .onConflict((row) => row.doNothing())
      .execute();
    return { orderId };
  }

  checkoutUrl(orderId: string, callbackUrl: string): string {
    const { origin, pathname, search } = new URL(callbackUrl);
    return `${origin}${ORDERS_PATH}/${orderId}?${new URLSearchParams({ callback: pathname + search }).toString()}`;
  }

  async getStatus(orderId: string): Promise<OrderStatus> {
    const { isPaid, amountPaise, refusals } = await this.order(orderId);
    return { captures: isPaid ? [{ reference: `paid_${orderId}`, amountPaise }] : [], refusals };
  }

  refund({ key, amountPaise }: { key: string; amountPaise: number }): Promise<void> {
    return this.transfer({ key, kind: 'refund', amountPaise, isRefused: false });
  }

  async sendPayout({
    key,
    amountPaise,
    destination,
  }: {
    key: string;
    amountPaise: number;
    destination: PayoutDestination;
  }): Promise<PayoutState> {
    const isRefused = destination.method === 'upi' && destination.upiId === REFUSED_UPI_ID;
    await this.transfer({ key, kind: 'payout', amountPaise, isRefused });
    return this.getPayout(key);
  }

  async getPayout(gatewayId: string): Promise<PayoutState> {
    const { isRefused } = await this.books
      .selectFrom('transfers')
      .select('isRefused')
      .where('key', '=', gatewayId)
      .executeTakeFirstOrThrow();
    const utr = String(parseInt(gatewayId.slice(-9), 16)).padStart(12, '6');
    return isRefused
      ? { gatewayId, status: 'failed', utr: null }
      : { gatewayId, status: 'sent', utr };
  }

  async order(id: string): Promise<Selectable<GatewayTables['orders']>> {
    return found(
      await this.books.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst(),
    );
  }

  async markPaid(id: string): Promise<void> {
    await this.books.updateTable('orders').set({ isPaid: true }).where('id', '=', id).execute();
  }

  async markRefused(id: string): Promise<void> {
    await this.books
      .updateTable('orders')
      .set((eb) => ({ refusals: eb('refusals', '+', 1) }))
      .where('id', '=', id)
      .execute();
  }

  private async transfer(transfer: Insertable<GatewayTables['transfers']>): Promise<void> {
    await this.books
      .insertInto('transfers')
      .values(transfer)
      .onConflict((row) => row.doNothing())
      .execute();
  }
}
