import { randomInt } from 'node:crypto';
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

export const joinTeam = (world, owner, role, person) =>
  world.actors.teammate(owner, [{ brandId: owner.brandId, role }], person);

export const leaveTeam = (owner, { phone }) =>
  owner.api.PUT('/me/team', { body: { phone, grants: [] } });

export const newUtr = () => String(randomInt(1e11, 1e12));
