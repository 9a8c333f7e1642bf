import type { brandProfile as english } from '../en/brandProfile';
import type { Translation } from '../translation';

export const brandProfile: Translation<typeof english> = {
  setupTitle: 'अपना ब्रांड सेट करें',
  firstBrandTitle: 'अपना पहला ब्रांड जोड़ें',
  newTitle: 'ब्रांड जोड़ें',
  title: 'ब्रांड प्रोफ़ाइल',
  openHint: 'लोगो, वेबसाइट, GSTIN और जाँच',
  edit: 'ब्रांड की जानकारी बदलें',
  ownerOnly: 'इसे सिर्फ़ ब्रांड के मालिक बदल सकते हैं।',
  name: 'ब्रांड का नाम',
  website: 'वेबसाइट',
  gstin: 'GSTIN',
  gstinHint: 'इनवॉइस पर GST क्रेडिट लेने के लिए इसे डालें।',
  noGstin: 'नहीं दिया',
  category: 'कैटेगरी',
  send: 'जाँच के लिए भेजें',
  resubmit: 'फिर से जाँच के लिए भेजें',
  sent: 'जाँच के लिए भेज दिया',
  editNote: 'नए नाम, लोगो या GSTIN की पहले जाँच होती है। तब तक मंज़ूर जानकारी ही चलती रहेगी।',
  logo: {
    label: 'लोगो',
    add: 'लोगो जोड़ें',
    change: 'लोगो बदलें',
    hint: 'चौकोर PNG या JPG सबसे अच्छा दिखता है।',
    uploading: 'लोगो अपलोड हो रहा है',
    failed: 'लोगो फिर अपलोड करें, या हटा दें',
  },
  billing: {
    title: 'आपके इनवॉइस के लिए',
    legalName: 'कानूनी नाम',
    address: 'बिलिंग का पता',
    state: 'राज्य',
    byAgency: 'इनवॉइस आपकी एजेंसी के नाम बनते हैं।',
  },
  review: {
    pending: {
      title: 'जाँच जारी है',
      message:
        'पब्लिश करने से पहले हम हर ब्रांड की जाँच करते हैं। तब तक आप कैंपेन के ड्राफ़्ट बना सकते हैं। जाँच पूरी होने पर हम बताएँगे।',
    },
    changePending: {
      title: 'आपके बदलावों की जाँच जारी है',
      message: 'तब तक मंज़ूर जानकारी ही चलती रहेगी।',
    },
    rejected: 'आपका ब्रांड मंज़ूर नहीं हुआ',
    changeRejected: 'आपके बदलाव मंज़ूर नहीं हुए',
    reason: 'वजह: {{reason}}',
    fix: 'ठीक करके फिर भेजें',
    changes: 'आपके भेजे बदलाव',
  },
  agency: {
    setupTitle: 'अपनी एजेंसी सेट करें',
    title: 'एजेंसी की जानकारी',
    name: 'एजेंसी का कानूनी नाम',
    gstin: 'बिलिंग GSTIN',
    hidden: 'क्रिएटर को सिर्फ़ ब्रांड का नाम और लोगो दिखता है। यह जानकारी आपके इनवॉइस पर जाती है।',
    brands_one: '{{count}} ब्रांड',
    brands_other: '{{count}} ब्रांड',
  },
};
