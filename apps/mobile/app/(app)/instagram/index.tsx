export { InstagramScreen as default } from '@/features/creatorProfile/InstagramScreen';
