export interface OrderRequest {
  /** Our payment's id. Asking twice with one id gives one order. */
  paymentId: string;
  amountPaise: number;
  customerId: string;
}

export interface OrderStatus {
  /** Money that the gateway has taken. An order can be paid twice, and after a refusal. */
  captures: { reference: string; amountPaise: number }[];
  refusals: number;
}

export type PayoutDestination = { holderName: string } & (
  { method: 'upi'; upiId: string } | { method: 'bank'; accountNumber: string; ifsc: string }
);

export interface PayoutState {
  gatewayId: string;
  /** `failed` covers a payout that was sent and then came back. */
  status: 'processing' | 'sent' | 'failed';
  utr: string | null;
}

/** A call that throws may still have taken effect, so each that moves money carries a key to repeat it by. */
export abstract class PaymentGateway {
  abstract createOrder(order: OrderRequest): Promise<{ orderId: string }>;
  /** The page at which to pay. It ends by sending the payer to `callbackUrl`. */
  abstract checkoutUrl(orderId: string, callbackUrl: string): string;
  abstract getStatus(orderId: string): Promise<OrderStatus>;
  abstract refund(refund: { key: string; reference: string; amountPaise: number }): Promise<void>;
  abstract sendPayout(payout: {
    key: string;
    amountPaise: number;
    destination: PayoutDestination;
  }): Promise<PayoutState>;
  abstract getPayout(gatewayId: string): Promise<PayoutState>;
}
