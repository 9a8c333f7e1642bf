export { BillingModule } from './billing.module';
export { InvoiceFiles } from './invoices/invoice-files.service';
export {
  brandsInScope,
  invoiceOfDeal,
  invoicePage,
  type InvoiceFilters,
} from './invoices/invoice-lists';
export { Invoicing } from './invoices/invoicing.service';
export {
  PaymentGateway,
  type OrderRequest,
  type OrderStatus,
  type PayoutDestination,
  type PayoutState,
} from './payment-gateway';
export { paymentOfDeal } from './payments/payment-summary';
export { Earnings } from './payouts/earnings.service';
export { Payouts } from './payouts/payouts.service';
export { dueOnInvoice } from './invoices/amounts';
