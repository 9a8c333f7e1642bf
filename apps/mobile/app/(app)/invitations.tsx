export { InvitationsScreen as default } from '@/features/team/invitations/InvitationsScreen';
