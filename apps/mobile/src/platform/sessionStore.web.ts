import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_PREFIX, appPaths, type Schemas } from '@seedha/api';
import type { Session, SessionStore } from './sessionStore';

const sessionKey = 'account';
const owedKey = 'owedSignOut';

async function read(key: string): Promise<Session | null> {
  const accountId = await AsyncStorage.getItem(key);
  return accountId ? { accountId, token: null } : null;
}

function write(key: string, session: Session | null): Promise<void> {
  return session ? AsyncStorage.setItem(key, session.accountId) : AsyncStorage.removeItem(key);
}

/** The cookie can outlive our note of it, so a link into the app is worth one question. */
async function askServer(): Promise<Session | null> {
  if (['/', appPaths.welcome].includes(window.location.pathname)) return null;
  // Only the server can remove the cookie, so after an offline sign-out it is still there.
  if (await read(owedKey)) return null;
  const response = await fetch(`${API_PREFIX}/me`);
  if (!response.ok) return null;
  const { account } = (await response.json()) as Schemas['Me'];
  const session = { accountId: account.id, token: null };
  await write(sessionKey, session);
  return session;
}

/** The token lives in an HttpOnly cookie, out of any script's reach. Only the account's id is kept here. */
export const sessionStore: SessionStore = {
  usesCookie: true,
  read: async () => (await read(sessionKey)) ?? askServer(),
  write: (session) => write(sessionKey, session),
  readOwedSignOut: () => read(owedKey),
  writeOwedSignOut: (session) => write(owedKey, session),
  // Tabs share the cookie, so each must follow another's sign-in or sign-out.
  onSignOutElsewhere: (listener) =>
    window.addEventListener('storage', ({ key, newValue }) => {
      if (key !== sessionKey) return;
      if (newValue) window.location.reload();
      else listener();
    }),
};
