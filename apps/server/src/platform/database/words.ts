import { sql, type RawBuilder } from 'kysely';

// The words come from the domain's `searchWords`, so they hold only letters, marks and digits.

export function wordVector(words: string[]): RawBuilder<string> {
  return sql`array_to_tsvector(${words}::text[])`;
}

/** Undefined when there is nothing to look for. */
export function prefixQuery(prefixes: string[]): string | undefined {
  return prefixes.map((prefix) => `'${prefix}':*`).join(' & ') || undefined;
}
