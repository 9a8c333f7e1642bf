export { DealScreen as default } from '@/features/deals/deal/DealScreen';
