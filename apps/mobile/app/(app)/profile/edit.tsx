export { EditCreatorScreen as default } from '@/features/creatorProfile/CreatorFormScreens';
