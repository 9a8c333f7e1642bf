import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_PREFIX, appPaths, type Schemas } from '@seedha/api';
import type { SessionStore } from './sessionStore';

const key = 'account';

// Tabs share the cookie, so each must follow another's sign-in or sign-out.
window.addEventListener('storage', (event) => {
  if (event.key === key) window.location.reload();
});

/** The cookie can outlive our note of it, so a link into the app is worth one question. */
async function askServer(): Promise<string | null> {
  if (['/', appPaths.welcome].includes(window.location.pathname)) return null;
  const response = await fetch(`${API_PREFIX}/me`);
  if (!response.ok) return null;
  const { account } = (await response.json()) as Schemas['Me'];
  await AsyncStorage.setItem(key, account.id);
  return account.id;
}

/** The token lives in an HttpOnly cookie, out of any script's reach. Only the account's id is kept here. */
export const sessionStore: SessionStore = {
  usesCookie: true,
  read: async () => {
    const accountId = (await AsyncStorage.getItem(key)) ?? (await askServer());
    return accountId ? { accountId, token: null } : null;
  },
  write: (session) =>
    session ? AsyncStorage.setItem(key, session.accountId) : AsyncStorage.removeItem(key),
};
