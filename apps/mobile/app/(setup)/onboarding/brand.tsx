export { BrandSetupScreen as default } from '@/features/brandProfile/BrandFormScreens';
