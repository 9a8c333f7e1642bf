import * as SecureStore from 'expo-secure-store';
import type { Schemas } from '@seedha/api';

export type Session = Schemas['SignedIn'];

export interface SessionStore {
  /** Whether the server should set a cookie instead of returning a token. */
  usesCookie: boolean;
  read: () => Promise<Session | null>;
  write: (session: Session | null) => Promise<void>;
}

const key = 'session';

export const sessionStore: SessionStore = {
  usesCookie: false,
  read: async () => JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null') as Session | null,
  write: (session) =>
    session
      ? SecureStore.setItemAsync(key, JSON.stringify(session))
      : SecureStore.deleteItemAsync(key),
};
