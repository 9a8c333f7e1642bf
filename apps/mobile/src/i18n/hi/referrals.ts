import type { referrals as english } from '../en/referrals';
import type { Translation } from '../translation';

export const referrals: Translation<typeof english> = {
  title: 'रेफ़र करें, कमाएँ',
  openHint: 'क्रिएटर और ब्रांड को बुलाएँ, नकद इनाम पाएँ',
  earn: '{{reward}} कमाएँ',
  earnWhen: 'हर उस दोस्त पर, जो जुड़कर एक पेड डील पूरी करे।',
  yourCode: 'आपका कोड',
  copy: 'कोड कॉपी करें',
  copied: 'कोड कॉपी हो गया',
  share: 'न्योता भेजें',
  invitation:
    'मेरे साथ {{product}} पर जुड़ें। यहाँ क्रिएटर और ब्रांड सीधे डील करते हैं, और पूरी रकम क्रिएटर को मिलती है। मेरा कोड {{code}} है: {{link}}',
  invitationCopied: 'न्योता कॉपी हो गया। इसे मैसेज में पेस्ट करें।',
  copyFailed: 'यहाँ यह नहीं हो पाया। कोड चुनकर कॉपी कर लें।',
  how: {
    title: 'इनाम कैसे मिलता है',
    join: 'कोई क्रिएटर या ब्रांड आपके लिंक या कोड से जुड़ता है।',
    deal: 'वे अपनी पहली पेड डील पूरी करते हैं। बार्टर नहीं गिना जाता।',
    reward: 'जाँच के बाद हम {{reward}} आपकी UPI ID या बैंक खाते में भेजते हैं।',
  },
  invited: 'आपके बुलाए लोग',
  nobody: 'अभी कोई नहीं जुड़ा',
  nobodyHint: 'न्योता भेजें। उससे जुड़ने वाले यहाँ दिखेंगे।',
  unnamed: 'नए सदस्य',
  joinedOn: '{{day}} से साथ हैं',
  reward: 'इनाम',
  states: {
    joined: { label: 'जुड़ गए', why: 'अभी कोई पेड डील नहीं हुई।' },
    qualified: { label: 'जाँच जारी है', why: 'पहली पेड डील पूरी हो गई है।' },
    declined: { label: 'इनाम नहीं मिला', why: 'यह हमारी जाँच में पास नहीं हुआ।' },
  },
  field: { label: 'रेफ़रल कोड', hint: 'अगर किसी दोस्त ने बुलाया है।', filled: 'आपके न्योते के लिंक से।' },
};
