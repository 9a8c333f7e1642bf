import AsyncStorage from '@react-native-async-storage/async-storage';
import { appPaths, LIVE_PING_MS, LIVE_SIGNED_OUT } from '@seedha/api';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import {
  creatorMe,
  fakeChat,
  fireEvent,
  refuse,
  renderApp,
  screen,
  sockets,
  waitFor,
} from '@/testing';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const savedMessages = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox'));

async function openChat(server = {}) {
  const chat = fakeChat();
  chat.brandSays('Welcome');
  const app = await renderApp({
    at: appPaths.chat(chat.threadId),
    me: creatorMe,
    server: { ...chat.server, ...server },
  });
  await screen.findByText('Welcome');
  sockets[0].say({ type: 'sync' });
  await pass(1_000);
  const write = async (text) => {
    fireEvent.changeText(screen.getByLabelText('Write a message'), text);
    await app.user.press(screen.getByRole('button', { name: 'Send' }));
  };
  return { ...app, chat, write };
}

beforeEach(() => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

test('a burst of events makes one request, and another thread’s make none', async () => {
  const { chat, calls } = await openChat();
  expect(sockets).toMatchObject([{ options: { headers: { authorization: 'Bearer test-token' } } }]);
  const before = calls('listMessages').length;
  sockets[0].say({ type: 'thread', threadId: 'another' });
  await pass(20_000);
  expect(calls('listMessages')).toHaveLength(before);

  for (let count = 0; count < 20; count++)
    sockets[0].say({ type: 'thread', threadId: chat.threadId });
  await pass(5_000);
  expect(calls('listMessages')).toHaveLength(before + 1);
});

test('a socket that stops pinging is replaced, and polling covers the gap', async () => {
  const { chat } = await openChat();
  chat.brandSays('Still there?');
  await pass(2 * LIVE_PING_MS);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect(await screen.findByText('Still there?')).toBeOnTheScreen();
});

test('in the background the socket rests and nothing is marked read', async () => {
  const { chat, calls } = await openChat();
  const readUpTo = () => calls('readThread').at(-1).body.seq;
  chat.brandSays('Any news?');
  sockets[0].say({ type: 'thread', threadId: chat.threadId });
  act(() => focusManager.setFocused(false));
  await screen.findByText('Any news?');
  await pass(60_000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  expect(readUpTo()).toBe(1);

  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(readUpTo()).toBe(2));
  expect(sockets).toHaveLength(2);
});

test('a refused message says why, and can be removed', async () => {
  const { write, user } = await openChat({ sendMessage: () => refuse('brand_under_review') });
  await write('Hello');
  expect(await screen.findByRole('alert')).toHaveTextContent(/review/i);
  await user.press(screen.getByRole('button', { name: 'Remove' }));
  expect(screen.queryByText('Hello')).toBeNull();
  expect(await savedMessages()).toEqual([]);
});

test('a message written offline shows at once, and goes on reconnecting from another screen', async () => {
  const { chat, write, user, path } = await openChat();
  act(() => onlineManager.setOnline(false));
  await write('On the train');
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(path()).toBe(appPaths.chats);

  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(chat.texts()).toEqual(['Welcome', 'On the train']));
});

test('when the session ends, the app signs out and the outbox is emptied', async () => {
  const { write, path } = await openChat({ sendMessage: () => refuse('internal') });
  await write('Private');
  expect(await savedMessages()).toHaveLength(1);
  sockets[0].close(LIVE_SIGNED_OUT);
  await waitFor(() => expect(path()).toBe(appPaths.welcome));
  expect(await savedMessages()).toEqual([]);
});
