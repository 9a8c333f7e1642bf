import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { setSession } from '@/api/session';
import { fakeChat } from '@/testing/fakeChat';
import { fakeServer, refuse } from '@/testing/fakeServer';
import { Outbox } from './outbox';

const draft = (text) => ({ text, image: null, deal: null });
const waiting = (outbox) => outbox.unsent.get().map(({ text }) => text);

let chat;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await setSession({ token: 'test-token', accountId: 'asha' });
  onlineManager.setOnline(true);
  chat = fakeChat();
  fakeServer(chat.server);
});
afterEach(() => jest.clearAllTimers());

async function writeOffline(...turns) {
  onlineManager.setOnline(false);
  for (const [outbox, text] of turns) await outbox.add(chat.threadId, draft(text));
  onlineManager.setOnline(true);
}

test('queued messages survive a restart, and go in order even if the clock was put back', async () => {
  const before = new Outbox('asha');
  await writeOffline([before, 'one'], [before, 'two']);
  jest.setSystemTime(Date.now() - 60_000);
  await writeOffline([before, 'three']);
  expect(chat.texts()).toEqual([]);

  await new Outbox('asha').flush();
  expect(chat.texts()).toEqual(['one', 'two', 'three']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('two tabs keep each other’s messages, and deliver each once', async () => {
  const [left, right] = [new Outbox('asha'), new Outbox('asha')];
  await writeOffline([left, 'one'], [right, 'two']);
  jest.advanceTimersByTime(10);
  await writeOffline([left, 'three']);
  await Promise.all([left.flush(), right.flush()]);
  expect(chat.texts()).toEqual(['one', 'two', 'three']);
  expect([...waiting(left), ...waiting(right)]).toEqual([]);
});

test.each([
  ['a lost reply', (call) => chat.server.sendMessage(call) && Promise.reject(new Error('Lost'))],
  ['a server fault', () => refuse('internal')],
  ['a rate limit', () => refuse('rate_limited')],
])('after %s it tries again by itself, and nothing overtakes or doubles', async (_name, fail) => {
  const sendMessage = jest.fn(chat.server.sendMessage).mockImplementationOnce(fail);
  fakeServer({ sendMessage });
  const outbox = new Outbox('asha');
  await writeOffline([outbox, 'one'], [outbox, 'two']);
  await outbox.flush();
  expect(waiting(outbox)).toEqual(['one', 'two']);

  const emptied = new Promise((resolve) =>
    outbox.unsent.subscribe(() => waiting(outbox).length === 0 && resolve()),
  );
  await jest.advanceTimersByTimeAsync(1_000);
  await emptied;
  expect(chat.texts()).toEqual(['one', 'two']);
  expect(sendMessage).toHaveBeenCalledTimes(3);
});

test('a refused message keeps its reason across a restart, and holds no other back', async () => {
  const sendMessage = jest.fn(chat.server.sendMessage).mockReturnValueOnce(refuse('not_found'));
  fakeServer({ sendMessage });
  const before = new Outbox('asha');
  await before.add(chat.threadId, draft('one'));
  await before.add(chat.threadId, draft('two'));

  const after = new Outbox('asha');
  await after.flush();
  expect(chat.texts()).toEqual(['two']);
  expect(after.unsent.get()).toMatchObject([{ text: 'one', refusal: { code: 'not_found' } }]);
});

test('another account never sends them', async () => {
  await writeOffline([new Outbox('asha'), 'private']);
  const other = new Outbox('ravi');
  await other.flush();
  expect([...waiting(other), ...chat.texts()]).toEqual([]);
});

test('with a full disk a message still goes', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Quota exceeded'));
  await new Outbox('asha').add(chat.threadId, draft('one'));
  expect(chat.texts()).toEqual(['one']);
});
