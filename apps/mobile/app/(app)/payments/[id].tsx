export { PaymentScreen as default } from '@/features/billing/payment/PaymentScreen';
