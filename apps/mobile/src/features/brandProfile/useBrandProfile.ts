import type { Schemas } from '@seedha/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api';
import { useBrand } from '@/session';

export function useBrandProfile(): UseQueryResult<Schemas['BrandProfile'], unknown> {
  return api.useQuery(
    'get',
    '/brands/{brandId}',
    { params: { path: { brandId: useBrand().id } } },
    {
      // Someone may be waiting on this screen for the reviewer's answer.
      refetchInterval: ({ state }) => (state.data?.review?.status === 'pending' ? 15_000 : false),
    },
  );
}
