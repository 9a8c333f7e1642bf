export { CreatorScreen as default } from '@/features/discovery/profile/CreatorScreen';
