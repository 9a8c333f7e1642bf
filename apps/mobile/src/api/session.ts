import { createStore } from '@/lib/store';
import { sessionStore, type Session } from '@/platform/sessionStore';

/** Who is signed in on this device. */
export const session = createStore<Session | null>(null);

export async function loadSession(): Promise<void> {
  session.set(await sessionStore.read().catch(() => null));
}

export async function setSession(next: Session | null): Promise<void> {
  // Without storage the session still holds until the app closes.
  await sessionStore.write(next).catch(() => undefined);
  session.set(next);
}

/** For what bypasses the client: uploads, downloads, private images and video. */
export function authHeaders(of: Session | null = session.get()): Record<string, string> {
  const token = of?.token;
  return token ? { authorization: `Bearer ${token}` } : {};
}
