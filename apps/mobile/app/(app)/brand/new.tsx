export { NewBrandScreen as default } from '@/features/brandProfile/BrandFormScreens';
