import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PagedQuery } from '@/ui';

const pageSize = 50;

/** Hands a list that arrives whole to `PagedList` or `DataTable`, a page at a time. */
export function useLocalPages<Item>(
  { error, isFetching, refetch }: UseQueryResult<unknown, unknown>,
  items: Item[] | undefined,
): PagedQuery<Item> {
  const [shown, setShown] = useState(pageSize);
  return {
    data: items && { pages: [{ items: items.slice(0, shown) }] },
    error,
    isFetching,
    refetch,
    hasNextPage: shown < (items?.length ?? 0),
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: (): Promise<void> => {
      setShown(shown + pageSize);
      return Promise.resolve();
    },
  };
}
