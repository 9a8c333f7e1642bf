import * as SecureStore from 'expo-secure-store';
import type { Schemas } from '@seedha/api';

export type Session = Schemas['SignedIn'];

export interface SessionStore {
  /** Whether the server should set a cookie instead of returning a token. */
  usesCookie: boolean;
  read: () => Promise<Session | null>;
  write: (session: Session | null) => Promise<void>;
  /** A session that was left offline, and that the server has yet to end. */
  readOwedSignOut: () => Promise<Session | null>;
  writeOwedSignOut: (session: Session | null) => Promise<void>;
  onSignOutElsewhere: (listener: () => void) => void;
}

async function read(key: string): Promise<Session | null> {
  return JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null') as Session | null;
}

function write(key: string, session: Session | null): Promise<void> {
  return session
    ? SecureStore.setItemAsync(key, JSON.stringify(session))
    : SecureStore.deleteItemAsync(key);
}

export const sessionStore: SessionStore = {
  usesCookie: false,
  read: () => read('session'),
  write: (session) => write('session', session),
  readOwedSignOut: () => read('owedSignOut'),
  writeOwedSignOut: (session) => write('owedSignOut', session),
  // Only a browser has other tabs.
  onSignOutElsewhere: () => undefined,
};
