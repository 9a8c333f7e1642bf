export { RoleScreen as default } from '@/features/account/RoleScreen';
