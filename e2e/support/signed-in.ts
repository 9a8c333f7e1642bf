import type { BrowserContext } from '@playwright/test';
import { API_PREFIX } from '@seedha/api';
import type { Person } from '../../apps/server/src/sample/person';

type BrowserState = Awaited<ReturnType<BrowserContext['storageState']>>;

function cookie(person: Person, name: string, path: string): BrowserState['cookies'][number] {
  const domain = new URL(person.origin).hostname;
  return {
    name,
    value: person.token,
    domain,
    path,
    expires: -1,
    httpOnly: true,
    secure: false,
    sameSite: 'Lax',
  };
}

/** What signing in to the app leaves in a browser. */
export function userState(person: Person): BrowserState {
  return {
    cookies: [cookie(person, 'session', API_PREFIX)],
    origins: [{ origin: person.origin, localStorage: [{ name: 'account', value: person.id }] }],
  };
}

/** What signing in to the console leaves in a browser. */
export function adminState(admin: Person): BrowserState {
  return { cookies: [cookie(admin, 'admin_session', `${API_PREFIX}/admin`)], origins: [] };
}
