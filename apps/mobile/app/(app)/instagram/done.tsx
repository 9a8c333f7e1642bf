export { InstagramDoneScreen as default } from '@/features/creatorProfile/InstagramDoneScreen';
