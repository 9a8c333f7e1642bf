export { InviteRow } from './InviteRow';
