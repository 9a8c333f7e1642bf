export { InvoiceCard } from './InvoiceCard';
export { PayButton } from './PayButton';
