export { AllBrandsScreen as default } from '@/features/team/allBrands/AllBrandsScreen';
