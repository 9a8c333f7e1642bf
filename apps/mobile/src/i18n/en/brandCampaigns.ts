export const brandCampaigns = { title: 'Campaigns' } as const;
