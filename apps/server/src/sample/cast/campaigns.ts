import type { CampaignType } from '@seedha/domain';
import type { SampleCampaign } from './campaign';
import { englishCampaigns } from './campaigns-en';
import { hindiCampaigns } from './campaigns-hi';

export const campaigns: SampleCampaign[] = [
  ...englishCampaigns,
  ...hindiCampaigns.map((campaign) => ({ ...campaign, language: 'hi' as const })),
];

export function typeOf({ budget, barterItem }: SampleCampaign): CampaignType {
  if (budget) return 'paid';
  return barterItem ? 'barter' : 'open';
}
