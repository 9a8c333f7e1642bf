import { pushChannels } from '@seedha/api';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { setPreferences } from '@/lib/preferences';
import {
  brand,
  brandMe,
  changeDeviceToken,
  creatorMe,
  fireEvent,
  notifications,
  phone,
  relaunchApp,
  renderApp,
  screen,
  tapPush,
  waitFor,
  wouldShow,
} from '@/testing';

const channels = Platform.OS === 'android' ? [...pushChannels] : [];
const server = {
  registerPushToken: () => undefined,
  readNotification: () => undefined,
  getCreatorDashboard: () => ({
    waiting: [],
    payoutsNeedingDetailsPaise: 0,
    hasPayoutDetails: true,
    counts: { applied: 1, accepted: 0, submitted: 0, paid: 0, ended: 0 },
    earnings: { paidPaise: 0, pendingPaise: 0 },
    recommended: [],
  }),
};
const home = { at: '/home', me: creatorMe, server };

const button = (name: string) => screen.findByRole('button', { name });
const tokensOf = (calls) => calls('registerPushToken').map(({ body }) => body.token);
const settle = () => act(() => jest.advanceTimersByTimeAsync(1_000));

async function leaveAndReturn() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

function openUnasked(willAllow: boolean) {
  Object.assign(phone, { willAllow, permission: { granted: false, canAskAgain: true } });
  return renderApp(home);
}

test('the system asks only after a yes on Home, with the channels made, and the token is sent', async () => {
  const { user, calls } = await openUnasked(true);
  const turnOn = await button('Turn on alerts');
  expect(phone.asks).toEqual([]);
  expect(tokensOf(calls)).toEqual([]);

  await user.press(turnOn);
  await waitFor(() => expect(tokensOf(calls)).toEqual(['ExponentPushToken[device-1]']));
  expect(phone.asks).toEqual([channels.length]);
  expect(screen.queryByText('Hear the moment it happens')).toBeNull();
});

test('"Not now" spends none of the system’s questions, and holds after a restart', async () => {
  const { user } = await openUnasked(true);
  await user.press(await button('Not now'));
  await relaunchApp(home);
  await settle();

  expect(screen.queryByText('Hear the moment it happens')).toBeNull();
  expect(phone.asks).toEqual([]);
});

test('after a denial Home points to Settings, and allowing there sends the token', async () => {
  const { user, calls } = await openUnasked(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await user.press(await button('Turn on alerts'));
  await user.press(await button('Open Settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(tokensOf(calls)).toEqual([]);

  phone.permission = { granted: true, canAskAgain: true };
  await leaveAndReturn();
  await waitFor(() => expect(tokensOf(calls)).toHaveLength(1));
});

test('the pointer to Settings is shown once, even if it is ignored', async () => {
  phone.permission = { granted: false, canAskAgain: false };
  await renderApp(home);
  expect(await screen.findByText('Alerts are off')).toBeOnTheScreen();

  await relaunchApp(home);
  await settle();
  expect(screen.queryByText('Alerts are off')).toBeNull();
});

test('a token that failed to go, or has changed, is sent again', async () => {
  const registerPushToken = jest.fn().mockRejectedValueOnce(new TypeError('Network failed'));
  const { calls } = await renderApp({ ...home, server: { ...server, registerPushToken } });
  await settle();
  await leaveAndReturn();
  await leaveAndReturn();
  await act(async () => changeDeviceToken('device-2'));
  await settle();

  expect(tokensOf(calls).join()).toMatch(/^(\w+\[device-1\],){2}\w+\[device-2\]$/);
});

test('Android’s channels follow the language, and updates are quiet', async () => {
  await renderApp(home);
  await act(async () => setPreferences({ language: 'hi' }));
  await settle();

  expect([...phone.channels.keys()]).toEqual(channels);
  if (Platform.OS !== 'android') return;
  expect(phone.channels.get('money').name).toBe('पेमेंट');
  expect(phone.channels.get('updates').importance).toBe(notifications.AndroidImportance.LOW);
});

test('a tap that starts the app opens its screen in its brand, once', async () => {
  const other = { ...brand, id: '00000000-0000-4000-8000-000000000003', name: 'Neel Denim' };
  const me = { ...brandMe, workspaces: [brand, other] };
  const notificationId = '00000000-0000-4000-8000-000000000020';
  tapPush({ targetPath: '/billing', brandId: other.id, notificationId });
  const { path, calls } = await renderApp({ me, server });

  await waitFor(() => expect(path()).toBe('/billing'));
  await waitFor(() =>
    expect(calls('listInvoices')).toMatchObject([{ params: { brandId: other.id } }]),
  );
  expect(calls('readNotification')).toMatchObject([{ params: { notificationId } }]);

  const again = await relaunchApp({ me, server });
  await settle();
  expect(again.path()).toBe('/home');
});

test('a tap waits for sign-in', async () => {
  const { phone: number, id: accountId } = creatorMe.account;
  const { user, path } = await renderApp({
    server: {
      ...server,
      sendCode: () => ({ phone: number, expiresAt: '2030-01-01T00:00:00Z', resendAfterSeconds: 1 }),
      verifyCode: () => ({ token: 'fresh-token', accountId }),
      getMe: () => creatorMe,
    },
  });
  tapPush({ targetPath: '/earnings', brandId: null });
  await user.paste(await screen.findByLabelText('Mobile number'), number);
  await user.press(await button('Get code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await waitFor(() => expect(path()).toBe('/earnings'));
});

test('while the app is open, a push shows unless its screen does, and leads only inside the app', async () => {
  const { path } = await renderApp(home);
  await settle();
  expect(await wouldShow({ targetPath: '/work' })).toBe(true);

  await act(async () => tapPush({ targetPath: '//elsewhere.example/earnings' }));
  expect(path()).toBe('/home');
  await act(async () => tapPush({ targetPath: '/work' }));
  expect(path()).toBe('/work');
  expect(await wouldShow({ targetPath: '/work' })).toBe(false);
});

test('signing out takes down the alerts and gives up the token', async () => {
  const { user } = await renderApp({ ...home, at: '/profile' });
  const { dismissAllNotificationsAsync, unregisterForNotificationsAsync } = notifications;
  dismissAllNotificationsAsync.mockClear();
  unregisterForNotificationsAsync.mockClear();
  await user.press(await button('Sign out'));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByLabelText('Mobile number');
  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
