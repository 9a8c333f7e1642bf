import type { earnings as english } from '../en/earnings';
import type { Translation } from '../translation';

export const earnings: Translation<typeof english> = {
  title: 'कमाई',
  totals: { paid: 'आपको मिल चुके', pending: 'आने बाकी', noCut: 'कभी कोई कटौती नहीं।' },
  pendingNote: '“आने बाकी” में वह मंज़ूर काम भी शामिल है, जिसका पेमेंट ब्रांड को अभी करना है।',
  payouts: 'पेआउट',
  empty: {
    title: 'अभी कोई पेआउट नहीं',
    message: 'ब्रांड के पेमेंट करते ही पूरी रकम यहाँ दिखेगी।',
    action: 'कैंपेन खोजें',
  },
  referralReward: 'रेफ़रल का इनाम',
  table: { deal: 'ब्रांड और कैंपेन', status: 'स्थिति', amount: 'रकम' },
  payout: {
    sent: { label: 'भेज दिए', why: '{{day}} को {{destination}} पर' },
    bank: { label: 'रास्ते में', why: 'बैंक पैसे भेज रहा है।' },
    hold: { label: 'रुका है', why: 'पेआउट की जानकारी बदली है, इसलिए 24 घंटे रुकेगा।' },
    details: { label: 'आपकी जानकारी चाहिए', why: 'पैसे पाने के लिए UPI ID या बैंक खाता जोड़ें।' },
    returned: {
      label: 'लौट आए',
      why: 'बैंक ने आपकी जानकारी नहीं मानी। उसे ठीक करें, हम दोबारा भेज देंगे।',
    },
    reference: 'बैंक रेफ़रेंस {{utr}}',
  },
  details: {
    title: 'पेआउट की जानकारी',
    goesTo: 'आपके पैसे यहाँ आते हैं',
    missing: 'आपके पैसे कहाँ भेजें?',
    missingNote: 'UPI ID या बैंक खाता जोड़ें। यह ब्रांड को कभी नहीं दिखता।',
    add: 'पेआउट की जानकारी जोड़ें',
    change: 'बदलें',
    changeName: 'पेआउट की जानकारी बदलें',
    correct: 'पेआउट की जानकारी ठीक करें',
    refused: 'बैंक ने यह जानकारी नहीं मानी। आपके पैसे सुरक्षित हैं।',
    heldUntil: 'आपने यह जानकारी बदली है, इसलिए पेआउट {{time}} तक रुकेंगे।',
  },
  form: {
    holdTitle: 'पेआउट 24 घंटे रुकेंगे',
    holdMessage:
      'अभी आपके पैसे {{destination}} पर जाते हैं। इसे बदलने के लिए आपके फ़ोन पर कोड आएगा। कोई और बदलने की कोशिश करे, तो यह इंतज़ार आपके पैसे बचाता है।',
    method: 'पैसे कहाँ चाहिए',
    methods: { upi: 'UPI ID', bank: 'बैंक खाता' },
    upiId: 'UPI ID',
    upiHint: 'यह आपके UPI ऐप में दिखती है, जैसे name@okhdfcbank',
    accountNumber: 'खाता नंबर',
    accountNumberAgain: 'खाता नंबर दोबारा',
    ifsc: 'IFSC',
    ifscHint: '11 अक्षरों का कोड, जो पासबुक या चेक पर छपा होता है।',
    holderName: 'खाताधारक का नाम',
    holderHint: 'अंग्रेज़ी अक्षरों में, जैसा बैंक में लिखा है।',
    private: 'यह जानकारी एन्क्रिप्ट करके रखी जाती है। ब्रांड इसे कभी नहीं देखते।',
    save: 'जानकारी सेव करें',
    saved: 'पेआउट की जानकारी सेव हो गई',
  },
  code: {
    get: 'कोड पाएँ',
    title: 'बदलाव पक्का करें',
    message: '{{phone}} पर आया कोड डालें। 24 घंटे बाद आपके पैसे {{destination}} पर जाएँगे।',
    label: '6 अंकों का कोड',
    confirm: 'पेआउट की जानकारी बदलें',
  },
};
