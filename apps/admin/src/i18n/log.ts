type Sentence = (name: string) => string;

export const logEn = {
  title: 'Admin log',
  hint: 'Newest first. Entries cannot be changed or removed.',
  empty: 'Nothing has been decided yet',
  emptyHint: 'Each decision made here is recorded with who made it, when and why.',
  when: 'When',
  what: 'What and why',
  amount: 'Amount',
  who: 'Who',
  because: (reason: string): string => `Reason: ${reason}`,
  other: (action: string): string => `Other action: ${action}`,
  actions: {
    brand_approved: (name): string => `Approved the brand ${name}`,
    brand_rejected: (name): string => `Rejected the brand ${name}`,
    referral_rewarded: (name): string => `Gave ${name} a referral reward`,
    referral_declined: (name): string => `Declined a referral reward for ${name}`,
    transfer_confirmed: (name): string => `Confirmed a transfer from ${name}`,
    transfer_rejected: (name): string => `Rejected a transfer from ${name}`,
    tds_recorded: (name): string => `Recorded TDS that ${name} deducted`,
    short_payment_refunded: (name): string => `Marked a short payment from ${name} for refund`,
    refund_recorded: (name): string => `Recorded a refund sent to ${name}`,
    credit_note_issued: (name): string => `Issued a credit note to ${name}`,
    payout_retried: (name): string => `Retried a payout to ${name}`,
  } satisfies Record<string, Sentence>,
};

/** Model-written. */
export const logHi: typeof logEn = {
  title: 'एडमिन लॉग',
  hint: 'सबसे नया पहले। कोई एंट्री बदली या हटाई नहीं जा सकती।',
  empty: 'अभी कोई फ़ैसला नहीं हुआ',
  emptyHint: 'यहाँ हुआ हर फ़ैसला दर्ज होता है: किसने, कब और क्यों किया।',
  when: 'कब',
  what: 'क्या और क्यों',
  amount: 'रक़म',
  who: 'किसने',
  because: (reason): string => `वजह: ${reason}`,
  other: (action): string => `दूसरा काम: ${action}`,
  actions: {
    brand_approved: (name): string => `ब्रांड ${name} को मंज़ूर किया`,
    brand_rejected: (name): string => `ब्रांड ${name} को नामंज़ूर किया`,
    referral_rewarded: (name): string => `${name} को रेफ़रल का इनाम दिया`,
    referral_declined: (name): string => `${name} का रेफ़रल इनाम नामंज़ूर किया`,
    transfer_confirmed: (name): string => `${name} का ट्रांसफ़र कन्फ़र्म किया`,
    transfer_rejected: (name): string => `${name} का ट्रांसफ़र नामंज़ूर किया`,
    tds_recorded: (name): string => `${name} का काटा हुआ TDS दर्ज किया`,
    short_payment_refunded: (name): string => `${name} का अधूरा पेमेंट रिफ़ंड में डाला`,
    refund_recorded: (name): string => `${name} को भेजा रिफ़ंड दर्ज किया`,
    credit_note_issued: (name): string => `${name} को क्रेडिट नोट जारी किया`,
    payout_retried: (name): string => `${name} का पेआउट दोबारा भेजा`,
  },
};
