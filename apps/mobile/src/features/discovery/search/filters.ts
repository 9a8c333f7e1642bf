import { creatorFilters } from '@seedha/api';
import { languages } from '@seedha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

/** As typed, which is also how the address and the request carry them. */
export type Filters = Partial<z.input<typeof creatorFilters>>;

/** Those behind the Filters button. The rest have controls of their own. */
export const refinements = creatorFilters
  .omit({ q: true, category: true, sort: true })
  .extend({ language: z.enum(['', ...languages]) })
  .superRefine(({ minFollowers, maxFollowers }, context) => {
    if (minFollowers && typeof maxFollowers === 'number' && maxFollowers < minFollowers)
      context.addIssue({
        code: 'too_small',
        origin: 'number',
        minimum: minFollowers,
        path: ['maxFollowers'],
      });
  });

export type Refinements = z.input<typeof refinements>;

/** What the address asks for, leaving out whatever a mistyped link got wrong. */
export function useFilters(): Filters {
  const address = useLocalSearchParams();
  const understood = Object.entries(creatorFilters.shape)
    .filter(([name, schema]) => address[name] && schema.safeParse(address[name]).success)
    .map(([name]) => [name, address[name]] as const);
  return Object.fromEntries(understood);
}

/** A blank value leaves the address. */
export function setFilters(change: Partial<Record<keyof Filters, string | null>>): void {
  const params = Object.entries(change).map(
    ([name, value]) => [name, value?.trim() ? value : undefined] as const,
  );
  router.setParams(Object.fromEntries(params));
}

export function clearFilters(): void {
  setFilters({
    q: '',
    category: '',
    city: '',
    language: '',
    minFollowers: '',
    maxFollowers: '',
    minEngagement: '',
  });
}
