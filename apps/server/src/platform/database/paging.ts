import { limits } from '@seedha/domain';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

const USUAL_PAGE_ROWS = 20;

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

/** The cursor of a list in order of some figure, with ties in order of id. */
export function rankedCursor(figure: number, id: string | null): string {
  return `${figure}_${id ?? ''}`;
}

export function readRankedCursor(
  cursor: string | undefined,
): { figure: number; id: string } | undefined {
  const [figure, id] = cursor?.split('_') ?? [];
  return id ? { figure: Number(figure), id } : undefined;
}

/** One of two sizes, each enough to learn whether a next page exists, so that it can be part of the SQL. */
export function rowsToRead({ limit }: PageRequest): number {
  return (limit <= USUAL_PAGE_ROWS ? USUAL_PAGE_ROWS : limits.pageRows) + 1;
}
