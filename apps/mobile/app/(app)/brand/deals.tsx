export { BrandDealsScreen as default } from '@/features/deals/list/BrandDealsScreen';
