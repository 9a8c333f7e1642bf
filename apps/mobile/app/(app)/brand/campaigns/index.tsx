export { CampaignListScreen as default } from '@/features/brandCampaigns/CampaignListScreen';
