import type { Schemas } from '@seedha/api';
import { i18n } from '@/i18n';
import { useMe } from '@/session';

interface Named {
  name: string;
}

const mostNamed = 3;

export function useOwnBrands(): Schemas['Workspace'][] {
  return useMe().workspaces.filter((brand) => brand.can.includes('manageTeam'));
}

export function matching<Brand extends Named>(brands: Brand[], search: string): Brand[] {
  const wanted = search.trim().toLowerCase();
  return brands.filter(({ name }) => name.toLowerCase().includes(wanted));
}

/** A few brands by name, and more than that by count. */
export function nameBrands(brands: Named[]): string {
  return brands.length > mostNamed
    ? i18n.t('team:brandCount', { count: brands.length })
    : brands.map(({ name }) => name).join(', ');
}
