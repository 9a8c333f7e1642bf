export { BillingScreen as default } from '@/features/billing/BillingScreen';
