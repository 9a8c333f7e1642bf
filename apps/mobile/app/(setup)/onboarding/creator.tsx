export { CreatorSetupScreen as default } from '@/features/creatorProfile/CreatorFormScreens';
