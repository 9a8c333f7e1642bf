export { EditBrandScreen as default } from '@/features/brandProfile/BrandFormScreens';
