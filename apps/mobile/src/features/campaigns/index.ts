export { CampaignCard } from './CampaignCard';
export { CampaignFacts, Deliverables, Reward } from './terms';
