export { TransferScreen as default } from '@/features/billing/transfer/TransferScreen';
