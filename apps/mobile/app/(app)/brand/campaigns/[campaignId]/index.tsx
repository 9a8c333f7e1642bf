export { BrandCampaignScreen as default } from '@/features/brandCampaigns/BrandCampaignScreen';
