export { InviteLink as default } from '@/features/referrals/InviteLink';
