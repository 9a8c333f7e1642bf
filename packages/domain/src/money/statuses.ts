export const paymentMethods = ['online', 'upi_bank'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** `failed` is not final: a bank can still complete the payment days later. */
export const paymentStatuses = ['pending', 'awaiting_confirmation', 'succeeded', 'failed'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

/** `sent` is not final either: a bank can send the money back. */
export const payoutStatuses = ['queued', 'sent', 'failed'] as const;
export type PayoutStatus = (typeof payoutStatuses)[number];
