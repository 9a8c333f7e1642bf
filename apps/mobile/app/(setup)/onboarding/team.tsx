export { JoinScreen as default } from '@/features/team/invitations/JoinScreen';
