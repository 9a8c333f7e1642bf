import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Keyset paging on a time-ordered id. It reads one row more, to learn whether a next page exists. */
export function pagedBy<Tables, From extends keyof Tables, Result>(
  column: StringReference<Tables, From>,
  { cursor, limit }: PageRequest,
  direction: 'asc' | 'desc' = 'desc',
): (rows: SelectQueryBuilder<Tables, From, Result>) => SelectQueryBuilder<Tables, From, Result> {
  const key = sql.ref<string>(column);
  return (rows) =>
    (cursor === undefined ? rows : rows.where(key, direction === 'desc' ? '<' : '>', cursor))
      .orderBy(key, direction)
      .limit(sql<number>`${limit}::integer + 1`);
}

export function toPage<Result extends { id: string }, Item>(
  rows: Result[],
  { limit }: PageRequest,
  toItem: (row: Result) => Item,
  cursorOf: (row: Result) => string | null = (row): string => row.id,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), nextCursor: last ? cursorOf(last) : null };
}
