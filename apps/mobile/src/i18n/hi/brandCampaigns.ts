import type { brandCampaigns as english } from '../en/brandCampaigns';
import type { Translation } from '../translation';

export const brandCampaigns: Translation<typeof english> = { title: 'कैंपेन' };
