import { appPaths } from '@seedha/api';
import { HOUR_MS, MINUTE_MS } from '@seedha/domain';
import { defineNotice } from '../notifications';

interface Facts {
  campaignId: string;
  campaign: string;
}

export const applicationReceived = defineNotice<Facts & { creator: string }>({
  kind: 'application_received',
  topic: 'application',
  group: { key: ({ campaignId }) => campaignId, pushEveryMs: 5 * MINUTE_MS, alertEveryMs: HOUR_MS },
  targetPath: ({ campaignId }) => appPaths.applicants(campaignId),
  en: ({ creator, campaign }, events) => ({
    title: events > 1 ? `${creator} and ${events - 1} more applied` : `${creator} applied`,
    body: campaign,
  }),
  hi: ({ creator, campaign }, events) => ({
    title: events > 1 ? `${creator} और ${events - 1} अन्य ने अप्लाई किया` : `${creator} ने अप्लाई किया`,
    body: campaign,
  }),
});

export const applicationRejected = defineNotice<Facts & { brand: string }>({
  kind: 'application_rejected',
  topic: 'application',
  targetPath: ({ campaignId }) => appPaths.campaign(campaignId),
  en: ({ brand, campaign }) => ({ title: `${brand} did not pick you this time`, body: campaign }),
  hi: ({ brand, campaign }) => ({ title: `${brand} ने इस बार आपको नहीं चुना`, body: campaign }),
});

export const termsChanged = defineNotice<Facts & { brand: string }>({
  kind: 'terms_changed',
  topic: 'application',
  targetPath: ({ campaignId }) => appPaths.campaign(campaignId),
  en: ({ brand, campaign }) => ({
    title: `${brand} changed the terms`,
    body: `Agree to them to stay in: ${campaign}`,
  }),
  hi: ({ brand, campaign }) => ({
    title: `${brand} ने शर्तें बदली हैं`,
    body: `बने रहने के लिए नई शर्तें मानें: ${campaign}`,
  }),
});

export const termsAgreed = defineNotice<Facts & { creator: string }>({
  kind: 'terms_agreed',
  topic: 'application',
  targetPath: ({ campaignId }) => appPaths.applicants(campaignId),
  en: ({ creator, campaign }) => ({ title: `${creator} agreed to the new terms`, body: campaign }),
  hi: ({ creator, campaign }) => ({ title: `${creator} ने नई शर्तें मान लीं`, body: campaign }),
});
