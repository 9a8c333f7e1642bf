export { FeedScreen as default } from '@/features/campaigns/FeedScreen';
