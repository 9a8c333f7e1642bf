import { pushChannels, pushData, type PushChannel, type PushData } from '@seedha/api';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface PushPermission {
  isGranted: boolean;
  canAsk: boolean;
}

export interface Push {
  /** Makes Android's channels, or renames them. Android 13 asks for no permission without one. */
  nameChannels: (nameOf: (channel: PushChannel) => string) => Promise<void>;
  readPermission: () => Promise<PushPermission>;
  askPermission: () => Promise<void>;
  /** Reports this device's token, now and whenever it changes. Returns its stop. */
  watchToken: (report: (token: string) => void) => () => void;
  /** Reports each tap once, starting with one that came before anything listened. Returns its stop. */
  watchTaps: (report: (data: PushData) => void) => () => void;
  /** Chooses which pushes show while the app is open. */
  showWhileOpen: (shouldShow: (data: PushData | undefined) => boolean) => void;
  /** Takes down the account's alerts, and gives up the token. */
  stop: () => Promise<unknown>;
}

const { LOW, DEFAULT, HIGH } = Notifications.AndroidImportance;

/** High drops down over the screen, and low makes no sound. */
const importances: Record<PushChannel, Notifications.AndroidImportance> = {
  account: DEFAULT,
  application: DEFAULT,
  deal: HIGH,
  money: HIGH,
  chat: HIGH,
  updates: LOW,
};

const dataOf = ({ request }: Notifications.Notification): PushData | undefined =>
  pushData.safeParse(request.content.data).data;

const pushFor = (projectId: string): Push => ({
  async nameChannels(nameOf): Promise<void> {
    if (Platform.OS !== 'android') return;
    for (const channel of pushChannels) {
      const settings = { name: nameOf(channel), importance: importances[channel] };
      await Notifications.setNotificationChannelAsync(channel, settings);
    }
  },

  async readPermission(): Promise<PushPermission> {
    // Android reports "denied" before it has ever asked, so the status tells nothing.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return { isGranted: granted, canAsk: canAskAgain };
  },

  async askPermission(): Promise<void> {
    await Notifications.requestPermissionsAsync();
  },

  watchToken(report): () => void {
    let isWatching = true;
    // Fetching the device's token inside its own listener would call the listener again, for ever.
    const exchange = (devicePushToken?: Notifications.DevicePushToken): void =>
      void Notifications.getExpoPushTokenAsync({ projectId, devicePushToken }).then(
        ({ data }) => isWatching && report(data),
        // Expo or Google was out of reach. The next watch tries again.
        () => undefined,
      );
    const subscription = Notifications.addPushTokenListener(exchange);
    exchange();
    return (): void => {
      isWatching = false;
      subscription.remove();
    };
  },

  watchTaps(report): () => void {
    const take = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const data = dataOf(response.notification);
      if (data) report(data);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return (): void => subscription.remove();
  },

  showWhileOpen(shouldShow): void {
    Notifications.setNotificationHandler({
      handleNotification: (notification) => {
        const show = shouldShow(dataOf(notification));
        return Promise.resolve({
          shouldShowBanner: show,
          shouldShowList: show,
          // Android shows no banner without it.
          shouldPlaySound: show,
          shouldSetBadge: false,
        });
      },
    });
  },

  stop: () =>
    Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]),
});

const projectId = process.env.EXPO_PUBLIC_EAS_PROJECT_ID;

/** Null in a build without an Expo project, which can get no token. */
export const push = projectId ? pushFor(projectId) : null;
