export { EditCampaignScreen as default } from '@/features/brandCampaigns/editor/EditorScreens';
