import type { Schemas } from '@seedha/api';
import { MINUTE_MS } from '@seedha/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { api, client, replyOf } from '@/api';
import { useBrand } from '@/session';

export type Shortlist = Schemas['Shortlist'];

export function useMayShortlist(): boolean {
  return useBrand().can.includes('shortlist');
}

export function useShortlists(): UseQueryResult<{ items: Shortlist[] }, unknown> {
  const params = { path: { brandId: useBrand().id } };
  // Every star reads this, and scrolling one into view should not fetch it again.
  return api.useQuery('get', '/brands/{brandId}/shortlists', { params }, { staleTime: MINUTE_MS });
}

/** Gives its id. A name that is taken gives the list that has it. */
export async function createShortlist(brandId: string, name: string): Promise<string> {
  const request = { params: { path: { brandId } }, body: { name } };
  return (await replyOf(client.POST('/brands/{brandId}/shortlists', request))).id;
}

export interface Listing {
  shortlistId: string;
  creatorId: string;
  isListed: boolean;
}

export async function setListed({ isListed, ...path }: Listing): Promise<void> {
  const address = '/shortlists/{shortlistId}/creators/{creatorId}';
  const request = { params: { path } };
  await (isListed ? client.PUT(address, request) : client.DELETE(address, request));
}
