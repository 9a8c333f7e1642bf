import { gstinCheckCharacter } from '@seedha/domain';

export const UPI = { method: 'upi', upiId: 'asha.demo@oksbi', holderName: 'Asha Verma' };

/** A made-up GSTIN. The supplier's own state is 29. */
export function gstinIn(state) {
  const stem = `${state}ZZZFT1234Q1Z`;
  return stem + gstinCheckCharacter(stem);
}

export function billingIn(state, legalName = 'Masala Mill Foods LLP') {
  return { legalName, address: '4 Market Road', state };
}

export function brandFields(fields = {}) {
  return { name: 'Masala Mill', website: 'masalamill.example', category: 'food', ...fields };
}

export async function joinTeam(world, { brandId }, role, person) {
  const member = person ?? (await world.actors.user(null));
  const membership = { userId: member.id, brandId, role, status: 'active' };
  await world.db.insertInto('memberships').values(membership).execute();
  return member;
}

export function leaveTeam(world, member) {
  const memberships = world.db.updateTable('memberships').where('userId', '=', member.id);
  return memberships.set({ status: 'revoked' }).execute();
}
