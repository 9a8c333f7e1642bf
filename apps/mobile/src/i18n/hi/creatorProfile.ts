import type { creatorProfile as english } from '../en/creatorProfile';
import type { Translation } from '../translation';

export const creatorProfile: Translation<typeof english> = {
  setupTitle: 'अपने बारे में बताएँ',
  editTitle: 'प्रोफ़ाइल बदलें',
  editHint: 'नाम, शहर और कैटेगरी',
  name: 'आपका नाम',
  city: 'शहर',
  languages: 'आप किन भाषाओं में पोस्ट करते हैं',
  categories: 'आप किस बारे में पोस्ट करते हैं ({{max}} तक)',
  bio: 'आपके बारे में',
  followers: 'फ़ॉलोअर',
  engagement: 'एंगेजमेंट',
  noEngagement: 'पर्याप्त डेटा नहीं',
  verification: {
    verified: 'वेरिफ़ाइड',
    unverified: 'वेरिफ़ाइड नहीं',
    stale: 'फिर से जोड़ना होगा',
  },
  instagram: {
    title: 'Instagram',
    connect: 'Instagram जोड़ें',
    reconnect: 'Instagram फिर से जोड़ें',
    later: 'बाद में करें',
    unverified: {
      title: 'अप्लाई करने के लिए वेरिफ़ाई करें',
      message: 'कैंपेन आप अभी देख सकते हैं। Instagram जुड़ने के बाद अप्लाई कर पाएँगे।',
    },
    stale: {
      title: 'Instagram फिर से जोड़ना होगा',
      message: 'अप्लाई करने के लिए फिर से जोड़ें। चल रही डील पर कोई असर नहीं है।',
    },
    verified: {
      title: 'आप वेरिफ़ाइड हैं',
      message: 'अप्लाई करने पर ब्रांड को ये आँकड़े दिखते हैं। ये हर 7 दिन में अपडेट होते हैं।',
    },
    points: {
      account: 'इसके लिए बिज़नेस या क्रिएटर अकाउंट चाहिए।',
      reads: 'हम आपके फ़ॉलोअर और हाल की पोस्ट के लाइक और कमेंट की गिनती देखते हैं।',
      never: 'हम न कुछ पोस्ट करते हैं, न आपके मैसेज या पासवर्ड देखते हैं।',
    },
    howToSwitch:
      'यह पर्सनल अकाउंट है। स्विच करना मुफ़्त है: Instagram की सेटिंग में “अकाउंट का प्रकार और टूल” खोलें।',
    notConnected: 'Instagram नहीं जुड़ा',
    denied: 'लॉगिन रद्द हो गया और कुछ शेयर नहीं हुआ। आप फिर कोशिश कर सकते हैं।',
    checking: 'आपका अकाउंट जाँचा जा रहा है',
    refreshed: '{{ago}} अपडेट हुआ',
  },
};
