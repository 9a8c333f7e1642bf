import { offered } from '../accounts';
import type { Grants } from '../actors';
import type { Person } from '../person';
import type { Chapter } from '../story';

type Roles = Record<string, Grants[number]['role']>;

const manager = { phone: '+919000000006', name: 'Ishaan Bedi' };
const viewer = { phone: '+919000000007', name: 'Farah Qureshi' };
/** Signing in with this number shows what someone new to a team sees. */
const invitedPhone = '+919000000008';

/** The offered agency takes on a manager, a viewer and an accountant, and invites one more. */
export const agencyHires: Chapter = ({ actors, timeline, brands }) => {
  const owner = (): Person => brands.of('neeldhaaga');
  const grantsFor = (roles: Roles): Grants =>
    Object.entries(roles).map(([brand, role]) => ({ brandId: brands.of(brand).brandId, role }));

  async function hire({ phone, name }: typeof manager, roles: Roles): Promise<Person> {
    const person = await actors.user('brand', { phone });
    await person.api.PATCH('/me', { body: { name } });
    return actors.teammate(owner(), grantsFor(roles), person);
  }

  timeline.at(30.5, async () => {
    await owner().api.PATCH('/me', { body: { name: 'Nandini Rao' } });
    const hired = await hire(manager, { kesarkumud: 'manager', neeldhaaga: 'viewer' });
    // From here on the manager does this brand's work, so its log has more than one name.
    brands.set('kesarkumud', { ...hired, brandId: brands.of('kesarkumud').brandId });
  });
  timeline.at(21.5, () =>
    hire(offered.accountant, {
      neeldhaaga: 'finance',
      kesarkumud: 'finance',
      teelatrails: 'finance',
    }),
  );
  timeline.at(9.5, () => hire(viewer, { teelatrails: 'viewer' }));
  timeline.at(1.6, () =>
    owner().api.PUT('/me/team', {
      body: { phone: invitedPhone, grants: grantsFor({ teelatrails: 'manager' }) },
    }),
  );
};
