export { TaxScreen as default } from '@/features/earnings/TaxScreen';
