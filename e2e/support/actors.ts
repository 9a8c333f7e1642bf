import { createApiClient } from '@seedha/api';
import { Actors } from '../../apps/server/src/sample/actors';
import type { Person } from '../../apps/server/src/sample/person';

type AdminSession = Omit<Person, 'api'>;

/** A code works once, so workers that each signed the admin in would use up one another's. */
export async function shareAdminSession(origin: string): Promise<void> {
  const { api, ...session } = await new Actors({ origin }).admin();
  process.env.E2E_ADMIN = JSON.stringify(session satisfies AdminSession);
}

/** Actors whose admin is the one that the run signed in at its start. */
export class SharedActors extends Actors {
  override admin(): Promise<Person> {
    const session = JSON.parse(process.env.E2E_ADMIN ?? '') as AdminSession;
    const api = createApiClient({ ...this.site, token: () => session.token });
    return Promise.resolve({ ...session, api });
  }
}
