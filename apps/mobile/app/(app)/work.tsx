export { WorkScreen as default } from '@/features/deals/list/WorkScreen';
