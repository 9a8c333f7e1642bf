import { appPaths } from '@seedha/api';
import { defineNotice } from '../notifications';

const aboutReferrals = { topic: 'money', targetPath: (): string => appPaths.referrals } as const;

export const referralJoined = defineNotice({
  kind: 'referral_joined',
  ...aboutReferrals,
  en: () => ({
    title: 'Someone joined with your code',
    body: 'Your reward follows their first paid deal.',
  }),
  hi: () => ({ title: 'आपके कोड से कोई जुड़ा है', body: 'उनकी पहली पेड डील के बाद आपको इनाम मिलेगा।' }),
});

export const referralQualified = defineNotice({
  kind: 'referral_qualified',
  ...aboutReferrals,
  en: () => ({
    title: 'Your friend finished a first paid deal',
    body: 'We will check it and send your reward.',
  }),
  hi: () => ({ title: 'आपके दोस्त ने पहली पेड डील पूरी की', body: 'जाँच के बाद हम आपका इनाम भेज देंगे।' }),
});

export const referralDeclined = defineNotice({
  kind: 'referral_declined',
  ...aboutReferrals,
  en: () => ({ title: 'A referral did not earn a reward', body: 'It did not pass our check.' }),
  hi: () => ({ title: 'एक रेफ़रल पर इनाम नहीं मिला', body: 'यह हमारी जाँच में पास नहीं हुआ।' }),
});
