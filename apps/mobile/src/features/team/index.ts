export { useOwnBrands } from './brands';
export { InvitationPrompt } from './invitations/InvitationPrompt';
export { TeamLinks } from './TeamLinks';
