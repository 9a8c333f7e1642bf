export { BillingIcon, BillingRow } from './BillingLinks';
export { InvoiceCard } from './InvoiceCard';
export { PayButton } from './PayButton';
