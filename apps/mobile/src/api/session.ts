import { Image } from 'expo-image';
import { forgetAccountsExcept } from '@/lib/accountStorage';
import { setPreferences } from '@/lib/preferences';
import { createStore } from '@/lib/store';
import { push } from '@/platform/push';
import { sessionStore, type Session } from '@/platform/sessionStore';

/** Who is signed in on this device. */
export const session = createStore<Session | null>(null);

async function adopt(next: Session | null): Promise<void> {
  const hasSignedOut = session.get() !== null && next === null;
  session.set(next);
  if (hasSignedOut) {
    setPreferences({ workspace: null });
    void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), push?.stop()]);
  }
  await forgetAccountsExcept(next?.accountId);
}

export async function loadSession(): Promise<void> {
  // A store that cannot be read just now is no reason to delete anything.
  await sessionStore.read().then(adopt, () => session.set(null));
}

export async function setSession(next: Session | null): Promise<void> {
  // Without storage the session still holds until the app closes.
  await sessionStore.write(next).catch(() => undefined);
  await adopt(next);
}

// Another tab has signed out.
sessionStore.onSignOutElsewhere(() => void adopt(null));

/** For what bypasses the client: uploads, downloads, private images and video. */
export function authHeaders(of: Session | null = session.get()): Record<string, string> {
  const token = of?.token;
  return token ? { authorization: `Bearer ${token}` } : {};
}
