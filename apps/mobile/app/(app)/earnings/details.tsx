export { DetailsScreen as default } from '@/features/earnings/DetailsScreen';
