import type { push as english } from '../en/push';
import type { Translation } from '../translation';

export const push: Translation<typeof english> = {
  offer: {
    title: 'हर ख़बर तुरंत पाएँ',
    creator: 'ब्रांड आपको चुने, मैसेज भेजे या पेमेंट करे, तो अलर्ट पाएँ।',
    brand: 'क्रिएटर अप्लाई करे, मैसेज या ड्राफ़्ट भेजे, तो अलर्ट पाएँ।',
    action: 'अलर्ट चालू करें',
  },
  denied: {
    title: 'अलर्ट बंद हैं',
    message: 'सारी ख़बरें घंटी में मिलती रहेंगी। अलर्ट भी चाहिए, तो सेटिंग में चालू करें।',
    action: 'सेटिंग खोलें',
  },
  channels: {
    account: 'अकाउंट',
    application: 'आवेदन',
    deal: 'डील और ड्राफ़्ट',
    money: 'पेमेंट',
    chat: 'चैट',
    updates: 'बिना आवाज़ के अपडेट',
  },
};
