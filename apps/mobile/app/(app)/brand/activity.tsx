export { ActivityScreen as default } from '@/features/team/activity/ActivityScreen';
