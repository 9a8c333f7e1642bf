import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { replyShapes } from '@seedha/api';
import { DAY_MS } from '@seedha/domain';
import { act } from '@testing-library/react-native';
import { creatorMe, refuse, relaunchApp, renderApp, screen, waitFor } from '@/testing';
import { BoundedStorage } from './BoundedStorage';

const at = '/notifications';
const unreachable = () => Promise.reject(new TypeError('Network request failed'));
const down = { getMe: unreachable, listNotifications: unreachable, '/healthz': unreachable };
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

const inbox = (title: string) => () => ({
  nextCursor: null,
  items: [
    {
      id: '00000000-0000-4000-8000-000000000020',
      kind: 'deal.started',
      topic: 'deal',
      title,
      body: 'Chai on a rainy day',
      targetPath: '/work',
      brandId: null,
      createdAt: '2027-01-01T10:00:00Z',
      readAt: null,
    },
  ],
});

async function visitOnline(server = {}) {
  const listNotifications = inbox('You were accepted');
  const app = await renderApp({ at, me: creatorMe, server: { listNotifications, ...server } });
  await screen.findByText('You were accepted');
  return app;
}

function setNetwork(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return act(async () => listener({ isConnected }));
}

test('reopened with no way to the server, it shows what it saved and recovers by itself', async () => {
  await visitOnline();
  let isUp = false;
  const onceUp = (answer) => () => (isUp ? answer() : unreachable());
  const server = {
    getMe: onceUp(() => creatorMe),
    listNotifications: onceUp(inbox('You were paid')),
    '/healthz': onceUp(() => ({ ok: true })),
  };
  await relaunchApp({ at, server });
  expect(await screen.findByText('You were accepted')).toBeOnTheScreen();
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();

  isUp = true;
  await wait(30_000);
  expect(await screen.findByText('You were paid')).toBeOnTheScreen();
  expect(screen.queryByText('You are offline')).toBeNull();
});

test('one failed request does not raise the banner while the server answers', async () => {
  await renderApp({ at, me: creatorMe, server: { listNotifications: unreachable } });
  await screen.findByRole('heading', { name: 'Notifications' });
  await wait(2_000);

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByText('You are offline')).toBeNull();
});

test('offline, a write fails at once, and its Retry works when the network is back', async () => {
  const { user, calls } = await visitOnline({ readAllNotifications: () => undefined });
  await setNetwork(false);
  await user.press(screen.getByRole('button', { name: 'Mark all read' }));
  const retry = await screen.findByRole('button', { name: 'Retry' });
  await setNetwork(true);
  expect(calls('readAllNotifications')).toEqual([]);

  await user.press(retry);
  await waitFor(() => expect(calls('readAllNotifications')).toHaveLength(1));
});

test.each([
  ['is over a week old', () => jest.setSystemTime(Date.now() + 8 * DAY_MS)],
  ['has another release’s shape', () => jest.replaceProperty(replyShapes, '/me', 'changed')],
])('a saved reply that %s is dropped', async (_name, change) => {
  await visitOnline();
  const savedKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
  expect(await savedKeys()).toHaveLength(2);
  change();
  await relaunchApp({ at, server: down });
  await wait(2_000);

  expect(await screen.findByText('Not saved on this device')).toBeOnTheScreen();
  expect(await savedKeys()).toEqual([]);
});

test('what the server no longer allows leaves the screen and the disk', async () => {
  await visitOnline();
  await relaunchApp({
    at,
    me: creatorMe,
    server: { listNotifications: () => refuse('not_found') },
  });
  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();

  await relaunchApp({ at, server: down });
  await wait(2_000);
  expect(await screen.findByText('Not saved on this device')).toBeOnTheScreen();
});

test('a saved reply that crashes the app does not trap anyone', async () => {
  await visitOnline();
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.includes('"/me"'));
  const saved = await AsyncStorage.getItem(key);
  await AsyncStorage.setItem(key, saved.replace('"account":', '"renamed":'));
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const server = { listNotifications: inbox('You were paid') };
  const { user } = await relaunchApp({ at, me: creatorMe, server });
  await screen.findByText('Something went wrong');
  log.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('You were paid')).toBeOnTheScreen();
});

test('an offline sign-out empties the device, and reaches the server after a restart', async () => {
  await visitOnline();
  const { user, path } = await relaunchApp({
    at: '/profile',
    server: { ...down, signOut: unreachable },
  });
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(() => expect(path()).toBe('/welcome'));
  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);

  const server = { signOut: () => undefined };
  const first = await relaunchApp({ server });
  await waitFor(() => expect(first.calls('signOut')).toMatchObject([{ token: 'test-token' }]));
  const second = await relaunchApp({ server });
  await screen.findByLabelText('Mobile number');
  expect(second.calls('signOut')).toEqual([]);
});

test('the cache stays within its size across restarts, dropping the oldest but not the account', async () => {
  await AsyncStorage.clear();
  const open = async () => {
    const bounds = { prefix: 'c/', maxCharacters: 12, pinned: 'c/me', savedAtOf: Number };
    const storage = new BoundedStorage(bounds);
    await storage.entries();
    return storage;
  };
  const before = await open();
  await before.setItem('c/me', '1000');
  await before.setItem('c/feed', '2000');
  await before.setItem('c/deal', '3000');
  await before.setItem('c/feed', '4000');

  const after = await open();
  await after.setItem('c/chat', '5000');
  await after.setItem('c/huge', '6000000');
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['c/chat', 'c/feed', 'c/me']);
});
