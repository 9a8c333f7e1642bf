import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english> = {
  title: 'चैट',
  threadTitle: 'चैट',
  message: 'मैसेज करें',
  underReview: 'ब्रांड मंज़ूर होने के बाद आप क्रिएटर को मैसेज कर पाएँगे।',
  today: 'आज',
  yesterday: 'कल',
  photo: 'फ़ोटो',
  barter: 'बार्टर',
  unread_one: '{{count}} नया मैसेज',
  unread_other: '{{count}} नए मैसेज',
  followers: '{{followers}} फ़ॉलोअर',
  choose: { title: 'कोई चैट चुनें', message: 'पढ़ने और जवाब देने के लिए बाईं ओर से चैट चुनें।' },
  none: {
    title: 'अभी कोई चैट नहीं',
    creator: {
      message: 'किसी कैंपेन में अप्लाई करें, फिर ब्रांड से सीधे बात करें।',
      action: 'कैंपेन देखें',
    },
    brand: {
      message: 'अप्लाई करने वालों को या अपनी पसंद के क्रिएटर को मैसेज करें।',
      action: 'क्रिएटर खोजें',
    },
  },
  start: {
    title: 'बात शुरू करें',
    message: 'आपकी बात सीधे {{name}} से होगी, बीच में कोई नहीं।',
  },
  marks: { sending: 'भेज रहे हैं', sent: 'भेज दिया', read: 'पढ़ लिया', refused: 'नहीं गया' },
  history: {
    label: 'मैसेज',
    earlier: 'पुराने मैसेज दिखाएँ',
    latest: 'सबसे नए मैसेज पर जाएँ',
    openPhoto: 'फ़ोटो खोलें',
    photoFailed: 'फ़ोटो नहीं खुली। फिर कोशिश करें',
    attachmentGone: 'इसकी फ़ोटो या डील अब नहीं जा सकती। इसे हटाकर दोबारा भेजें।',
  },
  composer: {
    label: 'मैसेज लिखें',
    placeholder: 'मैसेज',
    send: 'भेजें',
    addPhoto: 'फ़ोटो जोड़ें',
    addDeal: 'डील जोड़ें',
    removePhoto: 'फ़ोटो हटाएँ',
    removeDeal: 'डील हटाएँ',
    uploading: 'फ़ोटो अपलोड हो रही है',
    photoReady: 'फ़ोटो भेजने के लिए तैयार है',
    photoNeedsConnection: 'फ़ोटो जोड़ने के लिए इंटरनेट चालू करें।',
    notAPhoto: 'यह फ़ाइल खुल नहीं रही। JPG या PNG फ़ोटो चुनें।',
    left_one: '{{count}} अक्षर बाकी',
    left_other: '{{count}} अक्षर बाकी',
    over_one: '{{count}} अक्षर ज़्यादा है। एक मैसेज में {{limit}} आते हैं।',
    over_other: '{{count}} अक्षर ज़्यादा हैं। एक मैसेज में {{limit}} आते हैं।',
    readOnly: 'आप यह चैट पढ़ सकते हैं, पर जवाब नहीं दे सकते।',
  },
};
