import { useEffect } from 'react';
import { sessionStore, type Session } from '@/platform/sessionStore';
import { client } from './client';
import { isRefusal } from './errors';
import { useIsOnline } from './online';
import { authHeaders, session, setSession } from './session';

/** Ends the session on the server, and with it the cookie and the push token. */
async function end(ending: Session): Promise<void> {
  await client.POST('/auth/sign-out', { headers: authHeaders(ending) }).catch((error: unknown) => {
    // Refused, it has ended already.
    if (!isRefusal(error)) throw error;
  });
}

/** The device forgets the account at once. A server that cannot be told now is told later. */
export async function signOut(): Promise<void> {
  const ending = session.get();
  if (ending) await end(ending).catch(() => sessionStore.writeOwedSignOut(ending));
  await setSession(null);
}

/** Throws while the server still cannot be told. */
export async function settleOwedSignOut(): Promise<void> {
  const owed = await sessionStore.readOwedSignOut().catch(() => null);
  if (!owed || session.get()) return;
  await end(owed);
  await sessionStore.writeOwedSignOut(null);
}

/** Tells the server of an offline sign-out, at launch and whenever the connection returns. */
export function useOwedSignOut(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) settleOwedSignOut().catch(() => undefined);
  }, [isOnline]);
}
