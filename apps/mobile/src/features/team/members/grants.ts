import type { Schemas, teammateRequest } from '@seedha/api';
import { formatPhone } from '@seedha/domain';
import type { z } from 'zod';

export type TeammateValues = z.input<typeof teammateRequest>;
export type Grant = TeammateValues['grants'][number];
export type GrantableRole = Grant['role'];
export type Teammate = Schemas['Teammate'];

export const nameOf = ({ name, phone }: Teammate): string => name ?? formatPhone(phone);

export function grantsOf(teammate: Teammate | undefined): Grant[] {
  return (teammate?.grants ?? []).flatMap(({ brandId, role }) =>
    role === 'owner' ? [] : [{ brandId, role }],
  );
}

export function without(grants: Grant[], brandIds: string[]): Grant[] {
  const dropped = new Set(brandIds);
  return grants.filter(({ brandId }) => !dropped.has(brandId));
}

/** Where both name a brand, `added` wins. */
export function merged(grants: Grant[], added: Grant[]): Grant[] {
  return [...without(grants, brandIdsOf(added)), ...added];
}

export const brandIdsOf = (grants: Pick<Grant, 'brandId'>[]): string[] =>
  grants.map(({ brandId }) => brandId);

export function brandsIn<Brand extends { id: string }>(brands: Brand[], grants: Grant[]): Brand[] {
  const granted = new Set(brandIdsOf(grants));
  return brands.filter(({ id }) => granted.has(id));
}
