export { PaymentScreen as default } from '@/features/billing/PaymentScreen';
