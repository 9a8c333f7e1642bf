import { invoiceFilters, type Schemas } from '@seedha/api';
import { useLocalSearchParams } from 'expo-router';
import { today } from '@/i18n';
import { useBrand, useMe } from '@/session';
import { daysOf, periods, type Days, type Period } from './periods';

export const invoiceTabs = ['all', 'unpaid', 'paid'] as const;

export interface Filters {
  tab: (typeof invoiceTabs)[number];
  /** Those that can be chosen. */
  brands: Schemas['Workspace'][];
  /** Undefined for all brands of the organisation that `brandId` belongs to. */
  brand: Schemas['Workspace'] | undefined;
  brandId: string;
  scope: 'brand' | 'organisation';
  period: Period;
  days: Days | undefined;
}

/** Billing's filters, from the address. A value that makes no sense is ignored. */
export function useFilters(): Filters {
  const params =
    useLocalSearchParams<Partial<Record<'tab' | 'brand' | 'period' | keyof Days, string>>>();
  const activeBrand = useBrand();
  const brands = useMe().workspaces;
  const brand = brands.length > 1 ? brands.find(({ id }) => id === params.brand) : activeBrand;
  const period = periods.find((known) => known === params.period) ?? 'any';
  const { from, to } = invoiceFilters.safeParse(params).data ?? {};
  const days = period === 'custom' && from && to ? { from, to } : daysOf(period, today());
  return {
    tab: invoiceTabs.find((known) => known === params.tab) ?? 'all',
    brands,
    brand,
    brandId: (brand ?? activeBrand).id,
    scope: brand ? 'brand' : 'organisation',
    period: days ? period : 'any',
    days,
  };
}
