import type { billing as english } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof english> = {
  title: 'बिलिंग',
  openHint: 'इनवॉइस और पेमेंट',
  invoices: 'इनवॉइस',
  pay: '{{amount}} का पेमेंट करें',
  payInvoice: '{{number}} के लिए {{amount}} का पेमेंट करें',
  retryPayment: 'फिर से {{amount}} का पेमेंट करें',
  unpaid: 'बकाया',
  paidOn: '{{day}} को चुकाया',
  tabs: { all: 'सभी', unpaid: 'बकाया', paid: 'चुकाए हुए' },
  owed: {
    title: 'कुल बकाया',
    invoices_one: '{{count}} इनवॉइस बकाया, GST मिलाकर',
    invoices_other: '{{count}} इनवॉइस बकाया, GST मिलाकर',
    nothing: 'आप पर कुछ बकाया नहीं है।',
  },
  empty: {
    all: 'अभी कोई इनवॉइस नहीं',
    unpaid: 'कुछ बकाया नहीं',
    paid: 'अभी कोई इनवॉइस चुकाया नहीं गया',
    message: 'पेड डील का ड्राफ़्ट मंज़ूर करते ही उसका GST इनवॉइस यहाँ दिखेगा।',
    action: 'अपनी डील देखें',
  },
  invoice: {
    title: 'टैक्स इनवॉइस',
    taxable: 'टैक्स से पहले',
    gstAt: 'GST ({{percent}}%)',
    withinState: 'CGST {{cgst}} + SGST {{sgst}}',
    acrossStates: 'IGST के रूप में',
    withGst: '{{amount}} GST मिलाकर',
    total: 'कुल',
  },
  pdf: {
    short: 'PDF',
    download: 'PDF डाउनलोड करें',
    downloadOf: '{{number}} की PDF डाउनलोड करें',
    share: 'PDF शेयर करें',
    shareOf: '{{number}} की PDF शेयर करें',
  },
  table: {
    invoice: 'इनवॉइस',
    deal: 'क्रिएटर और कैंपेन',
    gst: 'GST',
    status: 'स्थिति',
    file: 'फ़ाइल',
    select: '{{number}} चुनें',
    payListed_one: 'नीचे {{count}} इनवॉइस बकाया है।',
    payListed_other: 'नीचे के {{count}} बकाया इनवॉइस एक साथ चुकाएँ, या जो चुकाने हैं उन्हें चुनें।',
    ticked_one: '{{count}} इनवॉइस चुना गया',
    ticked_other: '{{count}} इनवॉइस चुने गए',
  },
  payment: {
    title: 'पेमेंट',
    pending: { title: 'बैंक से पता कर रहे हैं', message: 'इसमें आम तौर पर कुछ सेकंड लगते हैं।' },
    slow: {
      title: 'बैंक का जवाब अभी नहीं आया',
      message:
        'हम पता करते रहेंगे, आप यह पेज छोड़ सकते हैं। खाते से पैसे न कटे हों तो फिर से पेमेंट करें। दो बार कटे पैसे वापस मिल जाते हैं।',
    },
    awaiting_confirmation: {
      title: 'हम आपका ट्रांसफ़र जाँच रहे हैं',
      message: 'आप यह पेज छोड़ सकते हैं। पूरा होते ही हम बता देंगे।',
    },
    succeeded: {
      title: 'पेमेंट मिल गया',
      message: 'क्रिएटर को तय की गई पूरी रकम मिलती है। आपका GST इनवॉइस बिलिंग में है।',
    },
    failed: {
      title: 'बैंक ने यह पेमेंट मना कर दिया',
      message:
        'फिर से कोशिश करें, या किसी और तरीके से पेमेंट करें। खाते से पैसे कट गए हों, तो बैंक के बताते ही पेमेंट मान लिया जाएगा।',
    },
    refund: '{{amount}} पहले ही चुकाए जा चुके थे, इसलिए आपको वापस भेजे जा रहे हैं।',
    toDeal: 'डील पर वापस जाएँ',
    toBilling: 'बिलिंग पर वापस जाएँ',
  },
};
