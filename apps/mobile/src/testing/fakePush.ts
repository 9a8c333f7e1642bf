// A stand-in for expo-notifications, built from its types. It shows what the app does with each
// answer, and not that a phone gives those answers.

const fresh = () => ({
  permission: { granted: true, canAskAgain: true },
  /** What the person answers when the system asks. */
  willAllow: true,
  deviceToken: 'device-1',
  channels: new Map(),
  /** How many channels there were each time the system asked. */
  asks: [] as number[],
  lastTap: null,
  handler: null,
});

/** The phone's side of push. Alerts start allowed, so that Home shows no prompt. */
export const phone = fresh();
export const resetPhone = () => void Object.assign(phone, fresh());

const tokenListeners = new Set<(token: object) => void>();
const tapListeners = new Set<(response: object) => void>();

const listenIn = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const notificationOf = (data: object) => ({ request: { content: { data } } });

export function tapPush(data: object) {
  const response = { notification: notificationOf(data) };
  phone.lastTap = response;
  tapListeners.forEach((listener) => listener(response));
}

export async function wouldShow(data: object) {
  return (await phone.handler.handleNotification(notificationOf(data))).shouldShowBanner;
}

export function changeDeviceToken(data: string) {
  phone.deviceToken = data;
  tokenListeners.forEach((listener) => listener({ data }));
}

export const notifications = {
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => {
    phone.asks.push(phone.channels.size);
    return (phone.permission = { granted: phone.willAllow, canAskAgain: true });
  },
  getExpoPushTokenAsync: async ({ devicePushToken }) => {
    // As on a phone, fetching the device's token also announces it.
    if (!devicePushToken) changeDeviceToken(phone.deviceToken);
    return { data: `ExponentPushToken[${devicePushToken?.data ?? phone.deviceToken}]` };
  },
  addPushTokenListener: listenIn(tokenListeners),
  addNotificationResponseReceivedListener: listenIn(tapListeners),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  setNotificationHandler: (handler) => void (phone.handler = handler),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  unregisterForNotificationsAsync: jest.fn(async () => undefined),
};
