export { NewCampaignScreen as default } from '@/features/brandCampaigns/editor/EditorScreens';
