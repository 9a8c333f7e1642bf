import { appPaths } from '@seedha/api';
import { formatRupees as rupees } from '@seedha/domain';
import { defineNotice } from '../notifications';

interface Amount {
  amountPaise: number;
}

interface Payout extends Amount {
  isReward: boolean;
}

/** Brands earn rewards too, and have no earnings screen. */
const earningsPath = ({ isReward }: { isReward: boolean }): string =>
  isReward ? appPaths.referrals : appPaths.earnings;

const aboutEarnings = { topic: 'money', targetPath: earningsPath } as const;
const aboutBilling = { topic: 'money', targetPath: (): string => appPaths.billing } as const;

export const invoicePaid = defineNotice<Amount & { number: string; creator: string }>({
  kind: 'invoice_paid',
  ...aboutBilling,
  en: ({ amountPaise, number, creator }) => ({
    title: `${rupees(amountPaise)} received`,
    body: `Invoice ${number}, for ${creator}, is paid.`,
  }),
  hi: ({ amountPaise, number, creator }) => ({
    title: `${rupees(amountPaise)} का पेमेंट मिल गया`,
    body: `${creator} के इनवॉइस ${number} का पेमेंट हो गया।`,
  }),
});

export const refundStarted = defineNotice<Amount>({
  kind: 'refund_started',
  ...aboutBilling,
  en: ({ amountPaise }) => ({
    title: `${rupees(amountPaise)} is on its way back`,
    body: 'You paid more than was owed.',
  }),
  hi: ({ amountPaise }) => ({
    title: `${rupees(amountPaise)} वापस भेजे जा रहे हैं`,
    body: 'आपने बकाया से ज़्यादा पेमेंट किया था।',
  }),
});

export const payoutSent = defineNotice<Payout & { destination: string }>({
  kind: 'payout_sent',
  ...aboutEarnings,
  en: ({ amountPaise, destination }) => ({
    title: `${rupees(amountPaise)} sent to you`,
    body: `It went to ${destination}. Nothing was deducted.`,
  }),
  hi: ({ amountPaise, destination }) => ({
    title: `आपको ${rupees(amountPaise)} भेज दिए गए`,
    body: `पैसे ${destination} पर भेजे गए। कोई कटौती नहीं हुई।`,
  }),
});

export const payoutNeedsDetails = defineNotice<Payout>({
  kind: 'payout_needs_details',
  ...aboutEarnings,
  en: ({ amountPaise }) => ({
    title: `${rupees(amountPaise)} is waiting for you`,
    body: 'Add a UPI ID or bank account to get it.',
  }),
  hi: ({ amountPaise }) => ({
    title: `आपके ${rupees(amountPaise)} तैयार हैं`,
    body: 'पैसे पाने के लिए UPI ID या बैंक खाता जोड़ें।',
  }),
});

export const payoutFailed = defineNotice<Payout & { destination: string }>({
  kind: 'payout_failed',
  ...aboutEarnings,
  en: ({ amountPaise, destination }) => ({
    title: `${rupees(amountPaise)} did not reach ${destination}`,
    body: 'Your money is safe. Correct your payout details and we will send it again.',
  }),
  hi: ({ amountPaise, destination }) => ({
    title: `${rupees(amountPaise)} ${destination} तक नहीं पहुँचे`,
    body: 'आपके पैसे सुरक्षित हैं। पेआउट की जानकारी ठीक करें, हम दोबारा भेज देंगे।',
  }),
});

export const payoutDetailsChanged = defineNotice<{ destination: string; isReward: boolean }>({
  kind: 'payout_details_changed',
  ...aboutEarnings,
  en: ({ destination }) => ({
    title: 'Your payout details changed',
    body: `Payouts go to ${destination} after 24 hours. If this was not you, change them back now.`,
  }),
  hi: ({ destination }) => ({
    title: 'आपकी पेआउट की जानकारी बदली गई',
    body: `24 घंटे बाद पैसे ${destination} पर जाएँगे। अगर यह आपने नहीं किया, तो इसे अभी वापस बदलें।`,
  }),
});
