import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'सूचनाएँ',
  markAllRead: 'सब पढ़ लीं',
  unread: 'नहीं पढ़ी',
  empty: {
    title: 'अभी कोई सूचना नहीं',
    message: 'आवेदन, ड्राफ़्ट और पेमेंट की ख़बर यहाँ मिलेगी।',
    action: 'होम पर जाएँ',
  },
};
