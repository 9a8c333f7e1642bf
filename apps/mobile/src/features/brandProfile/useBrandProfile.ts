import type { Schemas } from '@seedha/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api';
import { useBrand } from '@/session';

export function useBrandProfile(): UseQueryResult<Schemas['BrandProfile'], unknown> {
  return api.useQuery('get', '/brands/{brandId}', { params: { path: { brandId: useBrand().id } } });
}
