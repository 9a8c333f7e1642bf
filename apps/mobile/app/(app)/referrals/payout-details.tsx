export { RewardDetailsScreen as default } from '@/features/referrals/RewardDetails';
