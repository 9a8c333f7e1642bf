export { BrandProfileScreen as default } from '@/features/brandProfile/BrandProfileScreen';
