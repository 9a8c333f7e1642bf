import { MINUTE_MS } from '@seedha/domain';

/** For `useInfiniteQuery` over any of the API's paged lists. */
export const paging = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
  refetchInterval: MINUTE_MS,
};
