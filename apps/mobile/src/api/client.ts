import { createApiClient } from '@seedha/api';
import createQueryHooks from 'openapi-react-query';
import { serverOrigin } from '@/platform/server';
import { fetchFromServer } from './connection';
import { session } from './session';

/** `client.POST('/brands', { body })`. A refusal throws `ApiError`. */
export const client = createApiClient({
  origin: serverOrigin,
  token: () => session.get()?.token,
  fetch: fetchFromServer,
});

/** `api.useQuery('get', '/me')`, `api.useMutation(…)` and `api.useInfiniteQuery(…, paged)`. */
export const api = createQueryHooks(client);

/** The options that make `api.useInfiniteQuery` follow the server's cursors. */
export const paged = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

/** The body of a reply: `await replyOf(client.POST(…))`. */
export async function replyOf<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error('The server sent an empty reply');
  return data;
}
